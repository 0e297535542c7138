import { navDoubtRoutes } from '@shared/contracts/nav-doubts';
import { DONE } from '@shared/contracts/responses';
import { ofClientOrScope } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { holdings } from '../holdings/tables';
import { getLeap, judgeLeap, listDoubtedFunds, reopenLeap } from './service';

export const navDoubtEndpoints = [
  endpoint(navDoubtRoutes.list, async ({ db, caller, query }) =>
    wholeList(await listDoubtedFunds(db, await ofClientOrScope(db, caller, holdings.clientId, query.clientId))),
  ),

  endpoint(navDoubtRoutes.get, ({ db, caller, params }) => getLeap(db, caller, params)),

  endpoint(navDoubtRoutes.judge, async ({ db, caller, params, body }) => {
    await judgeLeap(db, caller, params, body);
    return getLeap(db, caller, params);
  }),

  endpoint(navDoubtRoutes.reopen, async ({ db, caller, params }) => {
    await reopenLeap(db, caller, params);
    return DONE;
  }),
];
