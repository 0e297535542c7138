import { DONE } from '@shared/contracts/responses';
import { recommendationRoutes as routes } from '@shared/contracts/recommendations';
import { today } from '@shared/dates';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { approveRecommendation, rejectRecommendation } from './decisions';
import { listPositions } from './positions';
import { getRecommendation, getRecommendationSummary, listRecommendations } from './queries';
import { registerCsv } from './register';
import { createRecommendation, deleteRecommendation, editRecommendation } from './service';

export const recommendationEndpoints = [
  endpoint(routes.list, ({ db, caller, query }) => listRecommendations(db, caller, query)),

  endpoint(routes.get, ({ db, caller, params }) => getRecommendation(db, caller, params.id)),

  endpoint(routes.positions, async ({ db, caller, params }) =>
    wholeList(await listPositions(db, await getRecommendationSummary(db, caller, params.id))),
  ),

  endpoint(routes.register, async ({ db, caller, query }) => ({
    name: `advice-register-${today()}.csv`,
    content: await registerCsv(db, caller, query.clientId),
  })),

  endpoint(routes.create, async ({ db, caller, body }) =>
    getRecommendation(db, caller, await createRecommendation(db, caller, body)),
  ),

  endpoint(routes.update, async ({ db, caller, params, body }) => {
    await editRecommendation(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.remove, async ({ db, caller, params }) => {
    await deleteRecommendation(db, caller, params.id);
    return DONE;
  }),

  endpoint(routes.approve, async ({ db, caller, params, body, appUrl }) => {
    await approveRecommendation(db, caller, { ...params, ...body }, appUrl);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.reject, async ({ db, caller, params, body }) => {
    await rejectRecommendation(db, caller, { ...params, ...body }, body.reason);
    return getRecommendation(db, caller, params.id);
  }),
];
