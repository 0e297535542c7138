import { and, eq } from 'drizzle-orm';
import type { HoldingType } from '@shared/contracts/holding-details';
import type { Db } from '../../platform/db';
import type { StoredHolding } from '../ledger/holding-queries';
import { holdings } from './tables';

export function listHoldings(db: Db, clientId: string, type?: HoldingType | null): Promise<StoredHolding[]> {
  return db
    .select()
    .from(holdings)
    .where(and(eq(holdings.clientId, clientId), type ? eq(holdings.type, type) : undefined))
    .orderBy(holdings.name, holdings.id);
}
