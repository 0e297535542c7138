import { dashboardRoutes } from '@shared/contracts/dashboard';
import { type FetchAhead, query } from './core';

export const useDashboard = query(dashboardRoutes.get);

export const fetchDashboardAhead: FetchAhead = (load) => load.one(dashboardRoutes.get);
