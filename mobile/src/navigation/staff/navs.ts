import ChartLine from 'lucide-react-native/icons/chart-line';
import { RatesLogScreen } from '../../screens/staff/audit/AuditLogScreens';
import { BenchmarkScreen } from '../../screens/staff/portfolio/BenchmarkScreen';
import { FxRatesScreen } from '../../screens/staff/fx/FxRatesScreen';
import { NavsScreen } from '../../screens/staff/navs/NavsScreen';
import { screen, tab } from '../../routing/define';

export const navsTab = tab({
  label: 'Market data',
  icon: ChartLine,
  screens: {
    Navs: screen('market', NavsScreen),
    RatesLog: screen('market/log', RatesLogScreen),
    FxRates: screen('market/fx', FxRatesScreen),
    Benchmark: screen('market/benchmark', BenchmarkScreen),
  },
});
