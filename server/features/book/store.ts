/** Reads and writes the book's kept rows. */
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { IsoDate } from '@shared/dates';
import type { Db } from '../../platform/db';
import { NAV_REVISION } from '../navs/changes';
import { clientProfiles } from '../users/tables';
import { bookClients, bookRevisions, type BookRow } from './tables';

/** A client's tokens as they are now, and the row that is kept. */
export type BookState = Pick<BookRow, 'clientId' | 'revision' | 'market' | 'readAt'> & { kept: BookRow | null };

const marketOn = (today: IsoDate): SQL<string> => sql`(select concat_ws(' ', ${today}::text, ${NAV_REVISION}))`;

export const hasOldValue = (today: IsoDate): SQL => sql`(
  ${bookClients.market} is distinct from ${marketOn(today)} or ${bookClients.revision} is distinct from ${bookRevisions.revision})`;

/** What a replay alone brings up to date: XIRR after new NAVs, and missed SIPs as the days pass. */
export const awaitsReplay = (today: IsoDate): SQL =>
  sql`(${bookClients.xirrPending} or ${bookClients.replayedOn} <> ${today})`;

/** In no order, so that two who work through the list at once each spare the other half of it. */
export async function listClientsWhere(db: Db, ...conditions: SQL[]): Promise<string[]> {
  const rows = await db
    .select({ id: clientProfiles.userId })
    .from(clientProfiles)
    .leftJoin(bookClients, eq(bookClients.clientId, clientProfiles.userId))
    .leftJoin(bookRevisions, eq(bookRevisions.clientId, clientProfiles.userId))
    .where(and(...conditions))
    .orderBy(sql`random()`);
  return rows.map(({ id }) => id);
}

export function readStates(db: Db, today: IsoDate, ...conditions: SQL[]): Promise<BookState[]> {
  return db
    .select({
      clientId: clientProfiles.userId,
      revision: bookRevisions.revision,
      market: marketOn(today),
      readAt: sql<string>`statement_timestamp()::text`,
      kept: bookClients,
    })
    .from(clientProfiles)
    .leftJoin(bookClients, eq(bookClients.clientId, clientProfiles.userId))
    .leftJoin(bookRevisions, eq(bookRevisions.clientId, clientProfiles.userId))
    .where(and(...conditions));
}

const toColumnName = (field: string): string => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const FIELDS = Object.keys(getTableColumns(bookClients)) as (keyof BookRow)[];
const REPLACE_ALL = sql.raw(
  FIELDS.map(toColumnName)
    .map((name) => `${name} = excluded.${name}`)
    .join(', '),
);

/** A row that was read later stands, unless the clock has since been put back. */
export async function storeRows(db: Db, rows: readonly BookRow[]): Promise<void> {
  if (rows.length === 0) return;
  const records = rows.map((row) => Object.fromEntries(FIELDS.map((field) => [toColumnName(field), row[field]])));
  await db.execute(sql`
    insert into book_clients
    select * from json_populate_recordset(null::book_clients, ${JSON.stringify(records)}::text::json) order by client_id
    on conflict (client_id) do update set ${REPLACE_ALL}
    where book_clients.read_at <= excluded.read_at or book_clients.read_at > clock_timestamp()`);
}
