import Building2 from 'lucide-react-native/icons/building-2';
import { screen, tab } from '../../routing/define';
import { FirmScreen } from '../../screens/staff/firm/FirmScreen';

export const firmTab = tab({
  label: 'Firm',
  icon: Building2,
  screens: {
    Firm: screen('firm', FirmScreen),
  },
});
