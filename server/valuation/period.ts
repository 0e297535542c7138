/** The valuation date, and the ranges that end on it. */
import type { NamedRange } from '@shared/contracts/portfolio';
import { addMonths, fromDayNumber, type IsoDate, toDayNumber } from '@shared/dates';
import type { FundHistory } from './replay';
import { indexOn } from './navs';
import { latestNavDay, latestOf } from './position';

const MONTHS_BACK = { '1M': 1, '6M': 6, '1Y': 12, '3Y': 36, '5Y': 60 } as const;

export interface Moment {
  today: IsoDate;
  /** A valuation date that the caller names. */
  asOf?: IsoDate;
}

/** `from` stands in the range's place, and opens it at that day's close. */
export interface RangeChoice {
  range: NamedRange;
  from?: IsoDate;
}

export interface ValuationDate {
  day: number;
  /** The day from which a NAV's age is counted: the named date, or today. */
  judgedOn: number;
}

export interface Period {
  start: number;
  end: number;
  /** The close that gains are measured from: the start's, or the one before the first transaction. */
  opening: number;
  /** The range All, whose gain is the total gain. */
  isAll: boolean;
}

export function valuationDate(fundHistories: readonly FundHistory[], { today, asOf }: Moment): ValuationDate {
  const judgedOn = toDayNumber(asOf ?? today);
  if (asOf) return { day: judgedOn, judgedOn };
  const lastRows = fundHistories.map(({ days }) => days[indexOn(days, judgedOn)]);
  return { day: latestOf([latestNavDay(fundHistories, judgedOn), ...lastRows]) ?? judgedOn, judgedOn };
}

export function firstDay(fundHistories: readonly FundHistory[], end: number): number | null {
  const first = fundHistories.reduce((earliest, { days }) => Math.min(earliest, days[0] ?? Infinity), Infinity);
  return first <= end ? first : null;
}

const monthsBefore = (day: number, months: number): number => toDayNumber(addMonths(fromDayNumber(day), -months));

/** Null where nothing has happened by `end`. */
export function periodOf(
  fundHistories: readonly FundHistory[],
  { range, from }: RangeChoice,
  end: number,
): Period | null {
  const first = firstDay(fundHistories, end);
  if (first === null) return null;
  const fromNothing = { start: first, end, opening: first - 1, isAll: false };
  const startingOn = (start: number): Period =>
    start < first ? fromNothing : { start, end, opening: start, isAll: false };
  if (from) return startingOn(Math.min(toDayNumber(from), end));
  return range === 'All' ? { ...fromNothing, isAll: true } : startingOn(monthsBefore(end, MONTHS_BACK[range]));
}

export const dateOrNull = (day: number | null | undefined): IsoDate | null => (day == null ? null : fromDayNumber(day));
