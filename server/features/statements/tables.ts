import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { holdings } from '../holdings/tables';
import { statementImports } from '../ledger/tables';
import { schemes } from '../navs/tables';

/** What staff chose for a name in a statement, until the import is undone. */
export const fundChoices = pgTable('fund_choices', {
  key: text().primaryKey(),
  /** Holds for every client. */
  schemeCode: text().references(() => schemes.code),
  /** One client's fund that AMFI does not list. */
  holdingId: uuid().references(() => holdings.id, { onDelete: 'cascade' }),
  importId: uuid().references(() => statementImports.id, { onDelete: 'cascade' }),
});
