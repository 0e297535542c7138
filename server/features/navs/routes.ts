import { navRoutes } from '@shared/contracts/navs';
import { DONE } from '@shared/contracts/responses';
import { ofClientOrScope } from '../../access/scope';
import { endpoint, stagedEndpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { holdings } from '../holdings/tables';
import { listHistoryGaps } from './history-gaps';
import { listImports, undoImport } from './imports';
import { getScheme, countSchemes, searchSchemes, listSchemeNavs, listStaleSchemes, storeTaxClass } from './queries';
import { importNavFile } from './service';

export const navEndpoints = [
  stagedEndpoint(navRoutes.import, ({ db, caller, query, file }, commit) =>
    importNavFile(db, { file, uploadedBy: caller.id, ...query }, (publish) =>
      commit(async (tx) => ({ ...(await publish(tx)), staleSchemes: await listStaleSchemes(tx, caller) })),
    ),
  ),

  endpoint(navRoutes.imports, ({ db, query }) => listImports(db, query)),

  endpoint(navRoutes.undoImport, async ({ db, caller, params }) => {
    await undoImport(db, params.id, caller.id);
    return DONE;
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

  endpoint(navRoutes.updateScheme, async ({ db, params: { schemeCode }, body }) => {
    if (body.taxClass !== undefined) await storeTaxClass(db, schemeCode, body.taxClass);
    return getScheme(db, schemeCode);
  }),

  // As an upload of one row, so that it is checked, logged and undone as any other.
  stagedEndpoint(navRoutes.addSchemeNav, async ({ db, caller, params, body: { date, nav } }, commit) => {
    const { schemeCode } = await getScheme(db, params.schemeCode);
    const file = { name: 'Typed NAV', content: Buffer.from(`date,nav\n${date},${nav}\n`) };
    return importNavFile(db, { file, uploadedBy: caller.id, schemeCode }, (publish) =>
      commit(async (tx) => ({ ...(await publish(tx)), staleSchemes: await listStaleSchemes(tx, caller) })),
    );
  }),

  endpoint(navRoutes.schemeNavs, ({ db, params, query }) => listSchemeNavs(db, params.schemeCode, query)),
];
