import { userRoutes } from '@shared/contracts/users';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { findLastUnreached } from '../../platform/mail/status';
import { hashPassword } from '../auth/passwords';
import { getUser } from '../auth/queries';
import { queueInvitation } from './invitation';
import { getUserProfile, getClient, listClients, listStaff } from './queries';
import { changeUser, createUser } from './service';
import { listTeams } from './teams';

export const userEndpoints = [
  endpoint(userRoutes.me, ({ db, caller }) => getUser(db, caller.id)),
  endpoint(userRoutes.get, ({ db, params }) => getUserProfile(db, params.id)),
  endpoint(userRoutes.staff, async ({ db, query }) => wholeList(await listStaff(db, query.role))),
  endpoint(userRoutes.clients, ({ db, caller, query }) => listClients(db, caller, query)),
  endpoint(userRoutes.client, ({ db, caller, params }) => getClient(db, caller, params.id)),
  endpoint(userRoutes.teams, async ({ db }) => wholeList(await listTeams(db))),
  endpoint(userRoutes.mailStatus, async ({ db, config }) => ({
    hasServer: Boolean(config.SMTP_URL),
    lastUnreached: await findLastUnreached(db),
  })),

  stagedEndpoint(userRoutes.create, async ({ body, appUrl }, commit) => {
    const passwordHash = body.password ? await hashPassword(body.password) : null;
    return commit(async (db) => {
      const user = await createUser(db, body, passwordHash);
      if (!user.hasPassword) await queueInvitation(db, user, appUrl);
      return user;
    });
  }),

  stagedEndpoint(userRoutes.update, async ({ params, body, appUrl }, commit) => {
    const passwordHash = body.password ? await hashPassword(body.password) : undefined;
    return commit(async (db) => {
      const { before, after } = await changeUser(db, params.id, body, passwordHash);
      // The first invitation went to an address that has now been corrected.
      if (after.email !== before.email && !after.hasPassword && !after.disabled)
        await queueInvitation(db, after, appUrl);
      return after;
    });
  }),

  endpoint(userRoutes.setInterests, async ({ db, caller, params, body }) => {
    await getClient(db, caller, params.id);
    return (await changeUser(db, params.id, body)).after;
  }),
];
