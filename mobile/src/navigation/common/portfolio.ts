import { AllocationScreen } from '../../screens/client/portfolio/AllocationScreen';
import { ChangesScreen } from '../../screens/client/portfolio/ChangesScreen';
import { ComparisonScreen } from '../../screens/client/portfolio/ComparisonScreen';
import { FundHistoryScreen } from '../../screens/client/portfolio/FundHistoryScreen';
import { FundScreen } from '../../screens/client/portfolio/FundScreen';
import { GainsScreen } from '../../screens/client/portfolio/GainsScreen';
import { PortfolioScreen } from '../../screens/client/portfolio/PortfolioScreen';
import { StatementScreen } from '../../screens/client/portfolio/StatementScreen';
import { screen } from '../../routing/define';

const screensUnder = (root: string) => ({
  Portfolio: screen(root, PortfolioScreen),
  Fund: screen(`${root}/funds/:id`, FundScreen),
  FundHistory: screen(`${root}/funds/:id/transactions`, FundHistoryScreen),
  Changes: screen(`${root}/changes`, ChangesScreen),
  Comparison: screen(`${root}/benchmark`, ComparisonScreen),
  Allocation: screen(`${root}/allocation`, AllocationScreen),
  Gains: screen(`${root}/gains`, GainsScreen),
  Statement: screen(`${root}/statement`, StatementScreen),
});

/** The same screens serve a client, and an advisor looking at a client. */
export const ownPortfolioScreens = screensUnder('portfolio');
export const clientPortfolioScreens = screensUnder('clients/:clientId/portfolio');
