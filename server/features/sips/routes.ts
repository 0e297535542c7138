import { DONE } from '@shared/contracts/responses';
import { sipSuggestionRoutes } from '@shared/contracts/sip-suggestions';
import { sipRoutes } from '@shared/contracts/sips';
import { ofClientOrScope } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { resolveOwner } from '../holders/scope';
import { holdings } from '../holdings/tables';
import { deleteSip } from './queries';
import { changeTerms, findSip, getSip, listSips, lockSip, settleInstalment, startSip } from './service';
import { addOfferedSips, endSip, suggestSips } from './suggestions';

export const sipEndpoints = [
  endpoint(sipRoutes.list, async ({ db, caller, query }) => {
    const list = await listSips(db, await resolveOwner(db, caller, query));
    return caller.role === 'client' ? { ...list, items: list.items.map((sip) => ({ ...sip, due: [] })) } : list;
  }),

  endpoint(sipRoutes.get, async ({ db, caller, params }) => getSip(db, await findSip(db, caller, params.id))),

  endpoint(sipRoutes.create, ({ db, caller, body }) => startSip(db, caller, body)),

  endpoint(sipRoutes.update, async ({ db, caller, params, body }) => {
    const sip = await lockSip(db, caller, params.id);
    await changeTerms(db, sip, body);
    return getSip(db, sip);
  }),

  endpoint(sipRoutes.remove, async ({ db, caller, params }) => {
    await deleteSip(db, (await lockSip(db, caller, params.id)).id);
    return DONE;
  }),

  endpoint(sipRoutes.settle, async ({ db, caller, params, body }) => {
    const sip = await lockSip(db, caller, params.id);
    await settleInstalment(db, sip, body.date, body.skipped ?? false);
    return getSip(db, sip);
  }),

  endpoint(sipSuggestionRoutes.list, async ({ db, caller, query }) =>
    suggestSips(db, await ofClientOrScope(db, caller, holdings.clientId, query.clientId)),
  ),

  endpoint(sipSuggestionRoutes.accept, async ({ db, caller, body }) => ({
    added: await addOfferedSips(db, caller, body.holdingIds),
  })),

  endpoint(sipSuggestionRoutes.end, async ({ db, caller, params }) => {
    await endSip(db, await lockSip(db, caller, params.id));
    return DONE;
  }),
];
