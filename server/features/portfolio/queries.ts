import { and, eq } from 'drizzle-orm';
import type { BenchmarkScheme, BenchmarkSetting } from '@shared/contracts/portfolio';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { holdings } from '../holdings/tables';
import { schemes } from '../navs/tables';
import { benchmark, clientBenchmarks } from './tables';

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

const settingOf = (scheme: BenchmarkScheme | undefined): BenchmarkSetting => ({
  schemeCode: scheme?.schemeCode ?? null,
  scheme: scheme ?? null,
});

export async function getBenchmark(db: Db): Promise<BenchmarkSetting> {
  const [scheme] = await db
    .select({ schemeCode: schemes.code, name: schemes.name })
    .from(benchmark)
    .innerJoin(schemes, eq(schemes.code, benchmark.schemeCode));
  return settingOf(scheme);
}

export async function storeBenchmark(db: Db, schemeCode: string | null): Promise<void> {
  if (schemeCode === null) await db.delete(benchmark);
  else
    await db.insert(benchmark).values({ schemeCode }).onConflictDoUpdate({ target: benchmark.id, set: { schemeCode } });
}

export async function getClientBenchmark(db: Db, clientId: string): Promise<BenchmarkSetting> {
  const [scheme] = await db
    .select({ schemeCode: schemes.code, name: schemes.name })
    .from(clientBenchmarks)
    .innerJoin(schemes, eq(schemes.code, clientBenchmarks.schemeCode))
    .where(eq(clientBenchmarks.clientId, clientId));
  return settingOf(scheme);
}

export async function storeClientBenchmark(db: Db, clientId: string, schemeCode: string | null): Promise<void> {
  if (schemeCode === null) await db.delete(clientBenchmarks).where(eq(clientBenchmarks.clientId, clientId));
  else
    await db
      .insert(clientBenchmarks)
      .values({ clientId, schemeCode })
      .onConflictDoUpdate({ target: clientBenchmarks.clientId, set: { schemeCode } });
}
