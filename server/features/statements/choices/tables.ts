import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { ColumnPositions, DateOrder, StaffMeaning } from '@shared/contracts/statement-reading';
import { holders } from '../../holders/tables';
import { holdings } from '../../holdings/tables';
import { statementImports } from '../../ledger/tables';
import { clientId } from '../../users/tables';

/** The holding that a statement's fund went into. Its scheme is the holding's, so correcting the fund corrects this. */
export const fundChoices = pgTable(
  'fund_choices',
  {
    /** The latest choice for a key stands, and undoing its import uncovers the one before. */
    seq: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    /** A fund's `key`, or its `schemeKey`, which serves its other folios. */
    key: text().notNull(),
    holdingId: uuid()
      .notNull()
      .references(() => holdings.id, { onDelete: 'cascade' }),
    importId: uuid().references(() => statementImports.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.holdingId), index().on(table.importId)],
);

/** An investor in a statement and the holder who staff said they are. */
export const investorChoices = pgTable(
  'investor_choices',
  {
    seq: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    clientId: clientId(),
    holderId: uuid()
      .notNull()
      .references(() => holders.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    importId: uuid().references(() => statementImports.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.clientId), index().on(table.importId)],
);

/** What staff said of one header's files. It holds digests and places, and none of a file's words. */
export const layoutChoices = pgTable('layout_choices', {
  key: text().primaryKey(),
  columns: jsonb().$type<ColumnPositions>(),
  wordings: jsonb().$type<Record<string, StaffMeaning>>().notNull(),
  /** By advisor, because the order comes from the computer that saved the file. */
  dateOrders: jsonb().$type<Record<string, DateOrder>>().notNull(),
});
