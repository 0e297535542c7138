import { FundScreen } from '../../../screens/client/portfolio/FundScreen';
import { PortfolioScreen } from '../../../screens/client/portfolio/PortfolioScreen';
import { screen } from '../../define';

export const portfolioScreens = {
  Portfolio: screen('clients/:clientId/portfolio', PortfolioScreen),
  Fund: screen('clients/:clientId/portfolio/funds/:id', FundScreen),
};
