import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';
import { isOpen, OPEN_STATUSES, overdueBefore } from '@shared/actions';
import type { Action, Assignee, BoardFilter, BoardQuery } from '@shared/contracts/actions';
import type { List } from '@shared/contracts/responses';
import { fromIndianTime, today } from '@shared/dates';
import { ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { contains } from '../../platform/db/sql';
import { hasFailed } from '../../platform/mail/status';
import { getRecommendationSummary, isAction, type Order, listSummaries } from '../recommendations/queries';
import { recommendations } from '../recommendations/tables';
import { users } from '../users/tables';

export const FILTERS: Record<BoardFilter, (caller: Caller) => SQL | undefined> = {
  all: () => sql`true::boolean`,
  mine: (caller) => eq(recommendations.ownerId, caller.id),
  email_failed: () => hasFailed(recommendations.emailId),
  overdue: () =>
    and(
      inArray(recommendations.actionStatus, OPEN_STATUSES),
      lt(recommendations.decidedAt, fromIndianTime(overdueBefore(today()), '00:00')),
    ),
};

/** One or two letters match only at the start of a word, which is all that a trigram index can find of them. */
const matching = (q: string): SQL => contains(recommendations.searchText, q.length < 3 ? ` ${q}` : q);

export async function listActions(db: Db, caller: Caller, query: BoardQuery): Promise<List<Action>> {
  const { actionStatus, filter = 'all', q } = query;
  const where = and(
    await ofClientOrScope(db, caller, recommendations.clientId, query.clientId),
    actionStatus ? eq(recommendations.actionStatus, actionStatus) : isAction,
    FILTERS[filter](caller),
    q ? matching(q) : undefined,
  );
  // The closed lanes only ever grow, so their oldest cards are the least wanted.
  const order: Order = actionStatus && !isOpen(actionStatus) ? ['closedAt', 'desc'] : ['decidedAt', 'asc'];
  return (await listSummaries(db, where, order, query)) as List<Action>;
}

export async function getAction(db: Db, caller: Caller, id: string): Promise<Action> {
  const summary = await getRecommendationSummary(db, caller, id);
  if (!summary.actionStatus) throw notFound();
  return summary as Action;
}

export function listAssignees(db: Db, clientId: string): Promise<Assignee[]> {
  return db
    .select({ id: users.id, name: users.name, role: users.role })
    .from(users)
    .where(sql`${users.id} in (select action_assignees(${clientId}))`)
    .orderBy(sql`${users.role} desc`, users.name);
}
