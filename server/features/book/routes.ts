import { bookRoutes as routes } from '@shared/contracts/book';
import { endpoint } from '../../http/endpoint';
import { getScheme } from '../navs/queries';
import { listSchemeHolders } from './scheme-holders';

export const bookEndpoints = [
  endpoint(routes.schemeHolders, async ({ db, caller, params, query }) => ({
    schemeName: (await getScheme(db, params.schemeCode)).name,
    ...(await listSchemeHolders(db, caller, params.schemeCode, query)),
  })),
];
