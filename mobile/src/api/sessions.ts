import { type Session, sessionRoutes } from '@shared/contracts/sessions';
import { withListFallback, type Query } from '../lib/query';
import { useUser } from '../store/hooks';
import { type Prefetch, mutation, pagedQuery, query, skip } from './core';

export const useSessions = pagedQuery(sessionRoutes.list);
export const useUnreachedSessions = query(sessionRoutes.unreached);
export const useResendSessionNews = mutation(sessionRoutes.resend);
export const useRequestSession = mutation(sessionRoutes.request);
export const useCreateSession = mutation(sessionRoutes.create);
export const useUpdateSession = mutation(sessionRoutes.update);
export const useDeleteSession = mutation(sessionRoutes.remove);

const useOneSession = query(sessionRoutes.get);
const useSessionCount = query(sessionRoutes.count);

export function useSession(id: string): Query<Session> {
  return withListFallback(useOneSession({ params: { id } }), useSessions(useUser().role === 'client' ? {} : skip), id);
}

export const useRequestedSessionCount = (): number | undefined => useSessionCount({}).data?.requested;

export const prefetchSessions: Prefetch = (load) => load.pages(sessionRoutes.list);
