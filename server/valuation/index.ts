export { faceValuePower, type NavHistory, NO_NAVS, toNavHistory } from './navs';
export { type FundLedger, type LedgerRow, type StoredRow, toLedgerRow } from './rows';
export { type Oversell, replayUnits, type UnitReplay, type UnitStep } from './units';
