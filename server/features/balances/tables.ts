import { date, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { IsoDate } from '@shared/dates';
import { units } from '../../platform/db/columns';
import { holdings } from '../holdings/tables';

export interface BalanceReport {
  date: IsoDate;
  units: string;
  /** The statement's import or the feed's, whose undo takes it away. */
  importId: string | null;
}

/** The latest balance that a registrar gave for a holding, and our units on its day. */
export const registrarBalances = pgTable('registrar_balances', {
  holdingId: uuid()
    .primaryKey()
    .references(() => holdings.id, { onDelete: 'cascade' }),
  date: date().notNull(),
  units: units().notNull(),
  /** This balance and the few before it, latest first, for an undo to fall back on. */
  reports: jsonb().$type<BalanceReport[]>().notNull(),
  /** The sum of the holding's rows to that day, while the holding has `revision`. */
  rowUnits: units().notNull().default('0'),
  revision: uuid(),
  /** What changes of face value that only NAVs show add to that sum, by the NAVs of `navRevision`. */
  restatedUnits: units().notNull().default('0'),
  navRevision: uuid(),
});
