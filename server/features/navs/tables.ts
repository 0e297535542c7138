import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { price } from '../../platform/db/columns';

export const schemes = pgTable(
  'schemes',
  {
    /** AMFI's scheme code. */
    code: text().primaryKey(),
    name: text().notNull(),
    isin: text(),
    reinvestIsin: text(),
    fundHouse: text(),
    assetClass: text(),
    category: text(),
    /** The date of the newest file that described it. */
    describedOn: date(),
    /** Changes whenever the scheme's NAVs do. */
    revision: uuid().notNull().defaultRandom(),
  },
  (table) => [index().on(table.isin), index().on(table.reinvestIsin)],
);

export const schemeNavs = pgTable(
  'scheme_navs',
  {
    schemeCode: text()
      .notNull()
      .references(() => schemes.code),
    date: date().notNull(),
    nav: price().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schemeCode, table.date] })],
);
