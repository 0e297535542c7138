import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { List } from '@shared/contracts/responses';
import type { Session, SessionQuery } from '@shared/contracts/sessions';
import { isOpenSession } from '@shared/sessions';
import { inScope, ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { pagingByTime } from '../../http/paging';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { users } from '../users/tables';
import { sessionCounters, sessions } from './tables';

function selectSessions(db: Db, where: SQL | undefined) {
  return db
    .select({ ...getTableColumns(sessions), clientName: users.name })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.clientId))
    .where(where);
}

const byId = (caller: Caller, id: string): SQL | undefined =>
  and(eq(sessions.id, id), inScope(caller, sessions.clientId));

export async function getSession(db: Db, caller: Caller, id: string): Promise<Session> {
  return found(await selectSessions(db, byId(caller, id)));
}

export async function lockSession(db: Db, caller: Caller, id: string): Promise<typeof sessions.$inferSelect> {
  return found(await db.select().from(sessions).where(byId(caller, id)).for('update'));
}

/** A 404 unless the session is this client's. It cannot be deleted until the caller's transaction ends. */
export async function holdSession(db: Db, clientId: string, id: string): Promise<void> {
  const own = and(eq(sessions.id, id), eq(sessions.clientId, clientId));
  found(await db.select({ id: sessions.id }).from(sessions).where(own).for('key share'));
}

export async function listSessions(db: Db, caller: Caller, query: SessionQuery): Promise<List<Session>> {
  const { status } = query;
  const page = pagingByTime(query, status && isOpenSession(status) ? 'asc' : 'desc', sessions, 'startsAt');
  const scope = await ofClientOrScope(db, caller, sessions.clientId, query.clientId);
  return page.toList(
    await selectSessions(db, and(scope, status && eq(sessions.status, status), page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export const countRequested = (db: Db, caller: Caller): Promise<number> =>
  db.$count(sessions, and(eq(sessions.status, 'requested'), inScope(caller, sessions.clientId)));

export async function takeNextNumber(db: Db, clientId: string): Promise<number> {
  const counter = await db
    .insert(sessionCounters)
    .values({ clientId, lastNumber: 1 })
    .onConflictDoUpdate({
      target: sessionCounters.clientId,
      set: { lastNumber: sql`${sessionCounters.lastNumber} + 1` },
    })
    .returning();
  return only(counter).lastNumber;
}
