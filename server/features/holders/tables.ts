import { sql } from 'drizzle-orm';
import { bigint, check, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { primaryId } from '../../platform/db/columns';
import { clientId } from '../users/tables';

/** Every client has a row here with their own id and no name, since their account has it. */
export const holders = pgTable(
  'holders',
  {
    id: primaryId(),
    clientId: clientId(),
    name: text(),
    seq: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
  },
  (table) => [
    unique('holders_of_client').on(table.clientId, table.id),
    check('holders_named_unless_client', sql`(${table.name} is null) = (${table.id} = ${table.clientId})`),
  ],
);
