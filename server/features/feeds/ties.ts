/** Ties each product code to its scheme: by an ISIN, by what is remembered, or by its prices. Never by its name. */
import { desc, eq, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import type { Scheme } from '@shared/contracts/navs';
import { toDayNumber } from '@shared/dates';
import { PRICE_PLACES } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { inSlices, isOneOf } from '../../platform/db/sql';
import { indexOn, type NavHistory } from '../../valuation/navs';
import { loadSchemeNavs } from '../navs/cache';
import { findSchemesPricedAt } from '../navs/prices';
import { listSchemesByCode } from '../navs/queries';
import { findCodesByIsin } from '../statements/queries';
import { type PartHead, writeFeeds } from './parts';
import { feedImports, type Product, productTies, type Registrar } from './tables';

const LEAST_DAYS = 2;
/** Each is a search of a month's NAVs. */
const DAYS_SEARCHED = 6;
/** Many schemes stand at their face value. */
const FACE_VALUES = [10, 100, 1000];

type NewTie = typeof productTies.$inferInsert;
type Prices = Product['prices'];

export type SchemeOf = (registrar: Registrar, code: string) => Scheme | undefined;

const keyOf = (registrar: Registrar, code: string): string => `${registrar}|${code}`;

/** For a report that names no house. */
export async function listCamsHouses(db: Db): Promise<Map<string, string>> {
  const rows = await db
    .selectDistinct({ code: productTies.code, house: productTies.house })
    .from(productTies)
    .where(eq(productTies.registrar, 'CAMS'));
  return new Map(rows.filter(({ house }) => !house.startsWith('?')).map(({ code, house }) => [code, house]));
}

/** One for each day, the latest first, since those are the likeliest to have NAVs. */
export const listPrices = (products: readonly Product[]): Prices =>
  [...new Map(products.flatMap(({ prices }) => prices))]
    .filter(([, nav]) => !FACE_VALUES.includes(Number(nav)))
    .sort(([a], [b]) => b.localeCompare(a));

/** The days on which the scheme's NAV is the price as printed, and those on which it is over 1% away. */
export function comparePrices(
  { days, prices: navs }: NavHistory,
  prices: Prices,
): { equal: number; far: number; compared: number } {
  const gaps = prices.flatMap(([date, nav]) => {
    const index = indexOn(days, toDayNumber(date));
    if (days[index] !== toDayNumber(date)) return [];
    const step = 10 ** -Math.max(nav.split('.')[1]?.length ?? 0, 2);
    return { gap: Math.abs(navs[index]! / 10 ** PRICE_PLACES - Number(nav)), step, nav: Number(nav) };
  });
  const far = gaps.filter(({ gap, nav }) => gap > nav / 100).length;
  return { equal: gaps.filter(({ gap, step }) => gap < step * 0.99).length, far, compared: gaps.length };
}

/** The one scheme that has the prices on two or more days, and on most of the days that it has a NAV for. */
async function findByPrices(db: Db, prices: Prices): Promise<string | undefined> {
  if (prices.length < LEAST_DAYS) return undefined;
  const stride = Math.ceil(prices.length / DAYS_SEARCHED);
  for (const [date, nav] of prices.filter((_, at) => at < LEAST_DAYS || at % stride === 0)) {
    const candidates = await loadSchemeNavs(db, await findSchemesPricedAt(db, { date, nav }));
    const fitting = [...candidates].filter(([, navs]) => {
      const { equal, compared } = comparePrices(navs, prices);
      return equal >= LEAST_DAYS && equal * 2 > compared;
    });
    if (fitting.length > 0) return fitting.length === 1 ? fitting[0]![0] : undefined;
  }
  return undefined;
}

/** Gives the schemes of the parts' products and, with `isSearching`, the ties that are new. */
async function findTies(db: Db, heads: readonly PartHead[], isSearching: boolean): Promise<[SchemeOf, NewTie[]]> {
  const mentions = heads.flatMap((head) => head.products.map((product) => ({ head, product })));
  const byProduct = groupBy(mentions, ({ head, product }) => keyOf(head.registrar, product.code));
  const stored = await db
    .select()
    .from(productTies)
    .where(isOneOf(productTies.code, [...new Set(mentions.map(({ product }) => product.code))]))
    .orderBy(desc(productTies.seq));
  const remembered = groupBy(stored, ({ registrar, code }) => keyOf(registrar, code));
  const isins = [...stored, ...mentions.map(({ product }) => product)].flatMap(({ isin }) => isin ?? []);
  const byIsin = await findCodesByIsin(db, [...new Set(isins)]);
  const codeOfIsin = (isin: string | null): string | undefined => {
    const [code, another] = byIsin.get(isin ?? '') ?? [];
    return another ? undefined : code;
  };

  const [codes, newTies] = [new Map<string, string>(), [] as NewTie[]];
  for (const [key, its] of byProduct) {
    const known = remembered.get(key)?.flatMap((tie) => tie.schemeCode ?? codeOfIsin(tie.isin) ?? [])[0];
    const inFile = its.findLast(({ product }) => codeOfIsin(product.isin));
    let schemeCode = codeOfIsin(inFile?.product.isin ?? null) ?? known;
    if (!schemeCode && isSearching) schemeCode = await findByPrices(db, listPrices(its.map(({ product }) => product)));
    if (!schemeCode) continue;
    codes.set(key, schemeCode);
    const { head, product } = inFile ?? its[0]!;
    const { importId, registrar, house } = head;
    if (schemeCode !== known) newTies.push({ importId, registrar, house, code: product.code, schemeCode });
  }
  const schemes = new Map((await listSchemesByCode(db, [...new Set(codes.values())])).map((it) => [it.schemeCode, it]));
  return [(registrar, code) => schemes.get(codes.get(keyOf(registrar, code)) ?? ''), newTies];
}

export const readTies = async (db: Db, heads: readonly PartHead[]): Promise<SchemeOf> =>
  (await findTies(db, heads, false))[0];

/** Ties what can be tied, and remembers it. `db` must not be a transaction. */
export async function tieProducts(db: Db, heads: readonly PartHead[]): Promise<SchemeOf> {
  const [schemeOf, newTies] = await findTies(db, heads, true);
  for (const [importId, ties] of groupBy(newTies, (tie) => tie.importId)) {
    await writeFeeds(db, null, async (tx) => {
      if ((await tx.$count(feedImports, eq(feedImports.id, importId))) > 0) await rememberTies(tx, ties);
    });
  }
  return schemeOf;
}

export const rememberTies = (db: Db, ties: readonly NewTie[]): Promise<void> =>
  inSlices(
    db,
    ties,
    (slice) => sql`
      insert into product_ties (import_id, registrar, house, code, isin, scheme_code)
      select * from json_to_recordset(${JSON.stringify(slice)}::text::json)
        as ("importId" uuid, registrar text, house text, code text, isin text, "schemeCode" text)`,
  );
