import { and, eq, lt } from 'drizzle-orm';
import { DAY_MS } from '@shared/dates';
import type { Db } from '../platform/db';
import { inMilliseconds, lock } from '../platform/db/sql';
import { digest } from '../platform/digest';
import { idempotencyKeys } from './tables';

const KEPT_MS = 7 * DAY_MS;

/** Runs `write` unless this key already has, and gives the first response either way. Both are in one transaction. */
export async function writeOncePerKey(
  db: Db,
  request: { userId: string; method: string; url: string; key: string },
  write: () => Promise<string>,
): Promise<string> {
  const { userId } = request;
  const key = digest(`${request.method === 'POST' ? '' : request.method}${request.url} ${request.key}`);
  await lock(db, `idempotency ${userId} ${key}`);
  const [earlier] = await db
    .select({ response: idempotencyKeys.response })
    .from(idempotencyKeys)
    .where(and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key)));
  if (earlier) return earlier.response;

  const response = await write();
  await db.insert(idempotencyKeys).values({ userId, key, response });
  return response;
}

export async function forgetOldKeys(db: Db): Promise<void> {
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, inMilliseconds(-KEPT_MS)));
}
