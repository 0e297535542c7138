import { targetRoutes } from '@shared/contracts/targets';
import { mutation, query } from './core';

export const useTarget = query(targetRoutes.get);
export const useSetTarget = mutation(targetRoutes.set);
export const useRemoveTarget = mutation(targetRoutes.remove);
