import type { BenchmarkComparison, BenchmarkSetting, Range } from '@shared/contracts/portfolio';
import { type IsoDate, today } from '@shared/dates';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import {
  compareWithBenchmark,
  type FundValue,
  fundValues,
  NO_NAVS,
  type PortfolioSummary,
  portfolioSummary,
  replayFunds,
} from '../../valuation';
import { isKnownScheme } from '../navs/queries';
import { answerFor } from './answers';
import { loadAccounts, loadSchemeNavs } from '../ledger/funds';
import { benchmarkScheme, storeBenchmark } from './queries';

/** What each of a client's funds is worth now, by holding id. */
export async function currentFundValues(db: Db, clientId: string): Promise<Map<string, FundValue>> {
  return new Map(fundValues(await loadAccounts(db, clientId), { today: today() }).map((fund) => [fund.id, fund]));
}

export async function currentSummary(db: Db, clientId: string): Promise<PortfolioSummary> {
  return JSON.parse(
    await answerFor(db, clientId, ['summary'], (funds, day) => portfolioSummary(replayFunds(funds), { today: day })),
  );
}

export async function benchmarkComparison(
  db: Db,
  clientId: string,
  query: { range: Range; asOf?: IsoDate },
): Promise<BenchmarkComparison> {
  const scheme = await benchmarkScheme(db);
  if (!scheme) return { status: 'not_set' };
  const navs = (await loadSchemeNavs(db, [scheme.schemeCode])).get(scheme.schemeCode) ?? NO_NAVS;
  return compareWithBenchmark(await loadAccounts(db, clientId), scheme, navs, { ...query, today: today() });
}

export async function setBenchmark(db: Db, schemeCode: string | null): Promise<BenchmarkSetting> {
  if (schemeCode !== null && !(await isKnownScheme(db, schemeCode))) {
    throw invalid({ schemeCode: 'No stored scheme has this code.' });
  }
  await storeBenchmark(db, schemeCode);
  return { scheme: await benchmarkScheme(db) };
}
