/**
 * The one way to change a client's funds: open the ledger, change the draft, and save it.
 * Call it inside a transaction, since a refusal relies on the rollback.
 */
import { setImmediate } from 'node:timers/promises';
import type { Db } from '../../platform/db';
import { lock, tryLock } from '../../platform/db/sql';
import { checkHolders, checkLedger, type FieldOf } from './checks';
import type { DraftHolding } from './draft/rows';
import { settleLedger } from './draft/settle';
import { loadFund, loadFunds } from './funds';
import { listClientsWithOrders, matchOrderTrades } from './order-trades';
import { draftLedger, hasChanged, storeDraft } from './store';

const lockKeyOf = (clientId: string): string => `ledger ${clientId}`;

/** Take this before reading anything that a write depends on. Taking it twice is harmless. */
export const lockLedger = (db: Db, clientId: string): Promise<void> => lock(db, lockKeyOf(clientId));

/** For a write that must not wait for an import. Whoever holds the ledger matches its orders on saving. */
export async function matchOrderTradesIfFree(db: Db, clientId: string): Promise<void> {
  if (await tryLock(db, lockKeyOf(clientId))) await matchOrderTrades(db, clientId);
}

/** A draft of all the client's funds, in which those named may be changed. */
export async function openLedger(db: Db, clientId: string, holdingIds: readonly string[]): Promise<DraftHolding[]> {
  await lockLedger(db, clientId);
  return draftLedger(db, await loadFunds(db, clientId), ({ id }) => holdingIds.includes(id));
}

/** Decides which figures stand and which legs are linked in one client's draft, and refuses with 422 what cannot be. */
export async function checkDraft(
  holdings: readonly DraftHolding[],
  fieldOf: FieldOf = (_, field) => field,
): Promise<void> {
  await settleLedger(holdings);
  checkHolders(holdings);
  for (const holding of holdings) {
    if (!hasChanged(holding)) continue;
    checkLedger(holding, holding.stored, fieldOf);
    await setImmediate();
  }
}

/** Stores the drafts of any number of clients, each of which has passed `checkDraft`. */
export async function storeLedgers(db: Db, holdings: readonly DraftHolding[]): Promise<void> {
  await storeDraft(db, holdings);
  const holderIds = [...new Set(holdings.map(({ holderId }) => holderId))];
  for (const clientId of await listClientsWithOrders(db, holderIds)) await matchOrderTrades(db, clientId);
}

export async function saveLedger(db: Db, holdings: readonly DraftHolding[], fieldOf?: FieldOf): Promise<void> {
  await checkDraft(holdings, fieldOf);
  await storeLedgers(db, holdings);
}

/** Changes the NAVs that value a fund. They can show a change of face value, so its units are checked as after a write. */
export async function changeFundNavs<Result>(
  db: Db,
  { id, clientId }: { id: string; clientId: string },
  field: string,
  change: () => Promise<Result>,
): Promise<Result> {
  await lockLedger(db, clientId);
  const before = await loadFund(db, clientId, id);
  const result = await change();
  checkLedger(await loadFund(db, clientId, id), before, () => field);
  return result;
}
