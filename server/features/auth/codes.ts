import { randomInt } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { inMilliseconds } from '../../platform/db/sql';
import { queueMail } from '../../platform/mail/outbox';
import { users } from '../users/tables';
import { isActiveUser } from './credentials';
import { hashPassword, passwordMatches } from './passwords';
import { signInCodes } from './tables';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

type StoredCode = typeof signInCodes.$inferSelect;

const mailBody = (code: string): string =>
  `Your sign-in code is ${code}.

It works once, for ${CODE_MINUTES} minutes. Nobody at the firm will ever ask you for it.
If you did not ask for a code, you can ignore this email.`;

/** Replaces any earlier code, and does nothing for an address with no active account. */
export async function sendCode(db: Db, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const stored = {
    codeHash: await hashPassword(code),
    triesLeft: CODE_TRIES,
    expiresAt: inMilliseconds(CODE_MINUTES * 60_000),
  };
  await db.transaction(async (tx) => {
    const [user] = await tx.select({ id: users.id }).from(users).where(isActiveUser(email)).for('share');
    if (!user) return;
    await tx
      .insert(signInCodes)
      .values({ userId: user.id, ...stored })
      .onConflictDoUpdate({ target: signInCodes.userId, set: stored });
    await queueMail(tx, { recipient: email, subject: 'Your sign-in code', body: mailBody(code), secret: true });
  });
}

/** Spends a try before it compares, so that simultaneous guesses cannot share one. */
export async function tryCode(db: Db, email: string, code: string): Promise<StoredCode | undefined> {
  const owner = db.select({ id: users.id }).from(users).where(isActiveUser(email));
  const [stored] = await db
    .update(signInCodes)
    .set({ triesLeft: sql`${signInCodes.triesLeft} - 1` })
    .where(and(eq(signInCodes.userId, owner), gt(signInCodes.triesLeft, 0), gt(signInCodes.expiresAt, NOW)))
    .returning();
  return (await passwordMatches(stored?.codeHash, code)) ? stored : undefined;
}

/** False if the code has been used or cancelled since it was tried. */
export async function useUpCode(db: Db, { userId, codeHash }: StoredCode): Promise<boolean> {
  const used = await db
    .delete(signInCodes)
    .where(and(eq(signInCodes.userId, userId), eq(signInCodes.codeHash, codeHash)))
    .returning();
  return used.length > 0;
}
