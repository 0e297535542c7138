import { and, asc, eq, getTableColumns, isNotNull, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { MOST_STEPS } from '@shared/contracts/plans';
import type { List } from '@shared/contracts/responses';
import type { Recommendation, recommendationRoutes, RecommendationSummary } from '@shared/contracts/recommendations';
import type { ParsedRequestOf } from '@shared/contracts/route';
import { tidyPrice, tidyUnits } from '@shared/decimal';
import { SOURCE_QUALITIES } from '@shared/ledger';
import { inScope, ofClientOrScope } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { type PageRequest, pagingByTime } from '../../http/paging';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { outbox } from '../../platform/mail/tables';
import { holders } from '../holders/tables';
import { holdings } from '../holdings/tables';
import { fundTransactions } from '../ledger/tables';
import { schemes } from '../navs/tables';
import { toOrder } from '../orders/columns';
import { plans } from '../plans/tables';
import { getSession } from '../sessions/queries';
import { sessions } from '../sessions/tables';
import { clientProfiles, users } from '../users/tables';
import { withHistory } from './history';
import { recommendationEvents as events, type RecommendationRow, recommendations } from './tables';

const clients = alias(users, 'clients');
const owners = alias(users, 'owners');
const reissues = alias(recommendations, 'reissues');

/** Joins a recommendation to the client's holdings of its fund: by scheme or, where it names none, by name. */
export const holdsRecommendedFund = sql`${holdings.clientId} = ${recommendations.clientId}
  and ${holdings.type} = 'mutual_fund'
  and ${holdings.holderId} = coalesce(${recommendations.holderId}, ${holdings.holderId})
  and case when ${recommendations.schemeCode} is null then lower(${holdings.name}) = lower(${recommendations.instrument})
    else ${holdings.schemeCode} = ${recommendations.schemeCode} end`;

const { holdingId, date, kind, units, nav, amountInr } = fundTransactions;
const { searchText: _searchText, ...ownColumns } = getTableColumns(recommendations);
/** In place of a join: with more than eight of those, PostgreSQL takes longer to plan the query than to run it. */
const lookUp = <Value = string | null>(value: SQLWrapper, key: PgColumn, id: PgColumn): SQL<Value> =>
  sql`(select ${value} from ${key.table} where ${key} = ${id})`;

const folio = sql`${holdings.meta} ->> 'folio'`;

const switchedInto = sql<RecommendationSummary['switchedInto']>`(
  select json_build_object('holdingId', t.holding_id, 'units', t.units::text, 'nav', t.nav::text) from fund_transactions t
  where t.link_id = ${fundTransactions.linkId} and t.kind = 'buy' and t.holding_id <> ${holdingId})`;

const matchedTrade = sql<{ date: string; units: string; amountInr: string; sources: string[] } | null>`(
  select json_build_object('date', t.date, 'units', t.units::text, 'amountInr', t.amount_inr::text,
    'sources', array(select quality from transaction_sources where transaction_id = t.id))
  from order_matches m join fund_transactions t on t.id = m.transaction_id where m.recommendation_id = ${recommendations.id})`;

const summaryColumns = {
  ...ownColumns,
  clientName: clients.name,
  clientPhone: clients.phone,
  advisorName: lookUp<string>(users.name, users.id, recommendations.advisorId),
  folios: sql<string[]>`action_folios(${recommendations})`,
  schemeName: lookUp(schemes.name, schemes.code, recommendations.schemeCode),
  planTitle: lookUp(plans.title, plans.id, recommendations.planId),
  holderName: lookUp(sql`coalesce(${holders.name}, ${clients.name})`, holders.id, recommendations.holderId),
  fromFolio: lookUp(folio, holdings.id, recommendations.fromHoldingId),
  toFolio: lookUp(folio, holdings.id, recommendations.toHoldingId),
  isFund: sql<boolean>`${recommendations.schemeCode} is not null or ${recommendations.orderKind} is not null
    or exists (select from ${holdings} where ${holdsRecommendedFund})`,
  session: { number: sessions.number, startsAt: sessions.startsAt },
  reissuedAsId: reissues.id,
  owner: { id: owners.id, name: owners.name },
  handledBy: sql<string | null>`case when ${recommendations.closedAt} is not null then (
    select ${events.actorName} from ${events}
    where ${events.recommendationId} = ${recommendations.id} and ${events.toStatus} is not null
    order by ${events.seq} desc limit 1) end`,
  // Sent mail is pruned from the outbox.
  emailStatus: sql<RecommendationSummary['emailStatus']>`case when ${recommendations.actionStatus} is not null
    then coalesce(${outbox.status}, 'sent') end`,
  emailRetrying: sql<boolean>`coalesce(${outbox.status} = 'queued' and ${outbox.failedAttempts} > 0, false)`,
  executed: { holdingId, date, kind, units, nav, amountInr },
  switchedInto,
  matchedTrade,
};

const tidyTrade = <Trade extends { units: string; nav: string }>(trade: Trade): Trade => ({
  ...trade,
  units: tidyUnits(trade.units),
  nav: tidyPrice(trade.nav),
});

async function selectSummaries(
  db: Db,
  where: SQL | undefined,
  { orderBy, limit }: { orderBy: SQL[]; limit: number },
): Promise<RecommendationSummary[]> {
  // The page is chosen first, so the joins are made for its rows alone however many match.
  const page = db
    .select({ id: recommendations.id })
    .from(recommendations)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  const rows = await db
    .select(summaryColumns)
    .from(recommendations)
    .innerJoin(clients, eq(clients.id, recommendations.clientId))
    .leftJoin(owners, eq(owners.id, recommendations.ownerId))
    .leftJoin(sessions, eq(sessions.id, recommendations.sessionId))
    .leftJoin(reissues, eq(reissues.reissuedFromId, recommendations.id))
    .leftJoin(outbox, eq(outbox.id, recommendations.emailId))
    .leftJoin(
      fundTransactions,
      and(eq(fundTransactions.id, recommendations.transactionId), isNull(fundTransactions.reversedOn)),
    )
    .where(sql`${recommendations.id} = any(array${page})`)
    .orderBy(...orderBy);
  return rows.map(({ executed, switchedInto, matchedTrade, ...row }) => ({
    ...row,
    order: toOrder(row, row),
    waiting: row.waitingSince ? { since: row.waitingSince, note: row.waitingNote!, by: row.waitingBy! } : null,
    executed: executed && tidyTrade(executed),
    switchedInto: switchedInto && tidyTrade(switchedInto),
    matchedTrade: matchedTrade && {
      ...matchedTrade,
      units: tidyUnits(matchedTrade.units),
      source: SOURCE_QUALITIES.find((quality) => matchedTrade.sources.includes(quality)) ?? 'typed',
    },
  }));
}

export const listInPlanOrder = (db: Db, where: SQL | undefined): Promise<RecommendationSummary[]> =>
  selectSummaries(db, where, { orderBy: [asc(recommendations.planStep)], limit: MOST_STEPS });

export type Order = [by: 'createdAt' | 'decidedAt' | 'closedAt', direction: 'asc' | 'desc'];

export async function listSummaries(
  db: Db,
  where: SQL | undefined,
  [by, direction]: Order,
  request: PageRequest,
): Promise<List<RecommendationSummary>> {
  const page = pagingByTime(request, direction, recommendations, by);
  return page.toList(await selectSummaries(db, and(where, page.after), page));
}

export const isAction = isNotNull(recommendations.actionStatus);

/** Advice is between a client and their advisor until it is approved. */
export const sharedWith = ({ role }: Caller): SQL | undefined =>
  role === 'client' || role === 'advisor' ? undefined : isAction;

const byId = (caller: Caller, recommendationId: string): SQL | undefined =>
  and(eq(recommendations.id, recommendationId), inScope(caller, recommendations.clientId), sharedWith(caller));

export async function getRecommendationSummary(
  db: Db,
  caller: Caller,
  recommendationId: string,
): Promise<RecommendationSummary> {
  return found(await selectSummaries(db, byId(caller, recommendationId), { orderBy: [], limit: 1 }));
}

export async function getRecommendation(db: Db, caller: Caller, recommendationId: string): Promise<Recommendation> {
  return only(await withHistory(db, caller, [await getRecommendationSummary(db, caller, recommendationId)]));
}

/**
 * Keeps a client's name, and who may own their actions, as they are until this transaction ends. The locks are shared, so
 * only a change to one of these accounts waits, and its trigger then sees what this transaction wrote.
 */
async function holdAssignment(db: Db, clientId: string): Promise<void> {
  await db.execute(sql`
    select from ${users} where id = any(array(select action_assignees(${clientId})) || ${clientId}::uuid) for share`);
  await db.execute(sql`select from ${clientProfiles} where user_id = ${clientId} for share`);
}

/** Reads a recommendation that nobody else can change until this transaction ends. A ledger's lock comes before this. */
export async function lockRecommendation(db: Db, caller: Caller, recommendationId: string): Promise<RecommendationRow> {
  const where = byId(caller, recommendationId);
  const { clientId } = found(
    await db.select({ clientId: recommendations.clientId }).from(recommendations).where(where),
  );
  await holdAssignment(db, clientId);
  return found(await db.select().from(recommendations).where(where).for('no key update'));
}

type Changes = { [Column in keyof RecommendationRow]?: RecommendationRow[Column] | SQL };

export async function saveNextVersion(db: Db, row: { id: string; version: number }, changes: Changes): Promise<void> {
  await db
    .update(recommendations)
    .set({ ...changes, version: row.version + 1 })
    .where(eq(recommendations.id, row.id));
}

type ListQuery = ParsedRequestOf<typeof recommendationRoutes.list>['query'];

function selectionFor(status: ListQuery['status']): [where: SQL | undefined, order: Order] {
  if (!status) return [undefined, ['createdAt', 'desc']];
  if (status === 'decided') return [isNotNull(recommendations.decidedAt), ['decidedAt', 'desc']];
  return [eq(recommendations.status, status), status === 'pending' ? ['createdAt', 'asc'] : ['decidedAt', 'desc']];
}

export async function listRecommendations(db: Db, caller: Caller, query: ListQuery): Promise<List<Recommendation>> {
  const [ofStatus, order] = selectionFor(query.status);
  const ofClients = await ofClientOrScope(db, caller, recommendations.clientId, query.clientId);
  const session = query.sessionId && (await getSession(db, caller, query.sessionId));
  const ofSession = session ? eq(recommendations.sessionId, session.id) : undefined;
  const { items, nextCursor } = await listSummaries(db, and(ofClients, ofStatus, ofSession), order, query);
  return { items: await withHistory(db, caller, items), nextCursor };
}
