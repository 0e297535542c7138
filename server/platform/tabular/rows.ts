import { createHeaderReader, faultOf, type Header, type Layout } from './header';
import { tidy } from './sheet';
import type { Table } from './table';
import { tooManyRows } from './unreadable';

export interface Row<Column extends string> {
  /** The line of the file, or the row of the sheet, from 1. */
  line: number;
  /** Tidied text. A column that the file lacks is undefined, and a blank cell is empty. */
  cells: Partial<Record<Column, string>>;
  /** The text of a line that has just one cell filled, as headings and footnotes do. */
  loneText: string | null;
  /** It has more cells than the header, so they may not be under their own titles. */
  isShifted: boolean;
  /** It has fewer, as the last row of a file that was cut short does. */
  isShort: boolean;
  /** It is, or stands under, a later header that lacks the layout's columns. */
  isInOtherTable: boolean;
}

export const SHIFTED_ROW = 'This row has more cells than the header, as when a value with a comma is not in quotes.';

/** So many known titles make a row another table's header, unless it is the first header's second line. */
const LEAST_TITLES = 3;

/** Hands over each row below the header, but for empty ones and later headers of the same layout. */
export async function eachRow<C extends string>(
  table: Table<C>,
  layout: Layout<C>,
  take: (row: Row<C>) => void,
): Promise<void> {
  const readHeader = createHeaderReader(layout);
  let header: Header<C> = table.header;
  let isInOtherTable = false;
  let records = 0;
  let rows = 0;

  /** Follows a later header, and says whether the record was one that the layout can use. */
  function followHeader(texts: string[]): boolean {
    const repeats = ({ positions, titles }: Header<C>): boolean =>
      positions.every(([, at]) => texts[at] === titles[at]);
    if (repeats(table.header)) header = table.header;
    else {
      if (texts.length < LEAST_TITLES || texts.some((text) => /^\d/.test(text))) return false;
      const later = readHeader(texts);
      if (faultOf(later, layout)) {
        isInOtherTable ||= later.positions.length >= LEAST_TITLES && rows > 0;
        return false;
      }
      header = later;
    }
    isInOtherTable = false;
    return true;
  }

  await table.sheet.eachRecord((record, line) => {
    if (records++ <= table.headerIndex) return;
    const texts = record.map(tidy);
    const first = texts.findIndex(Boolean);
    if (first < 0 || followHeader(texts)) return;
    if (++rows > layout.maxRows) throw tooManyRows(layout.maxRows);

    const last = texts.findLastIndex(Boolean);
    const cells: Row<C>['cells'] = {};
    for (const [column, at] of header.positions) cells[column] = texts[at] ?? '';
    take({
      line,
      cells,
      loneText: first === last ? (texts[first] ?? null) : null,
      isShifted: table.sheet.cellsCanShift && last >= header.titles.length,
      isShort: table.sheet.cellsCanShift && record.length < header.titles.length,
      isInOtherTable,
    });
  });
}
