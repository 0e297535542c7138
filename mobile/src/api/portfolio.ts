import { type NamedRange, portfolioRoutes } from '@shared/contracts/portfolio';
import { download, type Prefetch, mutation, pagedQuery, query } from './core';

export const DEFAULT_RANGE: NamedRange = '1Y';
/** A statement shows no chart, so it asks for the shortest. */
export const STATEMENT_RANGE: NamedRange = '1M';

export const usePerformance = query(portfolioRoutes.performance);
export const useFundPerformance = query(portfolioRoutes.fundPerformance);
export const useFundTransactions = pagedQuery(portfolioRoutes.fundTransactions);
export const useComparison = query(portfolioRoutes.benchmark);

export const useSaveGainsCsv = download(portfolioRoutes.gainsCsv);
export const useBenchmarkSetting = query(portfolioRoutes.benchmarkSetting);
export const useSetBenchmark = mutation(portfolioRoutes.setBenchmark);
export const useClientBenchmark = query(portfolioRoutes.clientBenchmark);
export const useSetClientBenchmark = mutation(portfolioRoutes.setClientBenchmark);

export const prefetchPortfolio: Prefetch = (load) =>
  load.one(portfolioRoutes.performance, { query: { range: DEFAULT_RANGE } });
