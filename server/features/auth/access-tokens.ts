import { randomBytes, subtle, type webcrypto } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { jwtVerify, SignJWT } from 'jose';
import type { User } from '@shared/contracts/users';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { secrets } from './tables';

export const ACCESS_TOKEN_SECONDS = 15 * 60;
const SECRET_NAME = 'access token key';

export type SigningKey = webcrypto.CryptoKey;

export async function loadSigningKey(db: Db): Promise<SigningKey> {
  await db
    .insert(secrets)
    .values({ name: SECRET_NAME, value: randomBytes(32).toString('hex') })
    .onConflictDoNothing();
  const { value } = only(await db.select().from(secrets).where(eq(secrets.name, SECRET_NAME)));
  return subtle.importKey('raw', Buffer.from(value, 'hex'), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

export function signAccessToken(key: SigningKey, user: User, signInId: string): Promise<string> {
  return new SignJWT({ role: user.role, sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(user.id)
    .setIssuedAt()
    .setExpirationTime(`${ACCESS_TOKEN_SECONDS}s`)
    .sign(key);
}

/** The sign-in that a token belongs to, if the token is ours and current. */
export function signInIdOf(key: SigningKey, token: string): Promise<string | undefined> {
  return jwtVerify<{ sid: string }>(token, key, { algorithms: ['HS256'] }).then(
    ({ payload }) => payload.sid,
    () => undefined,
  );
}
