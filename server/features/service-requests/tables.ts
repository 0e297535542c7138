import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Reply } from '@shared/contracts/service-requests';
import { REQUEST_CATEGORIES, REQUEST_STATUSES } from '@shared/service-requests';
import { instant, instantNow, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

export const serviceRequests = pgTable(
  'service_requests',
  {
    id: primaryId(),
    clientId: clientId(),
    category: text({ enum: REQUEST_CATEGORIES }).notNull(),
    subject: text().notNull(),
    description: text().notNull(),
    status: text({ enum: REQUEST_STATUSES }).notNull().default('open'),
    replies: jsonb().$type<Reply[]>().notNull().default([]),
    resolvedAt: instant(),
    createdAt: instantNow(),
    updatedAt: instantNow(),
  },
  (table) => [index().on(table.clientId, table.createdAt), index().on(table.status, table.createdAt, table.id)],
);
