import { eq, sql } from 'drizzle-orm';
import type { PasswordChange } from '@shared/contracts/auth';
import type { Caller } from '../../http/caller';
import { invalid, unauthorized } from '../../http/errors';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { tryCode } from './codes';
import { limitGuesses } from './limits';
import { passwordMatches } from './passwords';
import { endSignInsAndCodes } from './sign-ins';
import { signIns } from './tables';

/** Takes a recent sign-in by code, a new code or the current password. Throws a 422, since a 401 would sign the app out. */
export async function confirmMayChangePassword(
  db: Db,
  caller: Caller,
  ip: string,
  change: PasswordChange,
): Promise<void> {
  const { currentPassword, code, newPassword } = change;
  const [user] = await db
    .select({
      email: users.email,
      passwordHash: users.passwordHash,
      hasSetPassword: signIns.hasSetPassword,
      isExcused: sql<boolean | null>`${users.passwordHash} is null or ${signIns.mayResetUntil} > now()`,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(eq(signIns.id, caller.signInId));
  if (!user) throw unauthorized();
  if (user.isExcused) return;

  const { email, passwordHash, hasSetPassword } = user;
  const [field, message] = code
    ? ['code', 'The code is wrong or has expired. Check it, or ask for a new one.']
    : ['currentPassword', currentPassword ? 'This is not your current password.' : 'Enter your current password.'];
  if (!code && !currentPassword && !hasSetPassword) throw invalid({ [field]: message });

  const isProved = await limitGuesses(db, code ? 'code' : 'password', { email, ip }, async () => {
    // A device whose reply was lost asks again for the password that it has just set.
    if (hasSetPassword && (await passwordMatches(passwordHash, newPassword))) return true;
    if (code) return (await tryCode(db, email, code)) && true;
    return (await passwordMatches(passwordHash, currentPassword ?? '')) || undefined;
  });
  if (!isProved) throw invalid({ [field]: message });
}

export async function changePassword(db: Db, { id, signInId }: Caller, passwordHash: string): Promise<void> {
  await db.update(users).set({ passwordHash }).where(eq(users.id, id));
  const kept = await db
    .update(signIns)
    .set({ mayResetUntil: null, hasSetPassword: true })
    .where(eq(signIns.id, signInId))
    .returning();
  // Another device changed the password first, which ended this sign-in.
  if (kept.length === 0) throw unauthorized();
  await endSignInsAndCodes(db, id, signInId);
}
