/** Finds the second row of an event. */
import { and, eq, isNull } from 'drizzle-orm';
import { daysBetween } from '@shared/dates';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { FACE_VALUE_GAP_DAYS, faceValuePower } from '../../valuation/navs';
import { holdings } from '../holdings/tables';
import { loadFundHistories } from './funds';
import { type ClientTransaction as Row, selectTransactions } from './queries';
import { fundTransactions, type NewTransaction } from './tables';

/** Rows sent in bulk have no link, so the legs of an event within one fund are known by their figures. */
function belongTogether(row: Row, other: Row): boolean {
  if (row.kind === other.kind || row.cause !== other.cause || row.reversedOn !== other.reversedOn) return false;
  if (row.origin === 'reinvest') return row.date === other.date && row.amountInr === other.amountInr;
  const daysApart = Math.abs(daysBetween(row.date, other.date));
  if (row.cause === 'face_value') return daysApart <= FACE_VALUE_GAP_DAYS;
  return row.cause === null && daysApart === 0 && faceValuePower(Number(row.units) / Number(other.units)) !== 0;
}

/** The valuation pairs unlinked transfers between funds by their day. */
async function findMatchedLeg(db: Db, { id, clientId }: Row): Promise<Row | undefined> {
  const rows = (await loadFundHistories(db, clientId)).flatMap(({ fund }) => fund.rows);
  const linkId = rows.find((row) => row.id === id)?.linkId;
  const other = linkId ? rows.find((row) => row.linkId === linkId && row.id !== id) : undefined;
  return other && (await selectTransactions(db, eq(fundTransactions.id, other.id)))[0];
}

export async function findOtherLeg(db: Db, row: Row): Promise<Row | undefined> {
  const { linkId, holdingId, origin } = fundTransactions;
  if (row.linkId) {
    const linked = await selectTransactions(db, and(eq(linkId, row.linkId), eq(holdings.clientId, row.clientId)));
    return linked.find(({ kind }) => kind !== row.kind);
  }
  if (row.origin !== 'reinvest' && row.origin !== 'transfer') return undefined;
  const loose = await selectTransactions(db, and(eq(holdingId, row.holdingId), eq(origin, row.origin), isNull(linkId)));
  return loose.find((other) => belongTogether(row, other)) ?? findMatchedLeg(db, row);
}

/** The other fund may have its leg already, from a statement. It is then joined, and not entered twice. */
export async function findUnlinkedLeg(db: Db, clientId: string, leg: NewTransaction): Promise<Row | undefined> {
  const { holdingId, date, kind, origin, units, linkId, reversedOn } = fundTransactions;
  const isSame = [eq(date, leg.date), eq(kind, leg.kind), eq(origin, leg.origin), eq(units, leg.units)];
  const inFund = [eq(holdings.clientId, clientId), eq(holdingId, leg.holdingId)];
  return (await selectTransactions(db, and(...inFund, ...isSame, isNull(linkId), isNull(reversedOn))))[0];
}

/** Units bought with a dividend that is not recorded would understate the gain by that dividend. */
export async function requireReinvestedDividends(db: Db, holdingId: string, addedIds: string[]): Promise<void> {
  const { holdingId: inHolding, origin } = fundTransactions;
  const rows = await selectTransactions(db, and(eq(inHolding, holdingId), eq(origin, 'reinvest')));
  const dividendDays = new Set(rows.filter(({ kind }) => kind === 'dividend').map(({ date }) => date));
  const lone = rows.find(({ id, date }) => !dividendDays.has(date) && addedIds.includes(id));
  if (!lone) return;
  throw invalid({
    [`transactions.${addedIds.indexOf(lone.id)}.origin`]: 'Send the reinvested dividend too, on the same date.',
  });
}
