import { and, desc, eq, isNull, or } from 'drizzle-orm';
import type { StatementImport } from '@shared/contracts/statements';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { statementImports } from '../ledger/tables';
import { schemeNames, schemes } from '../navs/tables';

export const listImports = (db: Db, clientId: string): Promise<StatementImport[]> =>
  db
    .select()
    .from(statementImports)
    .where(and(eq(statementImports.clientId, clientId), isNull(statementImports.feedImportId)))
    .orderBy(desc(statementImports.createdAt));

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

/** Each scheme's name, and any others that it has had. */
export const listSchemeNames = (db: Db): Promise<{ code: string; name: string }[]> =>
  db
    .select({ code: schemes.code, name: schemes.name })
    .from(schemes)
    .unionAll(db.select({ code: schemeNames.schemeCode, name: schemeNames.name }).from(schemeNames));
