import { reviewRoutes } from '@shared/contracts/reviews';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { resolveOwner } from '../holders/scope';
import { withFileUrl } from '../reports/queries';
import { listAwaitingClients } from './queries';
import { makeReviewFile, publishReview, stageReview, withinReviewLimit } from './service';

export const reviewEndpoints = [
  endpoint(reviewRoutes.download, async ({ db, caller, query }) => {
    const owner = await resolveOwner(db, caller, query);
    return withinReviewLimit(caller, () => makeReviewFile(db, { ...query, ...owner }));
  }),

  // A POST for its note's sake. It writes nothing, so it opens no transaction.
  stagedEndpoint(reviewRoutes.preview, async ({ db, caller, body }) => {
    const owner = await resolveOwner(db, caller, body);
    return withinReviewLimit(caller, () => makeReviewFile(db, { ...body, ...owner }));
  }),

  stagedEndpoint(reviewRoutes.publish, async ({ db, caller, body }, commit) => {
    const owner = await resolveOwner(db, caller, body);
    const staged = await withinReviewLimit(caller, () => stageReview(db, { ...body, ...owner }));
    return commit(async (tx) => withFileUrl(await publishReview(tx, caller, staged, body)));
  }),

  endpoint(reviewRoutes.awaiting, ({ db, caller, query }) => listAwaitingClients(db, caller, query)),
];
