import ChartLine from 'lucide-react-native/icons/chart-line';
import { RatesLogScreen } from '../../screens/staff/audit/AuditLogScreens';
import { BenchmarkScreen } from '../../screens/staff/portfolio/BenchmarkScreen';
import { FxRatesScreen } from '../../screens/staff/fx/FxRatesScreen';
import { NavImportsScreen } from '../../screens/staff/navs/NavImportsScreen';
import { NavsScreen } from '../../screens/staff/navs/NavsScreen';
import { SchemeScreen } from '../../screens/staff/navs/SchemeScreen';
import { screen, tab } from '../../routing/define';

export const navsTab = tab({
  label: 'Market data',
  icon: ChartLine,
  screens: {
    Navs: screen('market', NavsScreen),
    NavImports: screen('market/uploads', NavImportsScreen),
    Scheme: screen('market/schemes/:schemeCode', SchemeScreen),
    RatesLog: screen('market/log', RatesLogScreen),
    FxRates: screen('market/fx', FxRatesScreen),
    Benchmark: screen('market/benchmark', BenchmarkScreen),
  },
});
