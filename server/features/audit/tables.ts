import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { AUDIT_OPERATIONS } from '@shared/contracts/audit';
import { instantNow } from '../../platform/db/columns';

/** Written by the migrations' triggers, but for downloads. It has no references, since it outlives its subjects. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    at: instantNow(),
    actorId: uuid(),
    /** Null for what is the whole firm's, such as NAVs and staff accounts. */
    clientId: uuid(),
    /** The changed row's table. */
    record: text().notNull(),
    operation: text({ enum: AUDIT_OPERATIONS }).notNull(),
    before: jsonb(),
    after: jsonb(),
  },
  (table) => [
    index().on(table.clientId, table.id),
    index().on(table.actorId, table.id),
    index().on(table.at, table.id),
    index('audit_log_deleted_holdings')
      .on(sql`(${table.before} ->> 'id')`)
      .where(sql`${table.record} = 'holdings' and ${table.operation} = 'delete'`),
  ],
);
