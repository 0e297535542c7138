/** A feed's row as it is kept while its folio waits: the few cells that say what happened, still as text. */
import { firstCharacters } from '@shared/format';
import { clipAndHidePan } from '../../statements/read/fund-label';

const CELLS = [
  'date',
  'line',
  'product',
  'type',
  'description',
  'number',
  'units',
  'nav',
  'amount',
  'duty',
  'stt',
  'tds',
] as const;
const LONGEST_CELL = 60;

export type FeedRow = Record<Exclude<(typeof CELLS)[number], 'line'>, string> & { line: number };

/** Only a cell with five letters in a row can hold a PAN, and most hold none. */
export function clipCell(cell = ''): string {
  if (cell.length <= LONGEST_CELL && !/[a-z]{5}\d/i.test(cell)) return cell;
  return firstCharacters(clipAndHidePan(cell), LONGEST_CELL);
}

/** Tidied cells have no tab or line break. The date comes first, to be rewritten once the file's order is known. */
export const packRow = (row: Partial<FeedRow>): string =>
  CELLS.map((cell) => clipCell(String(row[cell] ?? ''))).join('\t');

export function unpackRows(packed: string): FeedRow[] {
  return packed.split('\n').map((text) => {
    const cells = text.split('\t');
    const row: Record<string, unknown> = {};
    CELLS.forEach((cell, at) => (row[cell] = cell === 'line' ? Number(cells[at]) : cells[at]));
    return row as FeedRow;
  });
}
