import { DONE } from '@shared/contracts/responses';
import { sessionRoutes } from '@shared/contracts/sessions';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { mailSchedulingTeam, mailSessionNews, resendSessionNews } from './mail';
import { countRequested, getSession, listSessions, listUnreached } from './queries';
import { addSession, changeSession, deleteSession } from './service';

export const sessionEndpoints = [
  endpoint(sessionRoutes.list, ({ db, caller, query }) => listSessions(db, caller, query)),
  endpoint(sessionRoutes.count, async ({ db, caller }) => ({ requested: await countRequested(db, caller) })),
  endpoint(sessionRoutes.unreached, async ({ db, caller }) => wholeList(await listUnreached(db, caller))),
  endpoint(sessionRoutes.get, ({ db, caller, params }) => getSession(db, caller, params.id)),

  endpoint(sessionRoutes.request, async ({ db, caller, body, appUrl }) => {
    const clientId = await resolveClient(db, caller);
    const { id } = await addSession(db, { ...body, clientId, status: 'requested' });
    const session = await getSession(db, caller, id);
    await mailSchedulingTeam(db, session, appUrl);
    return session;
  }),

  endpoint(sessionRoutes.create, async ({ db, caller, body, appUrl }) => {
    await resolveClient(db, caller, body.clientId);
    const { id } = await addSession(db, { ...body, status: 'scheduled' });
    const after = await getSession(db, caller, id);
    await mailSessionNews(db, caller, { after }, appUrl);
    return getSession(db, caller, id);
  }),

  endpoint(sessionRoutes.update, async ({ db, caller, params, body, appUrl }) => {
    const before = await changeSession(db, caller, params.id, body);
    const after = await getSession(db, caller, params.id);
    await mailSessionNews(db, caller, { before, after }, appUrl);
    return getSession(db, caller, params.id);
  }),

  endpoint(sessionRoutes.resend, async ({ db, caller, params }) => {
    await resendSessionNews(db, await getSession(db, caller, params.id));
    return getSession(db, caller, params.id);
  }),

  endpoint(sessionRoutes.remove, async ({ db, caller, params, appUrl }) => {
    const before = await deleteSession(db, caller, params.id);
    await mailSessionNews(db, caller, { before, after: { ...before, status: 'cancelled' }, isDeleted: true }, appUrl);
    return DONE;
  }),
];
