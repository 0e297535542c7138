/** Turns what the advisor chose into the order that the client reads: each fund by name, folio and holder. */
import { type Order, type OrderFields, type OrderFund, orderProblems } from '@shared/contracts/orders';
import { today } from '@shared/dates';
import { fromPaise, fromUnits } from '@shared/decimal';
import { folioKey } from '@shared/folio';
import { orderTakes } from '@shared/orders';
import { found, HttpError, invalid, refuseProblems } from '../../http/errors';
import type { Db } from '../../platform/db';
import type { Fund } from '../../valuation';
import { listSchemesByCode } from '../navs/queries';
import type { ClientAccount, SizedOrder } from './account';
import { fitOrders } from './fit';
import { nameOfHolder } from './held-funds';

export interface OrderRequest {
  order?: OrderFields | null;
  amountInr?: string | null;
}

/** A held fund, or a scheme that the holder will hold. */
type Side = OrderFund & Pick<Fund, 'fundHouse' | 'holderId'> & { id: string | null };

const findFund = ({ histories }: ClientAccount, id: string | null | undefined): Fund =>
  found(histories.filter(({ fund }) => fund.id === id)).fund;

/** A switch stays in its folio. Fresh money joins the holder's folio in the scheme, where there is just one. */
async function findDestination(db: Db, account: ClientAccount, fields: OrderFields, from: Side | null): Promise<Side> {
  const { toHoldingId, toSchemeCode } = fields;
  if (toHoldingId) {
    const fund = findFund(account, toHoldingId);
    if (!toSchemeCode || toSchemeCode === fund.schemeCode) return fund;
    throw invalid({ 'order.toSchemeCode': `This is not the scheme of ${fund.name}. Name one fund.` });
  }
  const [scheme] = await listSchemesByCode(db, [toSchemeCode!]);
  if (!scheme) throw invalid({ 'order.toSchemeCode': 'No scheme has this code. Upload a NAV file that lists it.' });
  const holderId = from?.holderId ?? fields.holderId ?? account.clientId;
  const folio = from?.folio ?? null;
  const held = account.histories
    .map(({ fund }) => fund)
    .filter((fund) => fund.schemeCode === scheme.schemeCode && fund.holderId === holderId);
  const inFolio = held.filter((fund) => folio !== null && folioKey(fund.folio) === folioKey(folio));
  const [match, another] = inFolio.length > 0 ? inFolio : held.filter((fund) => !folio || !fund.folio);
  if (another) {
    throw invalid({ 'order.toSchemeCode': 'This scheme is held in several folios. Choose one of those holdings.' });
  }
  return match ?? { ...scheme, id: null, folio, holderId };
}

function checkPair(from: Side, to: Side, account: ClientAccount): void {
  const refuse = (message: string): never => {
    throw invalid({ [to.id ? 'order.toHoldingId' : 'order.toSchemeCode']: message });
  };
  if (from.id === to.id || (from.schemeCode && from.schemeCode === to.schemeCode)) refuse('Choose another fund.');
  if (from.fundHouse && to.fundHouse && from.fundHouse.toLowerCase() !== to.fundHouse.toLowerCase()) {
    refuse(`Money cannot be switched from ${from.fundHouse} to ${to.fundHouse}. Advise a redemption and a purchase.`);
  }
  if (from.holderId !== to.holderId) {
    refuse(`This fund is ${nameOfHolder(account.holders, to.holderId)}'s, and a switch stays with one holder.`);
  }
}

const toOrderFund = (side: Side | null): OrderFund | null =>
  side && { name: side.name, schemeCode: side.schemeCode, folio: side.folio };

function describeSides(
  account: ClientAccount,
  { kind, holderId: named }: OrderFields,
  from: Side | null,
  to: Side | null,
): Order {
  const { holderId } = (from ?? to)!;
  const holderName = nameOfHolder(account.holders, holderId);
  if (named && named !== holderId) {
    const other = nameOfHolder(account.holders, named);
    throw invalid({ 'order.holderId': `This fund is ${holderName}'s, not ${other}'s.` });
  }
  return {
    ...{ kind, holderId, holderName, from: toOrderFund(from), to: toOrderFund(to) },
    ...{ fromHoldingId: from?.id ?? null, toHoldingId: to?.id ?? null, toSchemeCode: to?.schemeCode ?? null },
    ...{ allUnits: false, units: null, estimateInr: null },
    ...{ sipId: null, sipKind: null, previousAmountInr: null, frequency: null, startDate: null },
  };
}

