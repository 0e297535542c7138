import { userRoutes } from '@shared/contracts/users';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { findLastUnreached } from '../../platform/mail/status';
import { hashPassword } from '../auth/passwords';
import { getUser } from '../auth/queries';
import { countUninvited, inviteAllClients, inviteUser, sendInvitation } from './invitation';
import { getUserProfile, getClient, listClients, listStaff, listUnreached } from './queries';
import { changeUser, createUser } from './service';
import { listTeams } from './teams';

export const userEndpoints = [
  endpoint(userRoutes.me, ({ db, caller }) => getUser(db, caller.id)),
  endpoint(userRoutes.get, ({ db, params }) => getUserProfile(db, params.id)),
  endpoint(userRoutes.staff, async ({ db, query }) => wholeList(await listStaff(db, query.role))),
  endpoint(userRoutes.clients, ({ db, caller, query }) => listClients(db, caller, query)),
  endpoint(userRoutes.client, ({ db, caller, params }) => getClient(db, caller, params.id)),
  endpoint(userRoutes.teams, async ({ db }) => wholeList(await listTeams(db))),
  endpoint(userRoutes.mailStatus, async ({ db, config }) => {
    const mail = await findLastUnreached(db);
    return {
      hasServer: Boolean(config.SMTP_URL),
      lastUnreached: mail?.recipient ?? null,
      lastError: mail?.lastError ?? null,
    };
  }),
  endpoint(userRoutes.unreached, async ({ db }) => wholeList(await listUnreached(db))),
  endpoint(userRoutes.invite, ({ db, params, appUrl }) => sendInvitation(db, params.id, appUrl)),
  endpoint(userRoutes.uninvited, async ({ db }) => ({ clients: await countUninvited(db) })),
  stagedEndpoint(userRoutes.inviteAll, async ({ db, appUrl }) => ({ clients: await inviteAllClients(db, appUrl) })),

  stagedEndpoint(userRoutes.create, async ({ body, appUrl }, commit) => {
    const passwordHash = body.password ? await hashPassword(body.password) : null;
    return commit(async (db) => {
      const user = await createUser(db, body, passwordHash);
      return user.hasPassword ? user : inviteUser(db, user, appUrl);
    });
  }),

  stagedEndpoint(userRoutes.update, async ({ params, body, appUrl }, commit) => {
    const passwordHash = body.password ? await hashPassword(body.password) : undefined;
    return commit(async (db) => {
      const { before, after } = await changeUser(db, params.id, body, passwordHash);
      // The first invitation went to an address that has now been corrected.
      const isInvited = after.invitationStatus !== null && after.invitationStatus !== 'waiting';
      return isInvited && after.email !== before.email ? inviteUser(db, after, appUrl) : after;
    });
  }),

  endpoint(userRoutes.setInterests, async ({ db, caller, params, body }) => {
    await getClient(db, caller, params.id);
    return (await changeUser(db, params.id, body)).after;
  }),
];
