import TrendingUp from 'lucide-react-native/icons/trending-up';
import { fetchPortfolioAhead } from '../../api/portfolio';
import { tab } from '../define';
import { ownPortfolioScreens } from '../portfolioScreens';

export const portfolioTab = tab({
  label: 'Portfolio',
  icon: TrendingUp,
  screens: ownPortfolioScreens,
  fetchAhead: fetchPortfolioAhead,
});
