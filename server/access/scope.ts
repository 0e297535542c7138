/** The one check of whose records a caller may reach. Which operations a role has is in each route's contract. */
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { clientProfiles } from '../features/users/tables';
import type { Caller } from '../http/caller';
import { found, invalid } from '../http/errors';
import type { Db } from '../platform/db';

type Scoped = Pick<Caller, 'id' | 'role' | 'teamEmail'>;

/** The condition on `clientProfiles` for the clients in the caller's scope. */
export function profileInScope({ id, role, teamEmail }: Scoped): SQL {
  switch (role) {
    case 'client':
      return eq(clientProfiles.userId, id);
    case 'advisor':
      return eq(clientProfiles.advisorId, id);
    case 'execution':
      return sql`${clientProfiles.executionTeamEmail} = ${teamEmail}`;
    case 'scheduling':
      return sql`${clientProfiles.schedulingTeamEmail} = ${teamEmail}`;
    case 'admin':
      return sql`true`;
  }
}

/** The condition for rows whose client, in `clientId`, is in the caller's scope. */
export function inScope(caller: Scoped, clientId: PgColumn): SQL {
  if (caller.role === 'client') return eq(clientId, caller.id);
  if (caller.role === 'admin') return sql`true`;
  return sql`${clientId} in (select ${clientProfiles.userId} from ${clientProfiles} where ${profileInScope(caller)})`;
}

/** The client whom a request is about: the one that staff name, or the caller. A 404 if out of scope. */
export async function resolveClient(db: Db, caller: Scoped, clientId?: string): Promise<string> {
  if (caller.role === 'client' && (clientId ?? caller.id) === caller.id) return caller.id;
  if (!clientId) throw invalid({ clientId: 'Name the client.' });
  const rows = await db
    .select({ id: clientProfiles.userId })
    .from(clientProfiles)
    .where(and(eq(clientProfiles.userId, clientId), profileInScope(caller)));
  return found(rows).id;
}

/** For a queue: the rows of the named client, or of every client in scope where none is named. */
export async function ofClientOrScope(db: Db, caller: Scoped, column: PgColumn, clientId?: string): Promise<SQL> {
  return clientId ? eq(column, await resolveClient(db, caller, clientId)) : inScope(caller, column);
}
