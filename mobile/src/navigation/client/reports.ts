import FileText from 'lucide-react-native/icons/file-text';
import { prefetchReports } from '../../api/reports';
import { ReportScreen } from '../../screens/common/reports/ReportScreen';
import { ReportsScreen } from '../../screens/client/reports/ReportsScreen';
import { screen, tab } from '../../routing/define';

export const reportsTab = tab({
  label: 'Reports',
  icon: FileText,
  screens: {
    Reports: screen('reports', ReportsScreen),
    Report: screen('reports/:id', ReportScreen),
  },
  prefetch: prefetchReports,
});
