/** Records, corrects and deletes an event as a whole, so that its two rows never part. */
import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import {
  type LedgerEventFields,
  ledgerEventProblems,
  listFieldNeeds,
  hasOtherFund,
} from '@shared/contracts/ledger-events';
import type { LedgerEvent } from '@shared/contracts/ledger';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found, refuseProblems } from '../../http/errors';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { findUnlinkedLeg, findOtherLeg } from './other-leg';
import { toLedgerEvent, type Legs, toLegs } from './legs';
import { type ClientTransaction as Row, selectTransactions } from './queries';
import { lockLedger, writeLedger } from './service';
import { fundTransactions } from './tables';

type Confirmable<Fields> = Fields & { confirmJump?: boolean };

async function findLegs(db: Db, caller: Caller, id: string): Promise<Legs<Row>> {
  const row = found(await selectTransactions(db, and(eq(fundTransactions.id, id), inScope(caller, holdings.clientId))));
  const other = await findOtherLeg(db, row);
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

async function storeLedgerEvent(
  db: Db,
  { clientId, holdingId }: { clientId: string; holdingId: string },
  ledgerEvent: Confirmable<LedgerEventFields>,
  [main, other]: Partial<Legs<Row>> = [],
): Promise<string> {
  const problems = ledgerEventProblems(ledgerEvent);
  if (ledgerEvent.otherHoldingId === holdingId) problems.otherHoldingId = 'Choose a different fund.';
  refuseProblems(problems);

  const legs = toLegs(holdingId, ledgerEvent).filter((leg) => leg !== undefined);
  await lockLedger(db, clientId);
  const replaced = [
    main,
    other ?? (hasOtherFund(ledgerEvent) ? await findUnlinkedLeg(db, clientId, legs[1]!) : undefined),
  ];
  const linkId = legs.length === 2 ? (replaced[0]?.linkId ?? randomUUID()) : null;
  // A corrected row keeps its id, and with it its place in the day, its import and the action that it completed.
  const rows = legs.map((leg, index) => ({ ...leg, linkId, id: replaced[index]?.id ?? randomUUID() }));
  const add = rows.filter((_, index) => !replaced[index]).map((row) => ({ ...row, importId: replaced[0]?.importId }));
  await writeLedger(
    db,
    clientId,
    {
      add: add.sort((a, b) => Number(a.kind === 'buy') - Number(b.kind === 'buy')),
      update: rows.filter((_, index) => replaced[index]),
      remove: replaced[1] && !rows[1] ? [replaced[1].id] : [],
    },
    {
      refuseJumps: !ledgerEvent.confirmJump,
      fieldOf: (rowId) => (rowId === rows[1]?.id ? 'otherUnits' : 'units'),
    },
  );
  return rows[0]!.id;
}

export async function addLedgerEvent(
  db: Db,
  caller: Caller,
  fund: { id: string; clientId: string },
  ledgerEvent: Confirmable<LedgerEventFields>,
): Promise<LedgerEvent> {
  return getLedgerEvent(
    db,
    caller,
    await storeLedgerEvent(db, { clientId: fund.clientId, holdingId: fund.id }, ledgerEvent),
  );
}

export async function updateLedgerEvent(
  db: Db,
  caller: Caller,
  id: string,
  changes: Confirmable<Partial<LedgerEventFields>>,
): Promise<LedgerEvent> {
  const legs = await lockLegs(db, caller, id);
  const stored = toLedgerEvent(legs);
  const otherDate = stored.otherDate === stored.date ? null : stored.otherDate;
  // A linked transfer's amount is a market value, which must not become its cost when the link goes.
  const amountInr = listFieldNeeds(stored).amountInr ? stored.amountInr : null;
  return getLedgerEvent(
    db,
    caller,
    await storeLedgerEvent(db, legs[0], { ...stored, otherDate, amountInr, ...changes }, legs),
  );
}

export async function deleteLedgerEvent(db: Db, caller: Caller, id: string): Promise<void> {
  const [main, other] = await lockLegs(db, caller, id);
  await writeLedger(db, main.clientId, { remove: other ? [main.id, other.id] : [main.id] });
}
