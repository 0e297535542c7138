import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { amount, primaryId } from '../../platform/db/columns';
import { holdings } from '../holdings/tables';

export const sips = pgTable(
  'sips',
  {
    id: primaryId(),
    holdingId: uuid()
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    amountInr: amount().notNull(),
    frequency: text({ enum: ['monthly', 'quarterly'] }).notNull(),
    /** One instalment's date. The later ones keep its day of the month. */
    anchorDate: date().notNull(),
    status: text({ enum: ['active', 'paused', 'stopped'] }).notNull(),
  },
  (table) => [index().on(table.holdingId)],
);
