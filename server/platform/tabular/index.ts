/** The one reader of uploaded tables: delimited text, DBF and workbooks, zipped or not, with columns found by their titles. */
import { faultOf, type Layout } from './header';
import { eachRow, type Row } from './rows';
import { findTables } from './table';
import { quote, UnreadableFile } from './unreadable';

export { MonthFirstDate, readBothOrders, readDate } from './date-cell';
export { faultOf, type Layout } from './header';
export { readCode, readIsin } from './code-cell';
export { isBlank, readNumber } from './number-cell';
export { eachRow, type Row, SHIFTED_ROW } from './rows';
export { type FileBytes, type OpenFile } from './content';
export { openSheets } from './open';
export { type Sheet } from './sheet';
export { findTableIn, findTables, type Table } from './table';
export { quote, readCell, UnreadableCell, UnreadableFile } from './unreadable';

/** Hands `take` each row of a file that must have one table, with known titles. A reader that can ask uses `findTables`. */
export async function readTable<Column extends string>(
  file: Uint8Array,
  layout: Layout<Column>,
  take: (row: Row<Column>) => void,
): Promise<void> {
  const [table, another] = await findTables(file, layout);
  if (another) {
    const names = [table, another].map(({ sheet }) => quote(sheet.name));
    throw new UnreadableFile(`${names.join(' and ')} each have a table. Upload them one at a time.`);
  }
  const fault = faultOf(table.header, layout);
  if (fault) throw new UnreadableFile(`${fault} Upload ${layout.expected}.`);
  await eachRow(table, layout, take);
}
