import { and, eq, exists, type SQL, sql } from 'drizzle-orm';
import type { Action, Assignee, BoardQuery, BoardScope, BoardView, Person } from '@shared/contracts/actions';
import type { List } from '@shared/contracts/responses';
import { inScope, ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { contains, isOneOf } from '../../platform/db/sql';
import { getRecommendationSummary, isAction, listSummaries } from '../recommendations/queries';
import { writeAdviceCsv } from '../recommendations/register';
import { recommendations } from '../recommendations/tables';
import { users } from '../users/tables';
import { inBoardView, orderOf, ownsActionIn } from './filters';

const MOST_CLIENTS_LISTED = 50;

export async function listActions(db: Db, caller: Caller, query: BoardQuery): Promise<List<Action>> {
  return (await listSummaries(db, await inBoardView(db, caller, query), orderOf(query), query)) as List<Action>;
}

/** A 404 unless every one of them is an action that the caller may reach. */
export async function requireActions(db: Db, caller: Caller, ids: readonly string[]): Promise<SQL | undefined> {
  const named = and(isOneOf(recommendations.id, ids), isAction, inScope(caller, recommendations.clientId));
  if ((await db.$count(recommendations, named)) < new Set(ids).size) throw notFound();
  return named;
}

export async function exportBoard(db: Db, caller: Caller, view: BoardView & { ids?: string[] }): Promise<string> {
  const shown = await inBoardView(db, caller, view);
  return writeAdviceCsv(db, view.ids ? await requireActions(db, caller, view.ids) : shown, orderOf(view));
}

export async function listBoardClients(
  db: Db,
  caller: Caller,
  { clientId, q }: Pick<BoardScope, 'clientId' | 'q'>,
): Promise<Person[]> {
  const actions = db
    .select({ id: recommendations.id })
    .from(recommendations)
    .where(and(eq(recommendations.clientId, users.id), eq(recommendations.status, 'approved')));
  return db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(
      and(
        eq(users.role, 'client'),
        await ofClientOrScope(db, caller, users.id, clientId),
        q ? contains(users.name, q) : undefined,
        exists(actions),
      ),
    )
    .orderBy(sql`lower(${users.name})`, users.id)
    .limit(MOST_CLIENTS_LISTED);
}

export const listBoardOwners = (db: Db, caller: Caller): Promise<Person[]> =>
  db.select({ id: users.id, name: users.name }).from(users).where(ownsActionIn(caller)).orderBy(users.name);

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
