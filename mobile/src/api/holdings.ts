import { holdingRoutes } from '@shared/contracts/holdings';
import { navPointRoutes } from '@shared/contracts/nav-points';
import { mutation, pagedQuery, query } from './core';

export const useHoldings = query(holdingRoutes.list);
export const useHolding = query(holdingRoutes.get);
export const useAddHolding = mutation(holdingRoutes.create);
export const useUpdateHolding = mutation(holdingRoutes.update);
export const useDeleteHolding = mutation(holdingRoutes.remove);

export const useNavPoints = pagedQuery(navPointRoutes.list);
export const useAddNavPoints = mutation(navPointRoutes.add);
export const useUpdateNavPoint = mutation(navPointRoutes.update);
export const useDeleteNavPoint = mutation(navPointRoutes.remove);
