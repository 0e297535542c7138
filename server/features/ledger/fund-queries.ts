/** Reads what a client's funds are valued from. */
import { type SQL, sql } from 'drizzle-orm';
import type { IsoDate } from '@shared/dates';
import { PRICE_PLACES } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { type Fund, navHistory, type NavHistory, type NavVerdict, NO_NAVS, type StoredRow } from '../../valuation';
import { NAV_REVISION } from '../navs/changes';
import { selectVerdicts } from './verdict-queries';

/** A fund without its history, and the tokens that tell whether that has changed. */
export type FundInfo = Omit<Fund, 'rows' | 'navs'> & {
  clientId: string;
  verdicts: NavVerdict[];
  revision: string;
  navRevision: string | null;
};

/** Day numbers and NAVs as two comma-separated lists, which cross from the database far faster than rows. */
type PackedNavs = { days: string | null; navs: string | null };
type StoredLedger = PackedNavs & { id: string; revision: string; rows: StoredRow[] };

const PACKED_NAVS: SQL = sql`
  string_agg((date - date '1970-01-01')::text, ',' order by date) as days, string_agg(nav::text, ',' order by date) as navs`;

/** From records such as `(a,,c)(d,e,f)`, which the database writes three times as fast as JSON. No field needs quoting. */
function unpackRows(records: string | null): StoredRow[] {
  return (records?.slice(1, -1).split(')(') ?? []).map((record) => {
    const [id, seq, date, kind, origin, cause, units, nav, amountInr, linkId, reversedOn, boughtOn, withheldInr] =
      record.split(',').map((field) => field || null);
    return {
      id,
      seq: Number(seq),
      date,
      kind,
      origin,
      cause,
      units,
      nav,
      amountInr,
      linkId,
      reversedOn,
      boughtOn,
      withheldInr,
    } as StoredRow;
  });
}

export function unpackNavs({ days, navs }: PackedNavs): NavHistory {
  if (days === null || navs === null) return NO_NAVS;
  // A NAV has at most 15 digits, so the nearest double rounds back to it exactly.
  const prices = navs.split(',').map((nav) => Math.round(Number(nav) * 10 ** PRICE_PLACES));
  return navHistory(new Int32Array(days.split(',').map(Number)), new Float64Array(prices));
}

/** `where` is a condition on the holding, named `h`. */
export async function selectFundInfos(db: Db, where: SQL): Promise<FundInfo[]> {
  const { rows } = await db.execute<FundInfo>(sql`
    select h.id, h.client_id as "clientId", h.holder_id as "holderId", h.name,
      h.scheme_code as "schemeCode", h.meta ->> 'folio' as folio, h.revision,
      s.asset_class as "assetClass", s.category, s.fund_house as "fundHouse",
      coalesce(s.tax_class, s.default_tax_class) as "taxClass",
      ${selectVerdicts(sql`v.holding_id = h.id or v.scheme_code = h.scheme_code`)} as verdicts,
      case when s.code is not null then ${NAV_REVISION} end as "navRevision"
    from holdings h left join schemes s on s.code = h.scheme_code
    where ${where} and h.type = 'mutual_fund'
    order by h.name, h.id`);
  return rows;
}

export const readFundInfos = (db: Db, clientId: string): Promise<FundInfo[]> =>
  selectFundInfos(db, sql`h.client_id = ${clientId}`);

/**
 * One statement, so that each token belongs to the rows beside it. Where `since` has a day in a holding's place, its
 * earlier rows are left out, but for opening balances.
 */
export async function readLedgers(
  db: Db,
  holdingIds: string[],
  since: (IsoDate | null)[] = [],
): Promise<StoredLedger[]> {
  const { rows: ledgers } = await db.execute<Omit<StoredLedger, 'rows'> & { rows: string | null }>(sql`
    select h.id, h.revision, own.days, own.navs, (
      select string_agg(t::text, '') from (
        select id, seq, date, kind, origin, cause, units, nav, amount_inr, link_id, reversed_on, bought_on, withheld_inr
        from fund_transactions where holding_id = h.id and (since is null or date >= since or cause = 'opening')
        order by date, seq
      ) t
    ) as rows
    from unnest(${sql.param(holdingIds)}::uuid[], ${sql.param(since)}::date[]) as wanted (id, since)
    join holdings h on h.id = wanted.id, lateral (select ${PACKED_NAVS} from holding_navs where holding_id = h.id) own`);
  return ledgers.map((ledger) => ({ ...ledger, rows: unpackRows(ledger.rows) }));
}
