/**
 * Finds the stored trade that each of a client's orders asked for. A trade fits an order when it is
 *
 *   in its fund   the one that it sells or, for a purchase, the one that it buys, while that has the approved scheme
 *   of its sort   a switch's way out for a switch, and otherwise a plain purchase or sale: never an instalment
 *   in its time   on or after the day of approval and, for an order that is done, within 7 days after that
 *   of its size   within 1% of the amount, with or without STT and TDS, or all the units
 *
 * A trade serves one order. The nearest in size is taken first, then the oldest order and the earliest trade.
 */
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { TRADE_DUE_AFTER_DAYS } from '@shared/actions';
import { isTradeOrder, ORDER_KINDS } from '@shared/orders';
import type { Db } from '../../platform/db';
import { isOneOf } from '../../platform/db/sql';
import { orderMatches, recommendationEvents, recommendations } from '../recommendations/tables';
import { fundTransactions } from './tables';

interface Fit extends Record<string, unknown> {
  recommendationId: string;
  transactionId: string;
  isDone: boolean;
}

async function listFits(db: Db, orderIds: string[]): Promise<Fit[]> {
  const { rows } = await db.execute<Fit>(sql`
    select r.id as "recommendationId", t.id as "transactionId", r.action_status = 'done' as "isDone"
    from recommendations r
    join holdings h on h.client_id = r.client_id and case
      when r.order_kind = 'purchase'
        then coalesce(h.id = r.to_holding_id, h.scheme_code = r.scheme_code and h.holder_id = r.holder_id)
      else coalesce(h.id = r.from_holding_id, h.scheme_code = r.order_terms #>> '{from,schemeCode}'
        and h.meta ->> 'folio' = r.order_terms #>> '{from,folio}') end
      and (h.scheme_code <> r.order_terms
        -> (case r.order_kind when 'purchase' then 'to' else 'from' end) ->> 'schemeCode') is not true
    join fund_transactions t on t.holding_id = h.id and t.reversed_on is null and t.cause is null
      and t.kind = case r.order_kind when 'purchase' then 'buy' else 'sell' end
      and t.origin = case r.order_kind when 'switch' then 'switch' else 'cash' end
      and t.date >= (r.decided_at at time zone interval '+05:30')::date
      and t.date <= coalesce((r.closed_at at time zone interval '+05:30')::date + ${TRADE_DUE_AFTER_DAYS}::int, t.date)
    cross join lateral (select least(abs(t.amount_inr - r.amount_inr),
      abs(t.amount_inr + coalesce(t.withheld_inr, 0) - r.amount_inr)) as gap) size
    where r.id = any(${sql.param(orderIds)}::uuid[])
      and not exists (select from recommendations taken where taken.transaction_id = t.id)
      and not exists (
        select from fund_transactions arrival join holdings destination on destination.id = arrival.holding_id
        where arrival.link_id = t.link_id and arrival.id <> t.id and destination.id is distinct from r.to_holding_id
          and (destination.scheme_code = r.scheme_code) is not true)
      and case when r.amount_inr is not null then gap * 100 <= r.amount_inr
        else t.units = (r.order_terms ->> 'units')::numeric or 0.001 > (
          select sum(case kind when 'buy' then units when 'sell' then -units else 0 end) from fund_transactions
          where holding_id = h.id and reversed_on is null and (date, seq) <= (t.date, t.seq)) end
    order by round(gap * 1000 / r.amount_inr) nulls first, r.decided_at, r.id, t.date, t.seq`);
  return rows;
}

function pairOff(fits: Fit[]): Fit[] {
  const taken = new Set<string>();
  return fits.filter(({ recommendationId, transactionId }) => {
    if (taken.has(recommendationId) || taken.has(transactionId)) return false;
    taken.add(recommendationId).add(transactionId);
    return true;
  });
}

