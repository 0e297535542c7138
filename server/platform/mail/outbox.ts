import { and, eq, gt, inArray, isNull, lt, lte, notInArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { DAY_MS } from '@shared/dates';
import type { Db } from '../db';
import { NOW } from '../db/columns';
import { inMilliseconds, only } from '../db/sql';
import { outbox } from './tables';

const MAX_ATTEMPTS = 4;
/** Up to this share is added to a retry's delay, so that mail that failed together is not retried together. */
const JITTER = 0.25;
/** A claimed mail falls due again after this, so one whose server died is picked up by another. */
export const LEASE_MS = 10_000;
const KEPT_MS = 30 * DAY_MS;
const PRUNED_AT_ONCE = 500;

export type OutboxMail = typeof outbox.$inferSelect;
export type MailKind = NonNullable<OutboxMail['kind']>;
export type Letter = Pick<OutboxMail, 'recipient' | 'subject' | 'body'>;
export type NewMail = Letter & Pick<typeof outbox.$inferInsert, 'secret' | 'kind' | 'userId' | 'aboutId'>;

const onSameMatter = ({ kind, aboutId }: NewMail): SQL =>
  sql`${outbox.kind} = ${kind ?? null} and ${outbox.aboutId} = ${aboutId ?? null}`;

/**
 * Queues plain text in the caller's transaction, so that it goes only if the change that it reports is stored. It takes
 * the place of any failed mail of its kind about the same record.
 */
export async function queueMail(db: Db, mail: NewMail): Promise<string> {
  if (mail.aboutId) await db.delete(outbox).where(and(onSameMatter(mail), eq(outbox.status, 'failed')));
  return only(await db.insert(outbox).values(mail).returning({ id: outbox.id })).id;
}

/** Gives a failed mail a fresh round of attempts. False if it has not failed. */
export async function requeueMail(db: Db, id: string): Promise<boolean> {
  const requeued = await db
    .update(outbox)
    .set({ status: 'queued', failedAttempts: 0, dueAt: NOW })
    .where(and(eq(outbox.id, id), eq(outbox.status, 'failed')))
    .returning({ id: outbox.id });
  return requeued.length > 0;
}

const selectIds = (db: Db, where: SQL | undefined) => db.select({ id: outbox.id }).from(outbox).where(where).$dynamic();

/** Never waits: a row that is locked is left out. */
function lease(db: Db, chosen: PgSelect): Promise<OutboxMail[]> {
  // As an array the choice is made once; a plain `in` lets the planner repeat it and pass the limit.
  return db
    .update(outbox)
    .set({ dueAt: inMilliseconds(LEASE_MS) })
    .where(sql`${outbox.id} = any(array${chosen.for('no key update', { skipLocked: true })})`)
    .returning();
}

/** Invitations and news go last, since they come by the hundred and must not hold up a sign-in code or an approval. */
export function claimDueMail(db: Db, limit: number, inFlight: string[]): Promise<OutboxMail[]> {
  const due = selectIds(db, and(eq(outbox.status, 'queued'), lte(outbox.dueAt, NOW), notInArray(outbox.id, inFlight)));
  return lease(
    db,
    due.orderBy(sql`coalesce(${outbox.kind} in ('invitation', 'news'), false)`, outbox.dueAt).limit(limit),
  );
}

export async function extendLeases(db: Db, ids: string[]): Promise<void> {
  await lease(db, selectIds(db, inArray(outbox.id, ids)));
}

/** Whether newer mail of this kind, about the same record, has been queued. */
export async function isSuperseded(db: Db, mail: OutboxMail): Promise<boolean> {
  return (await db.$count(outbox, and(onSameMatter(mail), gt(outbox.createdAt, mail.createdAt)))) > 0;
}

export async function discardMail(db: Db, { id }: OutboxMail): Promise<void> {
  await db.delete(outbox).where(eq(outbox.id, id));
}

export async function markSent(db: Db, { id, recipient, subject, body, secret }: OutboxMail): Promise<void> {
  await db
    .update(outbox)
    .set({ status: 'sent', sentAt: NOW, lastError: null, recipient, subject, body: secret ? '' : body })
    .where(eq(outbox.id, id));
}

export async function markAttemptFailed(db: Db, mail: OutboxMail, cause: string, retryBaseMs: number): Promise<void> {
  const failedAttempts = mail.failedAttempts + 1;
  const delayMs = Math.round(retryBaseMs * 2 ** mail.failedAttempts * (1 + JITTER * Math.random()));
  const next =
    failedAttempts < MAX_ATTEMPTS
      ? { dueAt: inMilliseconds(delayMs) }
      : { status: 'failed' as const, body: mail.secret ? '' : mail.body };
  await db
    .update(outbox)
    .set({ failedAttempts, lastError: cause, recipient: mail.recipient, ...next })
    .where(and(eq(outbox.id, mail.id), eq(outbox.status, 'queued')));
}

/** After a restore, waiting mail may well have gone already. As failed it can still be resent by hand. */
export async function abandonQueuedMail(db: Db): Promise<void> {
  await db
    .update(outbox)
    .set({
      status: 'failed',
      failedAttempts: MAX_ATTEMPTS,
      lastError: 'It was still waiting when a backup was restored.',
      body: sql`case when ${outbox.secret} then '' else ${outbox.body} end`,
    })
    .where(eq(outbox.status, 'queued'));
}

/** Deletes old mail, but for a failure that its record still shows. Mail that is no longer in the outbox counts as sent. */
export async function pruneMail(db: Db): Promise<void> {
  const isUnshown = or(isNull(outbox.aboutId), eq(outbox.kind, 'news'));
  const isSettled = or(eq(outbox.status, 'sent'), and(eq(outbox.status, 'failed'), isUnshown));
  const old = selectIds(db, and(isSettled, lt(outbox.dueAt, inMilliseconds(-KEPT_MS)))).limit(PRUNED_AT_ONCE);
  await db.delete(outbox).where(sql`${outbox.id} = any(array${old})`);
}
