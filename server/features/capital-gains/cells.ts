/** A workbook's cells. Text is always stored as text, so a name that starts with `=` is never a formula. */
import type { CellObject } from 'write-excel-file/node';
import type { IsoDate } from '@shared/dates';

export type Cell = CellObject | null;

export interface Sheet {
  sheet: string;
  data: Cell[][];
  columns: { width: number }[];
  stickyRowsCount?: number;
}

export interface Column<Item> {
  title: string;
  width: number;
  cellOf: (item: Item) => Cell;
}

export const textCell = (value: string | null | undefined): Cell => (value ? { type: String, value } : null);
export const titleCell = (value: string): CellObject => ({ type: String, value, fontWeight: 'bold' });
export const dateCell = (date: IsoDate | null): Cell =>
  date ? { type: Date, value: new Date(date), format: 'dd-mmm-yyyy' } : null;

const numberCell =
  (format: string) =>
  (figure: string | null): Cell =>
    figure === null ? null : { type: Number, value: Number(figure), format };

export const rupeeCell = numberCell('#,##0.00');
/** Units, or a price for one. */
export const unitCell = numberCell('#,##0.0000');

/** A row of titles and a row for each item. It has no row of totals, so that any column can be summed or filtered. */
export function tableSheet<Item>(sheet: string, columns: readonly Column<Item>[], items: readonly Item[]): Sheet {
  return {
    sheet,
    stickyRowsCount: 1,
    columns: columns.map(({ width }) => ({ width })),
    data: [
      columns.map(({ title }) => ({ ...titleCell(title), wrap: true, alignVertical: 'top' })),
      ...items.map((item) => columns.map(({ cellOf }) => cellOf(item))),
    ],
  };
}
