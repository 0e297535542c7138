import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { AdviceOverviewScreen } from '../../screens/staff/advice/AdviceOverviewScreen';
import { screen, tab } from '../define';

export const adviceTab = tab({
  label: 'Advice',
  icon: Lightbulb,
  screens: {
    AdviceOverview: screen('advice', AdviceOverviewScreen),
  },
});
