import { and, count, eq, isNotNull, min, sql } from 'drizzle-orm';
import type { Dashboard } from '@shared/contracts/dashboard';
import { isUpcoming } from '@shared/sessions';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { plans } from '../plans/tables';
import { recommendations } from '../recommendations/tables';
import { listReports } from '../reports/queries';
import { sessions } from '../sessions/tables';
import { todos } from '../todos/tables';

export async function countRecommendations(
  db: Db,
  clientId: string,
): Promise<Pick<Dashboard, 'pendingRecommendations' | 'actions'>> {
  const { status, actionStatus } = recommendations;
  const groups = await db
    .select({ status, actionStatus, count: count() })
    .from(recommendations)
    .where(eq(recommendations.clientId, clientId))
    .groupBy(status, actionStatus);
  const actions = { not_started: 0, in_progress: 0, done: 0, failed: 0 };
  for (const group of groups) if (group.actionStatus) actions[group.actionStatus] += group.count;
  return { pendingRecommendations: groups.find((group) => group.status === 'pending')?.count ?? 0, actions };
}

export function listToDecide(db: Db, clientId: string): Promise<Dashboard['toDecide']> {
  const id = sql<string>`coalesce(${plans.id}, ${recommendations.id})`;
  const title = sql<string>`coalesce(${plans.title}, ${recommendations.title})`;
  return db
    .select({ id, title, steps: sql<number | null>`nullif(count(${plans.id}), 0)::int` })
    .from(recommendations)
    .leftJoin(plans, eq(plans.id, recommendations.planId))
    .where(and(eq(recommendations.clientId, clientId), eq(recommendations.status, 'pending')))
    .groupBy(id, title)
    .orderBy(min(recommendations.createdAt), id);
}

export async function listWaitingOnClient(db: Db, clientId: string): Promise<Dashboard['waitingOnClient']> {
  const rows = await db
    .select()
    .from(recommendations)
    .where(and(eq(recommendations.clientId, clientId), isNotNull(recommendations.waitingSince)))
    .orderBy(recommendations.waitingSince);
  return rows.map((row) => ({ ...row, note: row.waitingNote!, by: row.waitingBy!, since: row.waitingSince! }));
}

export async function summarizeTodos(db: Db, clientId: string): Promise<Pick<Dashboard, 'openTodos' | 'nextTodoDate'>> {
  const open = and(eq(todos.clientId, clientId), eq(todos.done, false));
  return only(
    await db
      .select({ openTodos: count(), nextTodoDate: min(todos.dueDate) })
      .from(todos)
      .where(open),
  );
}

export async function findNextSession(db: Db, clientId: string): Promise<Dashboard['nextSession']> {
  const all = await db.select().from(sessions).where(eq(sessions.clientId, clientId)).orderBy(sessions.startsAt);
  const upcoming = all.filter((session) => isUpcoming(session, Date.now()));
  for (const status of ['scheduled', 'requested'] as const) {
    const next = upcoming.find((session) => session.status === status);
    if (next) return { ...next, status };
  }
  return null;
}

export async function findLatestReport(db: Db, clientId: string): Promise<Dashboard['latestReport']> {
  const [latest] = await listReports(db, clientId);
  return latest ?? null;
}
