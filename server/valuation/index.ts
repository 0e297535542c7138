export { type FundHistory, selectLinkedFunds, replayFunds } from './fund-history';
export { withShares } from './allocation';
export { compareWithBenchmark } from './benchmark';
export { fundPerformance } from './fund';
export { listRealizedGains } from './gains';
export { faceValuePower, type NavHistory, navHistory, NO_NAVS, toNavHistory, withNewTail } from './navs';
export {
  type FundValue,
  valueFunds,
  portfolioPerformance,
  type PortfolioSummary,
  summarizePortfolio,
} from './portfolio';
export { type Fund, type FundLedger, type LedgerRow, type StoredRow, toLedgerRow, unitsAdded } from './rows';
export { listRows, describeTransactions } from './transactions';
export { type Oversell, replayUnits, type UnitReplay } from './units';
