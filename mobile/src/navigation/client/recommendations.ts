import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { prefetchRecommendations, usePendingRecommendationCount } from '../../api/recommendations';
import { PlanScreen } from '../../screens/client/recommendations/PlanScreen';
import { RecommendationScreen } from '../../screens/client/recommendations/RecommendationScreen';
import { RecommendationsScreen } from '../../screens/client/recommendations/RecommendationsScreen';
import { screen, tab } from '../../routing/define';

export const recommendationsTab = tab({
  label: 'Advice',
  icon: Lightbulb,
  screens: {
    Recommendations: screen('advice', RecommendationsScreen),
    Recommendation: screen('advice/:id', RecommendationScreen),
    Plan: screen('advice/plans/:id', PlanScreen),
  },
  useBadge: usePendingRecommendationCount,
  prefetch: prefetchRecommendations('pending', 'approved'),
  prefetchOnOpen: prefetchRecommendations('decided'),
});
