import { date, pgTable, uuid } from 'drizzle-orm/pg-core';
import { holders } from '../holders/tables';
import { reports } from '../reports/tables';

/** Which reports are reviews, and of what, so that nobody is sent one period's twice. */
export const publishedReviews = pgTable('published_reviews', {
  reportId: uuid()
    .primaryKey()
    .references(() => reports.id, { onDelete: 'cascade' }),
  /** Null for everyone in the account. */
  holderId: uuid().references(() => holders.id, { onDelete: 'cascade' }),
  opensOn: date().notNull(),
  closesOn: date().notNull(),
});
