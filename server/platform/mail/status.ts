import { and, desc, eq, gt, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '../db';
import type { MailKind, OutboxMail } from './outbox';
import { outbox } from './tables';

/** The latest mail to be tried, if it has not got through. */
export async function findLastUnreached(db: Db): Promise<Pick<OutboxMail, 'recipient' | 'lastError'> | undefined> {
  const [latest] = await db
    .select({ recipient: outbox.recipient, lastError: outbox.lastError, status: outbox.status })
    .from(outbox)
    .where(or(eq(outbox.status, 'sent'), gt(outbox.failedAttempts, 0)))
    .orderBy(desc(outbox.createdAt))
    .limit(1);
  return latest?.status === 'sent' ? undefined : latest;
}

/** A field of the latest mail of a kind about a record, or null if the outbox has none. */
export function latestMail<Field extends 'status' | 'lastError'>(
  field: Field,
  kind: MailKind,
  aboutId: PgColumn,
): SQL<OutboxMail[Field] | null> {
  return sql`(select ${outbox[field]} from ${outbox} where ${outbox.aboutId} = ${aboutId} and ${outbox.kind} = ${kind}
    order by ${outbox.createdAt} desc limit 1)`;
}

export async function findFailedMailId(db: Db, kind: MailKind, aboutId: string): Promise<string | undefined> {
  const [mail] = await db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(eq(outbox.aboutId, aboutId), eq(outbox.kind, kind), eq(outbox.status, 'failed')))
    .orderBy(desc(outbox.createdAt));
  return mail?.id;
}

export const hasFailed = (mailId: PgColumn): SQL =>
  sql`${mailId} in (select ${outbox.id} from ${outbox} where ${outbox.status} = 'failed')`;

export const hasFailedMail = (aboutId: PgColumn): SQL =>
  sql`${aboutId} in (select ${outbox.aboutId} from ${outbox} where ${outbox.status} = 'failed')`;
