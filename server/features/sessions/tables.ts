import { index, integer, pgTable, text, unique } from 'drizzle-orm/pg-core';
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
    mode: text({ enum: ['in_person', 'video', 'phone'] }).notNull(),
    status: text({ enum: ['requested', 'scheduled', 'completed', 'cancelled'] }).notNull(),
    note: text(),
  },
  (table) => [
    unique('sessions_number_per_client').on(table.clientId, table.number),
    index().on(table.status, table.startsAt),
  ],
);
