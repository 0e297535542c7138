import BookUser from 'lucide-react-native/icons/book-user';
import { DirectoryScreen } from '../../screens/staff/accounts/DirectoryScreen';
import { screen, tab } from '../define';

export const directoryTab = tab({
  label: 'Directory',
  icon: BookUser,
  screens: {
    Directory: screen('directory', DirectoryScreen),
  },
});
