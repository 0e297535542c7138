import { orderRoutes as routes } from '@shared/contracts/orders';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { listHeldFunds } from './held-funds';

export const orderEndpoints = [
  endpoint(routes.funds, async ({ db, caller, query }) =>
    wholeList(await listHeldFunds(db, await resolveClient(db, caller, query.clientId))),
  ),
];
