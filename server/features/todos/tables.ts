import { boolean, date, index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

export const todos = pgTable(
  'todos',
  {
    id: primaryId(),
    clientId: clientId(),
    text: text().notNull(),
    dueDate: date(),
    done: boolean().notNull().default(false),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId)],
);
