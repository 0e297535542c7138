import { dashboardRoutes } from '@shared/contracts/dashboard';
import { endpoint } from '../../http/endpoint';
import { resolveOwner } from '../holders/scope';
import { loadDashboard } from './service';

export const dashboardEndpoints = [
  endpoint(dashboardRoutes.get, async ({ db, caller, query }) =>
    loadDashboard(db, await resolveOwner(db, caller, query)),
  ),
];
