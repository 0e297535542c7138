import { isBlank } from './number-cell';
import { UnreadableCell } from './unreadable';

/** An AMFI code: `SIF-120`, or digits, which a spreadsheet may have turned into `119598.0` or `1,19,598`. Null if blank. */
export function readCode(cell: string | undefined): string | null {
  if (cell === undefined || isBlank(cell)) return null;
  if (/^SIF-\d{1,8}$/i.test(cell)) return cell.toUpperCase();
  const code = /^0*(\d{1,9})(?:\.0*)?$/.exec(cell.replaceAll(',', ''))?.[1];
  if (code === undefined) throw new UnreadableCell('is not a code of digits');
  return code;
}

/** Null for anything else, such as the `-` and `Redeemed` that AMFI prints. */
export const readIsin = (cell: string | undefined): string | null =>
  cell && /^[A-Z]{2}[A-Z\d]{9}\d$/i.test(cell) ? cell.toUpperCase() : null;
