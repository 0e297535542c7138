/** What a statement's prices say, beside the stored NAVs, about its schemes and its dates. */
import type { DateOrder } from '@shared/contracts/statement-reading';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { fromPrice, PRICE_PLACES } from '@shared/decimal';
import { formatDate, formatNav } from '@shared/format';
import { indexOn, type NavHistory } from '../../valuation/navs';
import type { IdentifiedFund } from './plan/placement';
import type { Movement } from './read/movement';

/** A plan's direct and regular NAVs differ by more than this after a year or two. */
const SCHEME_SLACK = 0.01;
/** Half a paisa, as platforms round a price to two decimals. */
const ROUNDING = 0.0051;

/** A transfer or a bonus is not made at the day's NAV. */
export const isAtNav = ({ effect, nav, origin, cause }: Movement): boolean =>
  effect === 'trade' && nav > 0n && origin !== 'transfer' && cause === null;

function indexOfDay({ days }: NavHistory, date: IsoDate): number | null {
  const index = indexOn(days, toDayNumber(date));
  return days[index] === toDayNumber(date) ? index : null;
}

/** Says so where the scheme's NAVs are over 1% from most of the prices that they can be compared with. */
export function priceMismatch({ navs, movements }: IdentifiedFund): string | null {
  const compared = movements.filter(isAtNav).flatMap(({ date, nav }) => {
    const stored = navs.prices[indexOfDay(navs, date) ?? -1];
    return stored ? { date, nav, stored } : [];
  });
  const differing = compared.filter(({ nav, stored }) => Math.abs(Number(nav) / stored - 1) > SCHEME_SLACK);
  const [first] = differing;
  if (!first || differing.length * 2 <= compared.length) return null;
  const [theirs, ours] = [first.nav, BigInt(first.stored)].map((nav) => formatNav(fromPrice(nav)));
  return `The file's NAV on ${formatDate(first.date)} is ${theirs}, and this scheme's is ${ours}. Check the plan and option.`;
}

/** A NAV that stands still, as a daily dividend plan's does, points to no day. */
function isNavOnlyOn(navs: NavHistory, date: IsoDate, price: number): boolean {
  const index = indexOfDay(navs, date);
  if (index === null) return false;
  const [before, stored = 0, after] = [index - 1, index, index + 1].map((at) => navs.prices[at]);
  return stored !== before && stored !== after && Math.abs(stored / 10 ** PRICE_PLACES - price) <= ROUNDING;
}

/** The order of dates in which the file's prices are the stored NAVs, if just one is. */
export function dateOrderByNavs(funds: readonly IdentifiedFund[]): DateOrder | null {
  const countFits = (order: DateOrder): number =>
    funds.flatMap(({ navs, dateSamples }) => dateSamples.filter((it) => isNavOnlyOn(navs, it[order], it.price))).length;
  const [day, month] = [countFits('day'), countFits('month')];
  // One price in the wrong order may fit by chance.
  return month > 2 * day ? 'month' : day > 2 * month ? 'day' : null;
}
