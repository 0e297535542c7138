import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../db';
import { NOW } from '../db/columns';
import { inMilliseconds, only } from '../db/sql';
import { outbox } from './tables';

const MAX_ATTEMPTS = 4;
/** A claimed mail falls due again after this, so one whose server died is picked up by another. */
export const LEASE_MS = 10_000;

export type OutboxMail = typeof outbox.$inferSelect;
export type NewMail = Pick<typeof outbox.$inferInsert, 'recipient' | 'subject' | 'body' | 'secret'>;

/** Queues plain text in the caller's transaction, so that it goes only if the change that it reports is stored. */
export async function queueMail(db: Db, mail: NewMail): Promise<string> {
  return only(await db.insert(outbox).values(mail).returning({ id: outbox.id })).id;
}

/** Gives a failed mail a fresh round of attempts. False if it has not failed. */
export async function requeueMail(db: Db, id: string, changes: Partial<NewMail> = {}): Promise<boolean> {
  const requeued = await db
    .update(outbox)
    .set({ ...changes, status: 'queued', failedAttempts: 0, dueAt: NOW })
    .where(and(eq(outbox.id, id), eq(outbox.status, 'failed')))
    .returning({ id: outbox.id });
  return requeued.length > 0;
}

export function claimDueMail(db: Db, limit: number): Promise<OutboxMail[]> {
  const due = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.status, 'queued'), lte(outbox.dueAt, NOW)))
    .orderBy(outbox.dueAt)
    .limit(limit)
    .for('update', { skipLocked: true });
  // As an array the choice is made once; a plain `in` lets the planner repeat it and pass the limit.
  return db
    .update(outbox)
    .set({ dueAt: inMilliseconds(LEASE_MS) })
    .where(sql`${outbox.id} = any(array${due})`)
    .returning();
}

export async function extendLeases(db: Db, ids: string[]): Promise<void> {
  await db
    .update(outbox)
    .set({ dueAt: inMilliseconds(LEASE_MS) })
    .where(inArray(outbox.id, ids));
}

const erased = (mail: OutboxMail): { body?: string } => (mail.secret ? { body: '' } : {});

export async function markSent(db: Db, mail: OutboxMail): Promise<void> {
  await db
    .update(outbox)
    .set({ status: 'sent', sentAt: NOW, ...erased(mail) })
    .where(eq(outbox.id, mail.id));
}

export async function markAttemptFailed(db: Db, mail: OutboxMail, retryBaseMs: number): Promise<void> {
  const failedAttempts = mail.failedAttempts + 1;
  const next =
    failedAttempts < MAX_ATTEMPTS
      ? { dueAt: inMilliseconds(retryBaseMs * 2 ** mail.failedAttempts) }
      : { status: 'failed' as const, ...erased(mail) };
  await db
    .update(outbox)
    .set({ failedAttempts, ...next })
    .where(and(eq(outbox.id, mail.id), eq(outbox.status, 'queued')));
}

/** After a restore, waiting mail may well have gone already. As failed it can still be resent by hand. */
export async function abandonQueuedMail(db: Db): Promise<void> {
  await db
    .update(outbox)
    .set({
      status: 'failed',
      failedAttempts: MAX_ATTEMPTS,
      body: sql`case when ${outbox.secret} then '' else ${outbox.body} end`,
    })
    .where(eq(outbox.status, 'queued'));
}
