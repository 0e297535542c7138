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
    /** Changes only when a NAV on or before `settledThrough` does, so that a cache can keep those. */
    settledRevision: uuid().notNull().defaultRandom(),
    settledThrough: date(),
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
