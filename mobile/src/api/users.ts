import { userRoutes } from '@shared/contracts/users';
import { mutation, query } from './core';

export const useUserById = query(userRoutes.get);
export const useStaff = query(userRoutes.staff);
export const useTeams = query(userRoutes.teams);
export const useMailStatus = query(userRoutes.mailStatus);
export const useCreateUser = mutation(userRoutes.create);
export const useUpdateUser = mutation(userRoutes.update);
export const useSetInterests = mutation(userRoutes.setInterests);
export const useUnreachedUsers = query(userRoutes.unreached);
export const useInviteUser = mutation(userRoutes.invite);
export const useUninvited = query(userRoutes.uninvited);
export const useInviteAll = mutation(userRoutes.inviteAll);
