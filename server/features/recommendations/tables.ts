import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { amount, instant, instantNow, primaryId } from '../../platform/db/columns';
import { outbox } from '../../platform/mail/tables';
import { schemes } from '../navs/tables';
import { sessions } from '../sessions/tables';
import { clientId } from '../users/tables';

export const recommendations = pgTable(
  'recommendations',
  {
    id: primaryId(),
    clientId: clientId(),
    sessionId: uuid().references(() => sessions.id),
    schemeCode: text().references(() => schemes.code),
    title: text().notNull(),
    rationale: text().notNull(),
    instrument: text().notNull(),
    amountInr: amount(),
    status: text({ enum: ['pending', 'approved', 'rejected'] })
      .notNull()
      .default('pending'),
    version: integer().notNull().default(1),
    decidedAt: instant(),
    rejectReason: text(),
    actionStatus: text({ enum: ['not_started', 'in_progress', 'done', 'failed'] }),
    emailId: uuid().references(() => outbox.id),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId, table.status)],
);
