import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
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

/**
 * In the database, so that any server can serve a report and one backup holds it. The parts are stored before their
 * report is, so they have no reference to it.
 */
export const reportParts = pgTable(
  'report_parts',
  {
    reportId: uuid().notNull(),
    position: integer().notNull(),
    content: bytes().notNull(),
    storedAt: instantNow(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.position] })],
);
