import { z } from 'zod';
import { id, idParams, MEGABYTE, name, optional, pageQuery } from './fields';
import { scheme, schemeCode } from './navs';
import { day, decimal, done, instant, listOf } from './responses';
import { route } from './route';
import { STAFF_MEANINGS } from './statement-reading';
import { openingBalance, transferCost } from './statements';

export const MAX_FEED_MB = 500;
export const MAX_FEED_ROWS = 500_000;
const MOST_FOLIOS_AT_ONCE = 20_000;

export const REPORT_CONTENTS = {
  WBR2: 'transactions',
  MFSD201: 'transactions',
  WBR9: 'balances',
  WBR22: 'balances',
  MFSD203: 'balances',
  WBR39: 'products',
} as const;
export type ReportName = keyof typeof REPORT_CONTENTS;

const feedReport = z.object({
  name: z.enum(Object.keys(REPORT_CONTENTS) as ReportName[]),
  date: day.nullable().describe('Of its last transaction or balance'),
});
export type FeedReport = z.infer<typeof feedReport>;

/** The counts are of the file's rows as they stand now, and add up to `rows`. */
const feedImport = z.object({
  importId: z.string(),
  fileName: z.string(),
  reports: z.array(feedReport).describe('Several for a ZIP of several files, and none for an empty day'),
  status: z.enum(['reading', 'storing', 'stored', 'undoing']),
  rows: z.number(),
  added: z.number(),
  duplicates: z.number(),
  waiting: z.number(),
  skipped: z.number().describe('Those that move nothing, and those of ignored folios'),
  ofOtherAdvisors: z.number().describe("In an advisor's upload, those that were not stored for that reason"),
  pending: z.number().describe('Those still to be stored, while the status is storing'),
  uploadedBy: z.string().nullable().describe('A name, or null for `pfd import`'),
  createdAt: instant,
});
export type FeedImport = z.infer<typeof feedImport>;

export const WAITING_REASONS = ['client', 'scheme', 'wording', 'row', 'history', 'cost'] as const;
export type WaitingReason = (typeof WAITING_REASONS)[number];

const question = z.object({
  message: z.string().describe('Why the folio waits, and what to do'),
  productCode: z.string().nullable().describe('The fund that it is about'),
  row: z.number().nullable().describe("The file's line, from 1"),
  wording: z.string().nullable().describe('Words that only staff can explain'),
  missing: z.object({ units: decimal, date: day }).nullable().describe('The least opening balance that would fit'),
});
export type FolioQuestion = z.infer<typeof question>;

const waitingFolio = question.extend({
  id: z.string(),
  investorName: z.string(),
  folio: z.string(),
  reason: z.enum(WAITING_REASONS),
  rows: z.number(),
  funds: z.array(z.object({ productCode: z.string(), name: z.string() })),
  client: z.object({ id: z.string(), name: z.string() }).nullable().describe('Null while the reason is `client`'),
});
export type WaitingFolio = z.infer<typeof waitingFolio>;

const suggestion = z.object({
  clientId: z.string(),
  clientName: z.string(),
  holderId: z.string().nullable().describe('Null where the investor would be a new holder'),
  holderName: z.string().nullable(),
  reason: z.enum(['email', 'phone', 'name', 'similar_name']),
  isStrong: z.boolean().describe('Nothing speaks against it, so it may be assigned in bulk'),
});
export type ClientSuggestion = z.infer<typeof suggestion>;

const waitingInvestor = z.object({
  key: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  rows: z.number(),
  folios: z.array(waitingFolio),
  suggestion: suggestion.nullable(),
});
export type WaitingInvestor = z.infer<typeof waitingInvestor>;

const waitingDetail = waitingFolio.extend({
  suggestions: z.array(scheme).describe('The likeliest schemes, where the reason is `scheme`'),
});
export type WaitingDetail = z.infer<typeof waitingDetail>;

const owner = z.object({
  clientId: id,
  holderId: optional(id).describe("The client's own by default"),
  newHolderName: optional(name).describe('Adds a holder of this name, in place of `holderId`'),
});
export type FolioOwner = z.infer<typeof owner>;

