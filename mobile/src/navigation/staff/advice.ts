import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {
  EditRecommendationScreen,
  NewRecommendationScreen,
  ReissueRecommendationScreen,
} from '../../screens/staff/advice/AdviceForm';
import { AdviceListScreen } from '../../screens/staff/advice/AdviceListScreen';
import { AdviceScreen } from '../../screens/staff/advice/AdviceScreen';
import { screen, tab } from '../../routing/define';

/** An advisor reaches these both from a client's workspace and from the Advice tab, each with its own URLs. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- navigation is typed from these entries
export const adviceScreensAt = (path: string) => ({
  NewRecommendation: screen(`${path}/new`, NewRecommendationScreen),
  Advice: screen(`${path}/:id`, AdviceScreen),
  EditRecommendation: screen(`${path}/:id/edit`, EditRecommendationScreen),
  ReissueRecommendation: screen(`${path}/:id/reissue`, ReissueRecommendationScreen),
});

export const adviceTab = tab({
  label: 'Advice',
  icon: Lightbulb,
  screens: { AdviceOverview: screen('advice', AdviceListScreen), ...adviceScreensAt('advice/:clientId') },
});
