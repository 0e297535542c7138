/** Reads the book's kept rows. Call `updateValues` first. */
import { and, count, eq, max, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { AdvisorTotal, Book, BookClient, BookQuery, BookSort } from '@shared/contracts/book';
import { defaultOrderOf } from '@shared/contracts/book';
import type { List } from '@shared/contracts/responses';
import { paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { invitationColumns } from '../users/queries';
import { clientProfiles, users } from '../users/tables';
import { countAttention, needsAttention } from './attention';
import { matchesSearch } from './search';
import { bookClients } from './tables';

const LAST_REVIEW = sql<string | null>`(
  select (max(starts_at) at time zone interval '05:30')::date::text from sessions
  where client_id = ${users.id} and status = 'completed')`;

const RECORDS_UP_TO = sql<string | null>`greatest(${bookClients.lastTradeOn}, (
  select max(registrar_balances.date) from holdings join registrar_balances on holding_id = holdings.id
  where holdings.client_id = ${users.id}))::text`;

/** For sorting, one pass is far quicker than a look-up for each client. The planner drops it from other sorts. */
const LATEST_BALANCES = sql`(
  select client_id, max(date) as date from holdings join registrar_balances on holding_id = holdings.id
  group by client_id) latest_balances`;

const NUMBER = z.string().regex(/^-?(\d{1,400}(\.\d{1,8})?|Infinity)$/);
const WORDS = z.string().regex(/^[^\0]*$/);

/** A client with no XIRR comes last either way. One who was never met, or has no records, counts as the longest ago. */
function sortKeyOf(sort: BookSort, order: 'asc' | 'desc'): [column: SQL, shape: z.ZodType] {
  const keys: Record<BookSort, [SQL, z.ZodType]> = {
    name: [sql`lower(${users.name})`, WORDS],
    value: [sql`${bookClients.valueInr}`, NUMBER],
    xirr: [sql`coalesce(${bookClients.xirrPct}, ${sql.raw(order === 'asc' ? "'Infinity'" : "'-Infinity'")})`, NUMBER],
    sips: [sql`${bookClients.monthlySipsInr}`, NUMBER],
    review: [sql`coalesce(${LAST_REVIEW}, '')`, WORDS],
    records: [sql`coalesce(greatest(${bookClients.lastTradeOn}, latest_balances.date)::text, '')`, WORDS],
  };
  return keys[sort];
}

/** `scope` is a condition on `clientProfiles`, here and below. */
export async function listBookClients(db: Db, scope: SQL, query: BookQuery): Promise<List<BookClient>> {
  const { sort, order = defaultOrderOf(sort), q, attention } = query;
  const [sortColumn, shape] = sortKeyOf(sort, order);
  const page = paging<{ sortValue: string; clientId: string }>(query, order, [
    [sortColumn, shape, (row) => row.sortValue],
    [users.id, z.guid(), (row) => row.clientId],
  ]);
  const rows = await db
    .select({
      clientId: users.id,
      name: users.name,
      email: users.email,
      disabled: users.disabled,
      invitationStatus: invitationColumns.invitationStatus,
      holders: sql<number>`(select count(*)::int from holders where client_id = ${users.id})`,
      currentValueInr: bookClients.valueInr,
      xirrPct: bookClients.xirrPct,
      xirrPending: bookClients.xirrPending,
      monthlySipsInr: bookClients.monthlySipsInr,
      lastReviewOn: LAST_REVIEW,
      recordsUpTo: RECORDS_UP_TO,
      attention: countAttention(sql`found.client_id = ${users.id}`),
      sortValue: sql<string>`${sortColumn}::text`,
    })
    .from(bookClients)
    .innerJoin(clientProfiles, eq(clientProfiles.userId, bookClients.clientId))
    .innerJoin(users, eq(users.id, bookClients.clientId))
    .leftJoin(LATEST_BALANCES, sql`latest_balances.client_id = ${users.id}`)
    .where(and(scope, q ? matchesSearch(q) : undefined, attention && needsAttention(attention, users.id), page.after))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toList(rows);
}

const TOTALS = {
  clients: count(bookClients.clientId),
  totalValueInr: sql<string>`coalesce(sum(${bookClients.valueInr}), 0.00)::text`,
  monthlySipsInr: sql<string>`coalesce(sum(${bookClients.monthlySipsInr}), 0.00)::text`,
};

export async function totalBook(db: Db, scope: SQL): Promise<Pick<Book, keyof typeof TOTALS | 'navDate'>> {
  return only(
    await db
      .select({ ...TOTALS, navDate: max(bookClients.navDate) })
      .from(bookClients)
      .innerJoin(clientProfiles, eq(clientProfiles.userId, bookClients.clientId))
      .where(scope),
  );
}

export function listAdvisorTotals(db: Db): Promise<AdvisorTotal[]> {
  return db
    .select({ advisorId: users.id, name: users.name, ...TOTALS })
    .from(users)
    .leftJoin(clientProfiles, eq(clientProfiles.advisorId, users.id))
    .leftJoin(bookClients, eq(bookClients.clientId, clientProfiles.userId))
    .where(eq(users.role, 'advisor'))
    .groupBy(users.id)
    .having(sql`not ${users.disabled} or ${TOTALS.clients} > 0`)
    .orderBy(sql`sum(${bookClients.valueInr}) desc nulls last`, users.name);
}