/** What linking a trade changes in its order. One that named no folio to buy in learns it from the trade. */
export const linkedTo = (transactionId: string): { transactionId: string; toHoldingId: SQL } => ({
  transactionId,
  toHoldingId: sql`coalesce(${recommendations.toHoldingId}, (
    select bought.holding_id from fund_transactions t
    join fund_transactions bought on bought.id = t.id or bought.link_id = t.link_id
    where t.id = ${transactionId} and bought.kind = 'buy'))`,
});

async function linkTrade(db: Db, id: string, transactionId: string | null): Promise<void> {
  await db
    .update(recommendations)
    .set({
      ...(transactionId ? linkedTo(transactionId) : { transactionId }),
      version: sql`${recommendations.version} + 1`,
    })
    .where(eq(recommendations.id, id));
  if (transactionId) await db.insert(recommendationEvents).values({ recommendationId: id, kind: 'recorded' });
}

/** An order that is still to be done follows its fund to a new holder. Call it with the ledger's lock. */
export async function moveOrdersToHolder(
  db: Db,
  clientId: string,
  holdingIds: string[],
  holderId: string,
): Promise<void> {
  const { fromHoldingId, toHoldingId, status, actionStatus, version } = recommendations;
  await db
    .update(recommendations)
    .set({ holderId, version: sql`${version} + 1` })
    .where(
      and(
        inArray(sql`coalesce(${fromHoldingId}, ${toHoldingId})`, holdingIds),
        sql`${status} <> 'rejected' and ${actionStatus} is distinct from 'done'`,
        eq(recommendations.clientId, clientId),
      ),
    );
}

/** Of these holders' clients, those with an order that lacks its trade. */
export async function listClientsWithOrders(db: Db, holderIds: readonly string[]): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select distinct r.client_id as id
    from holders join recommendations r using (client_id) left join fund_transactions t on t.id = r.transaction_id
    where holders.id = any(${sql.param(holderIds)}::uuid[]) and r.status = 'approved'
      and r.order_kind in ${ORDER_KINDS.filter(isTradeOrder)} and (t.id is null or t.reversed_on is not null)`);
  return rows.map(({ id }) => id);
}

/**
 * Notes the trade of each open order, for staff to confirm, and links that of an order which they have already marked
 * done. Call it with the ledger's lock, after a change to the client's trades or to which orders lack one.
 */
export async function matchOrderTrades(db: Db, clientId: string): Promise<void> {
  const { id, actionStatus, orderKind, transactionId } = recommendations;
  const orders = await db
    .select({
      id,
      actionStatus,
      transactionId,
      reversedOn: fundTransactions.reversedOn,
      matchId: orderMatches.transactionId,
    })
    .from(recommendations)
    .leftJoin(fundTransactions, eq(fundTransactions.id, transactionId))
    .leftJoin(orderMatches, eq(orderMatches.recommendationId, id))
    .where(
      and(
        eq(recommendations.clientId, clientId),
        eq(recommendations.status, 'approved'),
        inArray(orderKind, ORDER_KINDS.filter(isTradeOrder)),
      ),
    );
  for (const order of orders) if (order.reversedOn) await linkTrade(db, order.id, null);

  const lacking = orders.filter((it) => it.actionStatus !== 'failed' && (!it.transactionId || it.reversedOn));
  const pairs =
    lacking.length > 0
      ? pairOff(
          await listFits(
            db,
            lacking.map((it) => it.id),
          ),
        )
      : [];
  const matchedIds = orders.filter(({ matchId }) => matchId).map((it) => it.id);
  if (matchedIds.length > 0) await db.delete(orderMatches).where(isOneOf(orderMatches.recommendationId, matchedIds));
  const open = pairs.filter(({ isDone }) => !isDone);
  if (open.length > 0) await db.insert(orderMatches).values(open);
  for (const pair of pairs) if (pair.isDone) await linkTrade(db, pair.recommendationId, pair.transactionId);
}
