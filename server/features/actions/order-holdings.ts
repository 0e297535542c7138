/** Finds the holdings that an action is carried out in, and opens one where money goes into a new folio. */
import type { Action, FolioChoice } from '@shared/contracts/actions';
import type { Order, OrderFund } from '@shared/contracts/orders';
import { folioKey } from '@shared/folio';
import { conflict, found, invalid } from '../../http/errors';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import type { Fund } from '../../valuation';
import { createHolding } from '../holdings/service';
import { loadFunds } from '../ledger/funds';
import { listSchemesByCode } from '../navs/queries';
import { listFolios } from '../recommendations/positions';

export interface FolioRequest {
  holdingId?: string | null;
  folio?: string | null;
}

function chooseFolio(folios: FolioChoice[], { holdingId, folio }: FolioRequest): string | undefined {
  if (holdingId) return found(folios.filter((it) => it.holdingId === holdingId)).holdingId;
  const [match, another] = folio ? folios.filter((it) => folioKey(it.folio) === folioKey(folio)) : folios;
  if (another) throw invalid({ holdingId: 'The client holds this fund in several folios. Choose one.' });
  return match?.holdingId;
}

async function openHolding(db: Db, { clientId, schemeCode, order }: Action, folio?: string | null): Promise<string> {
  if (!schemeCode) throw invalid({ folio: 'This fund has no scheme code, so the advisor must add the folio first.' });
  if (order && !order.holderId)
    throw conflict(`${order.holderName} is no longer a holder. Ask the advisor to reissue this.`);
  const { name } = only(await listSchemesByCode(db, [schemeCode]));
  const holderId = order?.holderId ?? clientId;
  return (await createHolding(db, { clientId, holderId, type: 'mutual_fund', name, schemeCode, meta: { folio } })).id;
}

/** For advice with no order. */
export async function findAdvisedHolding(
  db: Db,
  action: Action,
  request: FolioRequest & { kind: 'buy' | 'sell' },
): Promise<string> {
  const held = chooseFolio(await listFolios(db, action.id), request);
  if (held) return held;
  if (request.kind === 'sell') throw invalid({ kind: 'The client has no such holding to sell from.' });
  return openHolding(db, action, request.folio);
}

/** An undone import takes its holdings along, and the next import brings them back with new ids. */
function findOrderedFund(funds: Fund[], order: Order, id: string | null, named: OrderFund): Fund | undefined {
  const isSameFolio = ({ schemeCode, folio, holderId }: Fund): boolean =>
    schemeCode === named.schemeCode && holderId === order.holderId && folioKey(folio) === folioKey(named.folio);
  const fund = funds.find((it) => (id ? it.id === id : named.schemeCode && named.folio && isSameFolio(it)));
  if (fund && named.schemeCode && fund.schemeCode !== named.schemeCode) {
    throw conflict(
      `This holding is no longer ${named.name}, which the client approved. Ask the advisor to reissue it.`,
    );
  }
  return fund;
}

export async function findOrderedHoldings(
  db: Db,
  action: Action,
  order: Order,
  request: FolioRequest,
): Promise<{ fromId: string | null; toId: string | null }> {
  const funds = await loadFunds(db, action.clientId);
  const from = order.from && findOrderedFund(funds, order, order.fromHoldingId, order.from);
  if (from === undefined)
    throw conflict(`${order.from!.name} is no longer on record. Ask the advisor to reissue this.`);
  const to = order.to && findOrderedFund(funds, order, order.toHoldingId, order.to);
  const fromId = from && from.id;
  if (to === undefined) {
    const folio = request.folio ?? order.to!.folio;
    const held = chooseFolio(await listFolios(db, action.id), { ...request, folio });
    return { fromId, toId: held ?? (await openHolding(db, action, folio)) };
  }

  if (from && to && from.holderId !== to.holderId) {
    throw conflict('These funds now have different holders. Ask the advisor to reissue this.');
  }
  const named = (to ?? from)!;
  if (request.holdingId && ![fromId, named.id].includes(request.holdingId)) {
    throw invalid({ holdingId: 'The order names another holding.' });
  }
  if (request.folio && named.folio && folioKey(request.folio) !== folioKey(named.folio)) {
    throw invalid({ folio: `The order is for folio ${named.folio}.` });
  }
  return { fromId, toId: to && to.id };
}
