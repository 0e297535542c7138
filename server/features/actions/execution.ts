/** Completing an action does what its order says. The caller holds the ledger's lock and the action's, in that order. */
import { and, eq, isNotNull } from 'drizzle-orm';
import type { Action, Execution } from '@shared/contracts/actions';
import type { Order } from '@shared/contracts/orders';
import { inIndia, type IsoDate, toDayNumber } from '@shared/dates';
import { abs, amountOf, fromPaise, fromUnits, toPaise, toPrice, toUnits } from '@shared/decimal';
import { formatDate, formatRupees, formatUnits } from '@shared/format';
import { isTradeOrder, orderTakes } from '@shared/orders';
import type { Caller } from '../../http/caller';
import { conflict, forbidden, found, HttpError, invalid, refuseProblems } from '../../http/errors';
import type { Db } from '../../platform/db';
import { countFreeUnits } from '../../valuation';
import { isSameValue } from '../../valuation/rows';
import { switchProblems } from '../ledger/both-sides';
import { loadFundHistories } from '../ledger/funds';
import { type Legs, toLegs } from '../ledger/legs';
import { needsConfirming } from '../ledger/prices';
import type { NewTransaction } from '../ledger/tables';
import { recordTrade } from '../ledger/typed';
import { changeOrderedSip, startOrderedSip } from '../orders/sip-orders';
import { addHistoryEvent } from '../recommendations/history';
import { type RecommendationRow, recommendations } from '../recommendations/tables';
import { findAdvisedHolding, findOrderedHoldings, type FolioRequest } from './order-holdings';

/** What completing an action adds to its row. */
type Completion = Partial<
  Pick<RecommendationRow, 'transactionId' | 'fromHoldingId' | 'toHoldingId' | 'sipId' | 'sipBefore'>
>;

/** The rows that completed the client's actions. */
async function listExecutedRows(db: Db, clientId: string): Promise<Set<string | null>> {
  const { transactionId } = recommendations;
  const rows = await db
    .select({ id: transactionId })
    .from(recommendations)
    .where(and(eq(recommendations.clientId, clientId), isNotNull(transactionId)));
  return new Set(rows.map(({ id }) => id));
}

/** Over 10% from what the client approved, an amount is more often a slip. */
function describeAmountDoubt({ amountInr: approved }: Action, { amountInr }: Execution): string | null {
  if (approved === null || abs(toPaise(amountInr) - toPaise(approved)) * 10n <= toPaise(approved)) return null;
  return `The client approved ${formatRupees(approved)}, and this is ${formatRupees(amountInr)}.`;
}

/** Duty, loads and tax part an amount from units × NAV, but never by three times. */
function askAboutUnitsWorth({ units, nav, amountInr }: Execution): void {
  const [worth, amount] = [amountOf(toUnits(units), toPrice(nav)), toPaise(amountInr)];
  if (worth < amount * 3n && amount < worth * 3n) return;
  const message = `These units are worth ${formatRupees(fromPaise(worth))} at this NAV, and the amount is ${formatRupees(amountInr)}.`;
  throw needsConfirming('confirmJump', message);
}

async function askAboutUnitsLeft(
  db: Db,
  caller: Caller,
  { clientId }: Action,
  { holdingId, date }: NewTransaction,
): Promise<void> {
  const history = found((await loadFundHistories(db, clientId)).filter(({ fund }) => fund.id === holdingId));
  const { held } = countFreeUnits(history, toDayNumber(date));
  if (held === 0n) return;
  const left = caller.role === 'advisor' ? formatUnits(fromUnits(held)) : 'some';
  throw needsConfirming('confirmJump', `The client approved selling all units, and this leaves ${left}.`);
}

/** The ledger's refusals tell how many units are held, which is for the advisor alone. */
function withoutFigures(error: unknown, caller: Caller, { date }: Execution): unknown {
  if (!(error instanceof HttpError) || error.status !== 422 || caller.role === 'advisor') return error;
  return invalid({ units: `Selling these on ${formatDate(date)} would take more units than are on record.` });
}

function toCashRow(holdingId: string, kind: 'buy' | 'sell', execution: Execution): Legs<NewTransaction> {
  const { date, units, nav, amountInr } = execution;
  return [{ holdingId, kind, origin: 'cash', date, units, nav, amountInr }];
}

