import { and, eq } from 'drizzle-orm';
import type { BenchmarkScheme } from '@shared/contracts/portfolio';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { schemes } from '../navs/tables';
import { benchmark } from './tables';

/** A 404 unless the holding is a fund in the caller's scope. */
export async function findClientOfFund(
  db: Db,
  caller: Caller,
  id: string,
  clientId: string | undefined,
): Promise<string> {
  const rows = await db
    .select({ clientId: holdings.clientId })
    .from(holdings)
    .where(and(eq(holdings.id, id), eq(holdings.type, 'mutual_fund'), inScope(caller, holdings.clientId)));
  return found(rows.filter((row) => (clientId ?? row.clientId) === row.clientId)).clientId;
}

export async function getBenchmarkScheme(db: Db): Promise<BenchmarkScheme | null> {
  const [scheme] = await db
    .select({ schemeCode: schemes.code, name: schemes.name })
    .from(benchmark)
    .innerJoin(schemes, eq(schemes.code, benchmark.schemeCode));
  return scheme ?? null;
}

export async function storeBenchmark(db: Db, schemeCode: string | null): Promise<void> {
  if (schemeCode === null) await db.delete(benchmark);
  else
    await db.insert(benchmark).values({ schemeCode }).onConflictDoUpdate({ target: benchmark.id, set: { schemeCode } });
}
