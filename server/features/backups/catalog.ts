/** Reads the schema from the database itself, so that a backup covers tables that this code has never heard of. */
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';

export interface TableInfo extends Record<string, unknown> {
  name: string;
  /** Quoted, and without the columns that the database computes. */
  columns: string;
  pages: number;
  /** Whether any value is stored outside its row's page. */
  hasLargeRows: boolean;
  /** SQL for about how many bytes a row holds, which reads none of them. */
  rowSize: string;
}

const OURS = sql`(select oid from pg_namespace where nspname = current_schema())`;
const notFromExtension = (oid: SQL): SQL =>
  sql`not exists (select from pg_depend where objid = ${oid} and deptype = 'e')`;

export async function listTables(db: Db): Promise<TableInfo[]> {
  const { rows } = await db.execute<TableInfo>(sql`
    select relname as name,
      string_agg(quote_ident(attname), ', ' order by attnum) as columns,
      (pg_relation_size(pg_class.oid) / current_setting('block_size')::int)::int as pages,
      coalesce(pg_relation_size(reltoastrelid), 0) > 0 as "hasLargeRows",
      string_agg(format('coalesce(%s(%I), 0)',
        case when atttypid in ('bytea'::regtype, 'text'::regtype) then 'octet_length' else 'pg_column_size' end,
        attname), ' + ') as "rowSize"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${OURS} and relkind = 'r' and ${notFromExtension(sql`pg_class.oid`)}
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by pg_class.oid, relname, reltoastrelid order by relname`);
  return rows;
}

export async function listSequences(db: Db): Promise<{ name: string; value: string }[]> {
  const { rows } = await db.execute<{ name: string; value: string }>(sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  return rows;
}

/** Runs a query that writes statements with `format`. */
async function statementsFrom(db: Db, query: SQL): Promise<string[]> {
  return (await db.execute<{ format: string }>(query)).rows.map(({ format }) => format);
}

async function runAll(db: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await db.execute(sql.raw(statement));
}

/** Drops all that the migrations made. The schema itself stays, since a hosted database's owner may not own it. */
export async function dropEverything(db: Db): Promise<void> {
  const ownIn = (catalog: string, namespace: string): SQL =>
    sql`${sql.raw(catalog)} where ${sql.raw(namespace)} = ${OURS} and ${notFromExtension(sql.raw(`${catalog}.oid`))}`;
  for (const drops of [
    sql`select format('drop table %I cascade', relname) from ${ownIn('pg_class', 'relnamespace')} and relkind = 'r'`,
    sql`select format('drop sequence %I', relname) from ${ownIn('pg_class', 'relnamespace')} and relkind = 'S'`,
    sql`select format('drop routine if exists %s cascade', oid::regprocedure) from ${ownIn('pg_proc', 'pronamespace')}`,
    sql`select format('drop type %I cascade', typname) from ${ownIn('pg_type', 'typnamespace')} and typtype in ('e', 'd')`,
  ]) {
    await runAll(db, await statementsFrom(db, drops));
  }
  await db.execute(sql`drop schema if exists drizzle cascade`);
}

/** Lets `load` store rows in any order and exactly as they are. The references are checked when it is done. */
export async function withoutTriggersOrReferences(db: Db, load: () => Promise<void>): Promise<void> {
  const alterations = (reference: SQL, triggers: string): SQL => sql`
    select format('alter table %s %s', conrelid::regclass, ${reference})
    from pg_constraint where connamespace = ${OURS} and contype = 'f'
    union all
    select format('alter table %I %s trigger user', relname, ${triggers}::text)
    from pg_class where relnamespace = ${OURS} and relkind = 'r' and relhastriggers`;
  const add = sql`format('add constraint %I %s', conname, pg_get_constraintdef(oid))`;
  const putBack = await statementsFrom(db, alterations(add, 'enable'));
  await runAll(db, await statementsFrom(db, alterations(sql`format('drop constraint %I', conname)`, 'disable')));
  await load();
  await runAll(db, putBack);
}

/** Builds indexes after `load`, several times faster than row by row: those whose name is `like` this, unless unique. */
export async function withoutIndexes(db: Db, load: () => Promise<unknown>, like = '%'): Promise<void> {
  const forEach = (statement: SQL): SQL => sql`
    select ${statement} as format from pg_index join pg_class on oid = indexrelid
    where relnamespace = ${OURS} and not indisunique and relname like ${like}`;
  const putBack = await statementsFrom(db, forEach(sql`pg_get_indexdef(oid)`));
  await runAll(db, await statementsFrom(db, forEach(sql`format('drop index %I', relname)`)));
  await load();
  await runAll(db, putBack);
}
