import { z } from 'zod';
import { oneOf, pageQuery, searchText, text } from './fields';
import { heldFund } from './orders';
import { day, decimal, listOf } from './responses';
import { route } from './route';

const schemeHolder = heldFund.extend({ clientId: z.string(), clientName: z.string() });
export type SchemeHolder = z.infer<typeof schemeHolder>;

export const BOOK_SORTS = ['name', 'value', 'xirr', 'sips', 'review', 'records'] as const;
export type BookSort = (typeof BOOK_SORTS)[number];

/** Figures run from the largest, and dates from the longest ago. */
export const defaultOrderOf = (sort: BookSort): 'asc' | 'desc' =>
  sort === 'value' || sort === 'xirr' || sort === 'sips' ? 'desc' : 'asc';

export const ATTENTION_KINDS = [
  'missedSips',
  'adviceWaiting',
  'failedActions',
  'unitsDiffer',
  'valuesInDoubt',
  'reviewsDue',
] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const MISSED_SIP_DAYS = 30;
export const ADVICE_WAIT_DAYS = 7;

const attentionCounts = z.record(z.enum(ATTENTION_KINDS), z.number());

const bookClient = z.object({
  clientId: z.string(),
  name: z.string(),
  email: z.string(),
  disabled: z.boolean(),
  invitationStatus: z.enum(['waiting', 'queued', 'sent', 'failed']).nullable(),
  holders: z.number(),
  currentValueInr: decimal.describe('Of mutual funds, for all holders'),
  xirrPct: decimal.nullable(),
  xirrPending: z.boolean().describe('The XIRR is from before the latest change to NAVs, and will follow'),
  monthlySipsInr: decimal,
  lastReviewOn: day.nullable(),
  recordsUpTo: day.nullable().describe("The latest transaction, or registrar's balance"),
  attention: attentionCounts,
});
export type BookClient = z.infer<typeof bookClient>;

const totals = z.object({ clients: z.number(), totalValueInr: decimal, monthlySipsInr: decimal });

const book = listOf(bookClient).extend({
  ...totals.shape,
  navDate: day.nullable(),
  schemes: z.array(z.object({ schemeCode: z.string(), name: z.string() })).describe('Held schemes that `q` names'),
});
export type Book = z.infer<typeof book>;

export const bookQuery = pageQuery.extend({
  sort: oneOf(BOOK_SORTS).default('value'),
  order: oneOf(['asc', 'desc']).optional(),
  q: searchText,
  attention: oneOf(ATTENTION_KINDS).optional(),
});
export type BookQuery = z.output<typeof bookQuery>;

const attention = z.object({ counts: attentionCounts, oldestAdviceDays: z.number().nullable() });
export type Attention = z.infer<typeof attention>;

const advisorTotal = totals.extend({ advisorId: z.string(), name: z.string() });
export type AdvisorTotal = z.infer<typeof advisorTotal>;

export const bookRoutes = {
  list: route({
    method: 'GET',
    path: '/book',
    summary: "The advisor's clients with their figures. The totals are of all of them, whatever is sought",
    roles: ['advisor'],
    query: bookQuery,
    response: book,
  }),
  attention: route({
    method: 'GET',
    path: '/book/attention',
    summary: "How much of each kind needs the advisor's attention",
    roles: ['advisor'],
    response: attention,
  }),
  advisors: route({
    method: 'GET',
    path: '/book/advisors',
    summary: "Each advisor's number of clients and totals, largest first",
    roles: ['admin'],
    response: listOf(advisorTotal),
  }),
  schemeHolders: route({
    method: 'GET',
    path: '/book/schemes/:schemeCode',
    summary: "Which of the advisor's clients hold a scheme, by name, with a row for each folio",
    roles: ['advisor'],
    params: z.object({ schemeCode: text(1, 20) }),
    query: pageQuery,
    response: listOf(schemeHolder).extend({ schemeName: z.string() }),
  }),
};
