import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { OperatorError } from '../../platform/operator-error';
import { users } from '../users/tables';
import { hashPassword } from './passwords';
import { endSignInsAndCodes } from './sign-ins';
import { attemptCounts } from './tables';

/** Gives an admin a new random password, and lifts whatever else could keep them out. */
export async function resetAdmin(db: Db, email: string): Promise<string> {
  const password = randomBytes(15).toString('base64url');
  const passwordHash = await hashPassword(password);
  await db.transaction(async (tx) => {
    const admins = await tx.select().from(users).where(eq(users.role, 'admin'));
    const admin = admins.find((candidate) => candidate.email === email.trim().toLowerCase());
    if (!admin) {
      throw new OperatorError(
        `No admin has the address ${email}. Admins: ${admins.map((user) => user.email).join(', ') || 'none'}.`,
      );
    }
    await tx.update(users).set({ passwordHash, disabled: false }).where(eq(users.id, admin.id));
    await endSignInsAndCodes(tx, admin.id);
    // All of them, since the admin's own network may be the one that is locked out.
    await tx.delete(attemptCounts);
  });
  return password;
}
