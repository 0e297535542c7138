import { portfolioRoutes, type Range } from '@shared/contracts/portfolio';
import type { Query } from '../lib/query';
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

export const prefetchPortfolio: Prefetch = (load) =>
  load.one(portfolioRoutes.performance, { query: { range: DEFAULT_RANGE } });
