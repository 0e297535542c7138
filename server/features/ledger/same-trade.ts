/** Staff record a trade from its order, before the statement says on which day it went through and at what NAV. */
import { abs } from '@shared/decimal';
import type { LedgerRow } from '../../valuation';

/** A weekend and holidays delay a trade by up to this, and a weekly SIP's next instalment is further off. */
const MAX_DELAY_DAYS = 5;

type Trade = Pick<LedgerRow, 'day' | 'kind' | 'units' | 'amount'>;

/** A purchase is ordered by its amount, which stamp duty changes a little. A sale may be ordered by its units instead. */
export function isSameTrade(ordered: Trade, settled: Trade): boolean {
  if (ordered.kind !== settled.kind || Math.abs(ordered.day - settled.day) > MAX_DELAY_DAYS) return false;
  const isSameAmount = abs(ordered.amount - settled.amount) <= ordered.amount / 10_000n + 1n;
  return isSameAmount || (ordered.kind === 'sell' && ordered.units === settled.units);
}
