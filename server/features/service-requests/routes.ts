import { serviceRequestRoutes } from '@shared/contracts/service-requests';
import { endpoint } from '../../http/endpoint';
import { countRequests, getRequest, listRequests } from './queries';
import { moveRequest, raiseRequest } from './service';

export const serviceRequestEndpoints = [
  endpoint(serviceRequestRoutes.list, ({ db, caller, query }) => listRequests(db, caller, query)),
  endpoint(serviceRequestRoutes.get, ({ db, caller, params }) => getRequest(db, caller, params.id)),

  endpoint(serviceRequestRoutes.count, async ({ db, caller }) => ({
    open: await countRequests(db, caller, 'open'),
    in_progress: await countRequests(db, caller, 'in_progress'),
  })),

  endpoint(serviceRequestRoutes.create, ({ db, caller, body }) => raiseRequest(db, caller, body)),
  endpoint(serviceRequestRoutes.move, ({ db, caller, params, body }) => moveRequest(db, caller, params.id, body)),
];
