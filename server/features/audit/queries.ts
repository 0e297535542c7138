import { and, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { List } from '@shared/contracts/responses';
import type { AuditRecord } from '@shared/contracts/audit';
import { type PageRequest, paging } from '../../http/paging';
import type { Db } from '../../platform/db';
import { users } from '../users/tables';
import { auditLog } from './tables';

/** Read as JSON numbers, amounts would become floats. */
const withNumbersAsText = (row: PgColumn): SQL<AuditRecord['before']> => sql`(
  select jsonb_object_agg(key, case jsonb_typeof(value) when 'number' then to_jsonb(value::text) else value end)
  from jsonb_each(${row}))`;

async function listAuditRecords(db: Db, where: SQL | undefined, request: PageRequest): Promise<List<AuditRecord>> {
  const page = paging<{ id: number }>(request, 'desc', [[auditLog.id, z.int(), (row) => row.id]]);
  const rows = await db
    .select({
      ...getTableColumns(auditLog),
      actorName: users.name,
      before: withNumbersAsText(auditLog.before),
      after: withNumbersAsText(auditLog.after),
    })
    .from(auditLog)
    .leftJoin(users, eq(users.id, auditLog.actorId))
    .where(and(where, page.after))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toList(rows);
}

export const listClientChanges = (db: Db, clientId: string, request: PageRequest): Promise<List<AuditRecord>> =>
  listAuditRecords(db, eq(auditLog.clientId, clientId), request);

export const listRateChanges = (db: Db, request: PageRequest): Promise<List<AuditRecord>> =>
  listAuditRecords(db, and(isNull(auditLog.clientId), inArray(auditLog.record, ['scheme_navs', 'fx_rates'])), request);
