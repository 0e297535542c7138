import { type ServiceRequest, serviceRequestRoutes } from '@shared/contracts/service-requests';
import { withListFallback, type Query } from '../lib/query';
import { useUser } from '../store/hooks';
import { type Prefetch, mutation, pagedQuery, query, skip } from './core';

export const useServiceRequests = pagedQuery(serviceRequestRoutes.list);
export const useServiceRequestCounts = query(serviceRequestRoutes.count);
export const useRaiseServiceRequest = mutation(serviceRequestRoutes.create);
export const useMoveServiceRequest = mutation(serviceRequestRoutes.move);

const useOneServiceRequest = query(serviceRequestRoutes.get);

export function useServiceRequest(id: string): Query<ServiceRequest> {
  return withListFallback(
    useOneServiceRequest({ params: { id } }),
    useServiceRequests(useUser().role === 'client' ? {} : skip),
    id,
  );
}

export const useOpenServiceRequestCount = (): number | undefined => useServiceRequestCounts({}).data?.open;

export const prefetchServiceRequests: Prefetch = (load) => load.pages(serviceRequestRoutes.list);
