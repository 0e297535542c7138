import { bigint, boolean, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { type FeedReport, type FolioQuestion, WAITING_REASONS } from '@shared/contracts/feeds';
import { STAFF_MEANINGS } from '@shared/contracts/statement-reading';
import type { FundSettlement } from '@shared/contracts/statements';
import type { IsoDate } from '@shared/dates';
import { instantNow, primaryId } from '../../platform/db/columns';
import { holders } from '../holders/tables';
import { users } from '../users/tables';

export const REGISTRARS = ['CAMS', 'KFintech'] as const;
export type Registrar = (typeof REGISTRARS)[number];

/** One upload. Each client's share of it is a row of `statement_imports`. */
export const feedImports = pgTable(
  'feed_imports',
  {
    id: primaryId(),
    fileName: text().notNull(),
    /** Null for `pfd import`. */
    uploadedBy: uuid().references(() => users.id),
    /** An advisor's upload stores only their own clients' rows. */
    isAdvisors: boolean().notNull(),
    /** Its parts count only while it is `read`. */
    stage: text({ enum: ['reading', 'read', 'undoing'] }).notNull(),
    reports: jsonb().$type<FeedReport[]>().notNull().default([]),
    rows: integer().notNull().default(0),
    added: integer().notNull().default(0),
    duplicates: integer().notNull().default(0),
    skipped: integer().notNull().default(0),
    ofOtherAdvisors: integer().notNull().default(0),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.createdAt, table.id)],
);

const importId = () =>
  uuid()
    .notNull()
    .references(() => feedImports.id, { onDelete: 'cascade' });

/** A fund as a registrar's file names it. */
export interface Product {
  code: string;
  name: string;
  isin: string | null;
  /** A few of the rows' days, each with its NAV. */
  prices: [IsoDate, string][];
}

/** What staff have said of one part's rows. */
export interface PartAnswers {
  /** By product code. */
  openings?: Record<string, FundSettlement['opening']>;
  /** By line. */
  costs?: Record<string, { costInr: string }>;
  skippedLines?: number[];
}

/** One folio's rows in one file, from when the file is read until they are stored. */
export const feedParts = pgTable(
  'feed_parts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    importId: importId(),
    /** Made from the registrar, the house and the number, so it is the same in every file. */
    folioId: uuid().notNull(),
    registrar: text({ enum: REGISTRARS }).notNull(),
    /** The registrar's code for the fund house. */
    house: text().notNull(),
    folio: text().notNull(),
    investorName: text().notNull(),
    /** Shared by the folios of one name and PAN in this file. It is random, and tells nothing of the PAN. */
    investorKey: text().notNull(),
    email: text(),
    phone: text(),
    isBalances: boolean().notNull(),
    firstDate: date(),
    products: jsonb().$type<Product[]>().notNull(),
    rowCount: integer().notNull(),
    /** A line for each row, with tabs between its cells. */
    rows: text().notNull(),
    /** The same for the same rows, as when a file is uploaded twice. */
    digest: text().notNull(),
    /** Null until the part has been tried, and again once staff have answered. */
    reason: text({ enum: WAITING_REASONS }),
    /** The same for all the folio's parts, and `partId` says which it is about. */
    question: jsonb().$type<FolioQuestion & { partId?: number }>(),
    holderId: uuid().references(() => holders.id, { onDelete: 'set null' }),
    /** Staff chose the holder. Otherwise it is whoever held the folio when it was last tried. */
    isAssigned: boolean().notNull().default(false),
    isIgnored: boolean().notNull().default(false),
    answers: jsonb().$type<PartAnswers>().notNull().default({}),
  },
  (table) => [index().on(table.folioId), index().on(table.importId)],
);

/** The scheme of a product code, by its ISIN or its AMFI code. The latest stands, and each goes with its upload. */
export const productTies = pgTable(
  'product_ties',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    importId: importId(),
    registrar: text({ enum: REGISTRARS }).notNull(),
    house: text().notNull(),
    code: text().notNull(),
    isin: text(),
    schemeCode: text(),
  },
  (table) => [index().on(table.importId)],
);

/** What staff said that a registrar's wording means. */
export const feedWordings = pgTable('feed_wordings', {
  /** The registrar and the wording. */
  key: text().primaryKey(),
  importId: importId(),
  meaning: text({ enum: STAFF_MEANINGS as [(typeof STAFF_MEANINGS)[number]] }).notNull(),
});
