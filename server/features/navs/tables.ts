import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { TAX_CLASSES } from '@shared/tax';
import { bytes, instant, instantNow, primaryId } from '../../platform/db/columns';
import { users } from '../users/tables';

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
    /** From its heading. */
    defaultTaxClass: text({ enum: TAX_CLASSES }),
    /** What staff set, which comes before the default. */
    taxClass: text({ enum: TAX_CLASSES }),
    /** The date of the newest file that described it. */
    describedOn: date(),
    /** The `seq` of the upload that brought it. It is not listed until that upload is stored. */
    addedBy: integer(),
  },
  (table) => [index().on(table.isin), index().on(table.reinvestIsin)],
);

/** The names that a renamed scheme has had, by which old statements know it. */
export const schemeNames = pgTable(
  'scheme_names',
  {
    schemeCode: text()
      .notNull()
      .references(() => schemes.code, { onDelete: 'cascade' }),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schemeCode, table.name] })],
);

/** One uploaded file. Its NAVs count only while its status is `stored`. */
export const navImports = pgTable(
  'nav_imports',
  {
    id: primaryId(),
    /** Marks its entries in `navMonths`. Of two NAVs for a day, the one with the higher stands. */
    seq: integer().generatedByDefaultAsIdentity().unique(),
    status: text({ enum: ['staged', 'abandoned', 'stored', 'undone'] }).notNull(),
    fileName: text().notNull(),
    /** Set where the file has one scheme. */
    schemeCode: text().references(() => schemes.code),
    stored: integer().notNull().default(0),
    corrected: integer().notNull().default(0),
    schemes: integer().notNull().default(0),
    firstDate: date(),
    lastDate: date(),
    /** For a file that names its schemes, the day of its latest NAV that was not in the future. */
    describedOn: date(),
    /** The earliest month that it wrote to. */
    firstMonth: date(),
    uploadedBy: uuid().references(() => users.id),
    createdAt: instantNow(),
    undoneAt: instant(),
  },
  (table) => [
    index()
      .on(table.status)
      .where(sql`${table.status} <> 'stored'`),
  ],
);

/** A row for each scheme and month takes an eighth of the space of a row for each NAV. */
export const navMonths = pgTable(
  'nav_months',
  {
    schemeCode: text()
      .notNull()
      .references(() => schemes.code),
    /** Its first day. */
    month: date().notNull(),
    /** See entries.ts. */
    entries: bytes().notNull(),
  },
  (table) => [primaryKey({ columns: [table.schemeCode, table.month] }), index().on(table.month)],
);

/** A row for each time that the NAVs in force changed. Caches are checked against the last. */
export const navChanges = pgTable('nav_changes', {
  seq: integer().primaryKey().generatedAlwaysAsIdentity(),
  /** Random, so that it never comes back with other NAVs behind it after a rollback or a restore. */
  revision: uuid().notNull().defaultRandom().unique(),
  /** Nothing changed before this month. */
  firstMonth: date().notNull(),
});
