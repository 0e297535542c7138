import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow } from '../platform/db/columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid().notNull(),
    /** A hash of the key and the address that it was sent to. */
    key: text().notNull(),
    response: text('answer').notNull(),
    createdAt: instantNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);
