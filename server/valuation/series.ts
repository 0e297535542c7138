/** The days that a chart shows, each with its true closing figures. */
import type { SeriesPoint } from '@shared/contracts/portfolio';
import { fromDayNumber, type IsoDate } from '@shared/dates';
import { fromPaise, type Paise } from '@shared/decimal';
import type { Account } from './accounts';
import { netInvestedOf } from './balance';
import { positionOn } from './position';
import type { Sweep } from './sweep';

interface Close {
  value: Paise;
  netInvested: Paise;
}

export function closeOn(
  accounts: readonly Account[],
  { period, exact, value, netInvested }: Sweep,
  day: number,
): Close {
  const at = day - period.start;
  if (exact) return { value: BigInt(value[at]!), netInvested: BigInt(netInvested[at]!) };
  const position = positionOn(accounts, day);
  return { value: position.value, netInvested: netInvestedOf(position) };
}

// Writing a date costs more than a point's three amounts, and there are only so many days.
const datesByDay = new Map<number, IsoDate>();

export function pointOf(day: number, { value, netInvested }: Close): SeriesPoint {
  if (!datesByDay.has(day)) datesByDay.set(day, fromDayNumber(day));
  return {
    date: datesByDay.get(day)!,
    valueInr: fromPaise(value),
    netInvestedInr: fromPaise(netInvested),
    gainInr: fromPaise(value - netInvested),
  };
}

/** Up to `count` days from `start` to `end`, both included. */
export function evenDays(start: number, end: number, count: number): number[] {
  const gaps = Math.min(count - 1, end - start);
  return Array.from({ length: gaps + 1 }, (_, index) => start + (index && Math.round((index * (end - start)) / gaps)));
}

/** The first, last, highest and lowest days, the earliest-named of `wanted` in up to half the room, and an even rest. */
export function chartDays({ period: { start, end }, value }: Sweep, room: number, wanted: number[] = []): number[] {
  if (value.length <= room) return evenDays(start, end, room);
  let [high, low] = [0, 0];
  for (let at = 1; at < value.length; at++) {
    if (value[at]! > value[high]!) high = at;
    if (value[at]! < value[low]!) low = at;
  }
  const kept = new Set([start + high, start + low, ...wanted.slice(0, room / 2)]);
  return [...new Set([...kept, ...evenDays(start, end, room - kept.size)])].sort((a, b) => a - b);
}
