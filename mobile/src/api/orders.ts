import { orderRoutes as routes } from '@shared/contracts/orders';
import { query } from './core';

export const useHeldFunds = query(routes.funds);
