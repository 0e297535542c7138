import { z } from 'zod';
import { listOf } from './responses';
import { clientQuery, dateUpToToday, holderQuery, idParams, oneOf, pageQuery, text } from './fields';
import { realizedGains, valuedTransaction } from './gains';
import {
  benchmarkComparison,
  benchmarkScheme,
  fundPerformance,
  NAMED_RANGES,
  portfolioPerformance,
} from './performance';
import { route } from './route';

export * from './gains';
export * from './performance';

const roles = ['client', 'advisor'] as const;
const asOfQuery = clientQuery.extend({ asOf: dateUpToToday.optional() });
const rangeQuery = asOfQuery
  .extend({
    range: oneOf(NAMED_RANGES).default('All'),
    from: dateUpToToday.optional().describe("In the range's place: it opens at this day's close"),
  })
  .refine(({ from, asOf }) => !from || !asOf || from <= asOf, {
    path: ['from'],
    message: 'This cannot be after the last day.',
  });
const portfolioQuery = rangeQuery.safeExtend(holderQuery.shape);
const gainsQuery = asOfQuery.extend({
  ...holderQuery.shape,
  financialYear: z
    .string()
    .regex(/^\d{4}-\d{2}$/, 'Enter a financial year, such as 2026-27.')
    .optional(),
});

const benchmarkChoice = z.object({ schemeCode: text(1, 20).nullable() });
const benchmarkSetting = z.object({ schemeCode: z.string().nullable(), scheme: benchmarkScheme.nullable() });
export type BenchmarkSetting = z.infer<typeof benchmarkSetting>;

export const portfolioRoutes = {
  performance: route({
    method: 'GET',
    path: '/portfolio/performance',
    summary: "The figures and chart of a client's funds together",
    roles,
    query: portfolioQuery,
    response: portfolioPerformance,
  }),
  fundPerformance: route({
    method: 'GET',
    path: '/funds/:id/performance',
    summary: 'The figures and chart of one fund',
    roles,
    params: idParams,
    query: rangeQuery,
    response: fundPerformance,
  }),
  fundTransactions: route({
    method: 'GET',
    path: '/funds/:id/transactions',
    summary: "A fund's transactions with running units and gains, newest first",
    roles,
    params: idParams,
    query: asOfQuery.extend(pageQuery.shape),
    response: listOf(valuedTransaction).extend({ total: z.number() }),
  }),
  benchmark: route({
    method: 'GET',
    path: '/portfolio/benchmark',
    summary: "The portfolio beside the same cash flows in the client's benchmark, or else the firm's",
    roles,
    query: portfolioQuery,
    response: benchmarkComparison,
  }),
  gains: route({
    method: 'GET',
    path: '/portfolio/gains',
    summary: 'Realized gains and dividends by financial year',
    roles,
    query: gainsQuery,
    response: realizedGains,
  }),
  gainsCsv: route({
    method: 'GET',
    path: '/portfolio/gains.csv',
    summary: 'Realized gains and dividends as a spreadsheet',
    roles,
    query: gainsQuery,
    response: 'text/csv; charset=utf-8',
  }),
  benchmarkSetting: route({
    method: 'GET',
    path: '/benchmark',
    summary: 'The scheme that the firm compares portfolios with',
    roles: ['client', 'advisor', 'admin'],
    response: benchmarkSetting,
  }),
  setBenchmark: route({
    method: 'PUT',
    path: '/benchmark',
    summary: "Pick the firm's benchmark from the stored schemes, or clear it",
    roles: ['advisor', 'admin'],
    body: benchmarkChoice,
    response: benchmarkSetting,
  }),
  clientBenchmark: route({
    method: 'GET',
    path: '/clients/:id/benchmark',
    summary: "The scheme that takes the place of the firm's benchmark for one client",
    roles: ['advisor'],
    params: idParams,
    response: benchmarkSetting,
  }),
  setClientBenchmark: route({
    method: 'PUT',
    path: '/clients/:id/benchmark',
    summary: "Pick a client's own benchmark, or clear it",
    roles: ['advisor'],
    params: idParams,
    body: benchmarkChoice,
    response: benchmarkSetting,
  }),
};
