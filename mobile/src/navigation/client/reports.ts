import FileText from 'lucide-react-native/icons/file-text';
import { fetchReportsAhead } from '../../api/reports';
import { ReportScreen } from '../../screens/client/reports/ReportScreen';
import { ReportsScreen } from '../../screens/client/reports/ReportsScreen';
import { screen, tab } from '../../routing/define';

export const reportsTab = tab({
  label: 'Reports',
  icon: FileText,
  screens: {
    Reports: screen('reports', ReportsScreen),
    Report: screen('reports/:id', ReportScreen),
  },
  fetchAhead: fetchReportsAhead,
});
