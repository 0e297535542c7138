/** A holding's own NAVs, as its cached ledger keeps them. */
import { PRICE_PLACES } from '@shared/decimal';
import { navHistory, type NavHistory, NO_NAVS } from '../../valuation';
import type { PackedNavs } from './fund-queries';

export { bytesOfNavs, loadCachedNavs } from '../navs/cache';

export function unpackNavs({ days, navs }: PackedNavs): NavHistory {
  if (days === null || navs === null) return NO_NAVS;
  // A NAV has at most 15 digits, so the nearest double rounds back to it exactly.
  const prices = navs.split(',').map((nav) => Math.round(Number(nav) * 10 ** PRICE_PLACES));
  return navHistory(new Int32Array(days.split(',').map(Number)), new Float64Array(prices));
}
