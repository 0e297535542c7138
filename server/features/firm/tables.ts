import { sql } from 'drizzle-orm';
import { boolean, check, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Logo } from '@shared/contracts/firm';

/** One row, or none. */
export const firm = pgTable(
  'firm',
  {
    id: boolean().primaryKey().default(true),
    name: text(),
    registrationNumber: text(),
    logo: jsonb().$type<Logo>(),
  },
  (table) => [check('firm_is_one_row', sql`${table.id}`)],
);
