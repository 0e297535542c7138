/** Records, corrects and deletes an event as a whole, so that its two rows never part. */
import { randomUUID } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import { type EntryFields, entryProblems, hasOtherFund } from '@shared/contracts/entries';
import type { Entry } from '@shared/contracts/ledger';
import { daysBetween } from '@shared/dates';
import { type Caller, inScope } from '../../access/scope';
import { found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { FACE_VALUE_GAP_DAYS } from '../../valuation/navs';
import { holdings } from '../holdings/tables';
import { entryOf, type Legs, legsOf } from './legs';
import { type NewTransaction, type StoredTransaction, transactionsWhere } from './queries';
import { lockLedger, writeLedger } from './service';
import { fundTransactions } from './tables';

type Row = StoredTransaction & { clientId: string };
type Confirmable<Fields> = Fields & { confirmJump?: boolean };

/** Rows sent in bulk have no link, so the halves of an event within one fund are known by their figures. */
function belongTogether(row: Row, other: Row): boolean {
  if (row.kind === other.kind || row.cause !== other.cause || row.reversedOn !== other.reversedOn) return false;
  if (row.origin === 'reinvest') return row.date === other.date && row.amountInr === other.amountInr;
  const daysApart = Math.abs(daysBetween(row.date, other.date));
  return row.cause === 'face_value' ? daysApart <= FACE_VALUE_GAP_DAYS : row.cause === null && daysApart === 0;
}

async function otherHalfOf(db: Db, row: Row): Promise<Row | undefined> {
  const { linkId, holdingId, origin } = fundTransactions;
  if (row.linkId) {
    const linked = await transactionsWhere(db, and(eq(linkId, row.linkId), eq(holdings.clientId, row.clientId)));
    return linked.find(({ kind }) => kind !== row.kind);
  }
  if (row.origin !== 'reinvest' && row.origin !== 'transfer') return undefined;
  const loose = await transactionsWhere(db, and(eq(holdingId, row.holdingId), eq(origin, row.origin), isNull(linkId)));
  return loose.find((other) => belongTogether(row, other));
}

async function findLegs(db: Db, caller: Caller, id: string): Promise<Legs<Row>> {
  const row = found(await transactionsWhere(db, and(eq(fundTransactions.id, id), inScope(caller, holdings.clientId))));
  const other = await otherHalfOf(db, row);
  if (!other) return [row];
  const leads = other.holdingId !== row.holdingId || row.kind === (row.origin === 'reinvest' ? 'buy' : 'sell');
  return leads ? [row, other] : [other, row];
}

/** Reads again under the lock, since another write may have come between. */
async function lockLegs(db: Db, caller: Caller, id: string): Promise<Legs<Row>> {
  await lockLedger(db, (await findLegs(db, caller, id))[0].clientId);
  return findLegs(db, caller, id);
}

export const getEntry = async (db: Db, caller: Caller, id: string): Promise<Entry> =>
  entryOf(await findLegs(db, caller, id));

/** The other fund may have its side already, from a statement. It is then joined, and not entered twice. */
async function looseRowFor(db: Db, clientId: string, leg: NewTransaction): Promise<Row | undefined> {
  const { holdingId, date, kind, origin, units, linkId, reversedOn } = fundTransactions;
  const isSame = [eq(date, leg.date), eq(kind, leg.kind), eq(origin, leg.origin), eq(units, leg.units)];
  const inFund = [eq(holdings.clientId, clientId), eq(holdingId, leg.holdingId)];
  return (await transactionsWhere(db, and(...inFund, ...isSame, isNull(linkId), isNull(reversedOn))))[0];
}

async function storeEntry(
  db: Db,
  { clientId, holdingId }: { clientId: string; holdingId: string },
  entry: Confirmable<EntryFields>,
  [main, other]: Partial<Legs<Row>> = [],
): Promise<string> {
  const problems = entryProblems(entry);
  if (entry.otherHoldingId === holdingId) problems.otherHoldingId = 'Choose a different fund.';
  if (Object.keys(problems).length > 0) throw invalid(problems);

  const legs = legsOf(holdingId, entry).filter((leg) => leg !== undefined);
  await lockLedger(db, clientId);
  const replaced = [main, other ?? (hasOtherFund(entry) ? await looseRowFor(db, clientId, legs[1]!) : undefined)];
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
      refuseJumps: !entry.confirmJump,
      fieldOf: (rowId) => (rowId === rows[1]?.id ? 'otherUnits' : 'units'),
    },
  );
  return rows[0]!.id;
}

export async function addEntry(
  db: Db,
  caller: Caller,
  fund: { id: string; clientId: string },
  entry: Confirmable<EntryFields>,
): Promise<Entry> {
  return getEntry(db, caller, await storeEntry(db, { clientId: fund.clientId, holdingId: fund.id }, entry));
}

export async function updateEntry(
  db: Db,
  caller: Caller,
  id: string,
  changes: Confirmable<Partial<EntryFields>>,
): Promise<Entry> {
  const legs = await lockLegs(db, caller, id);
  const stored = entryOf(legs);
  const otherDate = stored.otherDate === stored.date ? null : stored.otherDate;
  return getEntry(db, caller, await storeEntry(db, legs[0], { ...stored, otherDate, ...changes }, legs));
}

export async function deleteEntry(db: Db, caller: Caller, id: string): Promise<void> {
  const [main, other] = await lockLegs(db, caller, id);
  await writeLedger(db, main.clientId, { remove: other ? [main.id, other.id] : [main.id] });
}
