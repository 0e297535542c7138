import { type ServiceRequest, serviceRequestRoutes } from '@shared/contracts/service-requests';
import { orListed, type Query } from '../lib/query';
import { useUser } from '../store/hooks';
import { QUEUE_POLLING } from './polling';
import { type FetchAhead, mutation, pagedQuery, query, skip } from './core';

export const useRequests = pagedQuery(serviceRequestRoutes.list);
export const useRequestCounts = query(serviceRequestRoutes.count);
export const useRaiseRequest = mutation(serviceRequestRoutes.create);
export const useMoveRequest = mutation(serviceRequestRoutes.move);

const useOneRequest = query(serviceRequestRoutes.get);

export function useRequest(id: string): Query<ServiceRequest> {
  return orListed(useOneRequest({ params: { id } }), useRequests(useUser().role === 'client' ? {} : skip), id);
}

export const useOpenRequestCount = (): number | undefined => useRequestCounts({}, QUEUE_POLLING).data?.open;

export const fetchRequestsAhead: FetchAhead = (load) => load.pages(serviceRequestRoutes.list);
