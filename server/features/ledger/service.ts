/** The one way to change a client's funds. Call it inside a transaction: a refusal relies on the rollback. */
import { randomUUID } from 'node:crypto';
import { notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { lock } from '../../platform/db/sql';
import { loadFunds } from './funds';
import { checkLedger, type LedgerChecks } from './checks';
import { deleteTransactions, insertTransactions, type TransactionChange, updateTransactions } from './queries';
import type { NewTransaction } from './tables';

export type { NewTransaction, TransactionChange };

interface LedgerWrite {
  add?: readonly NewTransaction[];
  update?: readonly TransactionChange[];
  /** Row ids. */
  remove?: readonly string[];
}

/** Take this before reading anything that a write depends on. Taking it twice is harmless. */
export const lockLedger = (db: Db, clientId: string): Promise<void> => lock(db, `ledger ${clientId}`);

/** Makes any change under the client's lock, and refuses it with 422 if it leaves units negative on some day. */
export async function changeLedgers<Result>(
  db: Db,
  clientId: string,
  change: (fundIds: ReadonlySet<string>) => Promise<Result>,
  checks: LedgerChecks = {},
): Promise<Result> {
  await lockLedger(db, clientId);
  const before = new Map((await loadFunds(db, clientId)).map((fund) => [fund.id, fund]));
  const result = await change(new Set(before.keys()));
  for (const fund of await loadFunds(db, clientId)) checkLedger(fund, before.get(fund.id), checks);
  return result;
}

/** Stores rows across a client's funds, checks them once at the end, and gives the added ones with their ids. */
export function writeLedger(
  db: Db,
  clientId: string,
  { add = [], update = [], remove = [] }: LedgerWrite,
  checks?: LedgerChecks,
): Promise<(NewTransaction & { id: string })[]> {
  const write = async (fundIds: ReadonlySet<string>): Promise<(NewTransaction & { id: string })[]> => {
    if ([...add, ...update].some(({ holdingId }) => holdingId && !fundIds.has(holdingId))) throw notFound();
    const added = add.map((row) => ({ ...row, id: row.id ?? randomUUID() }));
    await deleteTransactions(db, clientId, remove);
    await updateTransactions(db, clientId, update);
    await insertTransactions(db, added);
    return added;
  };
  return changeLedgers(db, clientId, write, checks);
}
