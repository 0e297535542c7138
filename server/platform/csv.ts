import { stringify } from 'csv-stringify/sync';

/** A figure of ours, which a spreadsheet should read as a number even when it starts with a minus. */
export interface NumberCell {
  figure: string;
}
export type CsvCell = string | number | NumberCell | null;

/** Lines to add to a CSV file. Text that looks like a formula stays text. */
export function toCsvLines(rows: CsvCell[][]): string {
  // A cell with options of its own is many times slower to write, and only a minus needs them.
  const asWritten = (value: string): string | { value: string; escape_formulas: false } =>
    value.startsWith('-') ? { value, escape_formulas: false } : value;
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: { number: (value) => asWritten(String(value)), object: (cell) => asWritten(String(cell.figure)) },
  });
}

/** CSV for a spreadsheet, which needs the byte order mark to read it as UTF-8. */
export const toCsv = (rows: CsvCell[][]): string => `\uFEFF${toCsvLines(rows)}`;
