import { bulkAdviceRoutes } from '@shared/contracts/bulk-advice';
import { DONE } from '@shared/contracts/responses';
import { recommendationRoutes as routes } from '@shared/contracts/recommendations';
import { today } from '@shared/dates';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { loadClientAccount } from '../orders/account';
import { forecastOrders } from '../orders/outlook';
import { draftBulkAdvice, sendBulkAdvice, toOutcome } from './bulk';
import { decideRecommendation } from './decisions';
import { listPositions } from './positions';
import { getRecommendation, getRecommendationSummary, listRecommendations } from './queries';
import { registerCsv } from './register';
import { remindClient } from './reminders';
import { createRecommendation, deleteRecommendation, editRecommendation } from './service';
import { withdrawAction } from './withdrawal';

export const recommendationEndpoints = [
  endpoint(routes.list, ({ db, caller, query }) => listRecommendations(db, caller, query)),

  endpoint(routes.get, ({ db, caller, params }) => getRecommendation(db, caller, params.id)),

  endpoint(routes.positions, async ({ db, caller, params }) =>
    wholeList(await listPositions(db, await getRecommendationSummary(db, caller, params.id))),
  ),

  endpoint(routes.outlook, async ({ db, caller, params }) => {
    const { clientId, status, order, amountInr } = await getRecommendationSummary(db, caller, params.id);
    const steps = status === 'pending' ? [order && { order, amountInr }] : [];
    return forecastOrders(db, await loadClientAccount(db, clientId), steps);
  }),

  endpoint(routes.register, async ({ db, caller, query }) => ({
    name: `advice-register-${today()}.csv`,
    content: await registerCsv(db, caller, query.clientId),
  })),

  endpoint(routes.create, async ({ db, caller, body, appUrl }) =>
    getRecommendation(db, caller, await createRecommendation(db, caller, body, appUrl)),
  ),

  stagedEndpoint(bulkAdviceRoutes.preview, async ({ db, caller, body }) =>
    toOutcome(await draftBulkAdvice(db, caller, body)),
  ),

  stagedEndpoint(bulkAdviceRoutes.send, async ({ db, caller, body }, commit) => {
    const drafts = await draftBulkAdvice(db, caller, body);
    return commit((transaction) => sendBulkAdvice(transaction, caller, drafts));
  }),

  endpoint(routes.update, async ({ db, caller, params, body }) => {
    await editRecommendation(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.remove, async ({ db, caller, params }) => {
    await deleteRecommendation(db, caller, params.id);
    return DONE;
  }),

  endpoint(routes.approve, async ({ db, caller, params, body, appUrl }) => {
    await decideRecommendation(db, caller, { ...params, ...body }, appUrl);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.reject, async ({ db, caller, params, body, appUrl }) => {
    await decideRecommendation(db, caller, { ...params, ...body }, appUrl);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.remind, async ({ db, caller, params }) => {
    await remindClient(db, caller, params.id);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.withdraw, async ({ db, caller, params, body, appUrl }) => {
    await withdrawAction(db, caller, { ...params, ...body }, appUrl);
    return getRecommendation(db, caller, params.id);
  }),
];
