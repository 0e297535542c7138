import { actionRoutes as routes } from '@shared/contracts/actions';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { addHistoryEvent } from '../recommendations/history';
import { listFolios } from '../recommendations/positions';
import { getRecommendation } from '../recommendations/queries';
import { runOnEach } from './bulk';
import { exportBoard, getAction, listActions, listAssignees, listBoardClients, listBoardOwners } from './queries';
import { assignAction, moveAction, recordForDoneAction, resendApproval, setReference, setWaiting } from './service';
import { summarizeBoard } from './summary';

export const actionEndpoints = [
  endpoint(routes.list, ({ db, caller, query }) => listActions(db, caller, query)),

  endpoint(routes.summary, ({ db, caller, query }) => summarizeBoard(db, caller, query)),

  endpoint(routes.clients, async ({ db, caller, query }) => wholeList(await listBoardClients(db, caller, query))),

  endpoint(routes.owners, async ({ db, caller }) => wholeList(await listBoardOwners(db, caller))),

  stagedEndpoint(routes.export, async ({ db, caller, body }) => ({
    name: 'actions.csv',
    content: await exportBoard(db, caller, body),
  })),

  // A repeat changes nothing, since its versions are out of date, and `commit` then gives it the first response.
  stagedEndpoint(routes.bulk, async ({ db, caller, body }, commit) => {
    const outcome = await runOnEach(db, caller, body);
    return commit(async () => outcome);
  }),

  endpoint(routes.assignees, async ({ db, caller, params }) => {
    const { clientId } = await getAction(db, caller, params.id);
    return wholeList(await listAssignees(db, clientId));
  }),

  endpoint(routes.folios, async ({ db, caller, params }) => {
    const { id } = await getAction(db, caller, params.id);
    return wholeList(await listFolios(db, id));
  }),

  endpoint(routes.move, async ({ db, caller, params, body }) => {
    await moveAction(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.record, async ({ db, caller, params, body }) => {
    await recordForDoneAction(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.assign, async ({ db, caller, params, body }) => {
    await assignAction(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.setWaiting, async ({ db, caller, params, body }) => {
    await setWaiting(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.setReference, async ({ db, caller, params, body }) => {
    await setReference(db, caller, params.id, body);
    return getRecommendation(db, caller, params.id);
  }),

  endpoint(routes.addNote, async ({ db, caller, params, body }) => {
    const { id } = await getAction(db, caller, params.id);
    await addHistoryEvent(db, caller, id, { kind: 'noted', ...body });
    return getRecommendation(db, caller, id);
  }),

  endpoint(routes.resend, async ({ db, caller, params }) => {
    await resendApproval(db, caller, params.id);
    return getRecommendation(db, caller, params.id);
  }),
];
