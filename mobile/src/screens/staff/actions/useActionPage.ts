import type { Action } from '@shared/contracts/actions';
import type { Recommendation } from '@shared/contracts/recommendations';
import { useRecommendation } from '../../../api/recommendations';
import { ACTION_POLLING } from '../../../api/polling';
import { NOT_FOUND } from '../../../lib/errors';
import type { Query } from '../../../lib/query';

export type ActionWithHistory = Recommendation & Action;

/** One action, kept current. Advice that is not approved is no action, and so is not found. */
export function useActionPage(id: string): Query<ActionWithHistory> {
  const query = useRecommendation({ params: { id } }, ACTION_POLLING);
  if (query.data?.actionStatus === null) return { ...query, data: undefined, error: NOT_FOUND };
  return query as Query<ActionWithHistory>;
}
