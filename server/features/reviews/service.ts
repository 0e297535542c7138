import { LONGEST_NAME } from '@shared/contracts/fields';
import type { ReviewPeriod } from '@shared/contracts/reviews';
import { firstCharacters } from '@shared/format';
import type { Caller } from '../../http/caller';
import type { FileResponse } from '../../http/endpoint';
import { conflict, TryLater } from '../../http/errors';
import type { Db } from '../../platform/db';
import { lock } from '../../platform/db/sql';
import { addNews } from '../news/queue';
import { storeReportFile } from '../reports/files';
import { addReport, deleteReport, type StoredReport } from '../reports/queries';
import { loadReview, type ReviewRequest } from './content';
import { drawReview } from './pdf';
import { describePeriod, type Review } from './pdf/review';
import { findPublishedReview, markAsReview } from './queries';

/** The threads are shared with everyone's uploads, so no one user may fill their queue. */
const MAX_AT_ONCE = 3;
const inFlight = new Map<string, number>();

export async function withinReviewLimit<Result>({ id }: Caller, work: () => Promise<Result>): Promise<Result> {
  const count = inFlight.get(id) ?? 0;
  if (count >= MAX_AT_ONCE) throw new TryLater(429, 'Your other reviews are still being made. Try again shortly.', 2);
  inFlight.set(id, count + 1);
  try {
    return await work();
  } finally {
    const left = inFlight.get(id)! - 1;
    if (left > 0) inFlight.set(id, left);
    else inFlight.delete(id);
  }
}

export async function makeReviewFile(db: Db, request: ReviewRequest): Promise<FileResponse> {
  const review = await loadReview(db, request);
  return { name: `review-${review.period.closesOn}.pdf`, content: await drawReview(review) };
}

/** A review whose PDF is stored, and which nobody can reach yet. */
export type StagedReview = ReviewRequest & ReviewPeriod & { fileId: string; title: string };

function writeTitle(review: Review): string {
  const holder = review.isEveryone ? '' : `, ${review.holders[0]!.name}`;
  return firstCharacters(`Portfolio review, ${describePeriod(review)}${holder}`, LONGEST_NAME);
}

export async function stageReview(
  db: Db,
  request: ReviewRequest & ReviewPeriod & { title?: string | null },
): Promise<StagedReview> {
  const review = await loadReview(db, request);
  const fileId = await storeReportFile(db, await drawReview(review));
  return { ...request, fileId, title: request.title ?? writeTitle(review) };
}

export async function addReviewToReports(db: Db, staged: StagedReview): Promise<StoredReport> {
  const { fileId: id, clientId, title, asOf: periodEnd } = staged;
  const report = await addReport(db, { id, clientId, title, periodEnd });
  await markAsReview(db, id, staged);
  return report;
}

export async function publishReview(
  db: Db,
  caller: Caller,
  staged: StagedReview,
  { replace }: { replace?: boolean },
): Promise<StoredReport> {
  await lock(db, `reviews ${staged.clientId}`);
  const earlier = await findPublishedReview(db, staged);
  if (earlier && !replace) throw conflict('This period’s review has already been published.');
  if (earlier) await deleteReport(db, caller, earlier);
  const report = await addReviewToReports(db, staged);
  await addNews(db, 'report', [report]);
  return report;
}
