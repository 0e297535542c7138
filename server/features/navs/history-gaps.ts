import { and, eq, isNull, max, min, type SQL, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import type { HistoryGap } from '@shared/contracts/navs';
import { fromDayNumber, toDayNumber } from '@shared/dates';
import type { Db } from '../../platform/db';
import { FRESH_NAV_DAYS, type NavHistory } from '../../valuation/navs';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { loadSchemeNavs } from './cache';
import { schemes } from './tables';

/** AMFI publishes no earlier NAVs, so none are asked for. */
const FIRST_PUBLISHED_DAY = toDayNumber('2006-04-01');
/** Units of a new fund are allotted some weeks before its first NAV. */
const GRACE_DAYS = 30;

interface Days {
  from: number;
  to: number;
}

/** The holes that leave some of these days with no NAV in the week up to it. Those after the last NAV are only stale. */
export function findHolesWhileHeld({ days, gaps }: NavHistory, { from, to }: Days): Days[] {
  const held = { from: Math.max(from, FIRST_PUBLISHED_DAY), to };
  if (held.from >= held.to) return [];
  const holes = gaps
    .filter(({ previousDay, day }) => day > held.from && previousDay + FRESH_NAV_DAYS < held.to)
    .map(({ previousDay, day }) => ({ from: previousDay + 1, to: day - 1 }));
  const [firstNavDay = -Infinity] = days;
  if (firstNavDay > held.from + GRACE_DAYS) holes.push({ from: held.from, to: firstNavDay - 1 });
  return holes.map(({ from, to }) => ({ from: Math.max(from, held.from), to: Math.min(to, held.to) }));
}

/** The schemes among these holdings whose NAVs have holes while they were held, from the first hole to the last. */
export async function listHistoryGaps(db: Db, ofHoldings: SQL): Promise<HistoryGap[]> {
  const { date, kind, units, reversedOn } = fundTransactions;
  const held = await db
    .select({
      schemeCode: schemes.code,
      name: schemes.name,
      firstDate: min(date),
      lastDate: max(date),
      isClosed: sql<boolean>`sum(case ${kind} when 'buy' then ${units} when 'sell' then -${units} else 0 end) = 0`,
    })
    .from(holdings)
    .innerJoin(schemes, eq(schemes.code, holdings.schemeCode))
    .innerJoin(fundTransactions, eq(fundTransactions.holdingId, holdings.id))
    .where(and(ofHoldings, isNull(reversedOn)))
    .groupBy(holdings.id, schemes.code)
    .orderBy(schemes.name);
  const byScheme = groupBy(held, ({ schemeCode }) => schemeCode);
  const navs = await loadSchemeNavs(db, [...byScheme.keys()]);

  return [...byScheme].flatMap(([schemeCode, funds]) => {
    const holes = funds
      .map(({ firstDate, lastDate, isClosed }) => ({
        from: toDayNumber(firstDate!),
        to: isClosed ? toDayNumber(lastDate!) : Infinity,
      }))
      .flatMap((days) => findHolesWhileHeld(navs.get(schemeCode)!, days));
    if (holes.length === 0) return [];
    return {
      schemeCode,
      name: funds[0]!.name,
      neededFrom: fromDayNumber(holes.reduce((first, { from }) => Math.min(first, from), Infinity)),
      neededTo: fromDayNumber(holes.reduce((last, { to }) => Math.max(last, to), -Infinity)),
    };
  });
}
