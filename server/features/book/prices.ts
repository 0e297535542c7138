/** Schemes' latest NAVs, with the stamps that tell whether a kept fund can take them. valuation/repricing.ts says why. */
import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { NO_NAVS } from '../../valuation';
import type { JudgedLedger } from '../../valuation/leaps';
import { indexOn } from '../../valuation/navs';
import { findFirstSteadyNav } from '../../valuation/repricing';
import { selectVerdicts } from '../ledger/verdict-queries';
import { loadSchemeNavs } from '../navs/cache';

const STAMP_LENGTH = 11;

type Scheme = Omit<JudgedLedger, 'rows'>;

export interface SchemePrice {
  /** Of all that valuation reads of the scheme. */
  stamp: string;
  /** The same without the steady NAVs. Null where the latest NAV is not one of those. */
  steadyStamp: string | null;
  latest: { day: number; price: bigint } | null;
}

export function priceScheme(scheme: Scheme, today: number): SchemePrice {
  const { days, prices } = scheme.navs;
  const stampOf = (count: number, inForce: number | null): string =>
    createHash('sha256')
      .update(JSON.stringify([scheme.assetClass, scheme.category, scheme.verdicts, inForce]))
      .update(days.subarray(0, count))
      .update(prices.subarray(0, count))
      .digest('base64url')
      .slice(0, STAMP_LENGTH);
  const [latest, firstSteady] = [indexOn(days, today), findFirstSteadyNav(scheme)];
  return {
    stamp: stampOf(days.length, latest),
    steadyStamp: latest >= firstSteady - 1 ? stampOf(firstSteady, null) : null,
    latest: latest < 0 ? null : { day: days[latest]!, price: BigInt(prices[latest]!) },
  };
}

export async function loadSchemePrices(db: Db, codes: string[], today: number): Promise<[string, SchemePrice][]> {
  const { rows } = await db.execute<Omit<Scheme, 'navs'> & { code: string }>(sql`
    select code, asset_class as "assetClass", category, ${selectVerdicts(sql`v.scheme_code = code`)} as verdicts
    from schemes where code = any(${sql.param(codes)}::text[])`);
  const navs = await loadSchemeNavs(db, codes);
  return rows.map(({ code, ...kind }) => [code, priceScheme({ ...kind, navs: navs.get(code) ?? NO_NAVS }, today)]);
}
