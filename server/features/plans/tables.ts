import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

/** Its steps are recommendations, which have its advisor, session and status. */
export const plans = pgTable(
  'plans',
  {
    id: primaryId(),
    clientId: clientId(),
    title: text().notNull(),
    rationale: text(),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId)],
);
