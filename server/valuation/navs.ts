import type { Verdict } from '@shared/contracts/nav-doubts';
import { type IsoDate, toDayNumber } from '@shared/dates';
import { toPrice } from '@shared/decimal';

/** A NAV older than this is stale, and gives way to a transaction's own. */
export const FRESH_NAV_DAYS = 7;
export const FACE_VALUE_GAP_DAYS = 10;
const FACE_VALUE_TOLERANCE = 0.05;
export const FACE_VALUE_POWERS = [1, 2, 3, -1, -2, -3];
/** A doubling, less what the market may have moved on the same day. */
const LEAP = 2 * (1 - FACE_VALUE_TOLERANCE);

/** Two consecutive NAVs. */
export interface NavStep {
  previousDay: number;
  previousPrice: number;
  day: number;
  price: number;
}

/** What an advisor said of a leap. It holds only while the NAVs that were judged do. */
export interface NavVerdict extends NavStep {
  id: string;
  verdict: Verdict;
  /** For a change of face value, in paise. */
  oldFaceValue: number | null;
  newFaceValue: number | null;
}

/** NAVs in date order. Each price is a whole number of 10⁻⁸ rupees, which a double holds exactly. */
export interface NavHistory {
  days: Int32Array;
  prices: Float64Array;
  /** Where the NAV halves or doubles, or moves further. */
  leaps: readonly NavStep[];
  /** Where a NAV goes stale before the next one. */
  gaps: readonly NavStep[];
}

export const ratioOf = ({ previousPrice, price }: NavStep): number => price / previousPrice;
export const spanOf = ({ previousDay, day }: Pick<NavStep, 'previousDay' | 'day'>): number => day - previousDay;
export const isLeap = (from: number, to: number): boolean => to >= from * LEAP || from >= to * LEAP;

/** The power of ten that a ratio of prices lies close to, or 0 for an ordinary move. */
export function faceValuePower(ratio: number): number {
  // The slack keeps a ratio of exactly 9.5 or 10.5 inside, whichever way the division rounded.
  return FACE_VALUE_POWERS.find((power) => Math.abs(ratio / 10 ** power - 1) <= FACE_VALUE_TOLERANCE + 1e-12) ?? 0;
}

export function navHistory(days: Int32Array, prices: Float64Array): NavHistory {
  const leaps: NavStep[] = [];
  const gaps: NavStep[] = [];
  for (let index = 1; index < days.length; index++) {
    const previousDay = days[index - 1]!;
    const previousPrice = prices[index - 1]!;
    const day = days[index]!;
    const price = prices[index]!;
    if (isLeap(previousPrice, price)) leaps.push({ previousDay, previousPrice, day, price });
    if (day - previousDay > FRESH_NAV_DAYS + 1) gaps.push({ previousDay, previousPrice, day, price });
  }
  return { days, prices, leaps, gaps };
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

export function hasPrice({ days, prices }: NavHistory, day: number, price: number): boolean {
  const index = indexOn(days, day);
  return days[index] === day && prices[index] === price;
}

/** Drops each of the points that the history has, at that very price. */
export function withoutPrices(history: NavHistory, points: readonly { day: number; price: number }[]): NavHistory {
  if (points.length === 0) return history;
  const { days, prices } = history;
  const dropped = new Set(
    points.flatMap(({ day, price }) => (hasPrice(history, day, price) ? indexOn(days, day) : [])),
  );
  const isKept = (_: number, index: number): boolean => !dropped.has(index);
  return navHistory(days.filter(isKept), prices.filter(isKept));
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
