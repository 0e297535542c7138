import { keepBackup, removeDrafts } from './features/backups/kept';
import type { Config } from './platform/config';
import type { Db } from './platform/db';
import { migrate, readMigrations, schemaVersion } from './platform/db/migrations';

/** Brings the tables up to date. The embedded store first backs itself up, and is not migrated if it cannot. */
export async function upgradeStore(
  db: Db,
  { DATABASE_URL, DATA_DIR }: Config,
  migrations = readMigrations(),
): Promise<void> {
  if (!DATABASE_URL) {
    await removeDrafts(DATA_DIR);
    const version = await schemaVersion(db);
    if (version > 0 && version < migrations.length) await keepBackup(db, DATA_DIR, 'before-upgrade');
  }
  await db.transaction((tx) => migrate(tx, migrations));
}
