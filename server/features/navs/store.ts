import { type SQL, sql } from 'drizzle-orm';
import type { AssetClass } from '@shared/allocation';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { toPrice } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { type PricesByScheme, summarizeDates, toNavBatch } from './batch';
import { beginImport, publishImport, UNFINISHED_UPLOADS } from './imports';
import { stageNavs, writeInTurns } from './staging';
import { findDefaultTaxClass } from './tax-class';

export interface SchemeFacts {
  code: string;
  name: string;
  isin?: string | null;
  reinvestIsin?: string | null;
  fundHouse?: string | null;
  assetClass?: AssetClass;
  category?: string;
}

export interface SchemeNav {
  schemeCode: string;
  date: IsoDate;
  nav: string;
}

/** Each field as one array parameter, which is several times faster than a list of values. */
function unnest<Row>(rows: readonly Row[], fields: readonly (keyof Row)[]): SQL {
  const arrays = fields.map((field) => sql`${sql.param(rows.map((row) => row[field] ?? null))}::text[]`);
  return sql`unnest(${sql.join(arrays, sql`, `)})`;
}

const FIELDS = ['code', 'name', 'isin', 'reinvestIsin', 'fundHouse', 'assetClass', 'category'] as const;
const COLUMNS = sql`code, name, isin, reinvest_isin, fund_house, asset_class, category, default_tax_class`;

const unnestSchemes = (facts: readonly SchemeFacts[]): SQL =>
  unnest(
    facts.map((scheme) => ({ ...scheme, defaultTaxClass: findDefaultTaxClass(scheme) })),
    [...FIELDS, 'defaultTaxClass'],
  );

/** Adds schemes that are not listed, to be listed once their upload is stored. */
export function stageSchemes(db: Db, upload: number, facts: readonly SchemeFacts[]): Promise<void> {
  return writeInTurns(db, facts, (tx, slice) =>
    tx.execute(sql`
      insert into schemes as old (${COLUMNS}, added_by) select *, ${upload}::int from ${unnestSchemes(slice)}
      on conflict (code) do update set name = excluded.name, added_by = excluded.added_by
      where old.added_by in ${UNFINISHED_UPLOADS}`),
  );
}

/** The words before “Fund” are the scheme's own. Those after it are its plan and option, which AMFI often rewords. */
const keepBothNames = (facts: readonly SchemeFacts[]): SQL => sql`
  insert into scheme_names (scheme_code, name)
  select code, unnest(array[schemes.name, given.name]) from ${unnest(facts, ['code', 'name'])} as given(code, name)
  join schemes using (code) where split_part(lower(schemes.name), ' fund', 1) <> split_part(lower(given.name), ' fund', 1)
  on conflict do nothing`;

/**
 * Adds schemes, or updates those last described on or before `describedOn`. What is left out stays as it was, and so
 * does a name that the new one merely shortens: AMFI leaves the plan and option of many schemes blank.
 */
export function storeSchemes(db: Db, facts: readonly SchemeFacts[], describedOn: IsoDate | null): Promise<void> {
  return writeInTurns(db, facts, (tx, slice) =>
    tx.execute(sql`
      with renamed as (${keepBothNames(slice)})
      insert into schemes as old (${COLUMNS}, described_on) select *, ${describedOn}::date from ${unnestSchemes(slice)}
      on conflict (code) do update set
        name = case when starts_with(lower(old.name), lower(excluded.name)) then old.name else excluded.name end,
        isin = coalesce(excluded.isin, old.isin),
        reinvest_isin = coalesce(excluded.reinvest_isin, old.reinvest_isin),
        fund_house = coalesce(excluded.fund_house, old.fund_house),
        asset_class = coalesce(excluded.asset_class, old.asset_class),
        category = coalesce(excluded.category, old.category),
        default_tax_class = case when excluded.category is null then old.default_tax_class else excluded.default_tax_class end,
        described_on = excluded.described_on,
        added_by = null
      where old.described_on is null or old.described_on <= excluded.described_on`),
  );
}

/** Stores NAVs of known schemes that come from no file, such as the demo's, as one upload. Gives its id. */
export async function storeNavs(db: Db, navs: readonly SchemeNav[], name = 'Invented NAVs'): Promise<string> {
  const prices: PricesByScheme = new Map();
  for (const { schemeCode, date, nav } of navs) {
    prices.set(schemeCode, (prices.get(schemeCode) ?? new Map()).set(toDayNumber(date), Number(toPrice(nav))));
  }
  const batch = toNavBatch(prices);
  const facts = { ...summarizeDates(batch), stored: batch.days.length, schemes: prices.size };
  const { id, seq } = await beginImport(db, name, null);
  const changes = await stageNavs(db, seq, batch);
  await db.transaction((tx) => publishImport(tx, id, facts, changes));
  return id;
}
