/** What needs an advisor's attention. Each kind is declared once, for the counts, the filter and each client's marks. */
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { ADVICE_WAIT_DAYS, type Attention, ATTENTION_KINDS, type AttentionKind } from '@shared/contracts/book';
import { addMonths, daysBetween, fromIndianTime, addDays, inIndia, today } from '@shared/dates';
import type { Db } from '../../platform/db';
import { only } from '../../platform/db/sql';
import { CLIENTS_WHO_DIFFER } from '../balances/queries';

const startOf = (day: string): SQL => sql`${fromIndianTime(day, '00:00')}::timestamptz`;

const waitingAdvice = (): SQL =>
  sql`recommendations where status = 'pending' and created_at < ${startOf(addDays(today(), -ADVICE_WAIT_DAYS))}`;

/** A query for rows of a client and a count, of which a client may have several. */
const SOURCES: Record<AttentionKind, () => SQL> = {
  missedSips: () => sql`select client_id, missed_sips from book_clients where missed_sips > 0`,
  adviceWaiting: () => sql`select client_id, 1 from ${waitingAdvice()}`,
  failedActions: () => sql`
    select client_id, 1 from recommendations failed
    where action_status = 'failed' and withdrawn_at is null
      and not exists (select from recommendations where reissued_from_id = failed.id)`,
  unitsDiffer: () => sql`select client_id, 1 from ${CLIENTS_WHO_DIFFER} differing`,
  valuesInDoubt: () => sql`select client_id, doubted_funds from book_clients where doubted_funds > 0`,
  reviewsDue() {
    const yearAgo = startOf(addMonths(today(), -12));
    // A client who has never been met is due a year after joining.
    return sql`
      select id, 1 from users due
      where role = 'client' and not disabled and coalesce(
        (select max(starts_at) from sessions where client_id = due.id and status = 'completed'), created_at) < ${yearAgo}`;
  },
};

const rowsOf = (kind: AttentionKind): SQL => sql`(${SOURCES[kind]()}) as found (client_id, count)`;

export const needsAttention = (kind: AttentionKind, clientId: SQLWrapper): SQL =>
  sql`${clientId} in (select client_id from ${rowsOf(kind)})`;

/** Each kind's count, as JSON, among the clients whose `found.client_id` meets the condition. */
export function countAttention(condition: SQL): SQL<Record<AttentionKind, number>> {
  const counts = ATTENTION_KINDS.map(
    (kind) => sql`${kind}::text, (select coalesce(sum(count), 0) from ${rowsOf(kind)} where ${condition})`,
  );
  return sql`json_build_object(${sql.join(counts, sql`, `)})`;
}

/** `scope` is a condition on `clientProfiles`. */
export async function summarizeAttention(db: Db, scope: SQL): Promise<Attention> {
  const clients = sql`(select user_id from client_profiles where ${scope})`;
  const { rows } = await db.execute<{ counts: Attention['counts']; oldest: number | null }>(sql`
    select ${countAttention(sql`found.client_id in ${clients}`)} as counts,
      (select extract(epoch from min(created_at))::float * 1000 from ${waitingAdvice()} and client_id in ${clients}) as oldest`);
  const { counts, oldest } = only(rows);
  return { counts, oldestAdviceDays: oldest === null ? null : daysBetween(inIndia(oldest).date, today()) };
}
