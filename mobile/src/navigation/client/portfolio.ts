import TrendingUp from 'lucide-react-native/icons/trending-up';
import { prefetchPortfolio } from '../../api/portfolio';
import { tab } from '../../routing/define';
import { ownPortfolioScreens } from '../common/portfolio';

export const portfolioTab = tab({
  label: 'Portfolio',
  icon: TrendingUp,
  screens: ownPortfolioScreens,
  prefetch: prefetchPortfolio,
});
