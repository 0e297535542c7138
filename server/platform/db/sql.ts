import { ilike, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from '.';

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

export const inMilliseconds = (ms: number): SQL<string> => sql`now() + ${ms} * interval '1 millisecond'`;
