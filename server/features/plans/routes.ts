import { planRoutes as routes } from '@shared/contracts/plans';
import { DONE } from '@shared/contracts/responses';
import { endpoint } from '../../http/endpoint';
import { createPlan, decidePlan, deletePlan, forecastPlan, getPlan, previewPlan } from './service';

export const planEndpoints = [
  endpoint(routes.create, async ({ db, caller, body }) => getPlan(db, caller, await createPlan(db, caller, body))),

  endpoint(routes.preview, ({ db, caller, body }) => previewPlan(db, caller, body)),

  endpoint(routes.get, ({ db, caller, params }) => getPlan(db, caller, params.id)),

  endpoint(routes.outlook, async ({ db, caller, params, query }) =>
    forecastPlan(db, await getPlan(db, caller, params.id), query.without?.split(',') ?? []),
  ),

  endpoint(routes.decide, async ({ db, caller, params, body, appUrl }) => {
    await decidePlan(db, caller, params.id, body.steps, appUrl);
    return getPlan(db, caller, params.id);
  }),

  endpoint(routes.remove, async ({ db, caller, params }) => {
    await deletePlan(db, caller, params.id);
    return DONE;
  }),
];
