import { bookRoutes as routes } from '@shared/contracts/book';
import { profileInScope } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { getScheme } from '../navs/queries';
import { summarizeAttention } from './attention';
import { listAdvisorTotals, listBookClients, totalBook } from './queries';
import { listSchemeHolders } from './scheme-holders';
import { findSoughtSchemes } from './search';
import { updateValues } from './upkeep';

export const bookEndpoints = [
  endpoint(routes.list, async ({ db, caller, query }) => {
    const scope = profileInScope(caller);
    await updateValues(db, scope);
    const [page, totals, schemes] = await Promise.all([
      listBookClients(db, scope, query),
      totalBook(db, scope),
      query.q ? findSoughtSchemes(db, scope, query.q) : [],
    ]);
    return { ...page, ...totals, schemes };
  }),

  endpoint(routes.attention, async ({ db, caller }) => {
    await updateValues(db, profileInScope(caller));
    return summarizeAttention(db, profileInScope(caller));
  }),

  endpoint(routes.advisors, async ({ db, caller }) => {
    await updateValues(db, profileInScope(caller));
    return wholeList(await listAdvisorTotals(db));
  }),

  endpoint(routes.schemeHolders, async ({ db, caller, params, query }) => ({
    schemeName: (await getScheme(db, params.schemeCode)).name,
    ...(await listSchemeHolders(db, caller, params.schemeCode, query)),
  })),
];
