import { randomUUID } from 'node:crypto';
import { DONE } from '@shared/contracts/responses';
import { ledgerRoutes } from '@shared/contracts/ledger';
import { endpoint } from '../../http/endpoint';
import { wholeList } from '../../http/paging';
import { findFund } from './holding-queries';
import { addLedgerEvent, deleteLedgerEvent, getLedgerEvent, updateLedgerEvent } from './events';
import { requireReinvestedDividends } from './other-leg';
import { writeLedger } from './service';

export const ledgerEndpoints = [
  endpoint(ledgerRoutes.addRows, async ({ db, caller, params, body }) => {
    const { id: holdingId, clientId } = await findFund(db, caller, params.id);
    const add = body.transactions.map((row) => ({
      ...row,
      id: randomUUID(),
      holdingId,
      cause: null,
      reversedOn: null,
    }));
    const addedIds: string[] = add.map(({ id }) => id);
    const fieldOf = (rowId: string): string => {
      const index = addedIds.indexOf(rowId);
      return index < 0 ? 'transactions' : `transactions.${index}.units`;
    };
    await writeLedger(db, clientId, { add }, { fieldOf });
    await requireReinvestedDividends(db, holdingId, addedIds);
    return wholeList(add);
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
