import { portfolioRoutes } from '@shared/contracts/portfolio';
import { today } from '@shared/dates';
import { resolveClient } from '../../access/scope';
import { endpoint, ReadyJson } from '../../http/endpoint';
import { found, invalid } from '../../http/errors';
import { giveWay } from '../../platform/give-way';
import {
  type FundHistory,
  fundPerformance,
  selectLinkedFunds,
  listRows,
  listRealizedGains,
  replayFunds,
  describeTransactions,
} from '../../valuation';
import { getCachedResponse } from './response-cache';
import { gainsCsv } from './gains-csv';
import { resolveOwner } from '../holders/scope';
import { loadFunds } from '../ledger/funds';
import { getBenchmark, getClientBenchmark, findClientOfFund } from './queries';
import {
  loadBenchmarkComparison,
  loadHolderHistories,
  loadPerformanceJson,
  setBenchmark,
  setClientBenchmark,
} from './service';

const findFundHistory = (fundHistories: FundHistory[], id: string): FundHistory =>
  found(fundHistories.filter(({ fund }) => fund.id === id));

export const portfolioEndpoints = [
  endpoint(portfolioRoutes.performance, async ({ db, caller, query }) => {
    return new ReadyJson(await loadPerformanceJson(db, await resolveOwner(db, caller, query), query));
  }),

  endpoint(portfolioRoutes.fundPerformance, async ({ db, caller, params: { id }, query }) => {
    const { range, from, asOf } = query;
    const clientId = await findClientOfFund(db, caller, id, query.clientId);
    const json = await getCachedResponse(db, clientId, ['fund', id, range, from, asOf], (funds, day) => ({
      clientId,
      ...fundPerformance(findFundHistory(replayFunds(selectLinkedFunds(funds, id)), id), {
        range,
        from,
        asOf,
        today: day,
      }),
    }));
    return new ReadyJson(json);
  }),

  endpoint(portfolioRoutes.fundTransactions, async ({ db, caller, params: { id }, query }) => {
    const funds = await loadFunds(db, await findClientOfFund(db, caller, id, query.clientId));
    const fundHistories = replayFunds(selectLinkedFunds(funds, id));
    const fundHistory = findFundHistory(fundHistories, id);
    const listed = listRows(fundHistory, { asOf: query.asOf, today: today() });
    const from = query.cursor ? listed.findIndex(({ row }) => row.id === query.cursor) : 0;
    if (from < 0) throw invalid({ cursor: 'The list has changed. Load it again from the start.' });
    return {
      items: describeTransactions(listed.slice(from, from + query.limit), fundHistory, fundHistories),
      nextCursor: listed[from + query.limit]?.row.id ?? null,
      total: listed.length,
    };
  }),

  endpoint(portfolioRoutes.benchmark, async ({ db, caller, query }) =>
    loadBenchmarkComparison(db, await resolveOwner(db, caller, query), query),
  ),

  endpoint(portfolioRoutes.gains, async ({ db, caller, query }) => {
    const fundHistories = await loadHolderHistories(db, await resolveOwner(db, caller, query));
    return listRealizedGains(fundHistories, { ...query, today: today() });
  }),

  endpoint(portfolioRoutes.gainsCsv, async ({ db, caller, query }) => {
    const fundHistories = await loadHolderHistories(db, await resolveOwner(db, caller, query));
    await giveWay();
    const gains = listRealizedGains(fundHistories, { ...query, today: today() });
    return { name: `gains-${query.financialYear ?? `to-${gains.asOf}`}.csv`, content: gainsCsv(gains) };
  }),

  endpoint(portfolioRoutes.benchmarkSetting, ({ db }) => getBenchmark(db)),

  endpoint(portfolioRoutes.setBenchmark, ({ db, body }) => setBenchmark(db, body.schemeCode)),

  endpoint(portfolioRoutes.clientBenchmark, async ({ db, caller, params }) =>
    getClientBenchmark(db, await resolveClient(db, caller, params.id)),
  ),

  endpoint(portfolioRoutes.setClientBenchmark, async ({ db, caller, params, body }) =>
    setClientBenchmark(db, await resolveClient(db, caller, params.id), body.schemeCode),
  ),
];
