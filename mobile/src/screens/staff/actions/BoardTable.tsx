import type { Action } from '@shared/contracts/actions';
import SearchX from 'lucide-react-native/icons/search-x';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import type { ReactElement } from 'react';
import { useActions } from '../../../api/actions';
import { ACTION_POLLING } from '../../../api/polling';
import { listActionColumns } from '../../../components/actions/actionColumns';
import { Stack, Table, useSelection } from '../../../components/ui';
import { useTeamScope } from '../../../hooks/useTeamScope';
import { useNav } from '../../../routing';
import { useUser } from '../../../store/hooks';
import { space } from '../../../theme';
import { BulkBar } from './BulkBar';
import type { ActionCommands } from './useActionCommands';
import { type Board, toTableView } from './useBoardView';

const PAGE_SIZE = 100;

const idOf = ({ id }: Action): string => id;

/** Mount it afresh for each view, which starts it at the top with nothing ticked. */
export function BoardTable({ board, commands }: { board: Board; commands: ActionCommands }): ReactElement {
  const nav = useNav();
  const user = useUser();
  const view = toTableView(board);
  const query = useActions({ query: { ...view, limit: PAGE_SIZE } }, ACTION_POLLING);
  const selection = useSelection(query.data?.items ?? [], idOf);
  const whenEmpty = useTeamScope('Recommendations arrive here as clients approve them.');
  const sort = board.sort ?? (board.status === 'done' || board.status === 'failed' ? undefined : 'oldest');
  const onSort = (): void => board.change({ sort: sort === 'oldest' ? 'newest' : 'oldest' });

  return (
    <Stack grow gap="sm" style={{ marginTop: -space.sm, marginBottom: -space.md }}>
      <Table
        label="Actions"
        query={query}
        columns={listActionColumns(user.id, { onConfirm: commands.confirmTrade, onResend: commands.resend })}
        keyOf={idOf}
        nameOf={({ title, clientName }) => `${title}, ${clientName}`}
        onOpen={({ id }) => nav.go('Action', { id })}
        selection={selection}
        sort={{ key: sort && 'age', direction: sort === 'newest' ? 'asc' : 'desc', onSort }}
        empty={
          board.isNarrowed
            ? {
                icon: SearchX,
                tone: 'neutral',
                title: 'Nothing matches',
                message: 'Try fewer words, or another filter.',
              }
            : { icon: SquareKanban, tone: 'neutral', title: 'No actions here', message: whenEmpty }
        }
      />
      <BulkBar selection={selection} view={view} />
    </Stack>
  );
}
