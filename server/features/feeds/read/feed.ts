/** Reads a registrar's file into a part for each folio, with no look at the firm's records. */
import { groupBy } from '@shared/collections';
import { type FeedReport, MAX_FEED_ROWS } from '@shared/contracts/feeds';
import {
  eachRow,
  faultOf,
  type FileBytes,
  findTableIn,
  isBlank,
  openSheets,
  quote,
  readIsin,
  type Row,
  type Sheet,
  type Table,
  UnreadableFile,
} from '../../../platform/tabular';
import { tooManyRows } from '../../../platform/tabular/unreadable';
import { FolioGatherer, type NewPart } from './folios';
import { FEED_FORMS, type FeedColumn, type Report, REPORTS } from './reports';
import { clipCell } from './rows';

/** What one short statement can insert. */
const SLICE_LENGTH = 400_000;
/** A covering note or a summary sheet has fewer columns than any report. */
const LEAST_COLUMNS = 10;

export interface Feed {
  reports: FeedReport[];
  rows: number;
  /** The rows that are of no folio and tie no product. */
  skipped: number;
  /** What WBR39 says. */
  products: { house: string; code: string; isin: string }[];
  /** Lists of `NewPart` as JSON, which costs the server's thread nothing to pass on. */
  slices: Uint8Array[];
}

function findReport(sheets: readonly Sheet[]): [Report, Table<FeedColumn>] | undefined {
  for (const sheet of sheets) {
    for (const report of REPORTS) {
      const table = findTableIn(sheet, report.layout);
      if (table) return [report, table];
    }
  }
  return undefined;
}

const saysNoData = ({ firstRecords }: Sheet): boolean =>
  /^\W*no (data|records?)( found| available)?\W*$/i.test(firstRecords.flat().join(' ').slice(0, 200));

function findReports(sheets: readonly Sheet[]): [Report, Table<FeedColumn>][] {
  const readings = [...groupBy(sheets, ({ name }) => name).values()].map((its) => ({ its, found: findReport(its) }));
  const tables = readings.flatMap(({ found }) => (found ? [found] : []));
  if (tables.length === 0 && !sheets.some(saysNoData)) {
    throw new UnreadableFile(
      `This file has the columns of no registrar's report that is known. Upload ${FEED_FORMS.expected}.`,
    );
  }
  const unknown = readings
    .flatMap(({ its, found }) => (found ? [] : its))
    .find(({ firstRecords }) => firstRecords.some((record) => record.length >= LEAST_COLUMNS));
  if (unknown)
    throw new UnreadableFile(`${quote(unknown.name)} is no report that is known. Upload the others without it.`);
  return tables;
}

/** Gives the table's last line. */
async function eachWholeRow(
  report: Report,
  table: Table<FeedColumn>,
  take: (row: Row<FeedColumn>) => void,
): Promise<number> {
  const fault = faultOf(table.header, report.layout);
  if (fault) throw new UnreadableFile(fault);
  const ends: { first?: Row<FeedColumn>; last?: Row<FeedColumn> } = {};
  await eachRow(table, report.layout, (row) => {
    if (row.isInOtherTable) {
      throw new UnreadableFile(`Line ${row.line} begins a table of another kind. Upload each report as its own file.`);
    }
    if (/^no (data|records?)\b/i.test(row.loneText ?? '')) return;
    ends.first ??= row;
    ends.last = row;
    take(row);
  });
  const { first, last } = ends;
  if (last?.isShort && !isBlank(last.cells.folio) && (last === first || !first?.isShort)) {
    throw new UnreadableFile(
      `The file ends in the middle of line ${last.line}, so it was cut short. Download it again.`,
    );
  }
  return last?.line ?? 0;
}

/** `houses` has the house of each of CAMS's product codes that is known. */
export async function readFeed(file: FileBytes, houses: ReadonlyMap<string, string>, password?: string): Promise<Feed> {
  const feed: Feed = { reports: [], rows: 0, skipped: 0, products: [], slices: [] };
  let [slice, sliceLength]: [string[], number] = [[], 0];
  function closeSlice(): void {
    if (slice.length > 0) feed.slices.push(new TextEncoder().encode(`[${slice.join()}]`));
    [slice, sliceLength] = [[], 0];
  }
  function addPart(part: NewPart): void {
    slice.push(JSON.stringify(part));
    if ((sliceLength += slice.at(-1)!.length) > SLICE_LENGTH) closeSlice();
  }
  function addProduct({ cells }: Row<FeedColumn>): void {
    const [house, isin] = [clipCell(cells.house).toUpperCase(), readIsin(cells.isin)];
    if (house && cells.product && isin)
      feed.products.push({ house, code: house + clipCell(cells.product).toUpperCase(), isin });
    else feed.skipped++;
  }

  // The lines of a ZIP's files are numbered on, so that each names one row of the upload.
  let linesBefore = 0;
  for (const [report, table] of findReports(await openSheets(file, FEED_FORMS, password))) {
    const folios = new FolioGatherer(report, houses);
    const offset = linesBefore;
    linesBefore += await eachWholeRow(report, table, (row) => {
      if (++feed.rows > MAX_FEED_ROWS) throw tooManyRows(MAX_FEED_ROWS);
      if (report.name === 'WBR39') addProduct(row);
      else folios.take({ ...row, line: offset + row.line });
    });
    feed.skipped += folios.asides;
    feed.reports.push({ name: report.name, date: folios.finish(addPart) });
  }
  closeSlice();
  return feed;
}

/** Whether a file's first lines are a report's, or say that there is none today. */
export async function isFeed(file: FileBytes, password?: string): Promise<boolean> {
  const sheets = await openSheets(
    file,
    { ...FEED_FORMS, expected: "a registrar's report or AMFI's NAV file" },
    password,
  );
  return findReport(sheets) !== undefined || sheets.some(saysNoData);
}
