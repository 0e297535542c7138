import { recommendationRoutes as routes } from '@shared/contracts/recommendations';
import type { RequestOf } from '@shared/contracts/route';
import { download, type Prefetch, mutation, pagedQuery, query } from './core';
import { QUEUE_POLLING } from './polling';

export const useRecommendations = pagedQuery(routes.list);
export const useRecommendation = query(routes.get);
export const usePositions = query(routes.positions);
export const useRecommendationRegister = download(routes.register);

export const useAddRecommendation = mutation(routes.create);
export const useEditRecommendation = mutation(routes.update);
export const useDeleteRecommendation = mutation(routes.remove);
export const useApproveRecommendation = mutation(routes.approve);
export const useRejectRecommendation = mutation(routes.reject);

/** A client's own list. Its pages are long, so that a review session's actions arrive together. */
export const ownRecommendationsRequest = (
  status: 'pending' | 'decided' | 'approved',
): RequestOf<typeof routes.list> => ({
  query: { status, limit: 200 },
});

export const prefetchRecommendations: Prefetch = async (load) => {
  const [pending] = await Promise.all([
    load.pages(routes.list, ownRecommendationsRequest('pending')),
    load.pages(routes.list, ownRecommendationsRequest('decided')),
    load.pages(routes.list, ownRecommendationsRequest('approved')),
  ]);
  const funds = pending.items.filter(({ isFund }) => isFund);
  await Promise.all(funds.map(({ id }) => load.one(routes.positions, { params: { id } })));
};

export const usePendingRecommendationCount = (): number | undefined =>
  useRecommendations(ownRecommendationsRequest('pending'), QUEUE_POLLING).data?.items.length;
