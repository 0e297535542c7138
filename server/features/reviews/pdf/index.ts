import { tasksOf } from '../../../platform/workers';
import type { Review } from './review';
import type * as drawing from './review-pdf.worker';

const runTask = tasksOf<typeof drawing>(import.meta.url, 'review-pdf');

/** The PDF library and its fonts are loaded only on the thread that draws. */
export const drawReview = async (review: Review): Promise<Buffer> => Buffer.from(await runTask('drawReview', review));
