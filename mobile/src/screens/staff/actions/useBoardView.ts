import { type BoardScope, type BoardView, boardView } from '@shared/contracts/actions';
import { useNav } from '../../../routing';

/** The view lives in the URL, so that a reload or a link keeps it. */
export type BoardParams = { [Name in keyof BoardView | 'layout']?: string };

/** `all` is for the URL only, where no status means the open ones. */
export type TableStatus = NonNullable<BoardView['actionStatus']> | 'all';

export interface Board {
  scope: BoardScope;
  filter: BoardView['filter'];
  status: TableStatus;
  sort: BoardView['sort'];
  isNarrowed: boolean;
  change: (params: BoardParams) => void;
}

export function useBoardView(params: BoardParams, q: string): Board {
  const nav = useNav();
  // A mistyped link shows more, rather than nothing.
  const read = <Name extends keyof BoardView>(name: Name): BoardView[Name] =>
    boardView.shape[name].safeParse(params[name]).data as BoardView[Name];
  const scope = { clientId: read('clientId'), kind: read('kind'), ownerId: read('ownerId'), q: q || undefined };
  const filter = read('filter');
  return {
    scope,
    filter,
    status: params.actionStatus === 'all' ? 'all' : (read('actionStatus') ?? 'open'),
    sort: read('sort'),
    isNarrowed: [filter, ...Object.values(scope)].some(Boolean),
    change: nav.setParams,
  };
}

export const toTableView = ({ scope, filter, status, sort }: Board): BoardView => ({
  ...scope,
  filter,
  sort,
  actionStatus: status === 'all' ? undefined : status,
});
