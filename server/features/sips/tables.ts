import { date, index, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { SIP_FREQUENCIES, SIP_KINDS, SIP_STATUSES } from '@shared/contracts/sips';
import type { IsoDate } from '@shared/dates';
import { amount, primaryId } from '../../platform/db/columns';
import { holdings } from '../holdings/tables';

export interface Instalment {
  date: IsoDate;
  amountInr: string;
}

export const sips = pgTable(
  'sips',
  {
    id: primaryId(),
    kind: text({ enum: SIP_KINDS }).notNull().default('sip'),
    /** The fund that a SIP buys, or that an STP or SWP sells. */
    holdingId: uuid()
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    /** The fund that an STP buys. */
    toHoldingId: uuid().references(() => holdings.id, { onDelete: 'cascade' }),
    amountInr: amount().notNull(),
    frequency: text({ enum: SIP_FREQUENCIES }).notNull(),
    status: text({ enum: SIP_STATUSES }).notNull(),
    /** The first instalment on the present terms. */
    anchorDate: date().notNull(),
    /** The day of the month, which a short month's instalment cannot show. */
    anchorDay: smallint().notNull(),
    /** What fell due on earlier terms, so that a change or a pause loses none of it. */
    earlier: jsonb().$type<Instalment[]>().notNull().default([]),
    /** Instalments that staff marked as never paid. */
    skippedDates: jsonb().$type<string[]>().notNull().default([]),
  },
  (table) => [index().on(table.holdingId), index().on(table.toHoldingId)],
);
