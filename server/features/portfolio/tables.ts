import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';
import { schemes } from '../navs/tables';
import { clientId } from '../users/tables';

/** The scheme that the firm compares portfolios with: one row, or none. */
export const benchmark = pgTable(
  'benchmark',
  {
    id: boolean().primaryKey().default(true),
    schemeCode: text()
      .notNull()
      .references(() => schemes.code),
  },
  (table) => [check('benchmark_is_one_row', sql`${table.id}`)],
);

/** A scheme that takes the place of the firm's for one client. */
export const clientBenchmarks = pgTable('client_benchmarks', {
  clientId: clientId().primaryKey(),
  schemeCode: text()
    .notNull()
    .references(() => schemes.code),
});
