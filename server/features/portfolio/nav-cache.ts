/** Schemes' NAVs in memory, shared by all clients and checked against the database's tokens on every use. */
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '@shared/contracts/fields';
import { PRICE_PLACES } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { navHistory, type NavHistory, NO_NAVS } from '../../valuation';
import { type PackedNavs, storedNavs } from './queries';

export interface SchemeNavs {
  revision: string;
  history: NavHistory;
}

export const bytesOfNavs = ({ days, prices }: NavHistory): number => 500 + days.byteLength + prices.byteLength;

const cache = new LRUCache<string, SchemeNavs>({
  maxSize: 80 * MEGABYTE,
  sizeCalculation: ({ history }) => bytesOfNavs(history),
});

export function unpackNavs({ days, navs }: PackedNavs): NavHistory {
  if (days === null || navs === null) return NO_NAVS;
  // A NAV has at most 15 digits, so the nearest double rounds back to it exactly.
  const prices = navs.split(',').map((nav) => Math.round(Number(nav) * 10 ** PRICE_PLACES));
  return navHistory(new Int32Array(days.split(',').map(Number)), new Float64Array(prices));
}

/** Each scheme's NAVs at the given revision or, if they have changed since, at a later one. */
export async function navsAt(db: Db, revisions: ReadonlyMap<string, string>): Promise<Map<string, SchemeNavs>> {
  const result = new Map<string, SchemeNavs>();
  const missing: string[] = [];
  for (const [code, revision] of revisions) {
    const cached = cache.get(code);
    if (cached?.revision === revision) result.set(code, cached);
    else missing.push(code);
  }
  for (const stored of missing.length > 0 ? await storedNavs(db, missing) : []) {
    const navs = { revision: stored.revision, history: unpackNavs(stored) };
    cache.set(stored.code, navs);
    result.set(stored.code, navs);
  }
  return result;
}
