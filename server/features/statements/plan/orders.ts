/** The rows that staff recorded from an order: a SIP's instalment, or the trade that completed an action. */
import { leastBy } from '@shared/collections';
import { toDayNumber } from '@shared/dates';
import { formatDate } from '@shared/format';
import { isSameTrade } from '../../ledger/same-trade';
import type { Movement } from '../read/movement';
import type { DraftRow, Findings } from './draft';

export const isOrder = ({ origin, isImported, isExecution, reversedOn }: DraftRow): boolean =>
  (origin === 'sip' || isExecution) && !isImported && reversedOn === null;

/** The row among `orders` that stands for this trade. An action's lump sum is never the statement's instalment. */
export function orderFor(trade: Movement, orders: readonly DraftRow[]): DraftRow | undefined {
  const settled = { ...trade, day: toDayNumber(trade.date) };
  const fits = (row: DraftRow): boolean =>
    !row.source && (trade.origin === 'cash' || trade.origin === row.origin) && isSameTrade(row, settled);
  return leastBy(orders.filter(fits), ({ day }) => Math.abs(day - settled.day));
}

export function correctOrder(order: DraftRow, trade: Movement, findings: Findings): void {
  const what = order.origin === 'sip' ? 'instalment' : 'trade';
  const figures = order.kind === 'sell' ? 'figures' : 'units';
  findings.corrections.set(
    trade.line,
    `The ${what} recorded on ${formatDate(order.date)} takes this date and these ${figures}.`,
  );
  const { date, units, nav } = trade;
  // A purchase's amount is what the client paid, where the statement's may leave out the duty.
  const amount = order.kind === 'sell' ? trade.amount : order.amount;
  Object.assign(order, { date, day: toDayNumber(date), units, nav, amount, source: trade });
}
