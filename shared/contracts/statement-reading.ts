/** How a statement's file was read, and what staff can say to have it read otherwise. */
import { z } from 'zod';
import { EVENTS } from '../ledger';
import { id } from './fields';

export const COLUMN_NAMES = {
  date: 'Date',
  name: 'Scheme name',
  code: 'AMFI code',
  isin: 'ISIN',
  productCode: "Registrar's product code",
  folio: 'Folio',
  type: 'Transaction type',
  description: 'Description',
  units: 'Units',
  nav: 'NAV',
  amount: 'Amount',
  balance: 'Unit balance',
  status: 'Order status',
  transactionNumber: "Registrar's transaction number",
  investor: 'Investor name',
  pan: 'PAN',
} as const;
export type StatementColumn = keyof typeof COLUMN_NAMES;
export const STATEMENT_COLUMNS = Object.keys(COLUMN_NAMES) as StatementColumn[];

const { opening: _opening, ...TRADES } = EVENTS;
const TRADE_NAMES = Object.fromEntries(Object.entries(TRADES).map(([event, { name }]) => [event, name]));

/** What staff can say that a wording, or one row, means. */
export const MEANING_NAMES = {
  ...(TRADE_NAMES as Record<keyof typeof TRADES, string>),
  stamp_duty: 'Stamp duty',
  purchase_reversal: 'Reversal of a purchase',
  sale_reversal: 'Reversal of a sale',
  dividend_reversal: 'Reversal of a dividend',
  completed: 'A completed order',
  skip: 'Nothing: skip it',
};
export type StaffMeaning = keyof typeof MEANING_NAMES;
export const STAFF_MEANINGS = Object.keys(MEANING_NAMES) as StaffMeaning[];

const meaning = z.enum(STAFF_MEANINGS);
const dateOrder = z.enum(['day', 'month']).describe('Which comes first in a date such as 03/04/2025');
export type DateOrder = z.infer<typeof dateOrder>;

const positions = z.partialRecord(z.enum(STATEMENT_COLUMNS), z.number().int().min(0).max(1000));
export type ColumnPositions = z.infer<typeof positions>;

const cell = z.string().trim().max(200);
/** The cells of a row that staff can correct, as text. */
export const rowCells = z
  .object({ date: cell, name: cell, folio: cell, units: cell, nav: cell, amount: cell, balance: cell })
  .partial();
export type RowCells = z.infer<typeof rowCells>;

const rowCorrection = z.object({ cells: rowCells.optional(), meaning: meaning.optional() });
export type RowCorrection = z.infer<typeof rowCorrection>;

const key = z.string().max(40);

export const readingSettlements = z.object({
  sheet: z.string().max(600).optional().describe('Which to read, where several have a table'),
  columns: z.record(key, positions).optional().describe("By the layout's key: each column's place, from 0"),
  wordings: z.record(key, meaning).optional().describe("By the wording's key"),
  dateOrder: dateOrder.optional(),
  rows: z.record(z.string().max(10), rowCorrection).optional().describe('By row'),
  investors: z
    .record(key, z.object({ holderId: id.nullable() }))
    .optional()
    .describe("By the investor's key: a holder's id, or null to leave their rows out"),
  holderId: id.optional().describe('Whose the file is, unless it names several investors'),
  sharedFolios: z.enum(['import', 'skip']).optional().describe('What to do with folios that another client holds'),
});
export type ReadingSettlements = z.infer<typeof readingSettlements>;

const wordingQuestion = z.object({
  key: z.string(),
  text: z.string(),
  isStatus: z.boolean().describe("It is an order's status, which is either completed or skipped"),
  row: z.number().describe('The first that has it'),
  rows: z.number(),
  meaning: meaning.nullable(),
});
export type WordingQuestion = z.infer<typeof wordingQuestion>;

const statementInvestor = z.object({
  key: z.string(),
  name: z.string(),
  row: z.number().describe('Their first'),
  holderId: z.string().nullable(),
  matchedBy: z.enum(['name', 'remembered', 'chosen']).nullable(),
});
export type StatementInvestor = z.infer<typeof statementInvestor>;

export const statementReading = z.object({
  sheets: z.array(z.string()).describe('Empty unless several have a table'),
  layoutKey: z.string(),
  header: z.array(z.object({ title: z.string(), sample: z.string() })),
  columns: positions,
  wordings: z.array(wordingQuestion).describe('Those that only staff can explain'),
  dates: z
    .object({ order: dateOrder, decidedBy: z.enum(['default', 'file', 'navs', 'remembered', 'chosen']) })
    .nullable()
    .describe('Null where no date could be read in two ways'),
  unreadRows: z.array(z.object({ row: z.number(), cells: rowCells })).describe('The first that staff may correct'),
  investors: z.array(statementInvestor),
  holders: z.array(z.object({ id: z.string(), name: z.string() })).describe('Whom an investor can be'),
});
export type StatementReading = z.infer<typeof statementReading>;
