/**
 * Reads a table's rows as lines of JSON, in slices of a few milliseconds. Where a slice ends depends only on where rows
 * are stored, so a stretch of the table that has not changed gives the same slices every day.
 */
import { type SQL, sql } from 'drizzle-orm';
import type { TableInfo } from './catalog';
import type { Snapshot } from './snapshot';

const PAGES_AT_ONCE = 16;
const LAST_PLACE = '(4294967295,0)';
/** A larger row is mostly stored outside its page, so a count of pages does not limit its bytes. */
const LARGE_ROW_BYTES = 2000;
const SLICE_BYTES = 128 * 1024;

const between = (rows: SQL, after: string, last: string): SQL =>
  sql`(${rows}) as rows where place > ${after}::tid and place <= ${last}::tid`;

/** A large row ends a slice with a chance of its size ÷ `SLICE_BYTES`, drawn from its place. */
async function findSliceEnds({ db }: Snapshot, rows: SQL): Promise<string[]> {
  const ends = await db.execute<{ place: string }>(sql`
    select place from ${rows} and size > ${LARGE_ROW_BYTES} and (hashtid(place) & ${SLICE_BYTES - 1}) < size
    order by place`);
  return ends.rows.map(({ place }) => place);
}

export async function* slicesOf(snapshot: Snapshot, table: TableInfo): AsyncGenerator<string[]> {
  const rows = snapshot.rowsOf(table);
  let after = '(0,0)';
  for (let page = PAGES_AT_ONCE; after !== LAST_PLACE; page += PAGES_AT_ONCE) {
    const last = page < table.pages ? `(${page},0)` : LAST_PLACE;
    const ends = table.hasLargeRows ? await findSliceEnds(snapshot, between(rows, after, last)) : [];
    for (const end of [...ends, last]) {
      const read = await snapshot.db.execute<{ line: string }>(sql`select line from ${between(rows, after, end)}`);
      // A line break can only be spacing within a `json` column, since one inside a string is escaped.
      if (read.rows.length > 0) yield read.rows.map(({ line }) => line.replaceAll('\n', ' '));
      after = end;
    }
  }
}
