import { z } from 'zod';
import { ACTION_STATUSES } from '../actions';
import { SOURCE_QUALITIES, TRANSACTION_KINDS } from '../ledger';
import { day, decimal, done, instant, listOf } from './responses';
import { amount, clientQuery, id, idParams, name, oneOf, optional, pageQuery, REQUIRED, text } from './fields';
import { order, orderFields, orderProblems, outlook } from './orders';
import { evenIfFieldsFail, type Problems, reporting } from './problems';
import { route } from './route';

export const RECOMMENDATION_STATUSES = ['pending', 'approved', 'rejected'] as const;
export const EMAIL_STATUSES = ['queued', 'sent', 'failed'] as const;
export const EVENT_KINDS = [
  'approved',
  'rejected',
  'moved',
  'assigned',
  'noted',
  'recorded',
  'resent',
  'withdrawn',
  'waiting',
  'resumed',
  'referenced',
  'reversed',
  'unlinked',
] as const;

const historyEvent = z.object({
  id: z.string(),
  kind: z.enum(EVENT_KINDS),
  at: instant,
  actorName: z.string().nullable().describe('Null where the server took a card from an owner who lost access to it'),
  fromStatus: z.enum(ACTION_STATUSES).nullable(),
  toStatus: z.enum(ACTION_STATUSES).nullable(),
  ownerName: z.string().nullable().describe('Whom it was assigned to, or null for nobody'),
  note: z.string().nullable(),
  noteForClient: z.boolean(),
});
export type HistoryEvent = z.infer<typeof historyEvent>;

export const waiting = z.object({ note: z.string(), by: z.string(), since: instant });

export const recommendationSummary = z.object({
  id: z.string(),
  version: z.number(),
  clientId: z.string(),
  clientName: z.string(),
  clientPhone: z.string().nullable(),
  advisorName: z.string(),
  title: z.string(),
  rationale: z.string(),
  instrument: z.string(),
  schemeCode: z.string().nullable(),
  schemeName: z.string().nullable(),
  order: order.nullable(),
  planId: z.string().nullable(),
  planStep: z.number().nullable().describe('Its place in the plan'),
  planTitle: z.string().nullable(),
  isFund: z.boolean().describe('It names a scheme, or a fund that the client holds'),
  folios: z.array(z.string()).describe('The folios that it is carried out in, with the one that it sells from first'),
  amountInr: decimal.nullable(),
  sessionId: z.string().nullable(),
  session: z.object({ number: z.number(), startsAt: instant }).nullable(),
  createdAt: instant,
  reissuedFromId: z.string().nullable(),
  reissuedAsId: z.string().nullable(),
  remindedAt: instant.nullable().describe('When the client was last reminded of it'),

  status: z.enum(RECOMMENDATION_STATUSES),
  decidedAt: instant.nullable(),
  rejectReason: z.string().nullable(),

  actionStatus: z.enum(ACTION_STATUSES).nullable(),
  startedAt: instant.nullable(),
  closedAt: instant.nullable().describe('When it was marked done or failed'),
  failureReason: z.string().nullable(),
  withdrawnAt: instant.nullable().describe('A withdrawn action stands as failed, and cannot be tried again'),
  owner: z.object({ id: z.string(), name: z.string() }).nullable(),
  handledBy: z.string().nullable().describe('Who marked it done or failed'),
  reference: z.string().nullable().describe("The order's number on the platform where it was placed"),
  waiting: waiting.nullable().describe('What an open action needs from the client'),
  emailStatus: z.enum(EMAIL_STATUSES).nullable(),
  emailRetrying: z.boolean(),
  executed: z
    .object({
      holdingId: z.string(),
      date: day,
      kind: z.enum(TRANSACTION_KINDS),
      units: decimal,
      nav: decimal,
      amountInr: decimal,
    })
    .nullable()
    .describe('The purchase or sale that carried it out'),
  switchedInto: z
    .object({ holdingId: z.string(), units: decimal, nav: decimal })
    .nullable()
    .describe('What that sale bought, where it is a leg of a switch'),
  matchedTrade: z
    .object({ date: day, units: decimal, amountInr: decimal, source: z.enum(SOURCE_QUALITIES) })
    .nullable()
    .describe('A stored trade that fits this open order. A move to done confirms it'),
});
export type RecommendationSummary = z.infer<typeof recommendationSummary>;

export const recommendation = recommendationSummary.extend({
  history: z.array(historyEvent).describe('Oldest first. A client is never sent an internal note'),
});
export type Recommendation = z.infer<typeof recommendation>;

