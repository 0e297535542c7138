import { DONE } from '@shared/contracts/responses';
import { targetRoutes } from '@shared/contracts/targets';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { deleteTarget, getTarget, storeTarget } from './queries';

export const targetEndpoints = [
  endpoint(targetRoutes.get, async ({ db, caller, params }) =>
    getTarget(db, await resolveClient(db, caller, params.id)),
  ),

  endpoint(targetRoutes.set, async ({ db, caller, params, body }) =>
    storeTarget(db, await resolveClient(db, caller, params.id), body.shares, body.agreedOn),
  ),

  endpoint(targetRoutes.remove, async ({ db, caller, params }) => {
    await deleteTarget(db, await resolveClient(db, caller, params.id));
    return DONE;
  }),
];
