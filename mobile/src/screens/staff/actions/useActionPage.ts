import type { Action } from '@shared/contracts/actions';
import type { Recommendation } from '@shared/contracts/recommendations';
import { useRecommendation } from '../../../api/recommendations';
import { ACTION_POLLING } from '../../../api/polling';
import { NOT_FOUND } from '../../../lib/errors';
import type { Query } from '../../../lib/query';

export type ActionWithHistory = Recommendation & Action;

/** Polls one action. A recommendation that is not approved has no action, and is reported as not found. */
export function useActionPage(id: string): Query<ActionWithHistory> {
  const query = useRecommendation({ params: { id } }, ACTION_POLLING);
  if (query.data?.actionStatus === null) return { ...query, data: undefined, error: NOT_FOUND };
  return query as Query<ActionWithHistory>;
}
