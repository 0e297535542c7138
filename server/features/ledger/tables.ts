import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { IsoDate } from '@shared/dates';
import {
  SOURCE_QUALITIES,
  TRANSACTION_CAUSES,
  TRANSACTION_KINDS,
  TRANSACTION_ORIGINS,
  type TransactionCause,
  type TransactionKind,
  type TransactionOrigin,
} from '@shared/ledger';
import { amount, instantNow, price, primaryId, units } from '../../platform/db/columns';
import { holdings } from '../holdings/tables';
import { clientId } from '../users/tables';

/** A file that brought rows into a client's ledger. */
export const statementImports = pgTable(
  'statement_imports',
  {
    id: primaryId(),
    clientId: clientId(),
    fileName: text().notNull(),
    /** How many of the statement's rows were new, and in how many funds. */
    added: integer().notNull(),
    funds: integer().notNull(),
    createdHoldingIds: jsonb().$type<string[]>().notNull(),
    /** The holdings that had no folio and took the statement's. */
    folioHoldingIds: jsonb().$type<string[]>().notNull(),
    /** The registrar's file that this is one client's share of. */
    feedImportId: uuid(),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId), index().on(table.feedImportId)],
);

export const fundTransactions = pgTable(
  'fund_transactions',
  {
    id: primaryId(),
    holdingId: uuid()
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    /** The order of entry, which orders the rows of one day. */
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    date: date().notNull(),
    kind: text({ enum: TRANSACTION_KINDS }).notNull(),
    origin: text({ enum: TRANSACTION_ORIGINS }).notNull().default('cash'),
    cause: text({ enum: TRANSACTION_CAUSES }),
    units: units().notNull(),
    nav: price().notNull(),
    amountInr: amount().notNull(),
    /** Shared by the two legs of a switch, a reinvestment or a transfer. */
    linkId: uuid(),
    /** A reversed row is still listed, and never counted. */
    reversedOn: date(),
    /** When an opening balance's units were bought, where staff know it. */
    boughtOn: date(),
    /** The STT and TDS that were taken from the amount. */
    withheldInr: amount(),
    /** It was typed as a switch or a transfer that names no other fund, and is never linked to one. */
    standsAlone: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.holdingId, table.date, table.seq),
    index()
      .on(table.linkId)
      .where(sql`${table.linkId} is not null`),
  ],
);

/** What each file, and staff, said of a row. One that was only typed has none. */
export const transactionSources = pgTable(
  'transaction_sources',
  {
    transactionId: uuid()
      .notNull()
      .references(() => fundTransactions.id, { onDelete: 'cascade' }),
    /** The order in which a row's sources came. */
    position: smallint().notNull(),
    importId: uuid().references(() => statementImports.id),
    quality: text({ enum: SOURCE_QUALITIES }).notNull(),
    /** The rest of a `Source`, with its figures as decimal strings. */
    details: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.transactionId, table.position] }), index().on(table.importId)],
);

export interface NewTransaction {
  holdingId: string;
  date: IsoDate;
  kind: TransactionKind;
  origin: TransactionOrigin;
  cause?: TransactionCause | null;
  units: string;
  nav: string;
  amountInr: string;
  linkId?: string | null;
  reversedOn?: IsoDate | null;
  boughtOn?: IsoDate | null;
  /** Left out, an edited row keeps what it has. */
  withheldInr?: string;
}
