/** One holding's prices by day, across its changes of face value. */
import { divide, type Price } from '@shared/decimal';
import type { FaceValueChange } from './face-value';
import { indexOn, type NavHistory } from './navs';

/** Prices for the units as the ledger counts them on each day. */
export interface Quotes {
  days: Int32Array;
  prices: Float64Array;
  /** The day on which each NAV was published. It differs from `days` only for a NAV carried over a change. */
  quotedOn: Int32Array;
  changes: readonly FaceValueChange[];
  gaps: NavHistory['gaps'];
  /** The NAVs that are no transaction's own. */
  published: NavHistory;
}

/** The ledger and the NAVs may date a change of face value differently. NAVs between the two dates are converted. */
function alignedWith(quotes: Quotes, { day, navDay, times, over }: FaceValueChange): Quotes {
  const index = indexOn(quotes.days, day);
  const needsCarry = index >= 0 && quotes.days[index] !== day;
  if (day === navDay && !needsCarry) return quotes;

  const [days, prices, quotedOn] = [[...quotes.days], [...quotes.prices], [...quotes.quotedOn]];
  if (needsCarry) {
    days.splice(index + 1, 0, day);
    prices.splice(index + 1, 0, prices[index]!);
    quotedOn.splice(index + 1, 0, quotedOn[index]!);
  }
  const converted = Float64Array.from(prices, (price, at) => {
    const inNewUnits = days[at]! >= day;
    if (inNewUnits === quotedOn[at]! >= navDay) return price;
    return Number(inNewUnits ? divide(BigInt(price) * times, over) : divide(BigInt(price) * over, times));
  });
  return { ...quotes, days: Int32Array.from(days), prices: converted, quotedOn: Int32Array.from(quotedOn) };
}

export function buildQuotes(navs: NavHistory, changes: readonly FaceValueChange[], published = navs): Quotes {
  const { days, prices, gaps } = navs;
  return changes.reduce(alignedWith, { days, prices, quotedOn: days, changes, gaps, published });
}

export function priceOn({ days, prices }: Quotes, day: number): Price | null {
  const price = prices[indexOn(days, day)];
  return price === undefined ? null : BigInt(price);
}

export const navDayOn = ({ days, quotedOn }: Quotes, day: number): number | null =>
  quotedOn[indexOn(days, day)] ?? null;

export const publishedNavDayOn = ({ published: { days } }: Quotes, day: number): number | null =>
  days[indexOn(days, day)] ?? null;

/** A price of one day, for the units as they stand on a later one. */
export function restatePrice(price: Price, { changes }: Quotes, from: number, to: number): Price {
  return changes.reduce(
    (result, { day, times, over }) => (day > from && day <= to ? divide(result * times, over) : result),
    price,
  );
}
