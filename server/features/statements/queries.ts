import { desc, eq, or } from 'drizzle-orm';
import type { StatementImport } from '@shared/contracts/statements';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { statementImports } from '../ledger/tables';
import { schemes } from '../navs/tables';
import { fundChoices } from './tables';

export type FundChoice = typeof fundChoices.$inferSelect;

export const listImports = (db: Db, clientId: string): Promise<StatementImport[]> =>
  db
    .select()
    .from(statementImports)
    .where(eq(statementImports.clientId, clientId))
    .orderBy(desc(statementImports.createdAt));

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
