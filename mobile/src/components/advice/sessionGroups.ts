import type { RecommendationSummary } from '@shared/contracts/recommendations';
import type { ListSection } from '../ui';
import { sessionLabel } from './wording';

/** Actions by their review session, latest first. Advice from outside any session takes its place by date. */
export function bySession<Item extends RecommendationSummary>(actions: readonly Item[]): ListSection<Item>[] {
  const groups = new Map<string | null, { title: string; at: string; items: Item[] }>();
  for (const action of actions) {
    const { sessionId, session, createdAt } = action;
    const title = session ? sessionLabel(session) : 'Between sessions';
    const group = groups.get(sessionId) ?? { title, at: session?.startsAt ?? createdAt, items: [] };
    group.items.push(action);
    groups.set(sessionId, group);
  }
  return [...groups.values()]
    .sort((a, b) => b.at.localeCompare(a.at))
    .map(({ title, items }) => ({
      title,
      items,
      detail: `${items.filter(({ actionStatus }) => actionStatus === 'done').length} of ${items.length} done`,
    }));
}
