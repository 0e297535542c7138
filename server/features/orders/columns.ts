/** An order is stored as the client approved it. Its ids are keys beside that, so that a deleted record leaves no stale one. */
import type { Order, OrderFund } from '@shared/contracts/orders';
import type { RecommendationRow } from '../recommendations/tables';

export type OrderColumns = Pick<
  RecommendationRow,
  'orderKind' | 'orderTerms' | 'holderId' | 'fromHoldingId' | 'toHoldingId' | 'sipId'
>;

export function toOrderColumns(order: Order | null): OrderColumns {
  if (!order) {
    return { orderKind: null, orderTerms: null, holderId: null, fromHoldingId: null, toHoldingId: null, sipId: null };
  }
  const { kind, holderId, fromHoldingId, toHoldingId, sipId, ...orderTerms } = order;
  return { orderKind: kind, orderTerms, holderId, fromHoldingId, toHoldingId, sipId };
}

/** What may have been added or corrected since the order was written. */
interface Corrections {
  holderName?: string | null;
  fromFolio?: string | null;
  toFolio?: string | null;
}

const inFolio = (fund: OrderFund | null, folio?: string | null): OrderFund | null =>
  fund && { ...fund, folio: folio ?? fund.folio };

export function toOrder(columns: OrderColumns, { holderName, fromFolio, toFolio }: Corrections = {}): Order | null {
  const { orderKind: kind, orderTerms: terms, holderId, fromHoldingId, toHoldingId, sipId } = columns;
  if (!kind || !terms) return null;
  return {
    ...terms,
    ...{ kind, holderId, fromHoldingId, toHoldingId, sipId },
    holderName: holderName ?? terms.holderName,
    from: inFolio(terms.from, fromFolio),
    to: inFolio(terms.to, toFolio),
  };
}