const folioIds = z.array(id).min(1).max(MOST_FOLIOS_AT_ONCE);

/** One of these, to answer the folio's `reason`. */
const folioAnswer = z.object({
  schemeCode: schemeCode.optional().describe('The scheme of `productCode`, for every folio'),
  confirmPrices: z.boolean().optional().describe("Keeps a scheme whose NAVs are not the file's prices"),
  meaning: z.enum(STAFF_MEANINGS).exclude(['completed']).optional().describe('What `wording` means, in every folio'),
  opening: openingBalance.optional().describe('What was held of `productCode` before the first row'),
  costInr: transferCost.shape.costInr.optional().describe('What the units that arrive on `row` cost'),
  skipRow: z.number().int().optional().describe("The folio's `row`, to leave it out"),
});
export type FolioAnswer = z.infer<typeof folioAnswer>;

const outcome = z.object({ added: z.number(), duplicates: z.number(), waiting: z.number() });
export type FeedOutcome = z.infer<typeof outcome>;

const roles = ['advisor', 'admin'] as const;

export const feedRoutes = {
  import: route({
    method: 'POST',
    path: '/feeds/import',
    summary: "Store a registrar's file for the whole firm. It goes on if the caller leaves",
    roles,
    body: z.object({ password: z.string().max(200).optional().describe('Opens a ZIP') }),
    upload: { maxBytes: MAX_FEED_MB * MEGABYTE, isSpooled: true },
    response: feedImport,
  }),
  imports: route({
    method: 'GET',
    path: '/feeds/imports',
    summary: "Uploads with their progress, newest first. An advisor's are their own",
    roles,
    query: pageQuery,
    response: listOf(feedImport),
  }),
  undo: route({
    method: 'DELETE',
    path: '/feeds/imports/:id',
    summary: 'Undo an upload as a whole',
    roles,
    params: idParams,
    response: done,
  }),
  summary: route({
    method: 'GET',
    path: '/feeds/summary',
    summary: 'How many folios and rows wait, are ignored and are being stored',
    roles,
    response: z.object({
      waitingFolios: z.number(),
      waitingRows: z.number(),
      ignoredFolios: z.number(),
      pendingRows: z.number(),
    }),
  }),
  waiting: route({
    method: 'GET',
    path: '/feeds/waiting',
    summary: 'Every folio that waits or, with ignored=true, is ignored',
    roles,
    query: z.object({ ignored: z.enum(['true', 'false']).optional() }),
    response: listOf(waitingFolio),
  }),
  investors: route({
    method: 'GET',
    path: '/feeds/investors',
    summary: 'The folios that wait for a client, by investor, with a suggested client and holder',
    roles,
    response: listOf(waitingInvestor),
  }),
  folio: route({
    method: 'GET',
    path: '/feeds/waiting/:id',
    summary: 'One waiting folio',
    roles,
    params: idParams,
    response: waitingDetail,
  }),
  assign: route({
    method: 'POST',
    path: '/feeds/waiting/:id/assign',
    summary: 'Give a folio to a client, and store its rows',
    roles,
    params: idParams,
    body: owner,
    response: outcome,
  }),
  settle: route({
    method: 'POST',
    path: '/feeds/waiting/:id/settle',
    summary: 'Answer what a folio waits for, and store every folio that the answer frees',
    roles,
    params: idParams,
    body: folioAnswer,
    response: outcome,
  }),
  assignMany: route({
    method: 'POST',
    path: '/feeds/assign',
    summary: 'Give many folios to their clients, and store their rows',
    roles,
    body: z.object({ assignments: z.array(owner.extend({ folioIds })).min(1).max(MOST_FOLIOS_AT_ONCE) }),
    response: outcome,
  }),
  ignore: route({
    method: 'POST',
    path: '/feeds/ignore',
    summary: 'Set folios aside, with their rows in later files',
    roles,
    body: z.object({ folioIds }),
    response: done,
  }),
  retry: route({
    method: 'POST',
    path: '/feeds/retry',
    summary: 'Try folios again, as after a NAV upload or a typed opening balance. Ignored ones wait again',
    roles,
    body: z.object({ folioIds }),
    response: outcome,
  }),
};
