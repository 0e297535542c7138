import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { news, type NewsItem, newsOptOuts } from './tables';

/** Notes, in the writer's transaction, that each record's client is to be told of it. */
export async function addNews(
  db: Db,
  kind: NewsItem['kind'],
  records: readonly { id: string; clientId: string }[],
  { isReminder = false } = {},
): Promise<void> {
  if (records.length === 0) return;
  await db.insert(news).values(records.map(({ id, clientId }) => ({ clientId, kind, aboutId: id, isReminder })));
}

export async function wantsNews(db: Db, clientId: string): Promise<boolean> {
  return (await db.$count(newsOptOuts, eq(newsOptOuts.clientId, clientId))) === 0;
}

export async function setWantsNews(db: Db, clientId: string, isWanted: boolean): Promise<void> {
  if (isWanted) await db.delete(newsOptOuts).where(eq(newsOptOuts.clientId, clientId));
  else await db.insert(newsOptOuts).values({ clientId }).onConflictDoNothing();
}

/** Undefined for a client who has turned these emails off, is disabled, or has not been invited yet. */
export async function findNewsReader(db: Db, clientId: string): Promise<{ name: string; email: string } | undefined> {
  const [reader] = await db
    .select({ name: users.name, email: users.email })
    .from(users)
    .where(
      and(
        eq(users.id, clientId),
        eq(users.disabled, false),
        or(isNotNull(users.passwordHash), isNotNull(users.invitedAt)),
        sql`not exists (select from ${newsOptOuts} where ${newsOptOuts.clientId} = ${clientId})`,
      ),
    );
  return reader;
}
