import { fxRoutes } from '@shared/contracts/fx';
import { mutation, query } from './core';

export const useFxRates = query(fxRoutes.list);
export const useSetFxRate = mutation(fxRoutes.set);
export const useDeleteFxRate = mutation(fxRoutes.remove);
