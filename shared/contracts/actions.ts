import { z } from 'zod';
import { ACTION_STAFF, ACTION_STATUSES } from '../actions';
import { ORDER_KINDS } from '../orders';
import { ROLES } from '../roles';
import { decimal, instant, listOf } from './responses';
import {
  aboveZero,
  amount,
  clientQuery,
  date,
  dateUpToToday,
  id,
  idParams,
  oneOf,
  optional,
  pageQuery,
  price,
  searchText,
  text,
  units,
} from './fields';
import { confirmJump } from './ledger';
import { recommendation, recommendationSummary, version } from './recommendations';
import { route } from './route';

/** Admins have no part in holdings. */
const RECORDING_ROLES = ['advisor', 'execution'] as const;

export const BOARD_FILTERS = ['all', 'mine', 'email_failed', 'overdue', 'waiting', 'matched', 'no_trade'] as const;
export type BoardFilter = (typeof BOARD_FILTERS)[number];

const action = recommendationSummary.extend({ actionStatus: z.enum(ACTION_STATUSES), decidedAt: instant });
export type Action = z.infer<typeof action>;

const total = z.object({ count: z.number(), amountInr: decimal });
export type Total = z.infer<typeof total>;

const boardSummary = z.object({
  open: total.extend({ clients: z.number() }),
  lanes: z.record(z.enum(BOARD_FILTERS), z.record(z.enum(ACTION_STATUSES), total)).describe('By filter, then status'),
});
export type BoardSummary = z.infer<typeof boardSummary>;

const assignee = z.object({ id: z.string(), name: z.string(), role: z.enum(ROLES) });
export type Assignee = z.infer<typeof assignee>;

const folioChoice = z.object({ holdingId: z.string(), name: z.string(), folio: z.string().nullable() });
export type FolioChoice = z.infer<typeof folioChoice>;

export const executionFields = z.object({
  /** Only for advice with no order. */
  kind: oneOf(['buy', 'sell']).optional(),
  date: dateUpToToday,
  units: aboveZero(units),
  nav: aboveZero(price),
  amountInr: aboveZero(amount),
  /** What a switch bought. Its amount and day are those of the sale unless they are given. */
  otherUnits: optional(aboveZero(units)),
  otherNav: optional(aboveZero(price)),
  otherAmountInr: optional(aboveZero(amount)),
  otherDate: optional(dateUpToToday),
  /** Needed only where the client holds the fund in several folios. */
  holdingId: optional(id),
  /** For a purchase into a folio that is not on record yet. */
  folio: optional(text(1, 40)),
  confirmJump,
});
export type Execution = z.output<typeof executionFields>;

export const noteFields = z.object({ note: text(1, 500), noteForClient: z.boolean().optional() });

/** What becomes of the trade of an action that fails: it never counts again, or it stays as the client's own. */
export const TRADE_OUTCOMES = ['reverse', 'unlink'] as const;
export type TradeOutcome = (typeof TRADE_OUTCOMES)[number];

export const referenceFields = z.object({ reference: optional(text(1, 60)) });

export const BULK_COMMANDS = ['claim', 'start', 'done'] as const;
export type BulkCommand = (typeof BULK_COMMANDS)[number];
export const MOST_AT_ONCE = 200;

const bulkFields = z.object({
  command: oneOf(BULK_COMMANDS),
  actions: z.array(z.object({ id, version })).min(1).max(MOST_AT_ONCE),
});
export type BulkRequest = z.output<typeof bulkFields>;

const bulkOutcome = z.object({ failures: z.array(z.object({ id: z.string(), message: z.string() })) });
export type BulkOutcome = z.infer<typeof bulkOutcome>;

const person = z.object({ id: z.string(), name: z.string() });
export type Person = z.infer<typeof person>;

export const moveFields = noteFields.extend({
  actionStatus: oneOf(ACTION_STATUSES),
  version,
  note: optional(noteFields.shape.note),
  transaction: executionFields.optional(),
  /** Needed to fail an action that has a trade on record. */
  trade: oneOf(TRADE_OUTCOMES).optional(),
  /** For an order that starts instalments: the first one's day where it has moved, and the folio of a new holding. */
  startDate: optional(date),
  ...executionFields.pick({ holdingId: true, folio: true }).shape,
  confirmJump,
});
export type MoveRequest = z.output<typeof moveFields>;

/** Narrows the board's cards and its totals alike. */
const boardScope = clientQuery.extend({
  kind: oneOf([...ORDER_KINDS, 'none']).optional(),
  ownerId: z.union([id, z.literal('none')]).optional(),
  q: searchText,
});
export type BoardScope = z.output<typeof boardScope>;

