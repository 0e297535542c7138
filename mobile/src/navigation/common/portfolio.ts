import { GainsScreen } from '../../screens/common/capital-gains/GainsScreen';
import { RedeemScreen } from '../../screens/common/capital-gains/RedeemScreen';
import { DividendsScreen, FundSalesScreen, SaleScreen } from '../../screens/common/capital-gains/YearLists';
import { AllocationScreen } from '../../screens/common/portfolio/AllocationScreen';
import { BreakdownScreen } from '../../screens/common/portfolio/BreakdownScreen';
import { ChangesScreen } from '../../screens/common/portfolio/ChangesScreen';
import { ComparisonScreen } from '../../screens/common/portfolio/ComparisonScreen';
import { FundHistoryScreen } from '../../screens/common/portfolio/FundHistoryScreen';
import { FundScreen } from '../../screens/common/portfolio/FundScreen';
import { PortfolioScreen } from '../../screens/common/portfolio/PortfolioScreen';
import { StatementScreen } from '../../screens/common/portfolio/StatementScreen';
import { screen } from '../../routing/define';

const screensUnder = (root: string) => ({
  Portfolio: screen(root, PortfolioScreen),
  Fund: screen(`${root}/funds/:id`, FundScreen),
  FundHistory: screen(`${root}/funds/:id/transactions`, FundHistoryScreen),
  Redeem: screen(`${root}/funds/:id/redeem`, RedeemScreen),
  Changes: screen(`${root}/changes`, ChangesScreen),
  Comparison: screen(`${root}/benchmark`, ComparisonScreen),
  Allocation: screen(`${root}/allocation`, AllocationScreen),
  Breakdown: screen(`${root}/allocation/categories`, BreakdownScreen),
  Gains: screen(`${root}/gains`, GainsScreen),
  FundSales: screen(`${root}/gains/funds/:id`, FundSalesScreen),
  Sale: screen(`${root}/gains/sales/:id`, SaleScreen),
  Dividends: screen(`${root}/gains/dividends`, DividendsScreen),
  Statement: screen(`${root}/statement`, StatementScreen),
});

/** The same screens serve a client, and an advisor looking at a client. */
export const ownPortfolioScreens = screensUnder('portfolio');
export const clientPortfolioScreens = screensUnder('clients/:clientId/portfolio');
