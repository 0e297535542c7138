import type { BenchmarkComparison, BenchmarkSetting, NamedRange } from '@shared/contracts/portfolio';
import { type IsoDate, today } from '@shared/dates';
import { invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import {
  compareWithBenchmark,
  type FundHistory,
  type FundValue,
  valueFunds,
  NO_NAVS,
  portfolioPerformance,
  type PortfolioSummary,
  summarizePortfolio,
  replayFunds,
  selectHolder,
} from '../../valuation';
import type { Owner } from '../holders/scope';
import { isKnownScheme } from '../navs/queries';
import { getCachedResponse } from './response-cache';
import { loadFundHistories } from '../ledger/funds';
import { loadSchemeNavs } from '../navs/cache';
import { readSchemeVerdicts } from '../ledger/verdict-queries';
import { getBenchmark, getClientBenchmark, storeBenchmark, storeClientBenchmark } from './queries';

export const loadHolderHistories = async (db: Db, { clientId, holderId }: Owner): Promise<FundHistory[]> =>
  selectHolder(await loadFundHistories(db, clientId), holderId);

/** What each of a client's funds is worth now, by holding id. */
export async function loadFundValues(db: Db, clientId: string): Promise<Map<string, FundValue>> {
  return new Map(valueFunds(await loadFundHistories(db, clientId), { today: today() }).map((fund) => [fund.id, fund]));
}

interface RangeRequest {
  range: NamedRange;
  from?: IsoDate;
  asOf?: IsoDate;
}

export function loadPerformanceJson(db: Db, { clientId, holderId }: Owner, query: RangeRequest): Promise<string> {
  const { range, from, asOf } = query;
  return getCachedResponse(db, clientId, ['portfolio', holderId, range, from, asOf], (funds, day) =>
    portfolioPerformance(selectHolder(replayFunds(funds), holderId), { range, from, asOf, today: day }),
  );
}

export async function loadPortfolioSummary(db: Db, { clientId, holderId }: Owner): Promise<PortfolioSummary> {
  return JSON.parse(
    await getCachedResponse(db, clientId, ['summary', holderId], (funds, day) =>
      summarizePortfolio(selectHolder(replayFunds(funds), holderId), { today: day }),
    ),
  );
}

export async function loadBenchmarkComparison(db: Db, owner: Owner, query: RangeRequest): Promise<BenchmarkComparison> {
  const scheme = (await getClientBenchmark(db, owner.clientId)).scheme ?? (await getBenchmark(db)).scheme;
  if (!scheme) return { status: 'not_set' };
  const navs = (await loadSchemeNavs(db, [scheme.schemeCode])).get(scheme.schemeCode) ?? NO_NAVS;
  const verdicts = await readSchemeVerdicts(db, scheme.schemeCode);
  return compareWithBenchmark(
    await loadHolderHistories(db, owner),
    scheme,
    { navs, verdicts },
    { ...query, today: today() },
  );
}

async function refuseUnknownScheme(db: Db, schemeCode: string | null): Promise<void> {
  if (schemeCode !== null && !(await isKnownScheme(db, schemeCode))) {
    throw invalid({ schemeCode: 'No stored scheme has this code.' });
  }
}

export async function setBenchmark(db: Db, schemeCode: string | null): Promise<BenchmarkSetting> {
  await refuseUnknownScheme(db, schemeCode);
  await storeBenchmark(db, schemeCode);
  return getBenchmark(db);
}

export async function setClientBenchmark(
  db: Db,
  clientId: string,
  schemeCode: string | null,
): Promise<BenchmarkSetting> {
  await refuseUnknownScheme(db, schemeCode);
  await storeClientBenchmark(db, clientId, schemeCode);
  return getClientBenchmark(db, clientId);
}
