/** A file's NAVs in flat arrays, which take little memory and pass between threads at no cost. */
import { fromDayNumber, type IsoDate, toDayNumber, today } from '@shared/dates';
import type { NavSeries } from './months';

export interface NavBatch extends NavSeries {
  codes: string[];
  /** Where each scheme's NAVs end in `days` and `prices`. Within a scheme they are in date order. */
  ends: Int32Array;
}

/** Each scheme's prices by day number. */
export type PricesByScheme = Map<string, Map<number, number>>;

export function toNavBatch(schemes: PricesByScheme): NavBatch {
  const size = [...schemes.values()].reduce((total, prices) => total + prices.size, 0);
  const batch = {
    codes: [...schemes.keys()],
    ends: new Int32Array(schemes.size),
    days: new Int32Array(size),
    prices: new Float64Array(size),
  };
  let at = 0;
  for (const [index, prices] of [...schemes.values()].entries()) {
    for (const day of Int32Array.from(prices.keys()).sort()) {
      batch.days[at] = day;
      batch.prices[at++] = prices.get(day)!;
    }
    batch.ends[index] = at;
  }
  return batch;
}

/** A file is as new as its latest NAV up to today, which is `describedOn`. */
export function summarizeDates({ days }: NavBatch): Record<'firstDate' | 'lastDate' | 'describedOn', IsoDate | null> {
  const now = toDayNumber(today());
  let [first, last, lastPast] = [Infinity, -Infinity, -Infinity];
  for (const day of days) {
    first = Math.min(first, day);
    last = Math.max(last, day);
    if (day <= now) lastPast = Math.max(lastPast, day);
  }
  const toDate = (day: number): IsoDate | null => (Number.isFinite(day) ? fromDayNumber(day) : null);
  return { firstDate: toDate(first), lastDate: toDate(last), describedOn: toDate(lastPast) };
}
