import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

/** What a client has yet to be emailed about. A row is deleted when its email is written. */
export const news = pgTable(
  'news',
  {
    id: primaryId(),
    clientId: clientId(),
    kind: text({ enum: ['advice', 'action', 'report'] }).notNull(),
    /** Not a reference, since the record may be deleted first. */
    aboutId: uuid().notNull(),
    /** A reminder goes at once, and takes the client's other news with it. */
    isReminder: boolean().notNull().default(false),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.clientId)],
);
export type NewsItem = typeof news.$inferSelect;

/** The clients who have turned these emails off. */
export const newsOptOuts = pgTable('news_opt_outs', { clientId: clientId().primaryKey() });
