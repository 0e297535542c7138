/** Drizzle's migration files, applied inside the caller's transaction so that a restore can stop part of the way. */
import { sql } from 'drizzle-orm';
import { type MigrationMeta, readMigrationFiles } from 'drizzle-orm/migrator';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import type { Db } from './types';
import { lock } from './sql';

const APPLIED = sql`drizzle.__drizzle_migrations`;

export const readMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** How many migrations the database has had. */
export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await db.execute(sql`select from pg_tables where schemaname = 'drizzle'`);
  return rows.length === 0 ? 0 : db.$count(APPLIED);
}

export async function migrate(tx: Db, migrations: MigrationMeta[] = readMigrations()): Promise<void> {
  // Servers that start together take turns.
  await lock(tx, 'migrations');
  const version = await schemaVersion(tx);
  if (version > migrations.length) {
    throw new OperatorError(
      'The database belongs to a newer release. Run that release, or restore a backup made by this one.',
    );
  }
  if (version === 0) {
    await tx.execute(sql`create schema if not exists drizzle`);
    await tx.execute(
      sql`create table if not exists ${APPLIED} (id serial primary key, hash text not null, created_at bigint)`,
    );
  }
  for (const { sql: statements, hash, folderMillis } of migrations.slice(version)) {
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into ${APPLIED} (hash, created_at) values (${hash}, ${folderMillis})`);
  }
}
