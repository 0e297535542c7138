/** A client's news as one email. It has counts and a link, but no title or note, since those often name an amount. */
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { formatCount } from '@shared/format';
import type { Db } from '../../platform/db';
import { inMilliseconds, isOneOf } from '../../platform/db/sql';
import { type Letter, queueMail } from '../../platform/mail/outbox';
import { recommendations } from '../recommendations/tables';
import { reports } from '../reports/tables';
import { findNewsReader } from './queue';
import { news, type NewsItem } from './tables';

export const NEWS_POLL_MS = 1000;

/** Most pressing first. The first that an email has gives it its subject and its link. */
const TOPICS = {
  advice: {
    subject: 'Advice is waiting for your decision',
    path: '/advice',
    write: (count) => `Your advisor has sent you ${formatCount(count, 'recommendation')} to decide on.`,
  },
  waiting: {
    subject: 'An order is waiting on you',
    path: '/dashboard',
    write: (count) => `${formatCount(count, 'order is', 'orders are')} waiting on you. The portal says what is needed.`,
  },
  failed: {
    subject: 'An order could not be carried out',
    path: '/advice?tab=actions',
    write: (count) => `${formatCount(count, 'order')} that you approved could not be carried out. The portal says why.`,
  },
  withdrawn: {
    subject: 'Your advisor has withdrawn an order',
    path: '/advice?tab=actions',
    write: (count) => `Your advisor has withdrawn ${formatCount(count, 'order')} that you approved.`,
  },
  done: {
    subject: 'An order is done',
    path: '/advice?tab=actions',
    write: (count) => `${formatCount(count, 'order that you approved is', 'orders that you approved are')} done.`,
  },
  report: {
    subject: 'You have a new report',
    path: '/reports',
    write: (count) => `Your advisor has published ${formatCount(count, 'new report')}.`,
  },
} satisfies Record<string, { subject: string; path: string; write: (count: number) => string }>;
type Topic = keyof typeof TOPICS;

/** Goes by how each record stands now, so advice that is already decided, or a card that was reopened, is no news. */
async function countTopics(db: Db, clientId: string, items: NewsItem[]): Promise<Record<Topic, number>> {
  const idsOf = (kind: NewsItem['kind']): string[] =>
    items.filter((item) => item.kind === kind).map(({ aboutId }) => aboutId);
  const { id, status, actionStatus, waitingSince, withdrawnAt } = recommendations;
  const count = (kind: NewsItem['kind'], isSo: SQL): SQL<number> =>
    sql`count(*) filter (where ${isOneOf(id, idsOf(kind))} and ${isSo})::int`;
  const [advice] = await db
    .select({
      advice: count('advice', eq(status, 'pending')),
      waiting: count('action', sql`${waitingSince} is not null`),
      failed: count('action', sql`${actionStatus} = 'failed' and ${withdrawnAt} is null`),
      withdrawn: count('action', sql`${withdrawnAt} is not null`),
      done: count('action', eq(actionStatus, 'done')),
    })
    .from(recommendations)
    .where(eq(recommendations.clientId, clientId));
  const report = await db.$count(reports, and(eq(reports.clientId, clientId), isOneOf(reports.id, idsOf('report'))));
  return { ...advice!, report };
}

async function writeNews(db: Db, clientId: string, items: NewsItem[], appUrl: string): Promise<Letter | undefined> {
  const reader = await findNewsReader(db, clientId);
  if (!reader) return undefined;
  const counts = await countTopics(db, clientId, items);
  const topics = (Object.keys(TOPICS) as Topic[]).filter((topic) => counts[topic] > 0);
  if (!topics[0]) return undefined;
  const { subject, path } = TOPICS[topics[0]];
  return {
    recipient: reader.email,
    subject: items.some(({ isReminder }) => isReminder) ? `Reminder: ${subject}` : subject,
    body: [
      `Hello ${reader.name},`,
      topics.map((topic) => TOPICS[topic].write(counts[topic])).join('\n'),
      `Open the portal:\n${appUrl}${path}`,
      'To stop these emails, open More in the portal and turn off "Email me news".\n',
    ].join('\n\n'),
  };
}

/** Queues one email for each client whose oldest news has waited `delayMs`. */
export async function mailDueNews(db: Db, delayMs: number, appUrl: string): Promise<void> {
  const due = await db
    .selectDistinct({ clientId: news.clientId })
    .from(news)
    .where(sql`${news.isReminder} or ${news.createdAt} <= ${inMilliseconds(-delayMs)}`);
  for (const { clientId } of due) {
    await db.transaction(async (tx) => {
      // Another server that found the same client gets no rows.
      const items = await tx.delete(news).where(eq(news.clientId, clientId)).returning();
      const letter = items[0] && (await writeNews(tx, clientId, items, appUrl));
      if (letter) await queueMail(tx, { ...letter, kind: 'news', userId: clientId, aboutId: items[0]!.id });
    });
  }
}

export async function reviseNewsMail(db: Db, clientId: string): Promise<Partial<Letter> | null> {
  const reader = await findNewsReader(db, clientId);
  return reader ? { recipient: reader.email } : null;
}
