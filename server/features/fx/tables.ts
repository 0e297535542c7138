import { pgTable, text } from 'drizzle-orm/pg-core';
import { instantNow, price } from '../../platform/db/columns';

export const fxRates = pgTable('fx_rates', {
  currency: text().primaryKey(),
  perUsd: price().notNull(),
  fetchedAt: instantNow(),
});
