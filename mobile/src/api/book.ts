import { bookRoutes as routes } from '@shared/contracts/book';
import { pagedQuery } from './core';

export const useSchemeHolders = pagedQuery(routes.schemeHolders);
