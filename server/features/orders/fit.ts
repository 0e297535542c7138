/**
 * Whether orders fit what a client holds. No unit is promised twice:
 *
 *     units free for an order = units not locked in − units of approved sales still open − units of earlier steps
 */
import { toDayNumber, today } from '@shared/dates';
import { abs, fromUnits, toPaise, type Units } from '@shared/decimal';
import { formatUnits } from '@shared/format';
import { isTradeOrder, orderTakes } from '@shared/orders';
import { countFreeUnits, estimateSale, type FundHistory, type SaleEstimate, type SaleSize } from '../../valuation';
import { isCounted } from '../../valuation/rows';
import type { ClientAccount, SizedOrder } from './account';

export interface Fit {
  /** Why it cannot be carried out, and the field that would mend it. */
  problem: { field: string; message: string } | null;
  sale: SaleEstimate | null;
}

const FITS: Fit = { problem: null, sale: null };
const misfit = (field: string, message: string): Fit => ({ problem: { field, message }, sale: null });

const sizeOf = ({ amountInr }: SizedOrder): SaleSize => (amountInr === null ? 'all' : { amount: toPaise(amountInr) });

/** A statement may bring an order's sale before anyone closes its card. Those units have left already. */
function hasArrived({ fund }: FundHistory, { amountInr, approvedOn }: ClientAccount['openSales'][number]): boolean {
  const isItsAmount = (amount: bigint): boolean =>
    amountInr === null || abs(amount - toPaise(amountInr)) * 100n <= toPaise(amountInr);
  return fund.rows.some(
    (row) => row.kind === 'sell' && row.date >= approvedOn && isCounted(row) && isItsAmount(row.amount),
  );
}

function countPromisedUnits({ histories, openSales }: ClientAccount, history: FundHistory, day: number): Units {
  let soldFirst = 0n;
  for (const open of openSales) {
    if (open.order.fromHoldingId !== history.fund.id || hasArrived(history, open)) continue;
    const sale = estimateSale(history, histories, { day, size: sizeOf(open), soldFirst });
    soldFirst = sale.refusal === null ? soldFirst + sale.units : countFreeUnits(history, day).free;
  }
  return soldFirst;
}

function fitSip({ sips }: ClientAccount, { order, amountInr }: SizedOrder): Fit {
  const sip = sips.find(({ id }) => id === order.sipId);
  const name = order.sipKind?.toUpperCase();
  if (!sip || sip.status === 'stopped') return misfit('order.sipId', `This ${name} has already been stopped.`);
  const isUnchanged = order.kind === 'sip_change' && amountInr === sip.amountInr;
  return isUnchanged ? misfit('amountInr', `The ${name} is already for this amount.`) : FITS;
}

/** Each order is taken to follow those before it. Advice with no order always fits. */
export function fitOrders(account: ClientAccount, steps: readonly (SizedOrder | null)[]): Fit[] {
  const day = toDayNumber(today());
  const sold = new Map<string, Units>();
  const toppedUp = new Set<string | null>();

  function fitSale(step: SizedOrder): Fit {
    const { kind, fromHoldingId, allUnits, startDate } = step.order;
    const history = account.histories.find(({ fund }) => fund.id === fromHoldingId);
    if (!history) return misfit('order.fromHoldingId', 'This fund is no longer on record.');
    const { id } = history.fund;
    // An STP or SWP often draws on money that an earlier step puts in.
    if (!isTradeOrder(kind) && toppedUp.has(id)) return FITS;
    const soldFirst = sold.get(id) ?? countPromisedUnits(account, history, day);
    const saleDay = Math.max(day, startDate ? toDayNumber(startDate) : day);
    const sale = estimateSale(history, account.histories, { day: saleDay, size: sizeOf(step), soldFirst });
    if (sale.refusal !== null) {
      const field = allUnits ? 'order.allUnits' : 'amountInr';
      if (soldFirst === 0n) return misfit(field, sale.message);
      const promised = `Other orders already sell ${formatUnits(fromUnits(soldFirst))} of these units.`;
      return misfit(field, `${promised} After them: ${sale.message}`);
    }
    if (!isTradeOrder(kind)) return FITS;
    sold.set(id, soldFirst + sale.units);
    return { problem: null, sale };
  }

  return steps.map((step) => {
    if (!step) return FITS;
    const { kind, toHoldingId } = step.order;
    if (orderTakes(kind, 'sip')) return fitSip(account, step);
    const fit = orderTakes(kind, 'from') ? fitSale(step) : FITS;
    if (isTradeOrder(kind) && !fit.problem) toppedUp.add(toHoldingId);
    return fit;
  });
}
