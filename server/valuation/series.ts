/** The days that a chart shows, each with its true closing figures. */
import type { SeriesPoint } from '@shared/contracts/portfolio';
import { fromDayNumber, type IsoDate } from '@shared/dates';
import { fromPaise, type Paise } from '@shared/decimal';
import type { FundHistory } from './replay';
import { netInvestedOf } from './balance';
import { positionOn } from './position';
import type { DailyValues } from './daily-values';

interface Close {
  value: Paise;
  netInvested: Paise;
}

export function closeOn(
  fundHistories: readonly FundHistory[],
  { period, exact, value, netInvested }: DailyValues,
  day: number,
): Close {
  const at = day - period.start;
  if (exact) return { value: BigInt(value[at]!), netInvested: BigInt(netInvested[at]!) };
  const position = positionOn(fundHistories, day);
  return { value: position.value, netInvested: netInvestedOf(position) };
}

// Formatting a date is the slowest part of a point, so each day is formatted once.
const datesByDay = new Map<number, IsoDate>();

export function toSeriesPoint(day: number, { value, netInvested }: Close): SeriesPoint {
  if (!datesByDay.has(day)) datesByDay.set(day, fromDayNumber(day));
  return {
    date: datesByDay.get(day)!,
    valueInr: fromPaise(value),
    netInvestedInr: fromPaise(netInvested),
    gainInr: fromPaise(value - netInvested),
  };
}

/** Up to `count` days from `start` to `end`, both included. */
function spreadDaysEvenly(start: number, end: number, count: number): number[] {
  const gaps = Math.min(count - 1, end - start);
  return Array.from({ length: gaps + 1 }, (_, index) => start + (index && Math.round((index * (end - start)) / gaps)));
}

/**
 * Picks at most `maxPoints` days for a chart. The first, last, highest and lowest days are always among them. Up to
 * half of the points go to `markedDays`, taken from the start of that list, and the rest are spread evenly.
 */
export function pickChartDays(
  { period: { start, end }, value }: DailyValues,
  maxPoints: number,
  markedDays: number[] = [],
): number[] {
  if (value.length <= maxPoints) return spreadDaysEvenly(start, end, maxPoints);
  let [high, low] = [0, 0];
  for (let at = 1; at < value.length; at++) {
    if (value[at]! > value[high]!) high = at;
    if (value[at]! < value[low]!) low = at;
  }
  const kept = new Set([start + high, start + low, ...markedDays.slice(0, maxPoints / 2)]);
  return [...new Set([...kept, ...spreadDaysEvenly(start, end, maxPoints - kept.size)])].sort((a, b) => a - b);
}
