import { type SQL, sql } from 'drizzle-orm';
import type { AssetClass } from '@shared/contracts/navs';
import type { IsoDate } from '@shared/dates';
import type { Db } from '../../platform/db';
import { inSlices, lock } from '../../platform/db/sql';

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

/** Two uploads at once would otherwise lock the same schemes in different orders. */
const lockNavs = (db: Db): Promise<void> => lock(db, 'navs');

/**
 * Adds schemes, or updates those last described on or before `describedOn`. What is left out stays as it was, and so
 * does a name that the new one merely shortens: AMFI leaves the plan and option of many schemes blank.
 */
export async function storeSchemes(db: Db, facts: readonly SchemeFacts[], describedOn: IsoDate | null): Promise<void> {
  const fields = ['code', 'name', 'isin', 'reinvestIsin', 'fundHouse', 'assetClass', 'category'] as const;
  await lockNavs(db);
  await inSlices(
    db,
    facts,
    (slice) => sql`
      insert into schemes as old (code, name, isin, reinvest_isin, fund_house, asset_class, category, described_on)
      select *, ${describedOn}::date from ${unnest(slice, fields)}
      on conflict (code) do update set
        name = case when starts_with(lower(old.name), lower(excluded.name)) then old.name else excluded.name end,
        isin = coalesce(excluded.isin, old.isin),
        reinvest_isin = coalesce(excluded.reinvest_isin, old.reinvest_isin),
        fund_house = coalesce(excluded.fund_house, old.fund_house),
        asset_class = coalesce(excluded.asset_class, old.asset_class),
        category = coalesce(excluded.category, old.category),
        described_on = excluded.described_on
      where old.described_on is null or old.described_on <= excluded.described_on`,
  );
}

/** Stores NAVs of known schemes, at most one for each scheme and day. One for a stored day replaces it. */
export async function storeNavs(db: Db, navs: readonly SchemeNav[]): Promise<void> {
  await lockNavs(db);
  await inSlices(
    db,
    navs,
    (slice) => sql`
      insert into scheme_navs as old (scheme_code, date, nav)
      select code, day::date, nav::numeric from ${unnest(slice, ['schemeCode', 'date', 'nav'])} as given (code, day, nav)
      on conflict (scheme_code, date) do update set nav = excluded.nav where old.nav <> excluded.nav`,
  );
}
