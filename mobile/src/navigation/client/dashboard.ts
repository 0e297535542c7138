import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { prefetchDashboard } from '../../api/dashboard';
import { DashboardScreen } from '../../screens/client/dashboard/DashboardScreen';
import { screen, tab } from '../../routing/define';

export const dashboardTab = tab({
  label: 'Dashboard',
  icon: LayoutDashboard,
  screens: {
    Dashboard: screen('dashboard', DashboardScreen),
  },
  prefetch: prefetchDashboard,
});
