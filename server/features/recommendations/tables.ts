import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  type PgColumn,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ACTION_STATUSES } from '@shared/actions';
import type { Order } from '@shared/contracts/orders';
import { EVENT_KINDS, RECOMMENDATION_STATUSES } from '@shared/contracts/recommendations';
import type { SipStatus } from '@shared/contracts/sips';
import { ORDER_KINDS } from '@shared/orders';
import { amount, instant, instantNow, primaryId } from '../../platform/db/columns';
import { outbox } from '../../platform/mail/tables';
import { holders } from '../holders/tables';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { schemes } from '../navs/tables';
import { plans } from '../plans/tables';
import { sessions } from '../sessions/tables';
import { sips } from '../sips/tables';
import { clientId, users } from '../users/tables';

export const recommendations = pgTable(
  'recommendations',
  {
    id: primaryId(),
    clientId: clientId(),
    /** Who wrote these words, whoever advises the client now. */
    advisorId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid().references(() => sessions.id),
    /** For an order, where the money goes or, if that is the bank, where it comes from. */
    schemeCode: text().references(() => schemes.code),
    reissuedFromId: uuid().references((): PgColumn => recommendations.id),
    title: text().notNull(),
    rationale: text().notNull(),
    instrument: text().notNull(),
    amountInr: amount(),
    version: integer().notNull().default(1),
    createdAt: instantNow(),
    remindedAt: instant(),

    planId: uuid().references(() => plans.id),
    planStep: integer(),
    orderKind: text({ enum: ORDER_KINDS }),
    orderTerms: jsonb().$type<Omit<Order, 'kind' | 'holderId' | 'fromHoldingId' | 'toHoldingId' | 'sipId'>>(),
    holderId: uuid().references(() => holders.id, { onDelete: 'set null' }),
    fromHoldingId: uuid().references(() => holdings.id, { onDelete: 'set null' }),
    toHoldingId: uuid().references(() => holdings.id, { onDelete: 'set null' }),
    /** The SIP that the order changes or stops, or that completing it started. */
    sipId: uuid().references(() => sips.id, { onDelete: 'set null' }),
    /** What completing the order replaced in that SIP. */
    sipBefore: jsonb().$type<{ amountInr: string } | { status: SipStatus }>(),

    status: text({ enum: RECOMMENDATION_STATUSES }).notNull().default('pending'),
    decidedAt: instant(),
    rejectReason: text(),

    actionStatus: text({ enum: ACTION_STATUSES }),
    ownerId: uuid().references(() => users.id),
    startedAt: instant(),
    closedAt: instant(),
    failureReason: text(),
    withdrawnAt: instant(),
    reference: text(),
    /** These three are set together, and only while the action is open. */
    waitingSince: instant(),
    waitingNote: text(),
    waitingBy: text(),
    transactionId: uuid().references(() => fundTransactions.id, { onDelete: 'set null' }),
    emailId: uuid().references(() => outbox.id, { onDelete: 'set null' }),
    /** An action's client, words, folios and reference, kept by a trigger so that one index serves the board's search. */
    searchText: text(),
  },
  (table) => [
    index().on(table.clientId, table.status),
    index().on(table.sessionId),
    index().on(table.planId),
    index().on(table.fromHoldingId),
    index().on(table.toHoldingId),
    index().on(table.sipId),
    index().on(table.emailId),
    index().on(table.ownerId, table.actionStatus, table.decidedAt),
    uniqueIndex().on(table.transactionId),
    uniqueIndex().on(table.reissuedFromId),
    index().on(table.createdAt, table.id),
    index().on(table.decidedAt, table.id),
    index('actions_by_age').on(table.actionStatus, table.decidedAt, table.id),
    index('actions_open')
      .on(table.decidedAt, table.id)
      .where(sql`${table.actionStatus} in ('not_started', 'in_progress')`),
    index('actions_by_closing').on(table.actionStatus, table.closedAt, table.id),
    index('actions_totals')
      .on(
        table.actionStatus,
        table.clientId,
        table.ownerId,
        table.emailId,
        table.decidedAt,
        table.amountInr,
        table.orderKind,
        table.waitingSince,
        table.closedAt,
        table.transactionId,
        table.id,
      )
      .where(sql`${table.actionStatus} is not null`),
    index('actions_search').using('gin', table.searchText.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ],
);
export type RecommendationRow = typeof recommendations.$inferSelect;

export const NOT_WAITING = { waitingSince: null, waitingNote: null, waitingBy: null };

/** The stored trade that fits an open order, until staff confirm it. `matchOrderTrades` keeps it. */
export const orderMatches = pgTable('order_matches', {
  recommendationId: uuid()
    .primaryKey()
    .references(() => recommendations.id),
  transactionId: uuid()
    .notNull()
    .unique('order_matches_transaction_id_unique')
    .references(() => fundTransactions.id, { onDelete: 'cascade' }),
});

/** Append-only, by a trigger. Names are kept as they were at the time. */
export const recommendationEvents = pgTable(
  'recommendation_events',
  {
    id: primaryId(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    recommendationId: uuid()
      .notNull()
      .references(() => recommendations.id),
    kind: text({ enum: EVENT_KINDS }).notNull(),
    at: instantNow(),
    actorId: uuid().references(() => users.id),
    actorName: text(),
    fromStatus: text({ enum: ACTION_STATUSES }),
    toStatus: text({ enum: ACTION_STATUSES }),
    ownerName: text(),
    note: text(),
    noteForClient: boolean().notNull().default(false),
  },
  (table) => [index().on(table.recommendationId, table.seq)],
);
