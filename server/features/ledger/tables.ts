import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { IsoDate } from '@shared/dates';
import {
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
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId)],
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
    importId: uuid().references(() => statementImports.id),
  },
  (table) => [
    index().on(table.holdingId, table.date, table.seq),
    index()
      .on(table.linkId)
      .where(sql`${table.linkId} is not null`),
    index()
      .on(table.importId)
      .where(sql`${table.importId} is not null`),
  ],
);

export interface NewTransaction {
  id?: string;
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
  importId?: string | null;
}
