import { EARLIEST_DATE } from '@shared/contracts/fields';
import { addDays, inIndia, type IsoDate, today } from '@shared/dates';
import { quote, UnreadableCell, UnreadableFile } from './unreadable';

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ');

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const TIME_OF_DAY = /(?:T|,? )\d{1,2}:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[ap]m)?(?: IST)?$/i;
const ZONED_MOMENT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:\d\d)$/;
const SERIAL = /^(\d{5})(?:\.\d*)?$/;
const SERIAL_ZERO = '1899-12-30';

const FORMS = [
  /^(?<year>\d{4})[-/. ](?<month>\d\d?|[a-z]{3,9})[-/. ](?<day>\d\d?)$/i,
  /^(?<year>(?:19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
  /^(?<day>\d\d?)[-/. ](?<month>\d\d?)[-/. ](?<year>\d{4}|\d\d)$/,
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

function readAnyYear(cell: string): IsoDate | null {
  if (ZONED_MOMENT.test(cell)) return Number.isNaN(Date.parse(cell)) ? null : inIndia(cell).date;
  const serial = SERIAL.exec(cell)?.[1];
  if (serial) return addDays(SERIAL_ZERO, Number(serial));

  const written = cell.replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  const parts = FORMS.find((form) => form.test(written))?.exec(written)?.groups;
  if (!parts?.year || !parts.month) return null;
  const [year, month, day] = [fullYear(parts.year), monthNumber(parts.month), Number(parts.day)];
  // The file's other dates, like 04/03/2025, would read as the wrong day, so none of it can be trusted.
  if (month > 12 && !written.startsWith(String(year)) && calendarDay(year, day, month)) {
    throw new UnreadableFile(
      `The date ${quote(cell)} can only be month first. Save the file with dates day first, or as in 25-Apr-2025.`,
    );
  }
  return calendarDay(year, month, day);
}

/** A day from `2025-04-03`, `03/04/2025` (day first), `3-APR-25`, `Apr 3, 2025` or a spreadsheet's serial number. */
export function readDate(cell: string | undefined): IsoDate {
  if (!cell) throw new UnreadableCell('is missing');
  const date = cell.length > 60 ? null : readAnyYear(cell);
  if (!date || date < EARLIEST_DATE) throw new UnreadableCell('is not a date such as 25-Apr-2025');
  return date;
}
