import { newsRoutes as routes } from '@shared/contracts/news';
import { recommendationRoutes } from '@shared/contracts/recommendations';
import { mutation, query } from './core';

export const useNewsSetting = query(routes.getSetting);
export const useSetNewsSetting = mutation(routes.setSetting);
export const useRemindClient = mutation(recommendationRoutes.remind);
