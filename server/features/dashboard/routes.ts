import { dashboardRoutes } from '@shared/contracts/dashboard';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { loadDashboard } from './service';

export const dashboardEndpoints = [
  endpoint(dashboardRoutes.get, async ({ db, caller, query }) =>
    loadDashboard(db, await resolveClient(db, caller, query.clientId)),
  ),
];
