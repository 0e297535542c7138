import type { BackupReason } from '@shared/contracts/backups';
import { backupsFolder, keepBackup, removeDrafts } from './features/backups/kept';
import { dropUnusedSnapshots } from './features/backups/snapshot';
import type { Config } from './platform/config';
import { type Database, type Db, openDatabase } from './platform/db';
import { vacuumEverything } from './platform/db/embedded/upkeep';
import { migrate, readMigrations, schemaVersion } from './platform/db/migrations';
import { lock } from './platform/db/sql';
import { OperatorError } from './platform/operator-error';

/** Backs up before a change that cannot be undone, which must not go ahead if this fails. Gives the backup's path. */
export async function keepBeforeChange(db: Db, { DATA_DIR }: Config, reason: BackupReason): Promise<string> {
  try {
    await removeDrafts(DATA_DIR);
    return await keepBackup(db, DATA_DIR, reason);
  } catch (error) {
    if (!(error instanceof Error && 'path' in error)) throw error;
    throw new OperatorError(
      `DATA_DIR: a backup must be made first, and cannot be written in ${backupsFolder(DATA_DIR)} (${error.message}). ` +
        'Nothing was changed.',
    );
  }
}

/** Brings the tables up to date, after a backup. False if there were none to change. */
export async function upgradeStore(db: Db, config: Config, migrations = readMigrations()): Promise<boolean> {
  async function backUpIfOlder(): Promise<boolean> {
    const version = await schemaVersion(db);
    const isOlder = version > 0 && version < migrations.length;
    if (isOlder) await keepBeforeChange(db, config, 'before-upgrade');
    return isOlder;
  }

  if (config.DATABASE_URL) {
    return db.transaction(async (tx) => {
      // Of servers that start together, the first backs up and migrates while the others wait.
      await lock(tx, 'migrations');
      const wasOlder = await backUpIfOlder();
      await migrate(tx, migrations);
      return wasOlder;
    });
  }
  await removeDrafts(config.DATA_DIR);
  await dropUnusedSnapshots(db);
  const wasOlder = await backUpIfOlder();
  await db.transaction((tx) => migrate(tx, migrations));
  if (wasOlder) await vacuumEverything(db);
  return wasOlder;
}

export async function openUpgraded(config: Config): Promise<Database> {
  const database = await openDatabase(config);
  const wasOlder = await upgradeStore(database.db, config).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  if (!wasOlder) return database;
  // The embedded engine never gives back memory, and a migration may have taken much.
  await database.close();
  return openDatabase(config);
}
