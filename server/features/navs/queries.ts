import { and, count, desc, eq, inArray, max, or, type SQL, sql } from 'drizzle-orm';
import type { Scheme, StaleScheme } from '@shared/contracts/navs';
import { addDays, type IsoDate, today } from '@shared/dates';
import { tidyPrice } from '@shared/decimal';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isOneOf, only } from '../../platform/db/sql';
import { FRESH_NAV_DAYS } from '../../valuation/navs';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { schemeNavs, schemes } from './tables';

const SEARCH_RESULTS = 30;
const MAX_SEARCH_WORDS = 12;

const hasNavSince = (day: IsoDate | SQL): SQL => sql`exists (
  select from ${schemeNavs} where ${schemeNavs.schemeCode} = ${schemes.code} and ${schemeNavs.date} >= ${day})`;

/** AMFI goes on listing schemes for years after they close. */
export const isOpenScheme = hasNavSince(sql`coalesce(${schemes.describedOn}, current_date) - 30`);

/** Schemes by name, each with its latest NAV on or before `day`. */
async function selectSchemes(db: Db, condition: SQL | undefined, day: IsoDate = today()): Promise<Scheme[]> {
  const latest = db
    .select({ nav: schemeNavs.nav, date: schemeNavs.date })
    .from(schemeNavs)
    .where(and(eq(schemeNavs.schemeCode, schemes.code), sql`${schemeNavs.date} <= ${day}`))
    .orderBy(desc(schemeNavs.date))
    .limit(1)
    .as('latest');
  const { code, name, isin, assetClass, category, fundHouse } = schemes;
  const rows = await db
    .select({ schemeCode: code, name, isin, assetClass, category, fundHouse, nav: latest.nav, navDate: latest.date })
    .from(schemes)
    .leftJoinLateral(latest, sql`true`)
    .where(condition)
    .orderBy(name, code);
  return rows.map((row) => ({ ...row, nav: row.nav && tidyPrice(row.nav) }));
}

export async function getScheme(db: Db, code: string, day?: IsoDate): Promise<Scheme> {
  return found(await selectSchemes(db, eq(schemes.code, code), day));
}

/** The schemes with these codes, in the same order. */
export async function listSchemesByCode(db: Db, codes: readonly string[]): Promise<Scheme[]> {
  const byCode = new Map(
    (await selectSchemes(db, isOneOf(schemes.code, codes))).map((scheme) => [scheme.schemeCode, scheme]),
  );
  return codes.flatMap((code) => byCode.get(code) ?? []);
}

export async function searchSchemes(db: Db, query: string): Promise<Scheme[]> {
  const words = query.toLowerCase().match(/[\p{L}\p{M}\d]+/gu) ?? [];
  if (words.length === 0) return [];
  // Without its spaces, a name matches both “flexi cap” and “flexicap”.
  const runTogether = sql`translate(lower(${schemes.name}), ' -''', '')`;
  const hasWords = and(...words.slice(0, MAX_SEARCH_WORDS).map((word) => sql`strpos(${runTogether}, ${word}) > 0`));
  const isNamed = or(
    eq(schemes.code, query),
    eq(schemes.isin, query.toUpperCase()),
    eq(schemes.reinvestIsin, query.toUpperCase()),
  );
  const best = await db
    .select({ code: schemes.code })
    .from(schemes)
    .where(or(isNamed, hasWords))
    .orderBy(
      desc(eq(schemes.code, query)),
      desc(isOpenScheme),
      desc(sql`starts_with(${runTogether}, ${words.join('')})`),
      sql`length(${schemes.name})`,
      schemes.name,
    )
    .limit(SEARCH_RESULTS);
  const codes = best.map(({ code }) => code);
  return listSchemesByCode(db, codes);
}

export async function findKnownCodes(db: Db, codes: readonly string[]): Promise<Set<string>> {
  const rows = await db.select({ code: schemes.code }).from(schemes).where(isOneOf(schemes.code, codes));
  return new Set(rows.map(({ code }) => code));
}

export const isKnownScheme = async (db: Db, code: string): Promise<boolean> =>
  (await findKnownCodes(db, [code])).has(code);

export async function countSchemes(db: Db): Promise<{ schemes: number; latestDate: IsoDate | null }> {
  return only(await db.select({ schemes: count(), latestDate: max(schemes.describedOn) }).from(schemes));
}

/** Schemes that the caller's clients have not left, and that have no recent NAV. */
export async function listStaleSchemes(db: Db, caller: Caller): Promise<StaleScheme[]> {
  const { kind, units, holdingId, reversedOn } = fundTransactions;
  const inReach = inScope(caller, holdings.clientId);
  const isStillHeld = sql`exists (
    select from ${holdings} where ${holdings.schemeCode} = ${schemes.code} and ${inReach} and (
      select sum(case ${kind} when 'buy' then ${units} when 'sell' then -${units} else 0 end)
      from ${fundTransactions} where ${holdingId} = ${holdings.id} and ${reversedOn} is null
    ) is distinct from 0 offset 0)`;
  const everHeld = db.selectDistinct({ code: holdings.schemeCode }).from(holdings).where(inReach);
  const isStale = sql`case when ${hasNavSince(addDays(today(), -FRESH_NAV_DAYS))} then false else ${isStillHeld} end`;
  return selectSchemes(db, and(inArray(schemes.code, everHeld), isStale));
}
