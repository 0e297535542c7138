import { and, eq, getTableColumns, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { List } from '@shared/contracts/responses';
import { id, text } from '@shared/contracts/fields';
import type { UserProfile } from '@shared/contracts/users';
import type { Role } from '@shared/roles';
import { profileInScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { type PageRequest, paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { contains } from '../../platform/db/sql';
import { latestMail } from '../../platform/mail/status';
import { userColumns } from '../auth/queries';
import { clientProfiles, users } from './tables';

const advisors = alias(users, 'advisors');
const sortName = sql<string>`lower(${users.name})`;

const { userId, ...profileColumns } = getTableColumns(clientProfiles);

export const invitationColumns = {
  invitationStatus: sql<UserProfile['invitationStatus']>`case
    when ${users.passwordHash} is not null or ${users.disabled} then null
    when ${users.invitedAt} is null then 'waiting'
    else coalesce(${latestMail('status', 'invitation', users.id)}, 'sent') end`,
  invitationError: latestMail('lastError', 'invitation', users.id),
};

function selectUserProfiles(db: Db, where: SQL | undefined) {
  return db
    .select({ ...userColumns, ...profileColumns, ...invitationColumns, advisorName: advisors.name, sortName })
    .from(users)
    .leftJoin(clientProfiles, eq(userId, users.id))
    .leftJoin(advisors, eq(advisors.id, clientProfiles.advisorId))
    .where(where);
}

const clientInScope = (caller: Caller): SQL | undefined => and(eq(users.role, 'client'), profileInScope(caller));

export async function getUserProfile(db: Db, id: string): Promise<UserProfile> {
  return found(await selectUserProfiles(db, eq(users.id, id)));
}

export async function getClient(db: Db, caller: Caller, id: string): Promise<UserProfile> {
  return found(await selectUserProfiles(db, and(eq(users.id, id), clientInScope(caller))));
}

export function listStaff(db: Db, role: Role | undefined): Promise<UserProfile[]> {
  return selectUserProfiles(db, role ? eq(users.role, role) : ne(users.role, 'client')).orderBy(sortName);
}

export const listUnreached = (db: Db): Promise<UserProfile[]> =>
  selectUserProfiles(db, and(isNull(users.passwordHash), eq(invitationColumns.invitationStatus, 'failed'))).orderBy(
    sortName,
  );

export async function listClients(
  db: Db,
  caller: Caller,
  query: PageRequest & { q?: string },
): Promise<List<UserProfile>> {
  const page = paging<{ sortName: string; id: string }>(query, 'asc', [
    [sortName, text(1, 400), (row) => row.sortName],
    [users.id, id, (row) => row.id],
  ]);
  const matching = query.q ? contains(users.name, query.q) : undefined;
  return page.toList(
    await selectUserProfiles(db, and(clientInScope(caller), matching, page.after))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  );
}
