import { sql } from 'drizzle-orm';
import { bigint, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { TRANSACTION_CAUSES, TRANSACTION_KINDS, TRANSACTION_ORIGINS } from '@shared/ledger';
import { amount, price, primaryId, units } from '../../platform/db/columns';
import { holdings } from '../holdings/tables';
import { statementImports } from '../statements/tables';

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
