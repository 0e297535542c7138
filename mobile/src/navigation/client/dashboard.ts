import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { fetchDashboardAhead } from '../../api/dashboard';
import { DashboardScreen } from '../../screens/client/dashboard/DashboardScreen';
import { screen, tab } from '../../routing/define';

export const dashboardTab = tab({
  label: 'Dashboard',
  icon: LayoutDashboard,
  screens: {
    Dashboard: screen('dashboard', DashboardScreen),
  },
  fetchAhead: fetchDashboardAhead,
});
