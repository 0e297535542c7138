import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core';
import { schemes } from '../navs/tables';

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
