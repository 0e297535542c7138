import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId } from '../../platform/db/columns';
import { users } from '../users/tables';

/** Generated at first start and kept in the database, so that every server shares them. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** One signed-in device. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull().unique(),
    expiresAt: instant().notNull(),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.userId)],
);
