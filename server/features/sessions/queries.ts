import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { List } from '@shared/contracts/responses';
import type { Session, SessionQuery } from '@shared/contracts/sessions';
import { isOpenSession, LONGEST_SESSION_MIN } from '@shared/sessions';
import { inScope, ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { pagingByTime } from '../../http/paging';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { hasFailedMail, latestMail } from '../../platform/mail/status';
import { clientProfiles, users } from '../users/tables';
import { sessionCounters, sessions } from './tables';

const advisors = alias(users, 'advisors');

/** Only the other session's time is given, since its client may be outside the reader's scope. */
const clash = sql<Session['clash']>`(
  select json_build_object(
    'startsAt', to_char(other.starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'durationMin', other.duration_min)
  from ${sessions} other join ${clientProfiles} theirs on theirs.user_id = other.client_id
  where ${sessions.status} in ('requested', 'scheduled') and other.status = 'scheduled' and other.id <> ${sessions.id}
    and theirs.advisor_id = ${advisors.id}
    and other.starts_at > ${sessions.startsAt} - ${LONGEST_SESSION_MIN} * interval '1 minute'
    and other.starts_at < ${sessions.startsAt} + ${sessions.durationMin} * interval '1 minute'
    and other.starts_at + other.duration_min * interval '1 minute' > ${sessions.startsAt}
  order by other.starts_at limit 1)`;

const emailStatus = sql<Session['emailStatus']>`case when ${sessions.startsAt} > now()
  then ${latestMail('status', 'session_to_client', sessions.id)} end`;

function selectSessions(db: Db, caller: Caller, where: SQL | undefined) {
  const forStaff = <Value>(field: SQL<Value>): SQL<Value | null> => (caller.role === 'client' ? sql`null` : field);
  return db
    .select({
      ...getTableColumns(sessions),
      note: sql<string | null>`coalesce(${sessions.advisorNote}, ${sessions.clientNote})`,
      clientName: users.name,
      advisorName: advisors.name,
      clash: forStaff(clash),
      emailStatus: forStaff(emailStatus),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.clientId))
    .innerJoin(clientProfiles, eq(clientProfiles.userId, sessions.clientId))
    .innerJoin(advisors, eq(advisors.id, clientProfiles.advisorId))
    .where(where);
}

const byId = (caller: Caller, id: string): SQL | undefined =>
  and(eq(sessions.id, id), inScope(caller, sessions.clientId));

export async function getSession(db: Db, caller: Caller, id: string): Promise<Session> {
  return found(await selectSessions(db, caller, byId(caller, id)));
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
    await selectSessions(db, caller, and(scope, status && eq(sessions.status, status), page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}

export function listUnreached(db: Db, caller: Caller): Promise<Session[]> {
  const where = and(inScope(caller, sessions.clientId), hasFailedMail(sessions.id), eq(emailStatus, 'failed'));
  return selectSessions(db, caller, where).orderBy(sessions.startsAt);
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
