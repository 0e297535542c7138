/** The value of holdings that are not funds. */
import type { Holding } from '@shared/contracts/holdings';
import { toRupees } from '@shared/fx';
import type { Db } from '../../platform/db';
import { loadRates } from '../fx/queries';
import type { StoredHolding } from '../ledger/holding-queries';

/** Gives forex its rupee value, or null where it has no rate. The other types keep the value that staff entered. */
export async function valueAssets(db: Db, stored: readonly StoredHolding[]): Promise<Holding[]> {
  const rates = stored.some(({ type }) => type === 'forex') ? await loadRates(db) : new Map();
  return stored.map((holding) => ({
    ...holding,
    fund: null,
    registrar: null,
    rateInr: null,
    fetchedAt: null,
    ...(holding.foreignAmount && holding.currency ? toRupees(holding.foreignAmount, holding.currency, rates) : null),
  }));
}
