import { index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { SESSION_MODES, SESSION_STATUSES } from '@shared/sessions';
import { instant, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    clientId: clientId(),
    number: integer().notNull(),
    startsAt: instant().notNull(),
    durationMin: integer().notNull().default(60),
    mode: text({ enum: SESSION_MODES }).notNull(),
    status: text({ enum: SESSION_STATUSES }).notNull(),
    /** What the client wrote when they asked for it. Nothing changes it. */
    clientNote: text(),
    advisorNote: text(),
  },
  (table) => [
    unique('sessions_number_per_client').on(table.clientId, table.number),
    index().on(table.status, table.startsAt, table.id),
  ],
);

/** The last number that each client was given. It outlives a deleted session, so no number is given twice. */
export const sessionCounters = pgTable('session_counters', {
  clientId: clientId().primaryKey(),
  lastNumber: integer().notNull(),
});
