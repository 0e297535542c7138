import ScrollText from 'lucide-react-native/icons/scroll-text';
import { screen, tab } from '../../routing/define';
import { FirmLogScreen } from '../../screens/staff/audit/AuditLogScreens';

export const auditTab = tab({
  label: 'Audit log',
  icon: ScrollText,
  screens: {
    FirmLog: screen('audit', FirmLogScreen),
  },
});
