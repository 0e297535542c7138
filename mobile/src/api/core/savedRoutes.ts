import { articleRoutes } from '@shared/contracts/articles';
import { capitalGainsRoutes } from '@shared/contracts/capital-gains';
import { contactRoutes } from '@shared/contracts/contacts';
import { dashboardRoutes } from '@shared/contracts/dashboard';
import { holderRoutes } from '@shared/contracts/holders';
import { holdingRoutes } from '@shared/contracts/holdings';
import { planRoutes } from '@shared/contracts/plans';
import { portfolioRoutes } from '@shared/contracts/portfolio';
import { recommendationRoutes } from '@shared/contracts/recommendations';
import { reportRoutes } from '@shared/contracts/reports';
import type { Route } from '@shared/contracts/route';
import { serviceRequestRoutes } from '@shared/contracts/service-requests';
import { sessionRoutes } from '@shared/contracts/sessions';
import { sipRoutes } from '@shared/contracts/sips';
import { todoRoutes } from '@shared/contracts/todos';
import type { User } from '@shared/contracts/users';

/** The reads that a client's device keeps between launches. Any other read lasts only while the app is open. */
const SAVED_ROUTES = new Set<Route>([
  articleRoutes.get,
  articleRoutes.list,
  capitalGainsRoutes.get,
  capitalGainsRoutes.redemption,
  contactRoutes.list,
  dashboardRoutes.get,
  holderRoutes.list,
  holdingRoutes.get,
  holdingRoutes.list,
  planRoutes.get,
  portfolioRoutes.benchmark,
  portfolioRoutes.fundPerformance,
  portfolioRoutes.fundTransactions,
  portfolioRoutes.performance,
  recommendationRoutes.get,
  recommendationRoutes.list,
  recommendationRoutes.positions,
  reportRoutes.get,
  reportRoutes.list,
  serviceRequestRoutes.get,
  serviceRequestRoutes.list,
  sessionRoutes.get,
  sessionRoutes.list,
  sipRoutes.list,
  todoRoutes.list,
]);

/** Staff read other people's records, and may lose the right to while their device is away. So theirs keeps none. */
export const savesRecords = ({ role }: Pick<User, 'role'>): boolean => role === 'client';

export const isSavedFor = (user: User, route: Route): boolean => savesRecords(user) && SAVED_ROUTES.has(route);
