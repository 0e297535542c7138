import { and, eq, isNotNull, min, type SQL, sql } from 'drizzle-orm';
import type { HistoryGap } from '@shared/contracts/navs';
import { toDayNumber } from '@shared/dates';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { loadSchemeNavs } from './cache';
import { schemes } from './tables';

/** AMFI publishes no earlier NAVs, so none are asked for. */
const FIRST_PUBLISHED_DAY = '2006-04-01';
/** Units of a new fund are allotted some weeks before its first NAV. */
const GRACE_DAYS = 30;

/** The schemes among these holdings whose stored NAVs start well after the first transaction in them. */
export async function listHistoryGaps(db: Db, ofHoldings: SQL): Promise<HistoryGap[]> {
  const first = db
    .select({ date: min(fundTransactions.date).as('first_date') })
    .from(fundTransactions)
    .where(eq(fundTransactions.holdingId, holdings.id))
    .as('first');
  const neededFrom = sql<string>`greatest(${min(first.date)}, ${FIRST_PUBLISHED_DAY}::date)`;
  const held = await db
    .select({ schemeCode: schemes.code, name: schemes.name, neededFrom: sql<string>`${neededFrom}::text` })
    .from(holdings)
    .innerJoin(schemes, eq(schemes.code, holdings.schemeCode))
    .crossJoinLateral(first)
    .where(and(ofHoldings, isNotNull(first.date)))
    .groupBy(schemes.code)
    .orderBy(schemes.name);
  const codes = held.map(({ schemeCode }) => schemeCode);
  const navs = await loadSchemeNavs(db, codes);
  return held.filter((gap) => (navs.get(gap.schemeCode)?.days[0] ?? 0) > toDayNumber(gap.neededFrom) + GRACE_DAYS);
}
