import { capitalGainsRoutes } from '@shared/contracts/capital-gains';
import { toDayNumber, today } from '@shared/dates';
import { toPaise, toUnits } from '@shared/decimal';
import { endpoint, ReadyJson } from '../../http/endpoint';
import { found, invalid } from '../../http/errors';
import { describeRedemption, listCapitalGains, replayFunds, selectLinkedFunds } from '../../valuation';
import { resolveOwner } from '../holders/scope';
import { loadFunds } from '../ledger/funds';
import { findClientOfFund } from '../portfolio/queries';
import { getCachedResponse } from '../portfolio/response-cache';
import { buildGainsWorkbook } from './service';

export const capitalGainsEndpoints = [
  endpoint(capitalGainsRoutes.get, async ({ db, caller, query }) => {
    const { clientId, holderId = clientId } = await resolveOwner(db, caller, query);
    const { financialYear, asOf } = query;
    const json = await getCachedResponse(db, clientId, ['capital gains', holderId, financialYear, asOf], (funds, day) =>
      listCapitalGains(replayFunds(funds), { holderId, financialYear, asOf, today: day }),
    );
    return new ReadyJson(json);
  }),

  endpoint(capitalGainsRoutes.workbook, async ({ db, caller, query }) => {
    const { clientId, holderId = clientId } = await resolveOwner(db, caller, query);
    return buildGainsWorkbook(db, { ...query, clientId, holderId });
  }),

  endpoint(capitalGainsRoutes.redemption, async ({ db, caller, params: { id }, query }) => {
    const { amountInr, units, asOf = today() } = query;
    const funds = await loadFunds(db, await findClientOfFund(db, caller, id, query.clientId));
    const all = replayFunds(selectLinkedFunds(funds, id));
    const size = amountInr ? { amount: toPaise(amountInr) } : units ? { units: toUnits(units) } : undefined;
    const fundHistory = found(all.filter(({ fund }) => fund.id === id));
    const redemption = describeRedemption(fundHistory, all, { day: toDayNumber(asOf), size });
    if ('refusal' in redemption) throw invalid({ [units ? 'units' : 'amountInr']: redemption.message });
    return redemption;
  }),
];
