import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId } from '../../platform/db/columns';
import { users } from '../users/tables';

export const articles = pgTable(
  'articles',
  {
    id: primaryId(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    tags: text().array().notNull().default([]),
    publishedAt: instant(),
    createdAt: instantNow(),
  },
  (table) => [index().on(table.publishedAt, table.id)],
);
