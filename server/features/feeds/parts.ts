/** Reads and changes the parts that are not stored yet. */
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { groupBy } from '@shared/collections';
import { inScope } from '../../access/scope';
import { transactionBy } from '../../http/actor';
import type { Caller } from '../../http/caller';
import type { Db } from '../../platform/db';
import { isOneOf, lock } from '../../platform/db/sql';
import { holders } from '../holders/tables';
import type { Part, Wait } from './read/part';
import { feedImports, feedParts } from './tables';

const HEADS_AT_ONCE = 1000;

/** A part without its rows. */
export type PartHead = Omit<Part, 'rows' | 'answers'> & {
  clientId: string | null;
  /** The advisor whose upload it is, if it is an advisor's. */
  advisorId: string | null;
};

/** What became of a part's rows. Any others were skipped. */
export interface Tally {
  part: Pick<Part, 'id' | 'importId' | 'rowCount'>;
  added?: number;
  duplicates?: number;
  ofOtherAdvisors?: number;
}

/** Every transaction that changes parts takes this first, and is short. */
export const lockFeeds = (tx: Db): Promise<void> => lock(tx, 'feeds');

/** A short write in the name of whoever asked for it, for the audit log. */
export const writeFeeds = <Result>(
  db: Db,
  actorId: string | null,
  write: (tx: Db) => Promise<Result>,
): Promise<Result> =>
  transactionBy(db, actorId ? { id: actorId } : undefined, async (tx) => {
    await lockFeeds(tx);
    return write(tx);
  });

export const IS_OF_READ_FILE = and(eq(feedImports.id, feedParts.importId), eq(feedImports.stage, 'read'));
export const IS_WAITING = sql`(${feedParts.reason} is not null and not ${feedParts.isIgnored})`;

/** An advisor sees their own clients' folios, and those of their own uploads that are nobody's yet. */
export const isVisibleTo = (caller: Caller): SQL =>
  caller.role === 'admin'
    ? sql`true`
    : sql`case when ${holders.id} is null then ${feedImports.uploadedBy} = ${caller.id} else ${inScope(caller, holders.clientId)} end`;

/** In the order of their uploads. `where` may name the part, its upload and its holder. */
export async function listHeads(db: Db, where: SQL | undefined): Promise<PartHead[]> {
  const { rows: _rows, answers: _answers, ...columns } = getTableColumns(feedParts);
  const advisorId = sql<string | null>`case when ${feedImports.isAdvisors} then ${feedImports.uploadedBy} end`;
  const heads: PartHead[] = [];
  for (let isWhole = false; !isWhole;) {
    const slice = await db
      .select({ ...columns, clientId: holders.clientId, advisorId })
      .from(feedParts)
      .innerJoin(feedImports, IS_OF_READ_FILE)
      .leftJoin(holders, eq(holders.id, feedParts.holderId))
      .where(and(where, sql`${feedParts.id} > ${heads.at(-1)?.id ?? 0}`))
      .orderBy(feedParts.id)
      .limit(HEADS_AT_ONCE);
    heads.push(...slice);
    isWhole = slice.length < HEADS_AT_ONCE;
  }
  return heads;
}

export const isAmong = (parts: readonly { id: number }[]): SQL =>
  isOneOf(
    feedParts.id,
    parts.map(({ id }) => String(id)),
  );

/** Those of the parts that are still to be stored, now that the caller holds the lock. */
export const readParts = (tx: Db, heads: readonly PartHead[]): Promise<Part[]> =>
  tx
    .select(getTableColumns(feedParts))
    .from(feedParts)
    .innerJoin(feedImports, IS_OF_READ_FILE)
    .where(and(isAmong(heads), eq(feedParts.isIgnored, false)));

/** Deletes the parts, and counts their rows in their uploads. */
export async function closeParts(tx: Db, tallies: readonly Tally[]): Promise<void> {
  if (tallies.length === 0) return;
  const deleted = await tx
    .delete(feedParts)
    .where(isAmong(tallies.map(({ part }) => part)))
    .returning({ id: feedParts.id });
  const ids = new Set(deleted.map(({ id }) => id));
  const closed = tallies.filter(({ part }) => ids.has(part.id));
  for (const [importId, its] of groupBy(closed, ({ part }) => part.importId)) {
    const total = (countOf: (tally: Tally) => number | undefined): number =>
      its.reduce((sum, it) => sum + (countOf(it) ?? 0), 0);
    const [added, duplicates, others] = [
      total((it) => it.added),
      total((it) => it.duplicates),
      total((it) => it.ofOtherAdvisors),
    ];
    await tx.execute(sql`
      update feed_imports set added = added + ${added}, duplicates = duplicates + ${duplicates},
        of_other_advisors = of_other_advisors + ${others},
        skipped = skipped + ${total(({ part }) => part.rowCount) - added - duplicates - others}
      where id = ${importId}`);
  }
}

export interface Waiting {
  part: Pick<Part, 'id' | 'isIgnored'>;
  holderId: string | null;
  wait: Wait;
}

/** A part that staff have assigned since it was read is left to the attempt that follows the assignment. */
export async function markWaiting(tx: Db, waiting: readonly Waiting[]): Promise<void> {
  if (waiting.length === 0) return;
  const records = waiting.map(({ part: { id, isIgnored }, holderId, wait: { reason, ...asked } }) => {
    const question = { productCode: null, row: null, wording: null, missing: null, ...asked };
    return { id, isIgnored, holderId, reason, question };
  });
  await tx.execute(sql`
    update feed_parts set reason = given.reason, question = given.question, holder_id = given."holderId",
      is_ignored = is_ignored or given."isIgnored"
    from json_to_recordset(${JSON.stringify(records)}::text::json)
      as given (id bigint, "isIgnored" boolean, "holderId" uuid, reason text, question jsonb)
    where feed_parts.id = given.id and (given."holderId" is not null or not is_assigned or holder_id is null)`);
}
