import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { User } from '@shared/contracts/users';
import { found } from '../../http/errors';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';

const { passwordHash, ...openColumns } = getTableColumns(users);

/** A user's row without the password's hash. */
export const userColumns = { ...openColumns, hasPassword: sql<boolean>`${passwordHash} is not null` };

export async function getUser(db: Db, id: string): Promise<User> {
  return found(await db.select(userColumns).from(users).where(eq(users.id, id)));
}
