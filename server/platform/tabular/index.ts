/** The one reader of uploaded tables: CSV, other delimited text and XLSX, with columns found by their titles. */
import { openDelimited } from './delimited';
import type { Layout } from './header';
import { eachRow, type Row } from './rows';
import { UnreadableFile } from './unreadable';
import { openWorkbook } from './workbook';

export { readDate } from './date-cell';
export type { Layout } from './header';
export { readCode, readIsin } from './code-cell';
export { isBlank, readNumber } from './number-cell';
export { type Row, SHIFTED_ROW } from './rows';
export { quote, readCell, UnreadableCell, UnreadableFile } from './unreadable';

const ZIP_SIGNATURE = 'PK\x03\x04';
const OLD_OFFICE_SIGNATURE = '\xd0\xcf\x11\xe0';

/** Hands `take` each row of the file in order. The file's content says what it is; its name is not asked. */
export async function readTable<Column extends string>(
  file: Uint8Array,
  layout: Layout<Column>,
  take: (row: Row<Column>) => void,
): Promise<void> {
  const start = String.fromCharCode(...file.subarray(0, 8));
  if (start.startsWith('%PDF'))
    throw new UnreadableFile(`This is a PDF, which cannot be read. Upload ${layout.expected}.`);
  if (start.startsWith(OLD_OFFICE_SIGNATURE)) {
    throw new UnreadableFile(
      'This is an old .xls workbook, or one with a password. Save it as .xlsx or CSV with no password, and upload that.',
    );
  }
  const source = start.startsWith(ZIP_SIGNATURE) ? await openWorkbook(file, layout) : openDelimited(file, layout);
  await eachRow(source, layout.maxRows, take);
}
