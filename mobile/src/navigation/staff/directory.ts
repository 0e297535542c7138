import BookUser from 'lucide-react-native/icons/book-user';
import { AccountScreen, NewStaffScreen } from '../../screens/staff/accounts/AccountScreens';
import { DirectoryScreen } from '../../screens/staff/accounts/DirectoryScreen';
import { screen, tab } from '../../routing/define';

export const directoryTab = tab({
  label: 'Directory',
  icon: BookUser,
  screens: {
    Directory: screen('directory', DirectoryScreen),
    NewStaff: screen('directory/new', NewStaffScreen),
    StaffAccount: screen('directory/:id', AccountScreen),
  },
});
