/** The same advice for many holdings. Each gets a recommendation of its own, checked as if it were written by hand. */
import { and, eq, inArray, or } from 'drizzle-orm';
import { OPEN_STATUSES } from '@shared/actions';
import { groupBy } from '@shared/collections';
import type { BulkAdviceItem, BulkAdviceOutcome, BulkAdviceRequest } from '@shared/contracts/bulk-advice';
import type { Order, OrderFields } from '@shared/contracts/orders';
import { fromPaise, toPaise, totalOf } from '@shared/decimal';
import { orderTakes } from '@shared/orders';
import { inScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found, HttpError, invalid, notFound } from '../../http/errors';
import type { Db } from '../../platform/db';
import { isOneOf, only } from '../../platform/db/sql';
import { holdings } from '../holdings/tables';
import { type ClientAccount, loadClientAccount, type SizedOrder } from '../orders/account';
import { fitOrders } from '../orders/fit';
import { describeHeldFund, nameOfHolder } from '../orders/held-funds';
import { toEstimate } from '../orders/outlook';
import { type OrderRequest, writeOrders } from '../orders/write';
import { users } from '../users/tables';
import { insertRecommendations, type NewRow, toAdviceColumns } from './service';
import { recommendations } from './tables';

export interface Draft {
  item: BulkAdviceItem;
  /** Null where the advice does not fit. */
  row: NewRow | null;
}

function nameHolding({ sips }: ClientAccount, holdingId: string, order: BulkAdviceRequest['order']): OrderFields {
  if (orderTakes(order.kind, 'from')) return { ...order, fromHoldingId: holdingId };
  if (orderTakes(order.kind, 'to')) return { ...order, toHoldingId: holdingId, toSchemeCode: null };
  const [sip, another] = sips.filter(
    (it) => it.holdingId === holdingId && it.kind === 'sip' && it.status !== 'stopped',
  );
  if (!sip) throw invalid({ order: 'No SIP runs in this fund.' });
  if (another) throw invalid({ order: 'Several SIPs run in this fund. Advise on each by itself.' });
  return { ...order, sipId: sip.id };
}

function sizeOrder(order: OrderFields, { amountInr, sharePct }: BulkAdviceRequest, valueInr: string): OrderRequest {
  if (!sharePct) return { order, amountInr };
  if (Number(sharePct) === 100 && orderTakes(order.kind, 'allUnits')) return { order: { ...order, allUnits: true } };
  const rupees = (toPaise(valueInr) * toPaise(sharePct)) / 1_000_000n;
  if (rupees === 0n) throw invalid({ sharePct: 'This share of the holding is under a rupee.' });
  return { order, amountInr: fromPaise(rupees * 100n) };
}

/** Sending to the same list again must not order twice. */
async function refuseRepeat(db: Db, clientId: string, order: Order): Promise<void> {
  const { fromHoldingId, toHoldingId, orderKind, status, actionStatus } = recommendations;
  const isLive = or(eq(status, 'pending'), inArray(actionStatus, OPEN_STATUSES));
  const inFund = order.from ? eq(fromHoldingId, order.fromHoldingId!) : eq(toHoldingId, order.toHoldingId!);
  const isLike = and(eq(recommendations.clientId, clientId), eq(orderKind, order.kind), inFund, isLive);
  if (await db.$count(recommendations, isLike))
    throw invalid({ order: 'An order like this is already waiting or open.' });
}

async function draftFor(
  db: Db,
  account: ClientAccount,
  request: BulkAdviceRequest,
  holdingId: string,
  clientName: string,
): Promise<Draft> {
  const { clientId, histories, holders } = account;
  const history = found(histories.filter(({ fund }) => fund.id === holdingId));
  const fund = describeHeldFund(history, nameOfHolder(holders, history.fund.holderId));
  const whose = { ...fund, clientId, clientName, recommendationId: null };
  try {
    const sized = sizeOrder(nameHolding(account, holdingId, request.order), request, fund.currentValueInr);
    const written = only(await writeOrders(db, account, [sized])) as SizedOrder;
    await refuseRepeat(db, clientId, written.order);
    const amountInr = written.amountInr ?? written.order.estimateInr;
    return {
      item: { ...whose, ...toEstimate(only(fitOrders(account, [written]))), amountInr },
      row: { ...toAdviceColumns(request, written), clientId },
    };
  } catch (error) {
    if (!(error instanceof HttpError) || error.status !== 422) throw error;
    return { item: { ...whose, problem: error.message, sale: null, amountInr: null }, row: null };
  }
}

/** Reads only, so it runs before the transaction that sends. */
export async function draftBulkAdvice(db: Db, caller: Caller, request: BulkAdviceRequest): Promise<Draft[]> {
  const chosen = await db
    .select({ id: holdings.id, clientId: holdings.clientId, clientName: users.name })
    .from(holdings)
    .innerJoin(users, eq(users.id, holdings.clientId))
    .where(and(isOneOf(holdings.id, request.holdingIds), inScope(caller, holdings.clientId)))
    .orderBy(users.name, holdings.id);
  if (chosen.length < new Set(request.holdingIds).size) throw notFound();

  const drafts: Draft[] = [];
  for (const [clientId, theirs] of groupBy(chosen, (holding) => holding.clientId)) {
    const account = await loadClientAccount(db, clientId);
    for (const { id, clientName } of theirs) drafts.push(await draftFor(db, account, request, id, clientName));
  }
  return drafts;
}

export function toOutcome(drafts: readonly Draft[]): BulkAdviceOutcome {
  const items = drafts.map(({ item }) => item);
  return { items, totalInr: totalOf(items.map(({ amountInr }) => amountInr)) };
}

export async function sendBulkAdvice(db: Db, caller: Caller, drafts: readonly Draft[]): Promise<BulkAdviceOutcome> {
  const fitting = drafts.filter(({ row }) => row !== null);
  const ids = await insertRecommendations(
    db,
    caller,
    fitting.map(({ row }) => row!),
  );
  for (const [at, { item }] of fitting.entries()) item.recommendationId = ids[at]!;
  return toOutcome(drafts);
}
