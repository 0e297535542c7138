import { sql } from 'drizzle-orm';
import type { Db } from '../../platform/db';
import { vacuumEverything } from '../../platform/db/embedded/upkeep';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { lock } from '../../platform/db/sql';
import { abandonQueuedMail } from '../../platform/mail/outbox';
import { OperatorError } from '../../platform/operator-error';
import { dropEverything, listTables, type TableInfo, withoutIndexes, withoutTriggersOrReferences } from './catalog';
import { type CheckedBackup, readBackup } from './read';

async function insertRows(db: Db, table: TableInfo, rows: string): Promise<void> {
  const [name, columns] = [sql.identifier(table.name), sql.raw(table.columns)];
  await db.execute(sql`
    insert into ${name} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${name}, ${rows}::text::json)`);
}

async function load(db: Db, { path, passphrase }: CheckedBackup): Promise<void> {
  const tables = await listTables(db);
  // The backup has its own copy of any rows that a migration put there.
  for (const { name } of tables) await db.execute(sql`delete from ${sql.identifier(name)}`);
  let table: TableInfo | undefined;
  for await (const backupLine of readBackup(path, passphrase)) {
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
export async function restoreBackup(db: Db, backup: CheckedBackup, migrations = readMigrations()): Promise<void> {
  await db.transaction(async (tx) => {
    await lock(tx, 'migrations');
    await dropEverything(tx);
    await migrate(tx, migrations.slice(0, backup.schemaVersion));
    await withoutTriggersOrReferences(tx, () => withoutIndexes(tx, () => load(tx, backup)));
    await migrate(tx, migrations);
    await abandonQueuedMail(tx);
  });
  await vacuumEverything(db);
}
