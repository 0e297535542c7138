import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { date, foreignKey, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { HOLDING_TYPES, type HoldingMeta } from '@shared/contracts/holding-details';
import { amount, instantNow, price, primaryId } from '../../platform/db/columns';
import { holders } from '../holders/tables';
import { schemes } from '../navs/tables';
import { clientId } from '../users/tables';

/** As `folioStem`, of a holding's `meta`. */
export const folioStemIn = (meta: SQLWrapper): SQL<string> =>
  sql`ltrim(split_part(upper(replace(${meta} ->> 'folio', ' ', '')), '/', 1), '0')`;

export const holdings = pgTable(
  'holdings',
  {
    id: primaryId(),
    clientId: clientId(),
    holderId: uuid().notNull(),
    type: text({ enum: HOLDING_TYPES }).notNull(),
    name: text().notNull(),
    schemeCode: text().references(() => schemes.code),
    investedInr: amount().notNull().default('0'),
    currentValueInr: amount(),
    currency: text(),
    foreignAmount: amount(),
    meta: jsonb().$type<HoldingMeta>().notNull().default({}),
    /** Changes whenever the holding's transactions or its own NAVs do. */
    revision: uuid().notNull().defaultRandom(),
    updatedAt: instantNow(),
  },
  (table) => [
    index().on(table.clientId),
    index().on(table.schemeCode),
    index('holdings_by_folio').on(folioStemIn(table.meta)),
    foreignKey({
      name: 'holdings_holder_of_client',
      columns: [table.clientId, table.holderId],
      foreignColumns: [holders.clientId, holders.id],
    }),
  ],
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
