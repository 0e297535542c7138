import { userRoutes } from '@shared/contracts/users';
import { pagedQuery, query } from './core';

export const useClients = pagedQuery(userRoutes.clients);
export const useClient = query(userRoutes.client);
