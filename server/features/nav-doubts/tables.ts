import { sql } from 'drizzle-orm';
import { check, date, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { VERDICTS } from '@shared/contracts/nav-doubts';
import { amount, price, primaryId } from '../../platform/db/columns';
import { holdings } from '../holdings/tables';
import { schemes } from '../navs/tables';

/** What an advisor said of a leap in a scheme's NAVs or, where either NAV is a holding's own, in that holding's. */
export const navVerdicts = pgTable(
  'nav_verdicts',
  {
    id: primaryId(),
    schemeCode: text().references(() => schemes.code, { onDelete: 'cascade' }),
    holdingId: uuid().references(() => holdings.id, { onDelete: 'cascade' }),
    previousDate: date().notNull(),
    previousNav: price().notNull(),
    date: date().notNull(),
    nav: price().notNull(),
    verdict: text({ enum: VERDICTS }).notNull(),
    oldFaceValue: amount(),
    newFaceValue: amount(),
  },
  (table) => [
    uniqueIndex().on(table.schemeCode, table.date),
    uniqueIndex().on(table.holdingId, table.date),
    check('nav_verdicts_have_one_owner', sql`(${table.schemeCode} is null) <> (${table.holdingId} is null)`),
  ],
);
