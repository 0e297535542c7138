import { DONE } from '@shared/contracts/responses';
import { sessionRoutes } from '@shared/contracts/sessions';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { mailSchedulingTeam, mailSessionNews } from './mail';
import { countRequested, getSession, listSessions } from './queries';
import { addSession, changeSession, deleteSession } from './service';

export const sessionEndpoints = [
  endpoint(sessionRoutes.list, ({ db, caller, query }) => listSessions(db, caller, query)),
  endpoint(sessionRoutes.count, async ({ db, caller }) => ({ requested: await countRequested(db, caller) })),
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
    return after;
  }),

  endpoint(sessionRoutes.update, async ({ db, caller, params, body, appUrl }) => {
    const before = await changeSession(db, caller, params.id, body);
    const after = await getSession(db, caller, params.id);
    await mailSessionNews(db, caller, { before, after }, appUrl);
    return after;
  }),

  endpoint(sessionRoutes.remove, async ({ db, caller, params }) => {
    await deleteSession(db, caller, params.id);
    return DONE;
  }),
];
