import ChartLine from 'lucide-react-native/icons/chart-line';
import { RatesLogScreen } from '../../screens/staff/audit/AuditLogScreens';
import { BenchmarkScreen } from '../../screens/staff/market/BenchmarkScreen';
import { FxRatesScreen } from '../../screens/staff/market/FxRatesScreen';
import { MarketDataScreen } from '../../screens/staff/market/MarketDataScreen';
import { screen, tab } from '../../routing/define';

export const marketTab = tab({
  label: 'Market data',
  icon: ChartLine,
  screens: {
    MarketData: screen('market', MarketDataScreen),
    RatesLog: screen('market/log', RatesLogScreen),
    FxRates: screen('market/fx', FxRatesScreen),
    Benchmark: screen('market/benchmark', BenchmarkScreen),
  },
});