function toSwitchLegs(fromId: string, toId: string, execution: Execution): Legs<NewTransaction> {
  const { date, units, nav, amountInr, otherUnits, otherNav } = execution;
  if (!otherUnits) throw invalid({ otherUnits: 'Give the units that the switch bought.' });
  if (!otherNav) throw invalid({ otherNav: 'Give the NAV that the switch bought at.' });
  const [otherDate, otherAmountInr] = [execution.otherDate ?? date, execution.otherAmountInr ?? amountInr];
  if (otherDate < date) throw invalid({ otherDate: 'Units cannot arrive before they leave.' });
  const worth = amountOf(toUnits(otherUnits), toPrice(otherNav));
  if (!isSameValue(Number(worth), Number(toPaise(otherAmountInr)))) {
    const [bought, moved] = [fromPaise(worth), otherAmountInr].map((amount) => formatRupees(amount));
    throw invalid({ otherUnits: `These units are worth ${bought} at this NAV, and the switch moved ${moved}.` });
  }
  const other = { otherHoldingId: toId, otherDate, otherUnits, otherNav, otherAmountInr };
  const event = { event: 'switch_out', date, units, nav, amountInr, ...other } as const;
  refuseProblems(switchProblems(event));
  return toLegs(fromId, event);
}

async function planTrade(db: Db, action: Action, execution: Execution): Promise<[Legs<NewTransaction>, Completion]> {
  const { order } = action;
  if (!order) {
    const { kind } = execution;
    if (!kind) throw invalid({ kind: 'Say whether it was a purchase or a sale.' });
    return [toCashRow(await findAdvisedHolding(db, action, { ...execution, kind }), kind, execution), {}];
  }
  if (!isTradeOrder(order.kind)) throw invalid({ transaction: 'This order is for instalments, and has no one trade.' });
  const kind = order.from ? 'sell' : 'buy';
  if (execution.kind && execution.kind !== kind) throw invalid({ kind: `The client approved an order to ${kind}.` });
  const { fromId, toId } = await findOrderedHoldings(db, action, order, execution);
  const legs = fromId && toId ? toSwitchLegs(fromId, toId, execution) : toCashRow((fromId ?? toId)!, kind, execution);
  return [legs, { fromHoldingId: fromId, toHoldingId: toId }];
}

/** Records a purchase, a sale or both legs of a switch. A switch's transaction is its sale. */
export async function recordExecution(
  db: Db,
  caller: Caller,
  action: Action,
  execution: Execution,
): Promise<Completion> {
  const { confirmJump } = execution;
  const approvedOn = inIndia(action.decidedAt).date;
  if (caller.role === 'admin') throw forbidden('An admin cannot record transactions.');
  if (!action.isFund) throw invalid({ transaction: 'This action is not about a mutual fund.' });
  if (action.executed) throw conflict("This action's transaction is already recorded. The advisor can correct it.");
  if (execution.date < approvedOn) {
    throw invalid({ date: `This cannot be before the approval on ${formatDate(approvedOn)}.` });
  }

  const [legs, holdings] = await planTrade(db, action, execution);
  await addHistoryEvent(db, caller, action.id, { kind: 'recorded' });
  const executed = await listExecutedRows(db, action.clientId);
  const transactionId = await recordTrade(db, action.clientId, legs, {
    confirmJump,
    doubt: describeAmountDoubt(action, execution),
    // The advisor may have typed the trade already, or a statement may have brought it as it settled.
    joins: ({ id, date, cause }) => date >= approvedOn && cause !== 'opening' && !executed.has(id),
  }).catch((error) => Promise.reject(withoutFigures(error, caller, execution)));
  if (!confirmJump) askAboutUnitsWorth(execution);
  if (action.order?.allUnits && !confirmJump) await askAboutUnitsLeft(db, caller, action, legs[0]);
  return { ...holdings, transactionId };
}

interface CompletionRequest extends FolioRequest {
  transaction?: Execution;
  startDate?: IsoDate | null;
}

async function startInstalments(db: Db, action: Action, order: Order, request: CompletionRequest): Promise<Completion> {
  const approvedOn = inIndia(action.decidedAt).date;
  if (request.startDate && request.startDate < approvedOn) {
    throw invalid({ startDate: `This cannot be before the approval on ${formatDate(approvedOn)}.` });
  }
  const { fromId, toId } = await findOrderedHoldings(db, action, order, request);
  const startDate = request.startDate ?? order.startDate!;
  const started = await startOrderedSip(db, { ...action, order }, { fromId, toId, startDate, earliest: approvedOn });
  return { ...started, fromHoldingId: fromId, toHoldingId: toId };
}

/** An order for one trade changes nothing until its transaction is given. */
export async function completeOrder(
  db: Db,
  caller: Caller,
  action: Action,
  request: CompletionRequest,
): Promise<Completion> {
  const { order } = action;
  if (request.transaction) return recordExecution(db, caller, action, request.transaction);
  if (!order || isTradeOrder(order.kind)) return {};
  if (orderTakes(order.kind, 'sip')) return changeOrderedSip(db, { ...action, order });
  // A card that was reopened has started its SIP already.
  return order.sipId ? {} : startInstalments(db, action, order, request);
}
