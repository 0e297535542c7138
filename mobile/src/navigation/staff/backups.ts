import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { BackupsScreen } from '../../screens/staff/backups/BackupsScreen';
import { screen, tab } from '../../routing/define';

export const backupsTab = tab({
  label: 'Backups',
  icon: DatabaseBackup,
  screens: {
    Backups: screen('backups', BackupsScreen),
  },
});