const position = z.object({
  holdingId: z.string(),
  name: z.string(),
  folio: z.string().nullable(),
  currentValueInr: decimal,
  totalGainInr: decimal,
  absoluteReturnPct: decimal.nullable(),
  sharePct: decimal.nullable(),
  navDate: day.nullable(),
  navFromTrade: z.boolean(),
});
export type Position = z.infer<typeof position>;

export const recommendationFields = z.object({
  /** An order writes its own where there is none. */
  title: optional(name),
  rationale: text(1, 5000),
  /** An order always writes its own, and the scheme code too. */
  instrument: optional(text(1, 200)),
  amountInr: optional(amount),
  sessionId: optional(id),
  schemeCode: optional(text(1, 20)),
  order: optional(orderFields),
});
export type RecommendationFields = z.output<typeof recommendationFields>;

export function adviceProblems(advice: Omit<RecommendationFields, 'rationale'>): Problems {
  if (advice.order) return orderProblems(advice.order, advice.amountInr);
  return { ...(!advice.title && { title: REQUIRED }), ...(!advice.instrument && { instrument: REQUIRED }) };
}

/** The version that the caller saw. A newer one on the server gives a 409. */
export const version = z.int32({ error: 'Send the version that you saw.' });
export const reason = text(5, 500);
export const rejection = z.object({ reason });

const listQuery = pageQuery.extend({
  ...clientQuery.shape,
  status: oneOf([...RECOMMENDATION_STATUSES, 'decided']).optional(),
  sessionId: id.optional(),
});

export const recommendationRoutes = {
  list: route({
    method: 'GET',
    path: '/recommendations',
    summary: 'Recommendations: pending ones longest waiting first, any others latest first',
    roles: ['client', 'advisor'],
    query: listQuery,
    response: listOf(recommendation),
  }),
  register: route({
    method: 'GET',
    path: '/recommendations/register.csv',
    summary: 'The register of advice. Only an advisor gets advice that was not approved',
    roles: ['advisor', 'execution', 'admin'],
    query: clientQuery,
    response: 'text/csv; charset=utf-8',
  }),
  get: route({
    method: 'GET',
    path: '/recommendations/:id',
    summary: 'One recommendation. The execution team and admins reach only approved ones',
    roles: ['client', 'advisor', 'execution', 'admin'],
    params: idParams,
    response: recommendation,
  }),
  positions: route({
    method: 'GET',
    path: '/recommendations/:id/positions',
    summary: "The recommended fund's place in the client's portfolio now, a row for each folio",
    roles: ['client', 'advisor'],
    params: idParams,
    response: listOf(position),
  }),
  outlook: route({
    method: 'GET',
    path: '/recommendations/:id/outlook',
    summary: "What a pending order would do to the client's allocation, and the gain that it would realize",
    roles: ['client', 'advisor'],
    params: idParams,
    response: outlook,
  }),
  create: route({
    method: 'POST',
    path: '/recommendations',
    summary: 'Recommend something, or reissue a decided recommendation. Reissuing withdraws an action that is not done',
    roles: ['advisor'],
    body: recommendationFields
      .extend({ clientId: id, reissuedFromId: optional(id) })
      .superRefine(reporting(adviceProblems), evenIfFieldsFail),
    response: recommendation,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/recommendations/:id',
    summary: 'Change a pending recommendation',
    roles: ['advisor'],
    params: idParams,
    body: recommendationFields.extend({ clientId: id, version }).partial(),
    response: recommendation,
  }),
  remove: route({
    method: 'DELETE',
    path: '/recommendations/:id',
    summary: 'Delete a pending recommendation',
    roles: ['advisor'],
    params: idParams,
    response: done,
  }),
  approve: route({
    method: 'POST',
    path: '/recommendations/:id/approve',
    summary: 'Approve, and email the execution team',
    roles: ['client'],
    params: idParams,
    body: z.object({ version: version.optional() }),
    response: recommendation,
  }),
  remind: route({
    method: 'POST',
    path: '/recommendations/:id/remind',
    summary: 'Email the client now about pending advice, or an action that waits on them. At most once an hour',
    roles: ['advisor', 'execution'],
    params: idParams,
    response: recommendation,
  }),
  withdraw: route({
    method: 'POST',
    path: '/actions/:id/withdraw',
    summary: 'Withdraw an action that is not done, and email the execution team',
    roles: ['advisor'],
    params: idParams,
    body: z.object({ version, reason }),
    response: recommendation,
  }),
  reject: route({
    method: 'POST',
    path: '/recommendations/:id/reject',
    summary: 'Reject, with a reason',
    roles: ['client'],
    params: idParams,
    body: rejection.extend({ version: version.optional() }),
    response: recommendation,
  }),
};
