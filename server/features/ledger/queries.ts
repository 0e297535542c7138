import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { inSlices, isOneOf } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { fundTransactions, type NewTransaction } from './tables';

export type StoredTransaction = typeof fundTransactions.$inferSelect;
export type ClientTransaction = StoredTransaction & { clientId: string };

export type TransactionChange = Partial<NewTransaction> & { id: string };

export function selectTransactions(db: Db, where: SQL | undefined): Promise<ClientTransaction[]> {
  return db
    .select({ ...getTableColumns(fundTransactions), clientId: holdings.clientId })
    .from(fundTransactions)
    .innerJoin(holdings, eq(holdings.id, fundTransactions.holdingId))
    .where(where)
    .orderBy(fundTransactions.seq);
}

const ofClient = (clientId: string): SQL =>
  sql`${fundTransactions.holdingId} in (select ${holdings.id} from ${holdings} where ${holdings.clientId} = ${clientId})`;

/** In the order given. */
export function insertTransactions(db: Db, rows: readonly (NewTransaction & { id: string })[]): Promise<void> {
  return inSlices(
    db,
    rows,
    (slice) => sql`
      insert into fund_transactions
        (id, holding_id, date, kind, origin, cause, units, nav, amount_inr, link_id, reversed_on, import_id)
      select * from json_to_recordset(${JSON.stringify(slice)}::text::json) as (
        id uuid, "holdingId" uuid, date date, kind text, origin text, cause text, units numeric, nav numeric,
        "amountInr" numeric, "linkId" uuid, "reversedOn" date, "importId" uuid)`,
  );
}

export async function updateTransactions(
  db: Db,
  clientId: string,
  changes: readonly TransactionChange[],
): Promise<void> {
  for (const { id, ...fields } of changes) {
    await db
      .update(fundTransactions)
      .set(fields)
      .where(and(eq(fundTransactions.id, id), ofClient(clientId)));
  }
}

export async function deleteTransactions(db: Db, clientId: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.delete(fundTransactions).where(and(isOneOf(fundTransactions.id, ids), ofClient(clientId)));
}
