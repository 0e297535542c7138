import { recommendationRoutes as routes } from '@shared/contracts/recommendations';
import type { RequestOf } from '@shared/contracts/route';
import { download, type FetchAhead, mutation, pagedQuery, query } from './core';
import { QUEUE_POLLING } from './polling';

export const useRecommendations = pagedQuery(routes.list);
export const useRecommendation = query(routes.get);
export const usePositions = query(routes.positions);
export const useAdviceRegister = download(routes.register);

export const useAddRecommendation = mutation(routes.create);
export const useEditRecommendation = mutation(routes.update);
export const useDeleteRecommendation = mutation(routes.remove);
export const useApprove = mutation(routes.approve);
export const useReject = mutation(routes.reject);

/** A client's own list. Its pages are long, so that a review session's actions arrive together. */
export const ownAdvice = (status: 'pending' | 'decided' | 'approved'): RequestOf<typeof routes.list> => ({
  query: { status, limit: 200 },
});

export const fetchAdviceAhead: FetchAhead = async (load) => {
  const [pending] = await Promise.all([
    load.pages(routes.list, ownAdvice('pending')),
    load.pages(routes.list, ownAdvice('decided')),
    load.pages(routes.list, ownAdvice('approved')),
  ]);
  const funds = pending.items.filter(({ isFund }) => isFund);
  await Promise.all(funds.map(({ id }) => load.one(routes.positions, { params: { id } })));
};

export const usePendingCount = (): number | undefined =>
  useRecommendations(ownAdvice('pending'), QUEUE_POLLING).data?.items.length;
