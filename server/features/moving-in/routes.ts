import { movingInRoutes } from '@shared/contracts/moving-in';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { storeFolios } from '../feeds/storing';
import { listWaitingNewcomers, readListedNewcomers } from './newcomers';
import { createClients, folioIdsIn } from './service';

export const movingInEndpoints = [
  endpoint(movingInRoutes.investors, async ({ db, caller }) => wholeList(await listWaitingNewcomers(db, caller))),

  stagedEndpoint(movingInRoutes.readList, async ({ db, file }) =>
    wholeList(await readListedNewcomers(db, file.content)),
  ),

  stagedEndpoint(movingInRoutes.create, async ({ db, caller, body }, commit) => {
    const created = await commit(async (tx) => ({ clientIds: await createClients(tx, caller, body) }));
    await storeFolios(db, caller.id, folioIdsIn(body));
    return created;
  }),
];
