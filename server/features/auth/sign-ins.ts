import { randomBytes, subtle } from 'node:crypto';
import { and, eq, gt, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { SignedIn } from '@shared/contracts/auth';
import { DAY_MS } from '@shared/dates';
import type { Caller } from '../../http/caller';
import { unauthorized } from '../../http/errors';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { inMilliseconds, only } from '../../platform/db/sql';
import { digest } from '../../platform/digest';
import { getUser } from './queries';
import { users } from '../users/tables';
import { ACCESS_TOKEN_SECONDS, signAccessToken, signInIdOf, type SigningKey } from './access-tokens';
import { signInCodes, signIns } from './tables';

const IDLE_LIMIT_MS = 30 * DAY_MS;
const RESET_WINDOW_MS = 30 * 60_000;

const storedAs = (refreshToken: string): { refreshTokenHash: string; expiresAt: SQL<string> } => ({
  refreshTokenHash: digest(refreshToken),
  expiresAt: inMilliseconds(IDLE_LIMIT_MS),
});

/**
 * A refresh token's successor is derived from it. A device that never got the reply can therefore ask again and is
 * given the same token, until that one has been used.
 */
async function successorOf(key: SigningKey, refreshToken: string): Promise<string> {
  return Buffer.from(await subtle.sign('HMAC', key, Buffer.from(`refresh ${refreshToken}`))).toString('base64url');
}

const holdsAnyOf = (...refreshTokens: string[]): SQL => inArray(signIns.refreshTokenHash, refreshTokens.map(digest));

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

export async function startSignIn(db: Db, key: SigningKey, userId: string, by: 'password' | 'code'): Promise<SignedIn> {
  const refreshToken = randomBytes(32).toString('base64url');
  const mayResetUntil = by === 'code' ? inMilliseconds(RESET_WINDOW_MS) : null;
  const signIn = only(
    await db
      .insert(signIns)
      .values({ userId, mayResetUntil, ...storedAs(refreshToken) })
      .returning(),
  );
  return tokensFor(db, key, signIn, refreshToken);
}

export async function renewSignIn(db: Db, key: SigningKey, usedToken: string): Promise<SignedIn> {
  const refreshToken = await successorOf(key, usedToken);
  const [signIn] = await db
    .update(signIns)
    .set(storedAs(refreshToken))
    .where(and(holdsAnyOf(usedToken, refreshToken), gt(signIns.expiresAt, NOW)))
    .returning();
  if (!signIn) throw unauthorized();
  return tokensFor(db, key, signIn, refreshToken);
}

export async function endSignIn(db: Db, key: SigningKey, refreshToken: string): Promise<void> {
  await db.delete(signIns).where(holdsAnyOf(refreshToken, await successorOf(key, refreshToken)));
}

/** Signs a user out everywhere but on `keptSignInId`, and cancels their one-time code. */
export async function endSignInsAndCodes(db: Db, userId: string, keptSignInId?: string): Promise<void> {
  await db.delete(signInCodes).where(eq(signInCodes.userId, userId));
  await db
    .delete(signIns)
    .where(and(eq(signIns.userId, userId), keptSignInId ? ne(signIns.id, keptSignInId) : undefined));
}

/** Reads the caller afresh, so a change of role or team, or a disabled account, counts from the next request. */
export function createCallerLookup(db: Db, key: SigningKey): (authorization: string | undefined) => Promise<Caller> {
  // Every request runs this, so its SQL is built once. It has no name, which a connection pooler could lose.
  const query = db
    .select({ id: users.id, role: users.role, name: users.name, teamEmail: users.teamEmail, signInId: signIns.id })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.id, sql.placeholder('signInId')), eq(users.disabled, false)))
    .prepare('');

  return async (authorization) => {
    const signInId = await signInIdOf(key, /^Bearer (.+)$/i.exec(authorization ?? '')?.[1] ?? '');
    const [caller] = signInId ? await query.execute({ signInId }) : [];
    if (!caller) throw unauthorized();
    return caller;
  };
}
