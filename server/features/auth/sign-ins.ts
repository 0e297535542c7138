import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt } from 'drizzle-orm';
import type { SignedIn } from '@shared/contracts/auth';
import { DAY_MS } from '@shared/dates';
import type { Caller } from '../../access/scope';
import { unauthorized } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { inMilliseconds, only } from '../../platform/db/sql';
import { getUser } from '../users/queries';
import { users } from '../users/tables';
import { ACCESS_TOKEN_SECONDS, signAccessToken, signInIdOf, type SigningKey } from './access-tokens';
import { signIns } from './tables';

const IDLE_LIMIT_MS = 30 * DAY_MS;

const hashOf = (token: string): string => createHash('sha256').update(token).digest('hex');
const newRefreshToken = (): string => randomBytes(32).toString('base64url');
const storedAs = (refreshToken: string) => ({
  refreshTokenHash: hashOf(refreshToken),
  expiresAt: inMilliseconds(IDLE_LIMIT_MS),
});

async function tokensFor(
  db: Db,
  key: SigningKey,
  signIn: typeof signIns.$inferSelect,
  refreshToken: string,
): Promise<SignedIn> {
  const user = await getUser(db, signIn.userId);
  if (user.disabled) throw unauthorized();
  return {
    accessToken: await signAccessToken(key, user, signIn.id),
    expiresIn: ACCESS_TOKEN_SECONDS,
    refreshToken,
    user,
  };
}

export async function startSignIn(db: Db, key: SigningKey, userId: string): Promise<SignedIn> {
  const refreshToken = newRefreshToken();
  const signIn = only(
    await db
      .insert(signIns)
      .values({ userId, ...storedAs(refreshToken) })
      .returning(),
  );
  return tokensFor(db, key, signIn, refreshToken);
}

export async function renewSignIn(db: Db, key: SigningKey, usedToken: string): Promise<SignedIn> {
  const refreshToken = newRefreshToken();
  const [signIn] = await db
    .update(signIns)
    .set(storedAs(refreshToken))
    .where(and(eq(signIns.refreshTokenHash, hashOf(usedToken)), gt(signIns.expiresAt, NOW)))
    .returning();
  if (!signIn) throw unauthorized();
  return tokensFor(db, key, signIn, refreshToken);
}

export async function endSignIn(db: Db, refreshToken: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.refreshTokenHash, hashOf(refreshToken)));
}

/** Reads the caller afresh, so a change of role or team, or a disabled account, counts from the next request. */
export async function identifyCaller(db: Db, key: SigningKey, authorization: string | undefined): Promise<Caller> {
  const signInId = await signInIdOf(key, /^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '');
  if (!signInId) throw unauthorized();
  const [caller] = await db
    .select({ id: users.id, role: users.role, name: users.name, teamEmail: users.teamEmail, signInId: signIns.id })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.id, signInId), eq(users.disabled, false)));
  if (!caller) throw unauthorized();
  return caller;
}
