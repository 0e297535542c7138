import { type FeedOutcome, feedRoutes, type WaitingReason } from '@shared/contracts/feeds';
import { DONE } from '@shared/contracts/responses';
import type { Caller } from '../../http/caller';
import { endpoint, type ReadyJson, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import type { Db } from '../../platform/db';
import { answerFolio, assignFolios, setIgnored } from './answers';
import { importFeed, listImports } from './imports';
import { listWaitingInvestors } from './investors';
import { storeFolios } from './storing';
import { undoFeed } from './undo';
import { findWaitingDetail, listWaiting, summarizeWaiting } from './waiting';

type Commit = (write: (tx: Db) => Promise<FeedOutcome>) => Promise<unknown>;

/** Commits what staff said, which a repeated request does not do again, and then stores the folios. */
async function answerAndStore(
  { db, caller }: { db: Db; caller: Caller },
  commit: Commit,
  folioIds: readonly string[],
  answer: (tx: Db) => Promise<WaitingReason | void>,
): Promise<FeedOutcome> {
  const alsoFreed: WaitingReason[] = ['cost'];
  await commit(async (tx) => {
    const reason = await answer(tx);
    if (reason === 'scheme') alsoFreed.push('scheme', 'client');
    if (reason === 'wording') alsoFreed.push('wording');
    return { added: 0, duplicates: 0, waiting: 0 };
  });
  return storeFolios(db, caller.id, folioIds, alsoFreed);
}

export const feedEndpoints = [
  stagedEndpoint(feedRoutes.import, ({ db, caller, body, file }, commit) =>
    importFeed(db, { file, password: body.password || undefined, caller }, async (publish) => {
      // A repeat of the request gets the first one's upload.
      return JSON.parse(((await commit(publish)) as ReadyJson).text).importId;
    }).finally(file.close),
  ),

  endpoint(feedRoutes.imports, ({ db, caller, query }) => listImports(db, caller, query)),

  stagedEndpoint(feedRoutes.undo, async ({ db, caller, params }, commit) => {
    const finish = await undoFeed(db, caller, params.id);
    return commit((tx) => finish(tx).then(() => DONE));
  }),

  endpoint(feedRoutes.summary, ({ db, caller }) => summarizeWaiting(db, caller)),

  endpoint(feedRoutes.waiting, async ({ db, caller, query }) =>
    wholeList(await listWaiting(db, caller, query.ignored === 'true')),
  ),

  endpoint(feedRoutes.investors, async ({ db, caller }) => wholeList(await listWaitingInvestors(db, caller))),

  endpoint(feedRoutes.folio, ({ db, caller, params }) => findWaitingDetail(db, caller, params.id)),

  stagedEndpoint(feedRoutes.assign, (call, commit) => {
    const folioIds = [call.params.id];
    return answerAndStore(call, commit, folioIds, (tx) => assignFolios(tx, call.caller, [{ ...call.body, folioIds }]));
  }),

  stagedEndpoint(feedRoutes.assignMany, (call, commit) => {
    const { assignments } = call.body;
    const folioIds = assignments.flatMap((assignment) => assignment.folioIds);
    return answerAndStore(call, commit, folioIds, (tx) => assignFolios(tx, call.caller, assignments));
  }),

  stagedEndpoint(feedRoutes.settle, (call, commit) =>
    answerAndStore(call, commit, [call.params.id], (tx) => answerFolio(tx, call.caller, call.params.id, call.body)),
  ),

  stagedEndpoint(feedRoutes.retry, (call, commit) =>
    answerAndStore(call, commit, call.body.folioIds, (tx) => setIgnored(tx, call.caller, call.body.folioIds, false)),
  ),

  endpoint(feedRoutes.ignore, async ({ db, caller, body }) => {
    await setIgnored(db, caller, body.folioIds, true);
    return DONE;
  }),
];
