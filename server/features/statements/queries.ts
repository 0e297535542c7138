import { and, desc, eq, isNotNull, notExists, or, sql } from 'drizzle-orm';
import type { StatementImport } from '@shared/contracts/statements';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { fundTransactions, statementImports } from '../ledger/tables';
import { schemes } from '../navs/tables';
import { recommendations } from '../recommendations/tables';
import { fundChoices, statementAmendments } from './tables';

export type FundChoice = typeof fundChoices.$inferSelect;
export type Amendment = typeof statementAmendments.$inferSelect;

export const listImports = (db: Db, clientId: string): Promise<StatementImport[]> =>
  db
    .select()
    .from(statementImports)
    .where(eq(statementImports.clientId, clientId))
    .orderBy(desc(statementImports.createdAt));

/** The client's imported transactions, and whether a stamp duty row has been added to each. */
export async function findImportedRows(db: Db, clientId: string): Promise<Map<string, { hasDuty: boolean }>> {
  const { transactionId, addedDuty } = statementAmendments;
  const rows = await db
    .select({ id: fundTransactions.id, hasDuty: sql<boolean>`coalesce(bool_or(${addedDuty}), false)` })
    .from(fundTransactions)
    .innerJoin(holdings, eq(holdings.id, fundTransactions.holdingId))
    .leftJoin(statementAmendments, eq(transactionId, fundTransactions.id))
    .where(and(eq(holdings.clientId, clientId), isNotNull(fundTransactions.importId)))
    .groupBy(fundTransactions.id);
  return new Map(rows.map((row) => [row.id, row]));
}

/** The transactions that completed the client's actions, and that no statement has corrected. */
export async function findUncorrectedExecutions(db: Db, clientId: string): Promise<Set<string>> {
  const { transactionId } = recommendations;
  const corrections = db.select().from(statementAmendments).where(eq(statementAmendments.transactionId, transactionId));
  const rows = await db
    .select({ id: transactionId })
    .from(recommendations)
    .where(and(eq(recommendations.clientId, clientId), isNotNull(transactionId), notExists(corrections)));
  return new Set(rows.flatMap(({ id }) => id ?? []));
}

export async function insertAmendments(db: Db, amendments: readonly Amendment[]): Promise<void> {
  await db.execute(sql`
    insert into statement_amendments (import_id, transaction_id, added_duty, before, after)
    select * from json_to_recordset(${JSON.stringify(amendments)}::text::json)
      as ("importId" uuid, "transactionId" uuid, "addedDuty" boolean, before jsonb, after jsonb)`);
}

export async function findRememberedChoices(db: Db, keys: readonly string[]): Promise<Map<string, FundChoice>> {
  const rows = await db.select().from(fundChoices).where(isOneOf(fundChoices.key, keys));
  return new Map(rows.map((choice) => [choice.key, choice]));
}

export async function rememberChoices(db: Db, choices: readonly FundChoice[]): Promise<void> {
  // In the order of their keys, so that two commits never wait on each other.
  for (const choice of choices.toSorted((a, b) => a.key.localeCompare(b.key))) {
    await db.insert(fundChoices).values(choice).onConflictDoUpdate({ target: fundChoices.key, set: choice });
  }
}

/** An ISIN may be either of a scheme's two, and AMFI gives a few to more than one scheme. */
export async function findCodesByIsin(db: Db, isins: readonly string[]): Promise<Map<string, string[]>> {
  const rows = await db
    .select({ code: schemes.code, isin: schemes.isin, reinvestIsin: schemes.reinvestIsin })
    .from(schemes)
    .where(or(isOneOf(schemes.isin, isins), isOneOf(schemes.reinvestIsin, isins)));
  const codesOf = (isin: string): string[] =>
    rows.filter((row) => row.isin === isin || row.reinvestIsin === isin).map(({ code }) => code);
  return new Map(isins.map((isin) => [isin, codesOf(isin)]));
}

export const listSchemeNames = (db: Db): Promise<{ code: string; name: string }[]> =>
  db.select({ code: schemes.code, name: schemes.name }).from(schemes);
