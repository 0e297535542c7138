import { holderRoutes } from '@shared/contracts/holders';
import { DONE } from '@shared/contracts/responses';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { getTarget } from '../targets/queries';
import { findHolder, listHolders } from './queries';
import { addHolder, deleteHolder, lockHolder, renameHolder } from './service';

export const holderEndpoints = [
  endpoint(holderRoutes.list, async ({ db, caller, query }) => {
    const clientId = await resolveClient(db, caller, query.clientId);
    // Every portfolio screen reads this list, so the target costs signing in no further call.
    return { ...wholeList(await listHolders(db, clientId)), target: await getTarget(db, clientId) };
  }),

  endpoint(holderRoutes.get, ({ db, caller, params }) => findHolder(db, caller, params.id)),

  endpoint(holderRoutes.create, async ({ db, caller, body }) =>
    addHolder(db, await resolveClient(db, caller, body.clientId), body.name),
  ),

  endpoint(holderRoutes.update, async ({ db, caller, params, body }) => {
    const holder = await lockHolder(db, caller, params.id);
    return renameHolder(db, holder, body.name ?? holder.name);
  }),

  endpoint(holderRoutes.remove, async ({ db, caller, params }) => {
    await deleteHolder(db, await lockHolder(db, caller, params.id));
    return DONE;
  }),
];
