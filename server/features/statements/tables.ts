import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { holdings } from '../holdings/tables';
import { fundTransactions, type NewTransaction, statementImports } from '../ledger/tables';
import { schemes } from '../navs/tables';

/** What an import did to a transaction, other than add it. */
export const statementAmendments = pgTable(
  'statement_amendments',
  {
    importId: uuid()
      .notNull()
      .references(() => statementImports.id, { onDelete: 'cascade' }),
    transactionId: uuid()
      .notNull()
      .references(() => fundTransactions.id, { onDelete: 'cascade' }),
    addedDuty: boolean().notNull(),
    /** The fields that it changed in a row that was already stored. */
    before: jsonb().$type<Partial<NewTransaction>>().notNull(),
    after: jsonb().$type<Partial<NewTransaction>>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.transactionId] }), index().on(table.transactionId)],
);

/** What staff chose for a name in a statement, until the import is undone. */
export const fundChoices = pgTable('fund_choices', {
  key: text().primaryKey(),
  /** Holds for every client. */
  schemeCode: text().references(() => schemes.code),
  /** One client's fund that AMFI does not list. */
  holdingId: uuid().references(() => holdings.id, { onDelete: 'cascade' }),
  importId: uuid().references(() => statementImports.id, { onDelete: 'cascade' }),
});
