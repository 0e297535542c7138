/** Schemes' NAVs in memory, shared by all clients and checked against the database's tokens on every use. */
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '@shared/contracts/fields';
import { PRICE_PLACES } from '@shared/decimal';
import type { Db } from '../../platform/db';
import { navHistory, type NavHistory, NO_NAVS, withNewTail } from '../../valuation';
import { type PackedNavs, readSchemeNavs } from './fund-queries';

interface SchemeNavs {
  revision: string;
  settledRevision: string;
  history: NavHistory;
}

export const bytesOfNavs = ({ days, prices }: NavHistory): number => 500 + days.byteLength + prices.byteLength;

const cache = new LRUCache<string, SchemeNavs>({
  maxSize: 64 * MEGABYTE,
  sizeCalculation: ({ history }) => bytesOfNavs(history),
});

export function unpackNavs({ days, navs }: PackedNavs): NavHistory {
  if (days === null || navs === null) return NO_NAVS;
  // A NAV has at most 15 digits, so the nearest double rounds back to it exactly.
  const prices = navs.split(',').map((nav) => Math.round(Number(nav) * 10 ** PRICE_PLACES));
  return navHistory(new Int32Array(days.split(',').map(Number)), new Float64Array(prices));
}

/** Each scheme's NAVs at the given revision or, if they have changed since, at a later one. */
export async function loadCachedNavs(db: Db, revisions: ReadonlyMap<string, string>): Promise<Map<string, SchemeNavs>> {
  const result = new Map<string, SchemeNavs>();
  const outdated = new Map<string, SchemeNavs | undefined>();
  for (const [code, revision] of revisions) {
    const cached = cache.get(code);
    if (cached?.revision === revision) result.set(code, cached);
    else outdated.set(code, cached);
  }
  if (outdated.size === 0) return result;

  const settledRevisions = [...outdated.values()].map((cached) => cached?.settledRevision ?? null);
  for (const stored of await readSchemeNavs(db, [...outdated.keys()], settledRevisions)) {
    const { code, revision, settledRevision, settledDay } = stored;
    const cached = outdated.get(code);
    const loaded = unpackNavs(stored);
    const keepsSettled = cached?.settledRevision === settledRevision && settledDay !== null;
    const history = keepsSettled ? withNewTail(cached.history, settledDay, loaded) : loaded;
    const navs = { revision, settledRevision, history };
    cache.set(code, navs);
    result.set(code, navs);
  }
  return result;
}