function writeSipOrder(account: ClientAccount, fields: OrderFields, amountInr: string | null): SizedOrder {
  const sip = found(account.sips.filter(({ id }) => id === fields.sipId));
  const fund = findFund(account, sip.holdingId);
  const other = sip.toHoldingId ? findFund(account, sip.toHoldingId) : null;
  const isChange = fields.kind === 'sip_change';
  return {
    order: {
      ...(sip.kind === 'sip'
        ? describeSides(account, fields, null, fund)
        : describeSides(account, fields, fund, other)),
      sipId: sip.id,
      sipKind: sip.kind,
      frequency: sip.frequency,
      previousAmountInr: isChange ? sip.amountInr : null,
    },
    amountInr: isChange ? amountInr : sip.amountInr,
  };
}

/** Another account's id is a 404, even where this kind of order has no use for it. */
function requireOwnIds(account: ClientAccount, { fromHoldingId, toHoldingId, holderId, sipId }: OrderFields): void {
  for (const id of [fromHoldingId, toHoldingId]) if (id) findFund(account, id);
  if (holderId) nameOfHolder(account.holders, holderId);
  if (sipId) found(account.sips.filter(({ id }) => id === sipId));
}

async function writeOrder(db: Db, account: ClientAccount, request: OrderRequest): Promise<SizedOrder | null> {
  const { order: fields, amountInr = null } = request;
  if (!fields) return null;
  refuseProblems(orderProblems(fields, amountInr));
  requireOwnIds(account, fields);
  const { kind } = fields;
  if (orderTakes(kind, 'sip')) return writeSipOrder(account, fields, amountInr);

  const from = orderTakes(kind, 'from') ? findFund(account, fields.fromHoldingId) : null;
  const to = orderTakes(kind, 'to') ? await findDestination(db, account, fields, from) : null;
  if (from && to) checkPair(from, to, account);
  const order = { ...describeSides(account, fields, from, to), allUnits: fields.allUnits ?? false };
  if (!orderTakes(kind, 'schedule')) return { order, amountInr };
  if (fields.startDate! < today()) throw invalid({ 'order.startDate': 'The first instalment cannot be in the past.' });
  const sipKind = kind === 'stp' || kind === 'swp' ? kind : 'sip';
  return { order: { ...order, sipKind, frequency: fields.frequency!, startDate: fields.startDate! }, amountInr };
}

/** Moves a refusal's fields under one step of a list. */
function placeUnder(prefix: string, error: unknown): unknown {
  if (!(error instanceof HttpError) || !error.fields) return error;
  const fields = Object.entries(error.fields).map(([field, message]) => [prefix + field, message]);
  return new HttpError(error.status, error.message, Object.fromEntries(fields));
}

/** Refuses with 422 the first order that does not fit. `prefixOf` says where a step's fields are in the request. */
export async function writeOrders(
  db: Db,
  account: ClientAccount,
  requests: readonly OrderRequest[],
  prefixOf: (at: number) => string = () => '',
): Promise<(SizedOrder | null)[]> {
  const written: (SizedOrder | null)[] = [];
  for (const [at, request] of requests.entries()) {
    written.push(
      await writeOrder(db, account, request).catch((error) => Promise.reject(placeUnder(prefixOf(at), error))),
    );
  }
  return fitOrders(account, written).map(({ problem, sale }, at) => {
    if (problem) throw invalid({ [prefixOf(at) + problem.field]: problem.message });
    const step = written[at]!;
    if (!sale || !step.order.allUnits) return step;
    return { ...step, order: { ...step.order, units: fromUnits(sale.units), estimateInr: fromPaise(sale.amount) } };
  });
}
