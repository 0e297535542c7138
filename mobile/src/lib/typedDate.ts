import { EARLIEST_DATE } from '@shared/contracts/fields';
import type { IsoDate } from '@shared/dates';
import { MONTHS } from '@shared/format';
import { z } from 'zod';

const DAY_FIRST = /^(\d{1,2})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{4}|\d\d)$|^(\d\d)(\d\d)(\d{4})$/;

/** Two digits name a year in the hundred that begin with the earliest date allowed. */
const fullYearOf = (year: string): string =>
  year.length === 4 ? year : `${year < EARLIEST_DATE.slice(2, 4) ? '20' : '19'}${year}`;

function readParts(text: string): { day: string; month: number; year: string } | undefined {
  const [day, month, year] = DAY_FIRST.exec(text.trim().toLowerCase())?.slice(1).filter(Boolean) ?? [];
  if (!day || !month || !year) return undefined;
  const named = MONTHS.findIndex((name) => month.startsWith(name.toLowerCase())) + 1;
  return { day, month: named || Number(month), year: fullYearOf(year) };
}

/** A date as it is typed in India (`3/4/2026`, `3/4/26`, `03042026`, `3 Apr 2026`), or as `2026-04-03`. */
export function readTypedDate(text: string): IsoDate | undefined {
  const parts = readParts(text);
  const date = parts && `${parts.year}-${String(parts.month).padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date ?? text.trim()).data;
}

/** Why typed text is no date. Blank text has no fault. */
export function explainTypedDate(text: string): string | undefined {
  if (text.trim() === '' || readTypedDate(text)) return undefined;
  const parts = readParts(text);
  const monthName = parts && MONTHS[parts.month - 1];
  if (!monthName) return 'Enter the day, the month and the year, such as 31/3/2027.';
  return `${monthName} ${parts.year} has ${new Date(Number(parts.year), parts.month, 0).getDate()} days.`;
}
