import { and, eq, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { type Claimant, limitGuesses } from './limits';
import { passwordMatches } from './passwords';

type Credential = Pick<typeof users.$inferSelect, 'id' | 'passwordHash'>;

export const isActiveUser = (email: string): SQL | undefined => and(eq(users.email, email), eq(users.disabled, false));

export function tryPassword(db: Db, claimant: Claimant, password: string): Promise<Credential | undefined> {
  return limitGuesses(db, 'password', claimant, async () => {
    const [user] = await db.select().from(users).where(isActiveUser(claimant.email));
    return (await passwordMatches(user?.passwordHash, password)) ? user : undefined;
  });
}

/** Whether the password that was just checked still stands. It then cannot change until the transaction ends. */
export async function isStillCurrent(db: Db, { id, passwordHash }: Credential): Promise<boolean> {
  const [user] = await db.select({ passwordHash: users.passwordHash }).from(users).where(eq(users.id, id)).for('share');
  return user?.passwordHash === passwordHash;
}
