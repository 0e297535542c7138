import { userRoutes } from '@shared/contracts/users';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { hashPassword } from '../auth/passwords';
import { getAccount, getClient, getUser, listClients, listStaff } from './queries';
import { createAccount } from './service';

export const userEndpoints = [
  endpoint(userRoutes.me, ({ db, caller }) => getUser(db, caller.id)),
  endpoint(userRoutes.get, ({ db, params }) => getAccount(db, params.id)),
  endpoint(userRoutes.staff, async ({ db, query }) => wholeList(await listStaff(db, query.role))),
  endpoint(userRoutes.clients, ({ db, caller, query }) => listClients(db, caller, query)),
  endpoint(userRoutes.client, ({ db, caller, params }) => getClient(db, caller, params.id)),
  stagedEndpoint(userRoutes.create, async ({ body }, commit) => {
    const passwordHash = body.password ? await hashPassword(body.password) : null;
    return commit((db) => createAccount(db, body, passwordHash));
  }),
];
