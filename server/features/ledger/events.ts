/** Records, corrects and deletes an event as a whole, so that its two rows never part. */
import { and, eq, ne } from 'drizzle-orm';
import { type LedgerEventFields, ledgerEventProblems, listFieldNeeds } from '@shared/contracts/ledger-events';
import type { Confirmations, LedgerEvent } from '@shared/contracts/ledger';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found, refuseProblems } from '../../http/errors';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { oneSidedProblems, switchProblems } from './both-sides';
import { removeRows } from './draft/rows';
import { toLedgerEvent, type Legs, toLegs } from './legs';
import { type ClientTransaction as Row, selectTransactions } from './queries';
import { lockLedger, openLedger, saveLedger } from './service';
import { fundTransactions } from './tables';
import { recordTrade } from './typed';

async function findLegs(db: Db, caller: Caller, id: string): Promise<Legs<Row>> {
  const row = found(await selectTransactions(db, and(eq(fundTransactions.id, id), inScope(caller, holdings.clientId))));
  if (!row.linkId) return [row];
  const [other] = await selectTransactions(
    db,
    and(eq(fundTransactions.linkId, row.linkId), ne(fundTransactions.kind, row.kind)),
  );
  if (!other) return [row];
  const leads = other.holdingId !== row.holdingId || row.kind === (row.origin === 'reinvest' ? 'buy' : 'sell');
  return leads ? [row, other] : [other, row];
}

/** Reads again under the lock, since another write may have come between. */
async function lockLegs(db: Db, caller: Caller, id: string): Promise<Legs<Row>> {
  await lockLedger(db, (await findLegs(db, caller, id))[0].clientId);
  return findLegs(db, caller, id);
}

export const getLedgerEvent = async (db: Db, caller: Caller, id: string): Promise<LedgerEvent> =>
  toLedgerEvent(await findLegs(db, caller, id));

function storeLedgerEvent(
  db: Db,
  { clientId, holdingId }: { clientId: string; holdingId: string },
  { confirmJump, confirmDuplicate, ...ledgerEvent }: LedgerEventFields & Confirmations,
  replaces?: Legs<Row>,
): Promise<string> {
  const problems = ledgerEventProblems(ledgerEvent);
  if (ledgerEvent.otherHoldingId === holdingId) problems.otherHoldingId = 'Choose a different fund.';
  refuseProblems(problems);
  refuseProblems(switchProblems(ledgerEvent));
  return recordTrade(db, clientId, toLegs(holdingId, ledgerEvent), { confirmJump, confirmDuplicate, replaces });
}

export async function addLedgerEvent(
  db: Db,
  caller: Caller,
  { id: holdingId, clientId }: { id: string; clientId: string },
  ledgerEvent: LedgerEventFields & Confirmations,
): Promise<LedgerEvent> {
  return getLedgerEvent(db, caller, await storeLedgerEvent(db, { clientId, holdingId }, ledgerEvent));
}

export async function updateLedgerEvent(
  db: Db,
  caller: Caller,
  id: string,
  changes: Partial<LedgerEventFields> & Confirmations,
): Promise<LedgerEvent> {
  const legs = await lockLegs(db, caller, id);
  const stored = toLedgerEvent(legs);
  refuseProblems(oneSidedProblems(stored, changes));
  const otherDate = stored.otherDate === stored.date ? null : stored.otherDate;
  // A linked transfer's amount is a market value, which must not become its cost when the link goes.
  const amountInr = listFieldNeeds(stored).amountInr ? stored.amountInr : null;
  const edited = { ...stored, otherDate, amountInr, ...changes };
  return getLedgerEvent(db, caller, await storeLedgerEvent(db, legs[0], edited, legs));
}

export async function deleteLedgerEvent(db: Db, caller: Caller, id: string): Promise<void> {
  const [main, other = main] = await lockLegs(db, caller, id);
  const funds = await openLedger(db, main.clientId, [main.holdingId, other.holdingId]);
  for (const fund of funds) removeRows(fund, (row) => row.id === main.id || row.id === other.id);
  await saveLedger(db, funds);
}
