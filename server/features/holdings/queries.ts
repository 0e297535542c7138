import { and, eq } from 'drizzle-orm';
import type { HoldingType } from '@shared/contracts/holding-details';
import type { Db } from '../../platform/db';
import type { Owner } from '../holders/scope';
import type { StoredHolding } from '../ledger/holding-queries';
import { holdings } from './tables';

export function listHoldings(
  db: Db,
  { clientId, holderId }: Owner,
  type?: HoldingType | null,
): Promise<StoredHolding[]> {
  return db
    .select()
    .from(holdings)
    .where(
      and(
        eq(holdings.clientId, clientId),
        holderId ? eq(holdings.holderId, holderId) : undefined,
        type ? eq(holdings.type, type) : undefined,
      ),
    )
    .orderBy(holdings.name, holdings.id);
}
