import { auditRoutes } from '@shared/contracts/audit';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { listClientChanges, listRateChanges } from './queries';

export const auditEndpoints = [
  endpoint(auditRoutes.ofClient, async ({ db, caller, query }) =>
    listClientChanges(db, await resolveClient(db, caller, query.clientId), query),
  ),
  endpoint(auditRoutes.ofRates, ({ db, query }) => listRateChanges(db, query)),
];
