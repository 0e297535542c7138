import { navDoubtRoutes } from '@shared/contracts/nav-doubts';
import { mutation, query } from './core';

export const useDoubtedFunds = query(navDoubtRoutes.list);
export const useJudgeLeap = mutation(navDoubtRoutes.judge);
export const useReopenLeap = mutation(navDoubtRoutes.reopen);
