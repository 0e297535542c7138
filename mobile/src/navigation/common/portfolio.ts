import { AllocationScreen } from '../../screens/common/portfolio/AllocationScreen';
import { ChangesScreen } from '../../screens/common/portfolio/ChangesScreen';
import { ComparisonScreen } from '../../screens/common/portfolio/ComparisonScreen';
import { FundHistoryScreen } from '../../screens/common/portfolio/FundHistoryScreen';
import { FundScreen } from '../../screens/common/portfolio/FundScreen';
import { GainsScreen } from '../../screens/common/portfolio/GainsScreen';
import { PortfolioScreen } from '../../screens/common/portfolio/PortfolioScreen';
import { StatementScreen } from '../../screens/common/portfolio/StatementScreen';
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
