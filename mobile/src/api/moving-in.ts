import { movingInRoutes } from '@shared/contracts/moving-in';
import { mutation, query, upload } from './core';

export const useWaitingNewcomers = query(movingInRoutes.investors);
export const useReadClientList = upload(movingInRoutes.readList);
export const useCreateClients = mutation(movingInRoutes.create);
