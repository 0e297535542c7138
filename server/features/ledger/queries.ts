import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { fundTransactions } from './tables';

export type StoredTransaction = typeof fundTransactions.$inferSelect;
export type ClientTransaction = StoredTransaction & { clientId: string };

export function selectTransactions(db: Db, where: SQL | undefined): Promise<ClientTransaction[]> {
  return db
    .select({ ...getTableColumns(fundTransactions), clientId: holdings.clientId })
    .from(fundTransactions)
    .innerJoin(holdings, eq(holdings.id, fundTransactions.holdingId))
    .where(where)
    .orderBy(fundTransactions.seq);
}
