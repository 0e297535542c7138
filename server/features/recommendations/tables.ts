import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, type PgColumn, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ACTION_STATUSES } from '@shared/actions';
import { EVENT_KINDS, RECOMMENDATION_STATUSES } from '@shared/contracts/recommendations';
import { amount, instant, instantNow, primaryId } from '../../platform/db/columns';
import { outbox } from '../../platform/mail/tables';
import { fundTransactions } from '../ledger/tables';
import { schemes } from '../navs/tables';
import { sessions } from '../sessions/tables';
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
    schemeCode: text().references(() => schemes.code),
    reissuedFromId: uuid().references((): PgColumn => recommendations.id),
    title: text().notNull(),
    rationale: text().notNull(),
    instrument: text().notNull(),
    amountInr: amount(),
    version: integer().notNull().default(1),
    createdAt: instantNow(),

    status: text({ enum: RECOMMENDATION_STATUSES }).notNull().default('pending'),
    decidedAt: instant(),
    rejectReason: text(),

    actionStatus: text({ enum: ACTION_STATUSES }),
    ownerId: uuid().references(() => users.id),
    startedAt: instant(),
    closedAt: instant(),
    failureReason: text(),
    transactionId: uuid().references(() => fundTransactions.id, { onDelete: 'set null' }),
    emailId: uuid().references(() => outbox.id, { onDelete: 'set null' }),
    /** An action's client, title and instrument, kept by a trigger so that one index serves the board's search. */
    searchText: text(),
  },
  (table) => [
    index().on(table.clientId, table.status),
    index().on(table.sessionId),
    index().on(table.emailId),
    index().on(table.ownerId, table.actionStatus, table.decidedAt),
    uniqueIndex().on(table.transactionId),
    uniqueIndex().on(table.reissuedFromId),
    index().on(table.createdAt, table.id),
    index().on(table.decidedAt, table.id),
    index('actions_by_age').on(table.actionStatus, table.decidedAt, table.id),
    index('actions_by_closing').on(table.actionStatus, table.closedAt, table.id),
    index('actions_totals')
      .on(table.actionStatus, table.clientId, table.ownerId, table.emailId, table.decidedAt, table.amountInr)
      .where(sql`${table.actionStatus} is not null`),
    index('actions_search').using('gin', table.searchText.op('gin_trgm_ops')).with({ fastupdate: 'off' }),
  ],
);
export type RecommendationRow = typeof recommendations.$inferSelect;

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
