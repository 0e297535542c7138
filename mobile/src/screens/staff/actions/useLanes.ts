import type { ActionStatus } from '@shared/actions';
import type { BoardFilter, BoardSummary } from '@shared/contracts/actions';
import { totalOf } from '@shared/decimal';
import { groupDigits } from '@shared/format';
import { useActions } from '../../../api/actions';
import { ACTION_POLLING } from '../../../api/polling';
import type { Lane } from '../../../components/actions/Lanes';
import { useTeamScope } from '../../../hooks/useTeamScope';

const PAGE_SIZE = 25;

const WHEN_EMPTY: Record<ActionStatus, string> = {
  not_started: 'Recommendations arrive here as clients approve them.',
  in_progress: 'Start an action, and it moves here.',
  done: 'Finished actions are kept here, latest first.',
  failed: 'Actions that could not be carried out are kept here.',
};

interface View {
  filter: BoardFilter;
  q: string;
  summary: BoardSummary | undefined;
}

/** A search is totalled from its cards, since the server keeps totals only for the filters. */
function totalOfMatches({ data, hasMore }: Lane['cards']): Pick<Lane, 'count' | 'amountInr'> {
  if (!data) return {};
  const count = groupDigits(data.items.length);
  if (hasMore) return { count: `${count}+` };
  return { count, amountInr: totalOf(data.items.map(({ amountInr }) => amountInr)) };
}

function useLane(status: ActionStatus, { filter, q, summary }: View): Lane {
  const query = { actionStatus: status, filter, q: q || undefined, limit: PAGE_SIZE };
  const cards = useActions({ query }, { ...ACTION_POLLING, keepPrevious: true });
  const withScope = useTeamScope(WHEN_EMPTY[status]);
  const whenEmpty = status === 'not_started' ? withScope : WHEN_EMPTY[status];
  const total = summary?.lanes[filter][status];
  return {
    status,
    cards,
    emptyText: q || filter !== 'all' ? 'Nothing in this lane matches.' : whenEmpty,
    ...(q ? totalOfMatches(cards) : total && { count: groupDigits(total.count), amountInr: total.amountInr }),
  };
}

export function useLanes(view: View): Record<ActionStatus, Lane> {
  return {
    not_started: useLane('not_started', view),
    in_progress: useLane('in_progress', view),
    done: useLane('done', view),
    failed: useLane('failed', view),
  };
}
