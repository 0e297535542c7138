import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

export const statementImports = pgTable(
  'statement_imports',
  {
    id: primaryId(),
    clientId: clientId(),
    fileName: text().notNull(),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId)],
);
