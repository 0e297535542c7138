import type { RecommendationSummary } from '@shared/contracts/recommendations';

type Step = Pick<RecommendationSummary, 'planId' | 'planStep' | 'status'>;

export const listStepsOf = <Item extends Step>(planId: string, items: readonly Item[]): Item[] =>
  items.filter((item) => item.planId === planId).sort((a, b) => a.planStep! - b.planStep!);

/** A plan that waits is one decision, so it stands in a list once. */
export const foldWaitingPlans = <Item extends Step>(items: readonly Item[]): Item[] =>
  items.filter(
    (item, at) =>
      item.planId === null ||
      item.status !== 'pending' ||
      items.findIndex(({ planId }) => planId === item.planId) === at,
  );
