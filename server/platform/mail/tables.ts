import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId } from '../db/columns';

export const outbox = pgTable(
  'outbox',
  {
    id: primaryId(),
    /** Null for mail that goes exactly as it was written. Each kind has a reviser, which runs before every attempt. */
    kind: text({
      enum: ['approval', 'withdrawal', 'invitation', 'news', 'session_to_client', 'session_to_scheduling'],
    }),
    /** Whose mail it is, and the record that it is about. Neither is a reference, since mail may outlive its record. */
    userId: uuid(),
    aboutId: uuid(),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    /** The body holds a secret, and is erased once no attempt is left to make. */
    secret: boolean().notNull().default(false),
    status: text({ enum: ['queued', 'sent', 'failed'] })
      .notNull()
      .default('queued'),
    failedAttempts: integer().notNull().default(0),
    /** Why the last attempt failed, in the mail server's or the connection's own words. */
    lastError: text(),
    dueAt: instantNow(),
    sentAt: instant(),
    createdAt: instantNow(),
  },
  (table) => [
    index().on(table.aboutId, table.createdAt),
    index()
      .on(table.status, table.dueAt)
      .where(sql`${table.status} <> 'sent'`),
  ],
);
