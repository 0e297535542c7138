import { ilike, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { setImmediate } from 'node:timers/promises';
import type { Db } from './types';

const ROWS_PER_STATEMENT = 2000;

/** The row of a statement that always gives one, such as an insert. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** Matches the words as typed: `%` and `_` are not wildcards. */
export const contains = (column: PgColumn, words: string): SQL =>
  ilike(column, `%${words.replace(/[\\%_]/g, '\\$&')}%`);

/** Waits until no other transaction, on any server, holds `key`, then holds it until this one ends. */
export async function lock(db: Db, key: string): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** As `lock`, but gives false where it would have to wait. */
export async function tryLock(db: Db, key: string): Promise<boolean> {
  const { rows } = await db.execute<{ held: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${key}, 0)) as held`,
  );
  return only(rows).held;
}

export const inMilliseconds = (ms: number): SQL<string> => sql`now() + ${ms} * interval '1 millisecond'`;

/** As `inArray`, with the list as one parameter, so that it may be of any length. */
export const isOneOf = (column: PgColumn, values: readonly string[]): SQL =>
  sql`${column} = any(${sql.param(values)}::${sql.raw(column.getSQLType())}[])`;

/** Gives way between statements, since one on the embedded database holds up the whole process. */
export async function inSlices<Row>(db: Db, rows: readonly Row[], statementFor: (slice: Row[]) => SQL): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await db.execute(statementFor(rows.slice(start, start + ROWS_PER_STATEMENT)));
    await setImmediate();
  }
}

export async function ping(db: Db): Promise<void> {
  await db.execute(sql`select 1`);
}
