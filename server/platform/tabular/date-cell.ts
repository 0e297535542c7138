import { EARLIEST_DATE } from '@shared/contracts/fields';
import type { DateOrder } from '@shared/contracts/statement-reading';
import { addDays, inIndia, type IsoDate, today } from '@shared/dates';
import { quote, UnreadableCell, UnreadableFile } from './unreadable';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const TIME_OF_DAY = /(?:T|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)?(?: IST)?$/i;
const ZONED_MOMENT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:\d\d)$/;
const SERIAL = /^(\d{5})(?:\.\d*)?$/;
const SERIAL_ZERO = '1899-12-30';

const ALL_DIGITS = /^(?<day>\d\d?)[-/. ](?<month>\d\d?)[-/. ](?<year>\d{4}|\d\d)$/;
const FORMS = [
  /^(?<year>\d{4})[-/. ](?<month>\d\d?|[a-z]{3,9})[-/. ](?<day>\d\d?)$/i,
  /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  ALL_DIGITS,
  /^(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]*(?<month>[a-z]{3,9})[-/., ']*(?<year>\d{4}|\d\d)$/i,
  /^(?<month>[a-z]{3,9})[-/. ]+(?<day>\d\d?)(?:st|nd|rd|th)?[-/., ]+(?<year>\d{4}|\d\d)$/i,
];

const monthNumber = (month: string): number =>
  Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month.toLowerCase())) + 1;

/** Spreadsheets shorten years to two digits. No file is dated further ahead than next year. */
function fullYear(year: string): number {
  if (year.length === 4) return Number(year);
  const inThisCentury = 2000 + Number(year);
  return inThisCentury > Number(today().slice(0, 4)) + 1 ? inThisCentury - 100 : inThisCentury;
}

function calendarDay(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? date.toISOString().slice(0, 10) : null;
}

const withoutTime = (cell: string): string => cell.replace(WEEKDAY, '').replace(TIME_OF_DAY, '');

function readAnyYear(cell: string, order: DateOrder): IsoDate | null {
  if (cell.length > 60) return null;
  if (ZONED_MOMENT.test(cell)) return Number.isNaN(Date.parse(cell)) ? null : inIndia(cell).date;
  const serial = SERIAL.exec(cell)?.[1];
  if (serial) return addDays(SERIAL_ZERO, Number(serial));

  const written = withoutTime(cell);
  const form = FORMS.find((it) => it.test(written));
  const parts = form?.exec(written)?.groups;
  if (!parts?.year || !parts.month) return null;
  const [year, month, day] = [fullYear(parts.year), monthNumber(parts.month), Number(parts.day)];
  return form === ALL_DIGITS && order === 'month' ? calendarDay(year, day, month) : calendarDay(year, month, day);
}

/** The day that a date such as `03/04/2025` is in each order. Null for any other way of writing one. */
export function readBothOrders(cell: string | undefined): Record<DateOrder, IsoDate | null> | null {
  if (!cell || cell.length > 60 || !ALL_DIGITS.test(withoutTime(cell))) return null;
  return { day: readAnyYear(cell, 'day'), month: readAnyYear(cell, 'month') };
}

/** The file's other dates, like 04/03/2025, would read as the wrong day, so it must be read again month first. */
export class MonthFirstDate extends UnreadableFile {}

/**
 * A day from `2025-04-03`, `03/04/2025`, `3-APR-25`, `Apr 3, 2025` or a spreadsheet's serial number. Where the file's
 * order is not known yet, it is day first until a date shows otherwise.
 */
export function readDate(cell: string | undefined, order?: DateOrder): IsoDate {
  if (!cell) throw new UnreadableCell('is missing');
  const date = readAnyYear(cell, order ?? 'day');
  if (date && date >= EARLIEST_DATE) return date;
  const either = date ? null : readBothOrders(cell);
  if (!either?.day && !either?.month) throw new UnreadableCell('is not a date such as 25-Apr-2025');
  if (!order) throw new MonthFirstDate(`The date ${quote(cell)} can only be month first.`);
  throw new UnreadableCell(`is not ${order} first, as the file's other dates are`);
}
