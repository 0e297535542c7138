/** Reads a statement in any of its layouts into each fund's movements, with no look at the client's records. */
import {
  type ColumnPositions,
  type DateOrder,
  type ReadingSettlements,
  type RowCells,
  rowCells,
  type StaffMeaning,
  type StatementColumn,
  type StatementReading,
} from '@shared/contracts/statement-reading';
import type { StatementProblem } from '@shared/contracts/statements';
import { eachRow, faultOf, findTables, type Layout, type Table, UnreadableFile } from '../../../platform/tabular';
import { checkBalances } from './balances';
import { dateOrderOf } from './conventions';
import { clipAndHidePan } from './fund-label';
import { readRows, type ReadRows } from './funds';
import { type Investor, InvestorReader } from './investors';
import { isRegistrarsHeader, STATEMENT_LAYOUT, type StatementRow } from './layout';
import { RowReader } from './reading';

export type { StatementFund } from './funds';

const MAX_LISTED = 100;

/** What staff said of a layout in earlier imports. */
export interface LayoutChoice {
  columns: ColumnPositions | null;
  wordings: Record<string, StaffMeaning>;
  dateOrder: DateOrder | undefined;
}

export interface ReadOptions {
  password?: string;
  settlements: ReadingSettlements;
  /** By each layout's key. */
  remembered: Record<string, LayoutChoice>;
}

export interface Statement extends ReadRows {
  /** A registrar's figures stand over a platform's. */
  isRegistrars: boolean;
  investors: Investor[];
  /** Those of the file as a whole. */
  problems: StatementProblem[];
  reading: Omit<StatementReading, 'investors' | 'holders'>;
}

// Loaded when needed, as the PDF library is large.
const openPdf: Layout<string>['openPdf'] = async (...file) => (await import('./cas/sheet')).openCas(...file);

function layoutWith({ settlements, remembered }: ReadOptions): Layout<StatementColumn> {
  const mappings = Object.entries(remembered).map(([key, { columns }]) => [key, columns ?? undefined]);
  return { ...STATEMENT_LAYOUT, openPdf, mappings: { ...Object.fromEntries(mappings), ...settlements.columns } };
}

function describeHeader({
  header,
  firstRows,
}: Table<StatementColumn>): Pick<StatementReading, 'layoutKey' | 'header' | 'columns'> {
  const sampleAt = (at: number): string => firstRows.find((cells) => cells[at])?.[at] ?? '';
  return {
    layoutKey: header.key,
    header: header.titles.map((title, at) => ({ title: clipAndHidePan(title), sample: clipAndHidePan(sampleAt(at)) })),
    columns: Object.fromEntries(header.positions),
  };
}

/** The question that must be answered before any row can be read. */
function questionAbout(table: Table<StatementColumn>, isSheetOpen: boolean): StatementProblem | null {
  const problem = { row: table.headerIndex + 1, fundKey: null };
  if (isSheetOpen)
    return { ...problem, settleWith: 'sheet', message: 'This file has several tables. Choose one to import.' };
  const fault = faultOf(table.header, STATEMENT_LAYOUT);
  return fault ? { ...problem, settleWith: 'columns', message: `${fault} Say which column is which.` } : null;
}

async function rowsOf(table: Table<StatementColumn>, options: ReadOptions): Promise<StatementRow[]> {
  const isRegistrars = isRegistrarsHeader(table.header.titles);
  const rows: StatementRow[] = [];
  await eachRow(table, layoutWith(options), (row) => {
    // A platform's own numbers would make its trades differ from the registrar's.
    if (!isRegistrars) row.cells.transactionNumber = undefined;
    const corrected = options.settlements.rows?.[row.line]?.cells;
    rows.push(corrected ? { ...row, cells: { ...row.cells, ...corrected }, isShifted: false, loneText: null } : row);
  });
  if (rows.length === 0) throw new UnreadableFile('This file has a header and no transactions.');
  return rows;
}

function correctableCells({ cells }: StatementRow): RowCells {
  const columns = rowCells.keyof().options.filter((column) => cells[column] !== undefined);
  return Object.fromEntries(columns.map((column) => [column, clipAndHidePan(cells[column] ?? '')]));
}

export async function readStatement(file: Uint8Array, options: ReadOptions): Promise<Statement> {
  const { settlements } = options;
  const tables = await findTables(file, layoutWith(options), options.password);
  const sheets = tables.length > 1 ? tables.map(({ sheet }) => sheet.name) : [];
  const chosen = tables.find(({ sheet }) => sheet.name === settlements.sheet);
  const table = chosen ?? tables[0];
  const question = questionAbout(table, sheets.length > 0 && !chosen);
  const rows = question ? [] : await rowsOf(table, options);

  const remembered = options.remembered[table.header.key];
  const ownRows = rows.filter(({ isInOtherTable }) => !isInOtherTable);
  const dates = dateOrderOf(ownRows, settlements.dateOrder, remembered?.dateOrder);
  const answers = { rows: settlements.rows, wordings: { ...remembered?.wordings, ...settlements.wordings } };
  const isRegistrars = isRegistrarsHeader(table.header.titles);
  const reader = new RowReader(ownRows, { dateOrder: dates?.order ?? 'day', isRegistrars }, answers);
  const investors = new InvestorReader(table.preamble);
  const read = readRows(rows, reader, investors);
  if (isRegistrars) checkBalances(read.funds, rows);

  const readings = [...read.funds.flatMap((fund) => fund.readings), ...read.otherReadings];
  const unreadLines = new Set(readings.flatMap((it) => ('problem' in it && !it.settleWith ? it.line : [])));
  const unread = rows.filter(({ line }) => unreadLines.has(line) || settlements.rows?.[line]).slice(0, MAX_LISTED);
  return {
    ...read,
    isRegistrars,
    investors: investors.investors,
    problems: question ? [question] : [],
    reading: {
      ...describeHeader(table),
      sheets,
      dates,
      wordings: [...reader.questions.values()].slice(0, MAX_LISTED),
      unreadRows: unread.map((row) => ({ row: row.line, cells: correctableCells(row) })),
    },
  };
}
