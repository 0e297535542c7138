import { and, desc, eq, max, or, type SQL, sql } from 'drizzle-orm';
import { date } from '@shared/contracts/fields';
import type { NavPoint } from '@shared/contracts/nav-points';
import type { Scheme, StaleScheme } from '@shared/contracts/navs';
import type { List } from '@shared/contracts/responses';
import { addDays, type IsoDate, toDayNumber, today } from '@shared/dates';
import type { TaxClass } from '@shared/tax';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found, invalid } from '../../http/errors';
import type { PageRequest } from '../../http/paging';
import type { Db } from '../../platform/db';
import { isOneOf, only } from '../../platform/db/sql';
import { FRESH_NAV_DAYS, indexOn } from '../../valuation/navs';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { loadSchemeNavs } from './cache';
import { UNFINISHED_UPLOADS } from './imports';
import { findLatestNavs, toNavPoint } from './prices';
import { navImports, schemes } from './tables';

const SEARCH_RESULTS = 30;
const MAX_SEARCH_WORDS = 12;

/** Leaves out the schemes of an upload that is under way or that failed. */
const isListed = sql`(${schemes.addedBy} is null or ${schemes.addedBy} not in ${UNFINISHED_UPLOADS})`;

/** AMFI goes on listing schemes for years after they close. */
export const isOpenScheme = sql`exists (
  select from nav_months where scheme_code = ${schemes.code}
    and month > coalesce(${schemes.describedOn}, current_date) - 60)`;

/** Schemes by name, each with its latest NAV on or before `day`. */
async function selectSchemes(db: Db, condition: SQL | undefined, day?: IsoDate): Promise<Scheme[]> {
  const { code, name, isin, assetClass, category, fundHouse, defaultTaxClass } = schemes;
  const taxClass = sql<TaxClass | null>`coalesce(${schemes.taxClass}, ${defaultTaxClass})`;
  const rows = await db
    .select({ schemeCode: code, name, isin, assetClass, category, fundHouse, taxClass, defaultTaxClass })
    .from(schemes)
    .where(and(condition, isListed))
    .orderBy(name, code);
  const codes = rows.map(({ schemeCode }) => schemeCode);
  const navs = await findLatestNavs(db, codes, day);
  return rows.map((row) => {
    const latest = navs.get(row.schemeCode);
    return { ...row, nav: latest?.nav ?? null, navDate: latest?.date ?? null };
  });
}

export async function getScheme(db: Db, code: string, day?: IsoDate): Promise<Scheme> {
  return found(await selectSchemes(db, eq(schemes.code, code), day));
}

/** Null goes back to the default. */
export async function storeTaxClass(db: Db, code: string, taxClass: TaxClass | null): Promise<void> {
  await db.update(schemes).set({ taxClass }).where(eq(schemes.code, code));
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
    eq(schemes.code, query.toUpperCase()),
    eq(schemes.isin, query.toUpperCase()),
    eq(schemes.reinvestIsin, query.toUpperCase()),
  );
  const best = await db
    .select({ code: schemes.code })
    .from(schemes)
    .where(or(isNamed, hasWords))
    .orderBy(
      desc(eq(schemes.code, query.toUpperCase())),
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
  const rows = await db
    .select({ code: schemes.code })
    .from(schemes)
    .where(and(isOneOf(schemes.code, codes), isListed));
  return new Set(rows.map(({ code }) => code));
}

export const isKnownScheme = async (db: Db, code: string): Promise<boolean> =>
  (await findKnownCodes(db, [code])).has(code);

export async function countSchemes(db: Db): Promise<{ schemes: number; latestDate: IsoDate | null }> {
  const newest = await db
    .select({ latestDate: max(navImports.describedOn) })
    .from(navImports)
    .where(eq(navImports.status, 'stored'));
  return { schemes: await db.$count(schemes, isListed), ...only(newest) };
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
  const everHeld = await db.selectDistinct({ code: holdings.schemeCode }).from(holdings).where(inReach);
  const codes = everHeld.flatMap(({ code }) => code ?? []);
  const latest = await findLatestNavs(db, codes);
  const freshFrom = addDays(today(), -FRESH_NAV_DAYS);
  const stale = codes.filter((code) => (latest.get(code)?.date ?? '') < freshFrom);
  return selectSchemes(db, and(isOneOf(schemes.code, stale), isStillHeld));
}

/** A scheme's NAVs, newest first. */
export async function listSchemeNavs(
  db: Db,
  code: string,
  request: PageRequest & { to?: IsoDate | undefined },
): Promise<List<NavPoint>> {
  const { days, prices } = found([...(await loadSchemeNavs(db, [code])).values()]);
  if (request.cursor && !date.safeParse(request.cursor).success) {
    throw invalid({ cursor: 'This is not a cursor from this list.' });
  }
  const to = request.cursor ? addDays(request.cursor, -1) : request.to;
  const last = to ? indexOn(days, toDayNumber(to)) : days.length - 1;
  const items = Array.from({ length: Math.min(request.limit, last + 1) }, (_, back) =>
    toNavPoint(days[last - back]!, prices[last - back]!),
  );
  return { items, nextCursor: last >= request.limit ? items.at(-1)!.date : null };
}
