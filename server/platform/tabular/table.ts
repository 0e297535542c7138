/** Finds the tables in a file: each sheet's header, and what stands above and below it. */
import { groupBy, leastBy } from '@shared/collections';
import { createHeaderReader, hasAllColumns, type Header, type Layout, noHeader } from './header';
import { openSheets } from './open';
import { HEADER_SEARCH_ROWS, type Sheet, tidy } from './sheet';

export interface Table<Column extends string> {
  sheet: Sheet;
  header: Header<Column>;
  /** Where the header stands among the sheet's records. */
  headerIndex: number;
  /** The title rows above the header. */
  preamble: string[][];
  /** The first rows below it that are not empty. */
  firstRows: string[][];
}

const LEAST_UNKNOWN_TITLES = 4;
const DATE_LIKE = /^\d{1,4}[-/. ]\w{1,9}[-/. ]\d{2,4}\b|^[a-z]{3,9} \d\d?,? \d{4}\b/i;

const isDated = ({ firstRows: [row = []] }: Table<string>): boolean => row.some((cell) => DATE_LIKE.test(cell));

/** Some titles are known, or it is a row of words with a dated row below it. */
function mayBeHeader(table: Table<string>): boolean {
  const titles = table.header.titles.filter(Boolean);
  const isWords = titles.every((title) => /\p{L}/u.test(title) && !DATE_LIKE.test(title));
  return table.header.positions.length > 1 || (isWords && titles.length >= LEAST_UNKNOWN_TITLES && isDated(table));
}

function candidatesIn<C extends string>(sheet: Sheet, readHeader: (record: string[]) => Header<C>): Table<C>[] {
  const records = sheet.firstRecords.map((record) => record.map(tidy));
  return records.slice(0, HEADER_SEARCH_ROWS).map((record, headerIndex) => ({
    sheet,
    header: readHeader(record),
    headerIndex,
    preamble: records.slice(0, headerIndex),
    firstRows: records.slice(headerIndex + 1).filter((cells) => cells.some(Boolean)),
  }));
}

/** The sheet's table of this layout, with or without rows. For a reader that knows a file by its columns. */
export function findTableIn<C extends string>(sheet: Sheet, layout: Layout<C>): Table<C> | undefined {
  const readHeader = createHeaderReader(layout);
  const isHeader = (record: string[]): boolean => record.length > 1 && hasAllColumns(readHeader(record));
  const headerIndex = sheet.firstRecords.slice(0, HEADER_SEARCH_ROWS).findIndex(isHeader);
  const firstRecords = sheet.firstRecords.slice(0, headerIndex + 2);
  return headerIndex < 0 ? undefined : { ...candidatesIn({ ...sheet, firstRecords }, readHeader)[headerIndex]!, sheet };
}

/**
 * One table for each sheet that has the layout's columns and some rows. Where none has, the likeliest table alone,
 * whose header says what it lacks.
 */
export async function findTables<C extends string>(
  file: Uint8Array,
  layout: Layout<C>,
  password?: string,
): Promise<[Table<C>, ...Table<C>[]]> {
  const readHeader = createHeaderReader(layout);
  const tried = (await openSheets(file, layout, password)).flatMap((sheet) => candidatesIn(sheet, readHeader));
  const complete = tried.filter(({ header, firstRows }) => hasAllColumns(header) && firstRows.length > 0);
  const [first, ...others] = [...groupBy(complete, ({ sheet }) => sheet.name).values()].flatMap((its) => its[0] ?? []);
  const likeliest =
    first ??
    leastBy(
      tried.filter(mayBeHeader),
      ({ header }) => Number(!hasAllColumns(header)),
      (table) => Number(!isDated(table)),
      ({ header }) => -header.positions.length,
      ({ header }) => -header.titles.length,
    );
  if (!likeliest) throw noHeader(layout);
  return [likeliest, ...others];
}
