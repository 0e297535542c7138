import { type IsoDate, toDayNumber } from '@shared/dates';
import { toPrice } from '@shared/decimal';

/** A NAV older than this is stale, and gives way to a transaction's own. */
export const FRESH_NAV_DAYS = 7;
export const FACE_VALUE_GAP_DAYS = 10;
const FACE_VALUE_TOLERANCE = 0.2;
export const FACE_VALUE_POWERS = [1, 2, 3, -1, -2, -3];

/** Two consecutive NAVs that show a change of face value: prices grow by 10^power on `day`. */
export interface NavJump {
  previousDay: number;
  previousPrice: number;
  day: number;
  power: number;
}

/** NAVs in date order. Each price is a whole number of 10⁻⁸ rupees, which a double holds exactly. */
export interface NavHistory {
  days: Int32Array;
  prices: Float64Array;
  jumps: readonly NavJump[];
}

/** The power of ten that a ratio of prices lies close to, or 0 for an ordinary move. */
export function faceValuePower(ratio: number): number {
  if (ratio > 0.2 && ratio < 5) return 0;
  // The slack keeps a ratio of exactly 8 or 12 inside, whichever way the division rounded.
  return FACE_VALUE_POWERS.find((power) => Math.abs(ratio / 10 ** power - 1) <= FACE_VALUE_TOLERANCE + 1e-12) ?? 0;
}

export function navHistory(days: Int32Array, prices: Float64Array): NavHistory {
  const jumps: NavJump[] = [];
  for (let index = 1; index < days.length; index++) {
    const previousDay = days[index - 1]!;
    const previousPrice = prices[index - 1]!;
    const day = days[index]!;
    const power = day - previousDay > FACE_VALUE_GAP_DAYS ? 0 : faceValuePower(prices[index]! / previousPrice);
    if (power !== 0) jumps.push({ previousDay, previousPrice, day, power });
  }
  return { days, prices, jumps };
}

export const NO_NAVS = navHistory(new Int32Array(), new Float64Array());

/** Adds prices by day number. One for a day that the history has already replaces it. */
export function withPrices(history: NavHistory, added: ReadonlyMap<number, number>): NavHistory {
  if (added.size === 0) return history;
  const days = new Int32Array(history.days.length + added.size);
  const prices = new Float64Array(days.length);
  let [read, written] = [0, 0];
  function copyBefore(day: number): void {
    const end = indexOn(history.days, day - 1) + 1;
    days.set(history.days.subarray(read, end), written);
    prices.set(history.prices.subarray(read, end), written);
    written += end - read;
    read = end;
  }
  for (const day of Int32Array.from(added.keys()).sort()) {
    copyBefore(day);
    if (history.days[read] === day) read++;
    days[written] = day;
    prices[written++] = added.get(day)!;
  }
  copyBefore(Infinity);
  return navHistory(days.subarray(0, written), prices.subarray(0, written));
}

/** The history up to and including `day`, and then `tail`, which starts after it. */
export function withNewTail(history: NavHistory, day: number, tail: NavHistory): NavHistory {
  const kept = indexOn(history.days, day) + 1;
  const days = new Int32Array(kept + tail.days.length);
  const prices = new Float64Array(days.length);
  days.set(history.days.subarray(0, kept));
  days.set(tail.days, kept);
  prices.set(history.prices.subarray(0, kept));
  prices.set(tail.prices, kept);
  return navHistory(days, prices);
}

export function toNavHistory(points: readonly { date: IsoDate; nav: string }[], onto = NO_NAVS): NavHistory {
  return withPrices(onto, new Map(points.map(({ date, nav }) => [toDayNumber(date), Number(toPrice(nav))])));
}

/** The index of the last of the ascending `days` that is on or before `day`, or -1. */
export function indexOn(days: ArrayLike<number>, day: number): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle]! <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

export function hasFreshNav({ days }: NavHistory, day: number): boolean {
  return day - (days[indexOn(days, day)] ?? -Infinity) <= FRESH_NAV_DAYS;
}
