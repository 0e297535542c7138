import { stringify } from 'csv-stringify/sync';

/** A figure of ours, which a spreadsheet should read as a number even when it starts with a minus. */
export interface NumberCell {
  figure: string;
}
export type CsvCell = string | number | NumberCell | null;

/** CSV for a spreadsheet: text that looks like a formula stays text. */
export function toCsv(rows: CsvCell[][]): string {
  const asWritten = (value: string): { value: string; escape_formulas: false } => ({ value, escape_formulas: false });
  return stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: { number: (value) => asWritten(String(value)), object: (cell) => asWritten(String(cell.figure)) },
  });
}
