import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { lock } from '../../platform/db/sql';
import { abandonQueuedMail } from '../../platform/mail/outbox';
import { OperatorError } from '../../platform/operator-error';
import { dropEverything, listTables, type TableInfo, withoutIndexes, withoutTriggersOrReferences } from './catalog';
import { checkBackup, readBackup } from './read';

async function insertRows(db: Db, table: TableInfo, rows: string): Promise<void> {
  const [name, columns] = [sql.identifier(table.name), sql.raw(table.columns)];
  await db.execute(sql`
    insert into ${name} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${name}, ${rows}::text::json)`);
}

async function load(db: Db, path: string): Promise<void> {
  const tables = await listTables(db);
  // The backup has its own copy of any rows that a migration put there.
  for (const { name } of tables) await db.execute(sql`delete from ${sql.identifier(name)}`);
  let table: TableInfo | undefined;
  for await (const backupLine of readBackup(path)) {
    if (backupLine[0] === 'table') {
      table = tables.find(({ name }) => name === backupLine[1]);
      if (!table)
        throw new OperatorError(
          `${path} has a table, ${backupLine[1]}, that is not the portal's. Nothing was changed.`,
        );
    }
    if (backupLine[0] === 'rows' && table) await insertRows(db, table, backupLine[1]);
    if (backupLine[0] === 'sequence')
      await db.execute(sql`select setval(quote_ident(${backupLine[1]}), ${backupLine[2]}::bigint)`);
  }
}

/** Replaces the database's content in one transaction: it builds the backup's own schema, loads it, and migrates on. */
export async function restoreBackup(db: Db, path: string, migrations = readMigrations()): Promise<void> {
  const version = await checkBackup(path);
  if (version > migrations.length)
    throw new OperatorError(`${path} was made by a newer release. Upgrade, then restore it.`);

  await db.transaction(async (tx) => {
    await lock(tx, 'migrations');
    await dropEverything(tx);
    await migrate(tx, migrations.slice(0, version));
    await withoutTriggersOrReferences(tx, () => withoutIndexes(tx, () => load(tx, path)));
    await migrate(tx, migrations);
    await abandonQueuedMail(tx);
    for (const { name } of await listTables(tx)) await tx.execute(sql`analyze ${sql.identifier(name)}`);
  });
}
