export { selectLinkedFunds } from './booked-funds';
export { type FundHistory, replayFunds, selectHolder } from './replay';
export { withShares } from './allocation';
export { compareWithBenchmark } from './benchmark';
export { listCapitalGains } from './capital-gains';
export { findOversell, isValueInDoubt, listLeaps } from './doubts';
export { fitsLeap } from './face-value';
export { fundPerformance } from './fund';
export { listRealizedGains } from './gains';
export {
  faceValuePower,
  hasPrice,
  type NavHistory,
  navHistory,
  type NavVerdict,
  NO_NAVS,
  toNavHistory,
  withNewTail,
} from './navs';
export type { NavLeap } from './leaps';
export {
  type FundValue,
  valueFunds,
  portfolioPerformance,
  type PortfolioSummary,
  summarizePortfolio,
} from './portfolio';
export { countFreeUnits, type FreeUnits } from './lock-in';
export { estimateSale, type SaleEstimate, type SaleRefusal, type SaleSize } from './redemption';
export { type Fund, type FundLedger, type LedgerRow, type StoredRow, toLedgerRow, unitsAdded } from './rows';
export { listRows, describeTransactions } from './transactions';
export { type Oversell, replayUnits, type UnitReplay } from './units';
export { describeRedemption } from './what-if';
