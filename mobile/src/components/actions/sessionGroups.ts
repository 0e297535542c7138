import { groupBy } from '@shared/collections';
import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { ListSection } from '../ui';
import { sessionLabel } from '../recommendations/wording';

/** Actions by their review session, latest first. An action with no session is placed by its own date. */
export function groupBySession<Item extends RecommendationSummary>(actions: readonly Item[]): ListSection<Item>[] {
  const groups = [...groupBy(actions, ({ sessionId }) => sessionId).values()].map((items) => {
    const { session, createdAt } = items[0]!;
    return { title: session ? sessionLabel(session) : 'Between sessions', at: session?.startsAt ?? createdAt, items };
  });
  return groups
    .sort((a, b) => b.at.localeCompare(a.at))
    .map(({ title, items }) => ({
      title,
      items,
      detail: `${items.filter(({ actionStatus }) => actionStatus === 'done').length} of ${items.length} done`,
    }));
}
