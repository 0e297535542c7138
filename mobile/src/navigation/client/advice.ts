import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { fetchAdviceAhead, usePendingCount } from '../../api/advice';
import { RecommendationScreen } from '../../screens/client/advice/RecommendationScreen';
import { RecommendationsScreen } from '../../screens/client/advice/RecommendationsScreen';
import { screen, tab } from '../../routing/define';

export const adviceTab = tab({
  label: 'Advice',
  icon: Lightbulb,
  screens: {
    Recommendations: screen('advice', RecommendationsScreen),
    Recommendation: screen('advice/:id', RecommendationScreen),
  },
  useBadge: usePendingCount,
  fetchAhead: fetchAdviceAhead,
});
