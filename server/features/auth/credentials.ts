import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Caller } from '../../http/caller';
import { invalid, unauthorized } from '../../http/errors';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { type Claimant, limitGuesses } from './limits';
import { passwordMatches } from './passwords';
import { endSignInsAndCodes } from './sign-ins';
import { signIns } from './tables';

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

/** Throws a 422, not a 401, which would sign the app out. */
export async function confirmMayChangePassword(
  db: Db,
  caller: Caller,
  ip: string,
  current?: string | null,
): Promise<void> {
  const [user] = await db
    .select({
      email: users.email,
      isExcused: sql<boolean | null>`${users.passwordHash} is null or ${signIns.mayResetUntil} > now()`,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.id, caller.signInId));
  if (!user) throw unauthorized();
  if (user.isExcused) return;
  if (!current) throw invalid({ currentPassword: 'Enter your current password.' });
  if (!(await tryPassword(db, { email: user.email, ip }, current))) {
    throw invalid({ currentPassword: 'This is not your current password.' });
  }
}

export async function changePassword(db: Db, { id, signInId }: Caller, passwordHash: string): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, id));
  const kept = await db.update(signIns).set({ mayResetUntil: null }).where(eq(signIns.id, signInId)).returning();
  // Another device changed the password first, which ended this sign-in.
  if (kept.length === 0) throw unauthorized();
  await endSignInsAndCodes(db, id, signInId);
}
