import { z } from 'zod';
import { day, decimal, done, instant, listOf } from './responses';
import {
  aboveZero,
  amount,
  clientQuery,
  dateUpToToday,
  holderQuery,
  id,
  idParams,
  MEGABYTE,
  optional,
  units,
} from './fields';
import { scheme, schemeCode } from './navs';
import { route } from './route';
import { readingSettlements, statementReading } from './statement-reading';

const MAX_STATEMENT_BYTES = 50 * MEGABYTE;
export const MAX_STATEMENT_ROWS = 50_000;

/** What the client held before the statement begins. */
export const openingBalance = z.object({
  units: aboveZero(units),
  costInr: amount,
  date: optional(dateUpToToday),
  boughtOn: optional(dateUpToToday).describe('When the units were bought'),
});
export const transferCost = z.object({ costInr: amount });

const fundSettlement = z.object({
  schemeCode: schemeCode.nullable().optional().describe('Null for a fund that AMFI does not list'),
  holdingId: id.optional().describe("One of the client's funds, in place of a scheme"),
  confirmPrices: z.boolean().optional().describe("Keeps a scheme whose NAVs are not the file's prices"),
  isLeftOut: z.boolean().optional().describe("Skips all the fund's rows"),
  opening: openingBalance.optional(),
});

/** Staff's answers to a preview's problems. */
const settlements = readingSettlements.extend({
  funds: z.record(z.string().max(40), fundSettlement).default({}).describe("By the preview's fund key"),
  transfers: z.record(z.string().max(10), transferCost).default({}).describe('By row'),
  separateRows: z
    .array(z.number().int())
    .max(MAX_STATEMENT_ROWS)
    .optional()
    .describe('Rows that are other trades than those they match'),
});
export type Settlements = z.infer<typeof settlements>;
export type FundSettlement = z.infer<typeof fundSettlement>;

const settlementsAsJson = z
  .string()
  .default('{}')
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue({ code: 'custom', message: 'This is not JSON.' });
      return z.NEVER;
    }
  })
  .pipe(settlements);

const problem = z.object({
  row: z.number().describe("The file's line, from 1"),
  message: z.string(),
  fundKey: z.string().nullable(),
  settleWith: z
    .enum([
      'sheet',
      'columns',
      'wording',
      'investor',
      'holder',
      'folio',
      'scheme',
      'holding',
      'opening',
      'cost',
      'omission',
    ])
    .nullable()
    .describe('Null where the row is to be corrected or skipped. An omission is to leave its fund out'),
});
export type StatementProblem = z.infer<typeof problem>;

const previewRow = z.object({
  row: z.number(),
  status: z.enum(['new', 'duplicate', 'skipped', 'problem']),
  date: day.nullable(),
  wording: z.string(),
  units: decimal.nullable(),
  amountInr: decimal.nullable(),
  note: z.string().nullable(),
  canSeparate: z.boolean().describe('It was taken for something on record, and staff may say that it is another trade'),
});
export type PreviewRow = z.infer<typeof previewRow>;

const counts = z.object({ added: z.number(), duplicates: z.number(), skipped: z.number() });
export type RowCounts = z.infer<typeof counts>;

const previewFund = counts.extend({
  key: z.string(),
  name: z.string().describe('As the file has it'),
  folio: z.string().nullable(),
  scheme: scheme.nullable(),
  matchedBy: z.enum(['code', 'isin', 'remembered', 'chosen']).nullable(),
  suggestions: z.array(scheme),
  holderId: z.string().describe('Whose the file makes it'),
  holdingId: z.string().nullable().describe('Null where the import creates the holding'),
  closingUnits: decimal,
  missing: z.object({ units: decimal, date: day }).nullable().describe('The least opening balance that would fit'),
  warnings: z.array(z.string()),
  rows: z.array(previewRow).describe("Empty in a commit's answer. Of a long file's rows with no note, only the first"),
});
export type PreviewFund = z.infer<typeof previewFund>;

const clientFund = z.object({
  id: z.string(),
  holderId: z.string(),
  name: z.string(),
  folio: z.string().nullable(),
  schemeCode: z.string().nullable(),
});
export type ClientFund = z.infer<typeof clientFund>;

const statementPreview = counts.extend({
  corrected: z.number().describe('The duplicates whose figures replace those on record'),
  balances: z.number().describe("The closing balances, as a CAS has them, that are kept as the registrar's"),
  problems: z.array(problem),
  reading: statementReading.nullable().describe("Null in a commit's answer"),
  funds: z.array(previewFund),
  otherRows: z.array(previewRow).describe('Those of no fund, such as totals and footnotes'),
  clientFunds: z.array(clientFund),
  importId: z.string().nullable().describe('Set by a commit, unless the same file is already imported'),
});
export type StatementPreview = z.infer<typeof statementPreview>;

const statementImport = z.object({
  id: z.string(),
  fileName: z.string(),
  added: z.number(),
  funds: z.number(),
  createdAt: instant,
});
export type StatementImport = z.infer<typeof statementImport>;

const roles = ['advisor'] as const;

export const statementRoutes = {
  import: route({
    method: 'POST',
    path: '/statements/import',
    summary: 'Preview a statement or, with commit=true, store all of it',
    roles,
    query: holderQuery.extend({ commit: z.enum(['true', 'false']).optional() }),
    body: z.object({
      settlements: settlementsAsJson,
      password: z.string().max(200).optional().describe('Opens a PDF or a ZIP'),
    }),
    upload: { maxBytes: MAX_STATEMENT_BYTES },
    response: statementPreview,
  }),
  template: route({
    method: 'GET',
    path: '/statements/template.csv',
    summary: 'An empty statement in our own layout',
    roles,
    response: 'text/csv; charset=utf-8',
  }),
  list: route({
    method: 'GET',
    path: '/statements/imports',
    summary: "A client's imports, newest first",
    roles,
    query: clientQuery,
    response: listOf(statementImport),
  }),
  undo: route({
    method: 'DELETE',
    path: '/statements/imports/:id',
    summary: 'Undo an import as a whole',
    roles,
    params: idParams,
    response: done,
  }),
};
