import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { SchemeHoldersScreen } from '../../screens/staff/book/SchemeHoldersScreen';
import { NewPlanScreen } from '../../screens/staff/recommendations/NewPlanScreen';
import { StaffPlanScreen } from '../../screens/staff/recommendations/StaffPlanScreen';
import {
  EditRecommendationScreen,
  NewRecommendationScreen,
  ReissueRecommendationScreen,
} from '../../screens/staff/recommendations/RecommendationForm';
import { StaffRecommendationsScreen } from '../../screens/staff/recommendations/StaffRecommendationsScreen';
import { StaffRecommendationScreen } from '../../screens/staff/recommendations/StaffRecommendationScreen';
import { screen, tab } from '../../routing/define';

/** An advisor reaches these both from a client's workspace and from the Advice tab, each with its own URLs. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- navigation is typed from these entries
export const recommendationScreensAt = (path: string) => ({
  NewRecommendation: screen(`${path}/new`, NewRecommendationScreen),
  NewPlan: screen(`${path}/plans/new`, NewPlanScreen),
  StaffPlan: screen(`${path}/plans/:id`, StaffPlanScreen),
  StaffRecommendation: screen(`${path}/:id`, StaffRecommendationScreen),
  EditRecommendation: screen(`${path}/:id/edit`, EditRecommendationScreen),
  ReissueRecommendation: screen(`${path}/:id/reissue`, ReissueRecommendationScreen),
});

export const recommendationsTab = tab({
  label: 'Advice',
  icon: Lightbulb,
  screens: {
    StaffRecommendations: screen('advice', StaffRecommendationsScreen),
    SchemeHolders: screen('advice/schemes/:schemeCode', SchemeHoldersScreen),
    ...recommendationScreensAt('advice/:clientId'),
  },
});
