import { and, eq, gt, gte, like, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { NOW } from '../../platform/db/columns';
import { inMilliseconds } from '../../platform/db/sql';
import { attemptCounts } from './tables';

const { key, count, expiresAt } = attemptCounts;

/** Allows `most` attempts in the `minutes` that follow the first. */
export interface Counter {
  key: string;
  most: number;
  minutes: number;
}

/** How long until every one of these counters allows an attempt; 0 if they do now. */
export async function secondsToWait(db: Db, counters: Counter[]): Promise<number> {
  const full = or(...counters.map((counter) => and(eq(key, counter.key), gte(count, counter.most))));
  const [row] = await db
    .select({ seconds: sql<number | null>`ceil(extract(epoch from max(${expiresAt}) - now()))::int` })
    .from(attemptCounts)
    .where(and(full, gt(expiresAt, NOW)));
  return row?.seconds ?? 0;
}

export async function countAttempt(db: Db, counters: Counter[]): Promise<void> {
  await db
    .insert(attemptCounts)
    .values(
      counters.map((counter) => ({ key: counter.key, count: 1, expiresAt: inMilliseconds(counter.minutes * 60_000) })),
    )
    .onConflictDoUpdate({
      target: key,
      set: {
        count: sql`case when ${expiresAt} > now() then ${count} + 1 else 1 end`,
        expiresAt: sql`case when ${expiresAt} > now() then ${expiresAt} else excluded.expires_at end`,
      },
    });
}

export async function resetCounter(db: Db, counter: Counter): Promise<void> {
  await db.delete(attemptCounts).where(eq(key, counter.key));
}

export async function resetCountersUnder(db: Db, prefix: string): Promise<void> {
  await db.delete(attemptCounts).where(like(key, `${prefix}%`));
}
