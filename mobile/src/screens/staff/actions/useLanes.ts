import type { ActionStatus } from '@shared/actions';
import type { BoardSummary } from '@shared/contracts/actions';
import { groupDigits } from '@shared/format';
import { useActions } from '../../../api/actions';
import { skip } from '../../../api/core';
import { ACTION_POLLING } from '../../../api/polling';
import type { Lane } from '../../../components/actions/Lanes';
import { useTeamScope } from '../../../hooks/useTeamScope';
import type { Board } from './useBoardView';

const PAGE_SIZE = 25;

const WHEN_EMPTY: Record<ActionStatus, string> = {
  not_started: 'Recommendations arrive here as clients approve them.',
  in_progress: 'Start an action, and it moves here.',
  done: 'Finished actions are kept here, latest first.',
  failed: 'Actions that could not be carried out are kept here.',
};

interface View {
  board: Board;
  summary: BoardSummary | undefined;
  isShown: boolean;
}

function useLane(status: ActionStatus, { board: { scope, filter, isNarrowed }, summary, isShown }: View): Lane {
  const query = { ...scope, actionStatus: status, filter, limit: PAGE_SIZE };
  const cards = useActions(isShown ? { query } : skip, { ...ACTION_POLLING, keepPrevious: true });
  const withScope = useTeamScope(WHEN_EMPTY[status]);
  const whenEmpty = status === 'not_started' ? withScope : WHEN_EMPTY[status];
  const total = summary?.lanes[filter ?? 'all'][status];
  return {
    status,
    cards,
    emptyText: isNarrowed ? 'Nothing in this lane matches.' : whenEmpty,
    ...(total && { count: groupDigits(total.count), amountInr: total.amountInr }),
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
