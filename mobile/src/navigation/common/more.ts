import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { ChangePasswordScreen } from '../../screens/more/ChangePasswordScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { screen, tab } from '../../routing/define';

export const moreTab = tab({
  label: 'More',
  icon: Ellipsis,
  screens: {
    More: screen('more', MoreScreen),
    ChangePassword: screen('more/password', ChangePasswordScreen),
  },
});
