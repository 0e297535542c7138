/** How far down a file its header may be. */
export const HEADER_SEARCH_ROWS = 100;
export const MAX_LINE_LENGTH = 128 * 1024;

/** Records of text. Every form of file is opened as these, and nothing above them knows the form. */
export interface Sheet {
  /** Sheets of one name are ways of reading the same records, as with each separator. */
  name: string;
  /** Enough to hold the header and a row below it. */
  firstRecords: string[][];
  /** In text, a stray separator moves the cells after it into the wrong columns. */
  cellsCanShift: boolean;
  eachRecord(take: (cells: string[], line: number) => void): Promise<void>;
}

const NEEDS_TIDYING = /[^ -~]| {2}|^=/;

export function tidy(cell: string): string {
  if (!NEEDS_TIDYING.test(cell)) return cell.trim();
  return (
    cell
      .normalize('NFKC')
      .replace(/[\u00ad\u200b\u200e\u200f\ufeff]|(?<=[^\0])\0+$/g, '')
      .replace(/\s+/g, ' ')
      // Node 20 decodes the dashes and apostrophes of Windows-1252 as the control characters of the same number.
      .replace(/[‐-―−\u0096\u0097]/g, '-')
      .replace(/[‘’\u0091\u0092]/g, "'")
      // Kept in sight, so that a figure with one is refused.
      .replace(/[\p{Cc}\p{Surrogate}]/gu, '\ufffd')
      .trim()
      .replace(/^="(.*)"$/, '$1')
  );
}
