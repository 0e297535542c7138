import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { AdviceListScreen } from '../../screens/staff/advice/AdviceListScreen';
import { screen, tab } from '../define';
import { adviceScreensAt } from './workspace/advice';

export const adviceTab = tab({
  label: 'Advice',
  icon: Lightbulb,
  screens: { AdviceOverview: screen('advice', AdviceListScreen), ...adviceScreensAt('advice/:clientId') },
});
