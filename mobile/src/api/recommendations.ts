import { bulkAdviceRoutes } from '@shared/contracts/bulk-advice';
import { recommendationRoutes as routes } from '@shared/contracts/recommendations';
import type { RequestOf } from '@shared/contracts/route';
import { download, type Prefetch, mutation, pagedQuery, query } from './core';

export const useRecommendations = pagedQuery(routes.list);
export const useRecommendation = query(routes.get);
export const usePositions = query(routes.positions);
export const useRecommendationOutlook = query(routes.outlook);
export const useRecommendationRegister = download(routes.register);

export const useAddRecommendation = mutation(routes.create);
export const useEditRecommendation = mutation(routes.update);
export const useDeleteRecommendation = mutation(routes.remove);
export const useApproveRecommendation = mutation(routes.approve);
export const useRejectRecommendation = mutation(routes.reject);
export const useWithdrawAction = mutation(routes.withdraw);
export const usePreviewBulkAdvice = mutation(bulkAdviceRoutes.preview);
export const useSendBulkAdvice = mutation(bulkAdviceRoutes.send);

/** A client's own list. Its pages are long, so that a review session's actions arrive together. */
export const ownRecommendationsRequest = (
  status: 'pending' | 'decided' | 'approved',
): RequestOf<typeof routes.list> => ({
  query: { status, limit: 200 },
});

export const prefetchRecommendations =
  (...statuses: Parameters<typeof ownRecommendationsRequest>[0][]): Prefetch =>
  (load) =>
    Promise.all(statuses.map((status) => load.pages(routes.list, ownRecommendationsRequest(status))));

/** A plan counts once, since it is one decision. */
export function usePendingRecommendationCount(): number | undefined {
  const items = useRecommendations(ownRecommendationsRequest('pending')).data?.items;
  return items && new Set(items.map(({ id, planId }) => planId ?? id)).size;
}
