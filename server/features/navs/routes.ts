import { navRoutes } from '@shared/contracts/navs';
import { ofClientOrScope } from '../../access/scope';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { holdings } from '../holdings/tables';
import { listHistoryGaps } from './history-gaps';
import { readNavFile } from './nav-file';
import { getScheme, countSchemes, searchSchemes, listStaleSchemes } from './queries';
import { importNavs } from './service';

export const navEndpoints = [
  stagedEndpoint(navRoutes.import, async ({ caller, query, file }, commit) => {
    const navFile = await readNavFile(file.content);
    return commit(async (db) => ({
      ...(await importNavs(db, navFile, query.schemeCode)),
      staleSchemes: await listStaleSchemes(db, caller),
    }));
  }),

  endpoint(navRoutes.status, async ({ db, caller }) => ({
    ...(await countSchemes(db)),
    staleSchemes: await listStaleSchemes(db, caller),
  })),

  endpoint(navRoutes.gaps, async ({ db, caller, query }) =>
    wholeList(await listHistoryGaps(db, await ofClientOrScope(db, caller, holdings.clientId, query.clientId))),
  ),

  endpoint(navRoutes.searchSchemes, async ({ db, query }) => wholeList(await searchSchemes(db, query.q ?? ''))),

  endpoint(navRoutes.scheme, ({ db, params, query }) => getScheme(db, params.schemeCode, query.date)),
];
