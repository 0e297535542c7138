import { toScaled } from '@shared/decimal';
import { quote, UnreadableCell, UnreadableFile } from './unreadable';

const PLAIN = /^\d{1,15}\.\d{1,20}$|^\d{1,15}$/;
const BLANK = /^(?:-*|n\.? ?a\.?|n\/a|nil|null|none)$/i;
const CURRENCY = /₹|\bINR|INR$|\bRs\.?|\/-$/gi;
const NEGATIVE = /^\((.+)\)$|^-(.+)$|^(.+)-$/;
// Commas only where Indian or Western grouping puts them.
const NUMBER = /^\+?(\d+|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|(?=\.\d))(?:\.(\d*))?(?:e([+-]?\d{1,2}))?$/i;
const DECIMAL_COMMA = /^\d[\d. ]*,\d+$/;

/** Empty, or one of the ways in which files say so. */
export const isBlank = (cell: string | undefined): boolean => cell === undefined || BLANK.test(cell);

function withPointMoved(whole: string, fraction: string, exponent: number): string {
  const point = whole.length + exponent;
  const digits = '0'.repeat(Math.max(0, -point)) + (whole + fraction).padEnd(point, '0');
  return `${digits.slice(0, Math.max(0, point))}.${digits.slice(Math.max(0, point))}`;
}

function readWritten(cell: string, places: number): bigint {
  const signed = cell.length > 60 ? '' : cell.replace(CURRENCY, '').trim();
  const unsigned = NEGATIVE.exec(signed)?.slice(1).find(Boolean)?.trim();
  const match = NUMBER.exec(unsigned ?? signed);
  if (!match) {
    // Such a file's other numbers, like 354,214, would read as thousands, so none of it can be trusted.
    if (DECIMAL_COMMA.test(unsigned ?? signed)) {
      throw new UnreadableFile(`${quote(cell)} has a decimal comma. Save the file with decimal points, as in 1234.50.`);
    }
    throw new UnreadableCell('is not a number');
  }
  const [, whole = '', fraction = '', exponent = '0'] = match;
  const size = toScaled(withPointMoved(whole.replaceAll(',', ''), fraction, Number(exponent)), places);
  return unsigned ? -size : size;
}

/** A number as a count of 10^-places, from `1234.5`, `₹1,23,456.00`, `(500.00)` or `1.2E+3`. Null if blank. */
export function readNumber(cell: string | undefined, places: number, wholeDigits: number): bigint | null {
  if (cell === undefined || isBlank(cell)) return null;
  const value = PLAIN.test(cell) ? toScaled(cell, places) : readWritten(cell, places);
  const limit = 10n ** BigInt(wholeDigits + places);
  if (value >= limit || value <= -limit) throw new UnreadableCell('is too large');
  return value;
}
