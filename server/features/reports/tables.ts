import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instantNow, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    clientId: clientId(),
    title: text().notNull(),
    periodEnd: date().notNull(),
    publishedAt: instantNow(),
  },
  (table) => [index().on(table.clientId, table.periodEnd)],
);

/** In the database, so that any server can serve a report and one backup holds it. */
export const reportFiles = pgTable('report_files', {
  reportId: uuid()
    .primaryKey()
    .references(() => reports.id, { onDelete: 'cascade' }),
  content: bytes().notNull(),
});
