import { DONE } from '@shared/contracts/responses';
import { navPointRoutes } from '@shared/contracts/nav-points';
import { endpoint } from '../../http/endpoint';
import { invalid } from '../../http/errors';
import { findFund } from '../ledger/holding-queries';
import { deleteNavPoint, findNavPoint, hasNavPoint, listNavPoints, storeNavPoints } from './queries';
import { changeNavPoints, checkTypedPoint } from './service';

export const navPointEndpoints = [
  endpoint(navPointRoutes.list, async ({ db, caller, params, query }) =>
    listNavPoints(db, (await findFund(db, caller, params.id)).id, query),
  ),

  endpoint(navPointRoutes.get, async ({ db, caller, params }) =>
    findNavPoint(db, (await findFund(db, caller, params.id)).id, params.date),
  ),

  endpoint(navPointRoutes.add, ({ db, caller, params: { id }, body: { navs, confirmJump } }) =>
    changeNavPoints(db, caller, id, async (fund) => {
      if (navs.length === 1 && !confirmJump) await checkTypedPoint(db, fund, navs[0]!);
      return { stored: await storeNavPoints(db, id, navs) };
    }),
  ),

  endpoint(navPointRoutes.update, ({ db, caller, params: { id, date }, body }) =>
    changeNavPoints(db, caller, id, async (fund) => {
      await deleteNavPoint(db, id, date);
      if (await hasNavPoint(db, id, body.date)) throw invalid({ date: 'That day already has a NAV.' });
      if (!body.confirmJump) await checkTypedPoint(db, fund, body);
      await storeNavPoints(db, id, [body]);
      return body;
    }),
  ),

  endpoint(navPointRoutes.remove, async ({ db, caller, params: { id, date } }) => {
    await changeNavPoints(db, caller, id, () => deleteNavPoint(db, id, date));
    return DONE;
  }),
];
