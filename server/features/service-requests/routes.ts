import { eq } from 'drizzle-orm';
import { serviceRequestRoutes } from '@shared/contracts/service-requests';
import { REQUEST_MOVES } from '@shared/service-requests';
import { requireMove } from '../../access/moves';
import { endpoint } from '../../http/endpoint';
import { NOW } from '../../platform/db/columns';
import { only } from '../../platform/db/sql';
import { countRequests, getRequest, listRequests, lockRequest } from './queries';
import { serviceRequests } from './tables';

export const serviceRequestEndpoints = [
  endpoint(serviceRequestRoutes.list, ({ db, caller, query }) => listRequests(db, caller, query)),
  endpoint(serviceRequestRoutes.get, ({ db, caller, params }) => getRequest(db, caller, params.id)),

  endpoint(serviceRequestRoutes.count, async ({ db, caller }) => ({
    open: await countRequests(db, caller, 'open'),
    in_progress: await countRequests(db, caller, 'in_progress'),
  })),

  endpoint(serviceRequestRoutes.create, async ({ db, caller, body }) => {
    const raised = db.insert(serviceRequests).values({ ...body, clientId: caller.id });
    return { ...only(await raised.returning()), clientName: caller.name };
  }),

  endpoint(serviceRequestRoutes.move, async ({ db, caller, params, body: { status } }) => {
    const request = await lockRequest(db, caller, params.id);
    requireMove(REQUEST_MOVES, request, status, caller.role);
    const resolvedAt = { open: null, in_progress: null, resolved: NOW, closed: request.resolvedAt }[status];
    await db
      .update(serviceRequests)
      .set({ status, resolvedAt, updatedAt: NOW })
      .where(eq(serviceRequests.id, request.id));
    return getRequest(db, caller, request.id);
  }),
];
