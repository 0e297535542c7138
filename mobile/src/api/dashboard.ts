import { dashboardRoutes } from '@shared/contracts/dashboard';
import { type Prefetch, query } from './core';

export const useDashboard = query(dashboardRoutes.get);

export const prefetchDashboard: Prefetch = (load) => load.one(dashboardRoutes.get);
