/** Reads a table's rows as lines of JSON, a slice at a time. */
import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';

const ROWS_AT_ONCE = 2000;
const LINE = sql`row_to_json(t.*)::text as line`;

// A line break can only be spacing within a `json` column, since one inside a string is escaped.
const linesIn = ({ rows }: { rows: { line: string }[] }): string[] =>
  rows.map(({ line }) => line.replaceAll('\n', ' '));

export async function* slicesOf(tx: Db, table: string): AsyncGenerator<string[]> {
  await tx.execute(sql`declare backup no scroll cursor for select ${LINE} from ${sql.identifier(table)} t`);
  for (;;) {
    const lines = linesIn(await tx.execute<{ line: string }>(sql.raw(`fetch ${ROWS_AT_ONCE} from backup`)));
    if (lines.length === 0) break;
    yield lines;
  }
  await tx.execute(sql`close backup`);
}

/** Each row's place and the transaction that wrote it, which together change whenever the row does. */
export async function versionsIn(db: Db, table: string): Promise<string[]> {
  const { rows } = await db.execute<{ version: string }>(
    sql`select concat(ctid, ' ', xmin) as version from ${sql.identifier(table)}`,
  );
  return rows.map(({ version }) => version);
}

export async function* eachVersion(db: Db, table: string, versions: string[]): AsyncGenerator<string[]> {
  for (const version of versions) {
    const [place] = version.split(' ');
    yield linesIn(
      await db.execute<{ line: string }>(
        sql`select ${LINE} from ${sql.identifier(table)} t where ctid = ${place}::tid`,
      ),
    );
  }
}
