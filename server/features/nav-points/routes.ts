import { DONE } from '@shared/contracts/responses';
import { navPointRoutes } from '@shared/contracts/nav-points';
import { endpoint } from '../../http/endpoint';
import { findFund } from '../ledger/holding-queries';
import { deleteNavPoint, listNavPoints, replaceNavPoint, storeNavPoints } from './queries';
import { changeNavPoints } from './service';

export const navPointEndpoints = [
  endpoint(navPointRoutes.list, async ({ db, caller, params, query }) =>
    listNavPoints(db, (await findFund(db, caller, params.id)).id, query),
  ),

  endpoint(navPointRoutes.add, async ({ db, caller, params: { id }, body: { navs, confirmJump } }) => {
    const refuseJumps = navs.length === 1 && !confirmJump;
    return { stored: await changeNavPoints(db, caller, id, () => storeNavPoints(db, id, navs), refuseJumps) };
  }),

  endpoint(navPointRoutes.update, async ({ db, caller, params: { id, date }, body }) => {
    await changeNavPoints(db, caller, id, () => replaceNavPoint(db, id, date, body), !body.confirmJump);
    return body;
  }),

  endpoint(navPointRoutes.remove, async ({ db, caller, params: { id, date } }) => {
    await changeNavPoints(db, caller, id, () => deleteNavPoint(db, id, date));
    return DONE;
  }),
];
