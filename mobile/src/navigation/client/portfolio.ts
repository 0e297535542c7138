import TrendingUp from 'lucide-react-native/icons/trending-up';
import { fetchPortfolioAhead } from '../../api/portfolio';
import { loadLines } from '../../components/charts/linesModule';
import { tab } from '../define';
import { ownPortfolioScreens } from '../portfolioScreens';

export const portfolioTab = tab({
  label: 'Portfolio',
  icon: TrendingUp,
  screens: ownPortfolioScreens,
  fetchAhead: (load) => Promise.all([fetchPortfolioAhead(load), loadLines()]),
});
