import { integer, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** The board's counts and sums, kept by triggers in the transaction of each change, so reading them never scans. */
export const actionTallies = pgTable(
  'action_tallies',
  {
    /** Whose board: `firm`, an advisor's id or an execution team's address. */
    scope: text().notNull(),
    /** Which cards: `all`, `email_failed`, an owner's id, the day on which open ones were approved, or `clients`. */
    facet: text().notNull(),
    /** An action status. The `clients` facet has the one lane `open`. */
    lane: text().notNull(),
    count: integer().notNull(),
    amountInr: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.scope, table.facet, table.lane] })],
);
