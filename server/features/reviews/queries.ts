import { and, eq, exists, isNull, type SQL } from 'drizzle-orm';
import type { AwaitingClients, ReviewPeriod } from '@shared/contracts/reviews';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { wholeList } from '../../http/paging';
import type { Db } from '../../platform/db';
import type { Owner } from '../holders/scope';
import { holdings } from '../holdings/tables';
import { reports } from '../reports/tables';
import { users } from '../users/tables';
import { publishedReviews } from './tables';

const selectReviews = (db: Db, { from, asOf, holderId }: ReviewPeriod & { holderId?: string }, ofClient: SQL) =>
  db
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(publishedReviews, eq(publishedReviews.reportId, reports.id))
    .where(
      and(
        ofClient,
        holderId ? eq(publishedReviews.holderId, holderId) : isNull(publishedReviews.holderId),
        eq(publishedReviews.opensOn, from),
        eq(publishedReviews.closesOn, asOf),
      ),
    );

/** The id of the report that holds this review, if it has been published. */
export async function findPublishedReview(db: Db, review: Owner & ReviewPeriod): Promise<string | undefined> {
  const [report] = await selectReviews(db, review, eq(reports.clientId, review.clientId));
  return report?.id;
}

export async function markAsReview(db: Db, reportId: string, review: Owner & ReviewPeriod): Promise<void> {
  const { holderId, from, asOf } = review;
  await db.insert(publishedReviews).values({ reportId, holderId, opensOn: from, closesOn: asOf });
}

export async function listAwaitingClients(db: Db, caller: Caller, period: ReviewPeriod): Promise<AwaitingClients> {
  const hasIt = exists(selectReviews(db, period, eq(reports.clientId, users.id))).mapWith(Boolean);
  const holdsSomething = exists(db.select().from(holdings).where(eq(holdings.clientId, users.id)));
  const clients = await db
    .select({ clientId: users.id, name: users.name, hasIt })
    .from(users)
    .where(and(inScope(caller, users.id), eq(users.disabled, false), holdsSomething))
    .orderBy(users.name, users.id);
  const awaiting = clients.filter((client) => !client.hasIt);
  return { ...wholeList(awaiting), published: clients.length - awaiting.length };
}
