import { and, countDistinct, inArray, sql } from 'drizzle-orm';
import { ACTION_STATUSES, type ActionStatus, OPEN_STATUSES } from '@shared/actions';
import {
  BOARD_FILTERS,
  type BoardFilter,
  type BoardScope,
  type BoardSummary,
  type Total,
} from '@shared/contracts/actions';
import { totalOf } from '@shared/decimal';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { recommendations } from '../recommendations/tables';
import { FILTERS, inBoardScope } from './filters';

const add = (totals: Total[]): Total => ({
  count: totals.reduce((count, total) => count + total.count, 0),
  amountInr: totalOf(totals.map((total) => total.amountInr)),
});

const byKey = <Key extends string, Value>(keys: readonly Key[], valueOf: (key: Key) => Value): Record<Key, Value> =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;

/** With no search it reads only the index `actions_totals`, which therefore has every column that a filter tests. */
export async function summarizeBoard(db: Db, caller: Caller, scope: BoardScope): Promise<BoardSummary> {
  const { actionStatus, amountInr, clientId } = recommendations;
  const onBoard = await inBoardScope(db, caller, scope);
  const passes = byKey(BOARD_FILTERS, (filter) => sql<boolean | null>`${FILTERS[filter](caller)}`.as(`is_${filter}`));
  const [groups, open] = await Promise.all([
    db
      .select({
        ...passes,
        actionStatus,
        count: sql<number>`count(*)::int`,
        amountInr: sql<string>`coalesce(sum(${amountInr}), 0)`,
      })
      .from(recommendations)
      .where(onBoard)
      .groupBy(actionStatus, ...Object.values(passes)),
    db
      .select({ clients: countDistinct(clientId) })
      .from(recommendations)
      .where(and(onBoard, inArray(actionStatus, OPEN_STATUSES))),
  ]);
  const totalIn = (filter: BoardFilter, lane: ActionStatus): Total =>
    add(groups.filter((group) => group[filter] && group.actionStatus === lane));

  return {
    open: { ...add(OPEN_STATUSES.map((lane) => totalIn('all', lane))), ...only(open) },
    lanes: byKey(BOARD_FILTERS, (filter) => byKey(ACTION_STATUSES, (lane) => totalIn(filter, lane))),
  };
}
