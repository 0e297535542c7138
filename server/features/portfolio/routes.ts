import { portfolioRoutes } from '@shared/contracts/portfolio';
import { today } from '@shared/dates';
import { resolveClient } from '../../access/scope';
import { endpoint, ReadyJson } from '../../http/endpoint';
import { found, invalid } from '../../http/errors';
import {
  type Account,
  fundPerformance,
  fundsAround,
  listedRows,
  portfolioPerformance,
  realizedGains,
  replayFunds,
  valuedTransactions,
} from '../../valuation';
import { answerFor } from './answers';
import { gainsCsv } from './gains-csv';
import { loadAccounts, loadLedgers } from '../ledger/funds';
import { benchmarkScheme, ownerOfFund } from './queries';
import { benchmarkComparison, setBenchmark } from './service';

const accountOf = (accounts: Account[], id: string): Account => found(accounts.filter(({ fund }) => fund.id === id));

export const portfolioEndpoints = [
  endpoint(portfolioRoutes.performance, async ({ db, caller, query: { clientId, range, asOf } }) => {
    const json = await answerFor(
      db,
      await resolveClient(db, caller, clientId),
      ['portfolio', range, asOf],
      (funds, day) => portfolioPerformance(replayFunds(funds), { range, asOf, today: day }),
    );
    return new ReadyJson(json);
  }),

  endpoint(portfolioRoutes.fundPerformance, async ({ db, caller, params: { id }, query }) => {
    const { range, asOf } = query;
    const clientId = await ownerOfFund(db, caller, id, query.clientId);
    const json = await answerFor(db, clientId, ['fund', id, range, asOf], (funds, day) => ({
      clientId,
      ...fundPerformance(accountOf(replayFunds(fundsAround(funds, id)), id), { range, asOf, today: day }),
    }));
    return new ReadyJson(json);
  }),

  endpoint(portfolioRoutes.fundTransactions, async ({ db, caller, params: { id }, query }) => {
    const funds = await loadLedgers(db, await ownerOfFund(db, caller, id, query.clientId));
    const accounts = replayFunds(fundsAround(funds, id));
    const account = accountOf(accounts, id);
    const listed = listedRows(account, { asOf: query.asOf, today: today() });
    const from = query.cursor ? listed.findIndex(({ row }) => row.id === query.cursor) : 0;
    if (from < 0) throw invalid({ cursor: 'The list has changed. Load it again from the start.' });
    return {
      items: valuedTransactions(listed.slice(from, from + query.limit), account, accounts),
      nextCursor: listed[from + query.limit]?.row.id ?? null,
      total: listed.length,
    };
  }),

  endpoint(portfolioRoutes.benchmark, async ({ db, caller, query }) =>
    benchmarkComparison(db, await resolveClient(db, caller, query.clientId), query),
  ),

  endpoint(portfolioRoutes.gains, async ({ db, caller, query }) => {
    const accounts = await loadAccounts(db, await resolveClient(db, caller, query.clientId));
    return realizedGains(accounts, { ...query, today: today() });
  }),

  endpoint(portfolioRoutes.gainsCsv, async ({ db, caller, query }) => {
    const accounts = await loadAccounts(db, await resolveClient(db, caller, query.clientId));
    const gains = realizedGains(accounts, { ...query, today: today() });
    return { name: `gains-${query.financialYear ?? `to-${gains.asOf}`}.csv`, content: gainsCsv(gains) };
  }),

  endpoint(portfolioRoutes.benchmarkSetting, async ({ db }) => ({ scheme: await benchmarkScheme(db) })),

  endpoint(portfolioRoutes.setBenchmark, ({ db, body }) => setBenchmark(db, body.schemeCode)),
];
