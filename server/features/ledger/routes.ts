import { DONE } from '@shared/contracts/responses';
import { ledgerRoutes } from '@shared/contracts/ledger';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { findFund } from './holding-queries';
import { addLedgerEvent, deleteLedgerEvent, getLedgerEvent, updateLedgerEvent } from './events';
import { recordHistory } from './typed';

export const ledgerEndpoints = [
  endpoint(ledgerRoutes.addRows, async ({ db, caller, params, body }) => {
    const { id: holdingId, clientId } = await findFund(db, caller, params.id);
    const history = body.transactions.map((row) => ({ ...row, holdingId }));
    return wholeList(await recordHistory(db, clientId, history));
  }),

  endpoint(ledgerRoutes.addEvent, async ({ db, caller, params, body }) =>
    addLedgerEvent(db, caller, await findFund(db, caller, params.id), body),
  ),

  endpoint(ledgerRoutes.ledgerEvent, ({ db, caller, params }) => getLedgerEvent(db, caller, params.id)),

  endpoint(ledgerRoutes.update, ({ db, caller, params, body }) => updateLedgerEvent(db, caller, params.id, body)),

  endpoint(ledgerRoutes.remove, async ({ db, caller, params }) => {
    await deleteLedgerEvent(db, caller, params.id);
    return DONE;
  }),
];
