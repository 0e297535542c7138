import BookUser from 'lucide-react-native/icons/book-user';
import { UserScreen, NewStaffScreen } from '../../screens/staff/users/UserScreens';
import { DirectoryScreen } from '../../screens/staff/users/DirectoryScreen';
import { screen, tab } from '../../routing/define';

export const usersTab = tab({
  label: 'Directory',
  icon: BookUser,
  screens: {
    Directory: screen('directory', DirectoryScreen),
    NewStaff: screen('directory/new', NewStaffScreen),
    StaffUser: screen('directory/:id', UserScreen),
  },
});
