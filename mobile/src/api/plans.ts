import { planRoutes as routes } from '@shared/contracts/plans';
import { mutation, query } from './core';

export const usePlan = query(routes.get);
export const usePlanOutlook = query(routes.outlook);

export const useAddPlan = mutation(routes.create);
export const usePreviewPlan = mutation(routes.preview);
export const useDecidePlan = mutation(routes.decide);
export const useDeletePlan = mutation(routes.remove);
