import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    /** Until then the password may be set without the current one, because a code has just proved the address. */
    mayResetUntil: instant(),
    /** This device chose the present password, since a change from anywhere else would have ended its sign-in. */
    hasSetPassword: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.userId)],
);

/** A user's latest one-time code. */
export const signInCodes = pgTable('sign_in_codes', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  codeHash: text().notNull(),
  triesLeft: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** Attempts counted towards a limit. The key is a hash, so no typed address or network address is kept. */
export const attemptCounts = pgTable('attempt_counts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** A hash of an account and a network that it has signed in from. */
export const familiarNetworks = pgTable('familiar_networks', {
  key: text().primaryKey(),
  expiresAt: instant().notNull(),
});
