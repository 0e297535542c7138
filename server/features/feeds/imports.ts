/** An upload: read whole, written out of sight, and only then stored. A file that is refused leaves nothing. */
import { randomUUID } from 'node:crypto';
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import type { FeedImport } from '@shared/contracts/feeds';
import type { List } from '@shared/contracts/responses';
import type { Caller } from '../../http/caller';
import { found } from '../../http/errors';
import { type PageRequest, pagingByTime } from '../../http/paging';
import type { Db } from '../../platform/db';
import { inMilliseconds } from '../../platform/db/sql';
import type { FileBytes } from '../../platform/tabular';
import { tidyFileName } from '../statements/commit';
import { users } from '../users/tables';
import type { Feed } from './read/feed';
import { storeWhere, waitsFor } from './storing';
import { feedImports, feedParts } from './tables';
import { runTask } from './tasks';
import { listCamsHouses, rememberTies } from './ties';

const ABANDONED_AFTER_MS = 30 * 60_000;

export interface FeedUpload {
  file: { name: string; content: FileBytes };
  password: string | undefined;
  /** Null for `pfd import`. */
  caller: Caller | null;
  importId?: string;
}

/** Runs the one step that makes the file count, in a transaction, and gives the id of the upload that stands. */
type Commit = (publish: (tx: Db) => Promise<FeedImport>) => Promise<string>;

export const isUploadOf = (caller: Caller): SQL =>
  caller.role === 'admin' ? sql`true` : eq(feedImports.uploadedBy, caller.id);

const countRows = (which: SQL): SQL<number> =>
  sql`(select coalesce(sum(row_count), 0)::int from feed_parts where import_id = feed_imports.id and ${which})`;

async function selectImports(
  db: Db,
  where: SQL | undefined,
  orderBy: SQL[] = [],
  limit = 1,
): Promise<(FeedImport & { id: string })[]> {
  const rows = await db
    .select({
      upload: feedImports,
      uploadedBy: users.name,
      pending: countRows(sql`reason is null`),
      waiting: countRows(sql`reason is not null and not is_ignored`),
      ignored: countRows(sql`reason is not null and is_ignored`),
    })
    .from(feedImports)
    .leftJoin(users, eq(users.id, feedImports.uploadedBy))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ upload: { stage, ...upload }, ignored, ...now }) => {
    const status = stage !== 'read' ? stage : now.pending > 0 ? 'storing' : 'stored';
    return { ...upload, ...now, status, importId: upload.id, skipped: upload.skipped + ignored };
  });
}

export const findImport = async (db: Db, id: string): Promise<FeedImport> =>
  found(await selectImports(db, eq(feedImports.id, id)));

export async function listImports(db: Db, caller: Caller, request: PageRequest): Promise<List<FeedImport>> {
  const page = pagingByTime(request, 'desc', feedImports, 'createdAt');
  return page.toList(await selectImports(db, and(isUploadOf(caller), page.after), page.orderBy, page.limit));
}

async function stageFeed(db: Db, importId: string, { slices, products }: Feed): Promise<void> {
  await rememberTies(
    db,
    products.map((product) => ({ ...product, importId, registrar: 'CAMS' })),
  );
  for (let slice = slices.shift(); slice; slice = slices.shift()) {
    await db.execute(sql`
      insert into feed_parts (import_id, folio_id, registrar, house, folio, investor_name, investor_key, email, phone,
        is_balances, first_date, products, row_count, rows, digest)
      select ${importId}::uuid, * from json_to_recordset(${new TextDecoder().decode(slice)}::text::json) as (
        "folioId" uuid, registrar text, house text, folio text, "investorName" text, "investorKey" text, email text, phone text,
        "isBalances" boolean, "firstDate" date, products jsonb, "rowCount" int, rows text, digest text)`);
  }
}

const isUnread = (id: string): SQL => and(eq(feedImports.id, id), eq(feedImports.stage, 'reading'))!;

/** `db` must not be a transaction. */
export async function importFeed(
  db: Db,
  { file, password, caller, importId = randomUUID() }: FeedUpload,
  commit: Commit = async (publish) => (await db.transaction(publish)).importId,
): Promise<FeedImport> {
  const uploader = { uploadedBy: caller?.id, isAdvisors: caller?.role === 'advisor' };
  await db
    .insert(feedImports)
    .values({ ...uploader, id: importId, fileName: tidyFileName(file.name), stage: 'reading' });
  let standing: string;
  try {
    const feed = await runTask('readFeed', file.content, await listCamsHouses(db), password);
    await stageFeed(db, importId, feed);
    const { reports, rows, skipped, products } = feed;
    standing = await commit(async (tx) => {
      await tx
        .update(feedImports)
        .set({ stage: 'read', reports, rows, skipped, added: products.length })
        .where(isUnread(importId));
      return findImport(tx, importId);
    });
  } finally {
    await db.delete(feedImports).where(isUnread(importId));
  }
  // The file may also tie a product, or bring the units, that earlier folios wait for.
  await storeWhere(
    db,
    caller?.id ?? null,
    sql`${eq(feedParts.importId, standing)} or ${waitsFor('client', 'scheme', 'cost')}`,
  );
  return findImport(db, standing);
}

/** Those that a stop of the server left while they were being read. */
export async function deleteAbandonedImports(db: Db): Promise<void> {
  await db
    .delete(feedImports)
    .where(and(eq(feedImports.stage, 'reading'), lt(feedImports.createdAt, inMilliseconds(-ABANDONED_AFTER_MS))));
}
