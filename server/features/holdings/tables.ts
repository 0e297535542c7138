import { date, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { amount, instantNow, price, primaryId } from '../../platform/db/columns';
import { schemes } from '../navs/tables';
import { clientId } from '../users/tables';

export const holdings = pgTable(
  'holdings',
  {
    id: primaryId(),
    clientId: clientId(),
    type: text({ enum: ['mutual_fund', 'insurance', 'forex', 'real_estate', 'liability'] }).notNull(),
    name: text().notNull(),
    schemeCode: text().references(() => schemes.code),
    investedInr: amount().notNull().default('0'),
    currentValueInr: amount(),
    currency: text(),
    foreignAmount: amount(),
    meta: jsonb().$type<{ folio?: string } & Record<string, string>>().notNull().default({}),
    /** Changes whenever the holding, its transactions or its own NAVs do. */
    revision: uuid().notNull().defaultRandom(),
    updatedAt: instantNow(),
  },
  (table) => [index().on(table.clientId), index().on(table.schemeCode)],
);

/** The NAVs of a fund that has no scheme code. */
export const holdingNavs = pgTable(
  'holding_navs',
  {
    holdingId: uuid()
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    nav: price().notNull(),
  },
  (table) => [primaryKey({ columns: [table.holdingId, table.date] })],
);
