import { and, eq, isNotNull, min, type SQL, sql } from 'drizzle-orm';
import type { HistoryGap } from '@shared/contracts/navs';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { schemeNavs, schemes } from './tables';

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
  return db
    .select({ schemeCode: schemes.code, name: schemes.name, neededFrom: sql<string>`${neededFrom}::text` })
    .from(holdings)
    .innerJoin(schemes, eq(schemes.code, holdings.schemeCode))
    .crossJoinLateral(first)
    .where(and(ofHoldings, isNotNull(first.date)))
    .groupBy(schemes.code)
    .having(
      sql`(select ${min(schemeNavs.date)} from ${schemeNavs} where ${schemeNavs.schemeCode} = ${schemes.code})
        > ${neededFrom} + ${GRACE_DAYS}::int`,
    )
    .orderBy(schemes.name);
}
