import { and, eq, getTableColumns, gte, inArray, isNull, lt, notInArray, type SQL, sql } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { List } from '@shared/contracts/responses';
import type { AuditQuery, AuditRecord } from '@shared/contracts/audit';
import { addDays, fromIndianTime } from '@shared/dates';
import { resolveClient } from '../../access/scope';
import type { Caller } from '../../http/caller';
import { paging, type SortKey } from '../../http/paging';
import type { Db } from '../../platform/db';
import { holders } from '../holders/tables';
import { holdings } from '../holdings/tables';
import { users } from '../users/tables';
import { auditLog } from './tables';

const ACCOUNT_RECORDS = ['users', 'client_profiles'];
const RATE_RECORDS = ['schemes', 'scheme_navs', 'nav_verdicts', 'fx_rates'];

const BY_ID: SortKey<{ id: number }> = [auditLog.id, z.int(), (row) => row.id];
const BY_TIME: SortKey<{ at: string }> = [auditLog.at, z.iso.datetime().regex(/^[12]/), (row) => row.at];

const clients = alias(users, 'clients');

/** Read as JSON numbers, amounts would become floats. */
const withNumbersAsText = (row: PgColumn): SQL<AuditRecord['before']> => sql`(
  select jsonb_object_agg(key, case jsonb_typeof(value) when 'number' then to_jsonb(value::text) else value end)
  from jsonb_each(${row}))`;

const holdingId = sql`(coalesce(${auditLog.after}, ${auditLog.before}) ->> 'holding_id')`;

/** A deleted holding's name is in the entry for its deletion. */
const holdingName = sql<string | null>`coalesce(
  (select ${holdings.name} from ${holdings} where ${holdings.id} = ${holdingId}::uuid),
  (select deletion.before ->> 'name' from ${auditLog} deletion
    where deletion.record = 'holdings' and deletion.operation = 'delete' and deletion.before ->> 'id' = ${holdingId}
    limit 1))`;

const holderName = sql<string | null>`(
  select coalesce(holder.name, ${clients.name}) from ${holders} holder
  where ${auditLog.record} = 'holdings' and holder.id = (${auditLog.after} ->> 'holder_id')::uuid
    and ${auditLog.before} ->> 'holder_id' <> ${auditLog.after} ->> 'holder_id')`;

async function listAuditRecords(db: Db, where: SQL | undefined, query: AuditQuery): Promise<List<AuditRecord>> {
  const { actorId, from, to } = query;
  // Between dates, the index on time finds the page without walking through every later entry.
  const page = paging<{ id: number; at: string }>(query, 'desc', from || to ? [BY_TIME, BY_ID] : [BY_ID]);
  const matching = and(
    actorId ? eq(auditLog.actorId, actorId) : undefined,
    from ? gte(auditLog.at, fromIndianTime(from, '00:00')) : undefined,
    to ? lt(auditLog.at, fromIndianTime(addDays(to, 1), '00:00')) : undefined,
  );
  const chosen = db
    .select({ id: auditLog.id })
    .from(auditLog)
    .where(and(where, matching, page.after))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const rows = await db
    .select({
      ...getTableColumns(auditLog),
      actorName: users.name,
      clientName: clients.name,
      holderName,
      holdingName,
      before: withNumbersAsText(auditLog.before),
      after: withNumbersAsText(auditLog.after),
    })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.actorId))
    .leftJoin(clients, eq(clients.id, auditLog.clientId))
    .where(sql`${auditLog.id} = any(array${chosen})`)
    .orderBy(...page.orderBy);
  return page.toList(rows);
}

/** An admin reads the whole log. An advisor reads one client's, without the account, which is the admin's to keep. */
export async function listChanges(db: Db, caller: Caller, query: AuditQuery): Promise<List<AuditRecord>> {
  const isAdmin = caller.role === 'admin';
  if (isAdmin && !query.clientId) return listAuditRecords(db, undefined, query);
  const ofClient = eq(auditLog.clientId, await resolveClient(db, caller, query.clientId));
  return listAuditRecords(db, and(ofClient, isAdmin ? undefined : notInArray(auditLog.record, ACCOUNT_RECORDS)), query);
}

export const listRateChanges = (db: Db, query: AuditQuery): Promise<List<AuditRecord>> =>
  listAuditRecords(db, and(isNull(auditLog.clientId), inArray(auditLog.record, RATE_RECORDS)), query);
