import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId } from '../db/columns';

export const outbox = pgTable(
  'outbox',
  {
    id: primaryId(),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    /** The body holds a secret, and is erased once no attempt is left to make. */
    secret: boolean().notNull().default(false),
    status: text({ enum: ['queued', 'sent', 'failed'] })
      .notNull()
      .default('queued'),
    failedAttempts: integer().notNull().default(0),
    dueAt: instantNow(),
    sentAt: instant(),
    createdAt: instantNow(),
  },
  (table) => [
    index()
      .on(table.status, table.dueAt)
      .where(sql`${table.status} <> 'sent'`),
  ],
);
