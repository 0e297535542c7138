/** Reads stored months into the NAVs in force. */
import { type SQL, sql } from 'drizzle-orm';
import type { IsoDate } from '@shared/dates';
import { ENTRY_BYTES, priceAt, uploadAt } from './entries';

const HEADER_BYTES = 8;

/** NAVs in date order, as day numbers and whole numbers of 10⁻⁸ rupees. */
export interface NavSeries {
  days: Int32Array;
  prices: Float64Array;
}

export const monthOf = (date: IsoDate): IsoDate => `${date.slice(0, 8)}01`;

/** Select this in the same statement as the months, so that both are of one moment. */
export const HIDDEN_UPLOADS: SQL = sql`array(select seq from nav_imports where status <> 'stored')`;

/** Joins rows of `nav_months`, each after its day number and length. Text crosses from the embedded database fastest. */
export const PACKED_MONTHS: SQL = sql`
  encode(string_agg(int4send(month - date '1970-01-01') || int4send(length(entries)) || entries, '' order by month), 'base64')`;

export type PackedMonths = { months: string | null; hidden: number[] };

export function unpackMonths({ months, hidden }: PackedMonths): NavSeries {
  const bytes = Buffer.from(months ?? '', 'base64');
  const hiddenUploads = new Set(hidden);
  const days = new Int32Array(Math.floor(bytes.length / ENTRY_BYTES));
  const prices = new Float64Array(days.length);
  let count = 0;
  for (let at = 0; at < bytes.length;) {
    const dayBefore = bytes.readInt32BE(at) - 1;
    const end = at + HEADER_BYTES + bytes.readInt32BE(at + 4);
    for (at += HEADER_BYTES; at < end; at += ENTRY_BYTES) {
      if (hiddenUploads.has(uploadAt(bytes, at))) continue;
      const day = dayBefore + bytes[at]!;
      if (count === 0 || days[count - 1] !== day) days[count++] = day;
      prices[count - 1] = priceAt(bytes, at);
    }
  }
  return { days: days.subarray(0, count), prices: prices.subarray(0, count) };
}