export const boardView = boardScope.extend({
  actionStatus: oneOf([...ACTION_STATUSES, 'open']).optional(),
  filter: oneOf(BOARD_FILTERS).optional(),
  /** By the day of approval. */
  sort: oneOf(['oldest', 'newest']).optional(),
});
export type BoardView = z.output<typeof boardView>;

const boardQuery = pageQuery.extend(boardView.shape);
export type BoardQuery = z.output<typeof boardQuery>;

export const actionRoutes = {
  list: route({
    method: 'GET',
    path: '/actions',
    summary: 'Approved recommendations, oldest first. The done and failed lanes give the latest closed first',
    roles: ['client', ...ACTION_STAFF],
    query: boardQuery,
    response: listOf(action),
  }),
  summary: route({
    method: 'GET',
    path: '/actions/summary',
    summary: "The board's counts and sums",
    roles: ACTION_STAFF,
    query: boardScope,
    response: boardSummary,
  }),
  clients: route({
    method: 'GET',
    path: '/actions/clients',
    summary: 'The first 50 clients, by name, who have an action on the board',
    roles: ACTION_STAFF,
    query: clientQuery.extend({ q: searchText }),
    response: listOf(person),
  }),
  owners: route({
    method: 'GET',
    path: '/actions/owners',
    summary: 'The staff who own an action on the board',
    roles: ACTION_STAFF,
    response: listOf(person),
  }),
  export: route({
    method: 'POST',
    path: '/actions/export',
    summary: "A view of the board, or some of its cards, with the register's columns",
    roles: ACTION_STAFF,
    body: boardView.extend({ ids: z.array(id).min(1).max(5000).optional() }),
    response: 'text/csv; charset=utf-8',
  }),
  bulk: route({
    method: 'POST',
    path: '/actions/bulk',
    summary:
      'Claim, start or complete several actions. Each is stored by itself, and those that are refused are listed',
    roles: ACTION_STAFF,
    body: bulkFields,
    response: bulkOutcome,
  }),
  move: route({
    method: 'PATCH',
    path: '/actions/:id',
    summary: 'Move an action. A move to done carries the transaction that completed it, or confirms its matched trade',
    roles: ACTION_STAFF,
    params: idParams,
    body: moveFields,
    response: recommendation,
  }),
  assignees: route({
    method: 'GET',
    path: '/actions/:id/assignees',
    summary: 'Who may own an action',
    roles: ACTION_STAFF,
    params: idParams,
    response: listOf(assignee),
  }),
  assign: route({
    method: 'PUT',
    path: '/actions/:id/owner',
    summary: 'Claim, reassign or release an action',
    roles: ACTION_STAFF,
    params: idParams,
    body: z.object({ ownerId: id.nullable(), version }),
    response: recommendation,
  }),
  setWaiting: route({
    method: 'PUT',
    path: '/actions/:id/waiting',
    summary: 'Say what an open action needs from the client, who is emailed. A null note clears it',
    roles: ACTION_STAFF,
    params: idParams,
    body: z.object({ note: noteFields.shape.note.nullable(), version }),
    response: recommendation,
  }),
  setReference: route({
    method: 'PUT',
    path: '/actions/:id/reference',
    summary: "Note the order's number on the platform where it was placed",
    roles: ACTION_STAFF,
    params: idParams,
    body: referenceFields.extend({ version }),
    response: recommendation,
  }),
  addNote: route({
    method: 'POST',
    path: '/actions/:id/notes',
    summary: 'Add a note, which is internal unless it is marked for the client',
    roles: ACTION_STAFF,
    params: idParams,
    body: noteFields,
    response: recommendation,
    status: 201,
  }),
  resend: route({
    method: 'POST',
    path: '/actions/:id/resend',
    summary: "Send a failed approval email again, to the client's present execution team",
    roles: ACTION_STAFF,
    params: idParams,
    response: recommendation,
  }),
  folios: route({
    method: 'GET',
    path: '/actions/:id/folios',
    summary: "The client's folios in the action's fund, without their figures",
    roles: RECORDING_ROLES,
    params: idParams,
    response: listOf(folioChoice),
  }),
  record: route({
    method: 'POST',
    path: '/actions/:id/transaction',
    summary: 'Record the purchase or sale of an action that is already done',
    roles: RECORDING_ROLES,
    params: idParams,
    body: executionFields.extend({ version }),
    response: recommendation,
    status: 201,
  }),
};
