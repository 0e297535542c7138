import { userRoutes } from '@shared/contracts/users';
import { mutation, query } from './core';

export const useAccount = query(userRoutes.get);
export const useStaff = query(userRoutes.staff);
export const useTeams = query(userRoutes.teams);
export const useMailStatus = query(userRoutes.mailStatus);
export const useCreateAccount = mutation(userRoutes.create);
export const useUpdateAccount = mutation(userRoutes.update);
export const useSetInterests = mutation(userRoutes.setInterests);
