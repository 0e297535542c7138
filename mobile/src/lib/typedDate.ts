import type { IsoDate } from '@shared/dates';
import { MONTHS } from '@shared/format';
import { z } from 'zod';

const DAY_FIRST = /^(\d{1,2})[-/. ]+(\d{1,2}|[a-z]{3,9})[-/., ]+(\d{4})$|^(\d\d)(\d\d)(\d{4})$/;

/** A date as it is typed in India (`3/4/2026`, `03042026`, `3 Apr 2026`), or as `2026-04-03`. */
export function readTypedDate(text: string): IsoDate | undefined {
  const typed = text.trim().toLowerCase();
  const [day = '', month = '', year] = DAY_FIRST.exec(typed)?.slice(1).filter(Boolean) ?? [];
  const monthNumber = MONTHS.findIndex((name) => month.startsWith(name.toLowerCase())) + 1 || month;
  const date = year ? `${year}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}` : typed;
  return z.iso.date().safeParse(date).data;
}
