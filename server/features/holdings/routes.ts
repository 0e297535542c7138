import { DONE } from '@shared/contracts/responses';
import { holdingRoutes } from '@shared/contracts/holdings';
import { resolveClient } from '../../access/scope';
import { endpoint } from '../../http/endpoint';
import { resolveOwner } from '../holders/scope';
import { findHolding } from '../ledger/holding-queries';
import { listHoldings } from './queries';
import { createHolding, deleteHolding, lockHolding, updateHolding } from './service';
import { valueHoldingList, valueHolding } from './values';

export const holdingEndpoints = [
  endpoint(holdingRoutes.list, async ({ db, caller, query }) =>
    valueHoldingList(db, await listHoldings(db, await resolveOwner(db, caller, query), query.type)),
  ),

  endpoint(holdingRoutes.get, async ({ db, caller, params }) =>
    valueHolding(db, await findHolding(db, caller, params.id)),
  ),

  endpoint(holdingRoutes.create, async ({ db, caller, body }) => {
    await resolveClient(db, caller, body.clientId);
    return valueHolding(db, await createHolding(db, body));
  }),

  endpoint(holdingRoutes.update, async ({ db, caller, params, body }) =>
    valueHolding(db, await updateHolding(db, await lockHolding(db, caller, params.id), body)),
  ),

  endpoint(holdingRoutes.remove, async ({ db, caller, params }) => {
    await deleteHolding(db, await lockHolding(db, caller, params.id));
    return DONE;
  }),
];
