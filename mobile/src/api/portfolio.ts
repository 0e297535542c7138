import { portfolioRoutes, type Range, RANGES } from '@shared/contracts/portfolio';
import { sipRoutes } from '@shared/contracts/sips';
import { today } from '@shared/dates';
import type { Query } from '../lib/query';
import { statementDays } from '../lib/statementDays';
import { download, type Prefetch, mutation, pagedQuery, query } from './core';

export const DEFAULT_RANGE: Range = '1Y';
/** A statement shows no chart, so it asks for the shortest. */
export const STATEMENT_RANGE: Range = '1M';

export const usePerformance = query(portfolioRoutes.performance);
export const useFundPerformance = query(portfolioRoutes.fundPerformance);
export const useFundTransactions = pagedQuery(portfolioRoutes.fundTransactions);
export const useComparison = query(portfolioRoutes.benchmark);

export const useGains = query(portfolioRoutes.gains);
export const useSaveGainsCsv = download(portfolioRoutes.gainsCsv);
export const useBenchmarkSetting = query(portfolioRoutes.benchmarkSetting);
export const useSetBenchmark = mutation(portfolioRoutes.setBenchmark);

/**
 * Loads all four ranges and gives the chosen one, so that switching never waits. Offline, it falls back to
 * any cached range.
 */
export function useEveryRange<T>(chosen: Range, useRange: (range: Range) => Query<T>): Query<T> {
  const queries = { '1M': useRange('1M'), '6M': useRange('6M'), '1Y': useRange('1Y'), All: useRange('All') };
  const all = Object.values(queries);
  const shown = [queries[chosen], ...all].find(({ data }) => data !== undefined) ?? queries[chosen];
  return { ...shown, refetch: () => Promise.all(all.map(({ refetch }) => refetch())) };
}

// The device keeps under 2 MB of responses, so a large portfolio saves less of each fund.
const MAX_FUNDS_IN_EVERY_RANGE = 12;
const MAX_PREFETCHED_FUNDS = 50;

/** A cached fund is prefetched again only if one of these fields differs from the portfolio's copy. */
const CHANGE_FIELDS = ['name', 'navDate', 'nav', 'units', 'totalInvestedInr', 'totalGainInr'] as const;

export const prefetchPortfolio: Prefetch = async (load) => {
  const { funds } = await load.one(portfolioRoutes.performance, { query: { range: DEFAULT_RANGE } });
  await Promise.all([
    load.one(sipRoutes.list),
    load.one(portfolioRoutes.gains),
    ...statementDays(today()).map((asOf) =>
      load.one(portfolioRoutes.performance, { query: { asOf, range: STATEMENT_RANGE } }),
    ),
    ...RANGES.map((range) => load.one(portfolioRoutes.performance, { query: { range } })),
    ...RANGES.map((range) => load.one(portfolioRoutes.benchmark, { query: { range } })),
  ]);
  const ranges = funds.length <= MAX_FUNDS_IN_EVERY_RANGE ? RANGES : [DEFAULT_RANGE];
  // One fund at a time, so that what the client opens meanwhile isn't kept waiting.
  for (const fund of funds.slice(0, MAX_PREFETCHED_FUNDS)) {
    const params = { id: fund.id };
    const saved = await load.ifMissing.one(portfolioRoutes.fundPerformance, {
      params,
      query: { range: DEFAULT_RANGE },
    });
    const { one, pages } = CHANGE_FIELDS.every((field) => saved[field] === fund[field]) ? load.ifMissing : load;
    await Promise.all([
      pages(portfolioRoutes.fundTransactions, { params }),
      ...ranges.map((range) => one(portfolioRoutes.fundPerformance, { params, query: { range } })),
    ]);
  }
};
