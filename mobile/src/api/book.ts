import { bookRoutes as routes } from '@shared/contracts/book';
import { pagedQuery, query } from './core';

export const useBook = pagedQuery(routes.list);
export const useAttention = query(routes.attention);
export const useAdvisorTotals = query(routes.advisors);
export const useSchemeHolders = pagedQuery(routes.schemeHolders);
