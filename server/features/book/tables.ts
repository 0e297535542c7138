import { boolean, date, integer, json, numeric, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { clientId } from '../users/tables';

/** What is needed to value a fund again after a NAV file. It is a list, since each NAV file rewrites all of them. */
export type KeptFund = [
  schemeCode: string,
  units: string,
  valueInr: string,
  /** The scheme's stamps when the fund was valued. The steady one is null where new NAVs call for a replay. */
  stamp: string,
  steadyStamp: string | null,
  earliestNavDay: number,
];

/** A client's figures, and the tokens of what they were worked out from. Any row can be made again from the records. */
export const bookClients = pgTable('book_clients', {
  clientId: clientId().primaryKey(),
  /** From `bookRevisions`. */
  revision: uuid(),
  /** The day and the NAVs' token. */
  market: text().notNull(),
  /** When the tokens were read. Of two servers' results, the later stands. */
  readAt: timestamp({ withTimezone: true, mode: 'string' }).notNull(),
  replayedOn: date().notNull(),

  valueInr: numeric().notNull(),
  navDate: date(),
  xirrPct: numeric(),
  /** NAVs have changed since the XIRR was worked out. */
  xirrPending: boolean().notNull(),
  monthlySipsInr: numeric().notNull(),
  lastTradeOn: date(),
  missedSips: integer().notNull(),
  doubtedFunds: integer().notNull(),
  /** Those with a scheme. */
  funds: json().$type<KeptFund[]>().notNull(),
});
export type BookRow = typeof bookClients.$inferSelect;

/** A token that triggers replace whenever a client's funds, their rows or their SIPs change. */
export const bookRevisions = pgTable('book_revisions', {
  clientId: clientId().primaryKey(),
  revision: uuid().notNull().defaultRandom(),
});
