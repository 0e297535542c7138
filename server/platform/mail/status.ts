import { desc, eq, gt, or } from 'drizzle-orm';
import type { Db } from '../db';
import { outbox } from './tables';

/** The recipient of the latest mail to be tried, if it has not got through. */
export async function findLastUnreached(db: Db): Promise<string | null> {
  const [latest] = await db
    .select({ recipient: outbox.recipient, status: outbox.status })
    .from(outbox)
    .where(or(eq(outbox.status, 'sent'), gt(outbox.failedAttempts, 0)))
    .orderBy(desc(outbox.createdAt))
    .limit(1);
  return latest && latest.status !== 'sent' ? latest.recipient : null;
}
