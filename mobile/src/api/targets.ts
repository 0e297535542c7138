import { type Target, targetRoutes } from '@shared/contracts/targets';
import type { Query } from '../lib/query';
import { useUser } from '../store/hooks';
import { mutation, query } from './core';

const useClientsTarget = query(targetRoutes.get);
export const useSetTarget = mutation(targetRoutes.set);
export const useRemoveTarget = mutation(targetRoutes.remove);

/** Staff name the client. */
export function useTarget(clientId?: string): Query<Target> {
  const ownId = useUser().id;
  return useClientsTarget({ params: { id: clientId ?? ownId } });
}
