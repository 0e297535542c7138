import { ACTION_LABELS, ACTION_STATUSES, type ActionStatus, OPEN_STATUSES } from '@shared/actions';
import type { BoardFilter, BoardSummary, Person, Total } from '@shared/contracts/actions';
import { totalOf } from '@shared/decimal';
import { ORDER_LABELS } from '@shared/orders';
import { type ReactElement, useState } from 'react';
import { useBoardClients, useBoardOwners } from '../../../api/actions';
import { skip } from '../../../api/core';
import { ActionFilters } from '../../../components/actions/ActionFilters';
import { FilterChip, type Option, optionsOf } from '../../../components/forms';
import { useUser } from '../../../store/hooks';
import type { Board, TableStatus } from './useBoardView';

export const STATUS_LABELS: Record<TableStatus, string> = { open: 'Open', ...ACTION_LABELS, all: 'All' };
const KINDS = optionsOf({ ...ORDER_LABELS, none: 'Advice with no order' });

const optionOf = ({ id, name }: Person): Option => ({ value: id, label: name });

const lanesOf = (status: TableStatus): readonly ActionStatus[] =>
  status === 'all' ? ACTION_STATUSES : status === 'open' ? OPEN_STATUSES : [status];

export function totalIn(summary: BoardSummary, status: TableStatus, filter: BoardFilter = 'all'): Total {
  const totals = lanesOf(status).map((lane) => summary.lanes[filter][lane]);
  return {
    count: totals.reduce((all, { count }) => all + count, 0),
    amountInr: totalOf(totals.map(({ amountInr }) => amountInr)),
  };
}

function ClientFilter({ board: { scope, change } }: { board: Board }): ReactElement {
  const { clientId } = scope;
  // Undefined until the list is first opened.
  const [q, setQ] = useState<string>();
  const found = useBoardClients(q === undefined ? skip : { query: { q } }, { keepPrevious: true });
  const chosen = useBoardClients(clientId ? { query: { clientId } } : skip);
  return (
    <FilterChip
      label="Client"
      anyLabel="Any client"
      options={found.data?.items.map(optionOf) ?? []}
      isLoading={found.isFetching}
      onSearch={setQ}
      value={clientId}
      valueLabel={chosen.data?.items[0]?.name}
      onChange={(id) => change({ clientId: id })}
    />
  );
}

function OwnerFilter({ board: { scope, change } }: { board: Board }): ReactElement {
  const user = useUser();
  const [wasOpened, setWasOpened] = useState(false);
  const isColleague = ![undefined, 'none', user.id].includes(scope.ownerId);
  const owners = useBoardOwners(wasOpened || isColleague ? {} : skip);
  const others = owners.data?.items.filter(({ id }) => id !== user.id) ?? [];
  return (
    <FilterChip
      label="Owner"
      anyLabel="Anyone"
      options={[{ value: user.id, label: 'You' }, { value: 'none', label: 'Unclaimed' }, ...others.map(optionOf)]}
      onOpen={() => setWasOpened(true)}
      value={scope.ownerId}
      onChange={(ownerId) => change({ ownerId })}
    />
  );
}

interface BoardFiltersProps {
  board: Board;
  summary: BoardSummary | undefined;
  /** Lanes show every status at once. */
  hasStatus: boolean;
}

export function BoardFilters({ board, summary, hasStatus }: BoardFiltersProps): ReactElement {
  const { scope, filter, status, change } = board;
  // A chip counts its cards whatever their status, so choosing it widens a status that would hide some.
  const countOf = (counted: BoardFilter): number | undefined => summary && totalIn(summary, 'all', counted).count;
  function chooseFilter(chosen: BoardFilter | undefined): void {
    if (!hasStatus) return change({ filter: chosen });
    const isSomeClosed = chosen && summary && totalIn(summary, 'open', chosen).count < countOf(chosen)!;
    change({ filter: chosen, actionStatus: isSomeClosed ? 'all' : undefined });
  }
  return (
    <>
      {hasStatus && (
        <FilterChip
          label="Status"
          options={optionsOf(STATUS_LABELS)}
          value={status}
          valueLabel={STATUS_LABELS[status].toLowerCase()}
          onChange={(actionStatus) => change({ actionStatus, sort: undefined })}
        />
      )}
      <ClientFilter board={board} />
      <FilterChip
        label="Kind"
        anyLabel="Any kind"
        options={KINDS}
        value={scope.kind}
        onChange={(kind) => change({ kind })}
      />
      <OwnerFilter board={board} />
      <ActionFilters countOf={countOf} value={filter} onChange={chooseFilter} />
    </>
  );
}
