import { type Header, refuseRepeatedTitles } from './header';
import { tooManyRows } from './unreadable';

/** A file's records, and the one among them that is the header. */
export interface Source<Column extends string> {
  header: Header<Column>;
  /** In text, a stray separator moves the cells after it into the wrong columns. */
  cellsCanShift: boolean;
  eachRecord(take: (cells: string[], line: number) => void): Promise<void>;
}

export interface Row<Column extends string> {
  /** The line of the file, or the row of the sheet, from 1. */
  line: number;
  /** Tidied text. A column that the file lacks is undefined, and a blank cell is empty. */
  cells: Partial<Record<Column, string>>;
  /** The text of a line that has just one cell filled, as headings and footnotes do. */
  loneText: string | null;
  /** It has more cells than the header, so they may not be under their own titles. */
  isShifted: boolean;
}

export const SHIFTED_ROW =
  'This row has more cells than the header. Put quotation marks around any value with a comma in it.';

const NEEDS_TIDYING = /[^ -~]| {2}|^=/;

function tidy(cell: string): string {
  if (!NEEDS_TIDYING.test(cell)) return cell.trim();
  return cell
    .normalize('NFKC')
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff\p{Surrogate}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’]/g, "'")
    .trim()
    .replace(/^="(.*)"$/, '$1');
}

/** Hands over each row below the header, but for empty ones and repeats of the header. */
export async function eachRow<C extends string>(
  { header, cellsCanShift, eachRecord }: Source<C>,
  maxRows: number,
  take: (row: Row<C>) => void,
): Promise<void> {
  refuseRepeatedTitles(header);
  const titles = header.cells.map(tidy);
  const width = titles.findLastIndex(Boolean) + 1;
  let records = 0;
  let rows = 0;

  await eachRecord((record, line) => {
    if (records++ <= header.index) return;
    const texts = record.map(tidy);
    const first = texts.findIndex(Boolean);
    if (first < 0 || header.positions.every(([, at]) => texts[at] === titles[at])) return;
    if (++rows > maxRows) throw tooManyRows(maxRows);

    const last = texts.findLastIndex(Boolean);
    const cells: Row<C>['cells'] = {};
    for (const [column, at] of header.positions) cells[column] = texts[at] ?? '';
    take({
      line,
      cells,
      loneText: first === last ? (texts[first] ?? null) : null,
      isShifted: cellsCanShift && last >= width,
    });
  });
}
