import TrendingUp from 'lucide-react-native/icons/trending-up';
import { FundScreen } from '../../screens/client/portfolio/FundScreen';
import { PortfolioScreen } from '../../screens/client/portfolio/PortfolioScreen';
import { screen, tab } from '../define';

export const portfolioTab = tab({
  label: 'Portfolio',
  icon: TrendingUp,
  screens: {
    Portfolio: screen('portfolio', PortfolioScreen),
    Fund: screen('portfolio/funds/:id', FundScreen),
  },
});
