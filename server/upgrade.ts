import type { BackupReason } from '@shared/contracts/backups';
import { backupsFolder, keepBackup, removeDrafts } from './features/backups/kept';
import { dropUnusedSnapshots } from './features/backups/snapshot';
import type { Config } from './platform/config';
import type { Db } from './platform/db';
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

/** Brings the tables up to date, after a backup. */
export async function upgradeStore(db: Db, config: Config, migrations = readMigrations()): Promise<void> {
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
      await backUpIfOlder();
      await migrate(tx, migrations);
    });
  }
  await removeDrafts(config.DATA_DIR);
  await dropUnusedSnapshots(db);
  const wasOlder = await backUpIfOlder();
  await db.transaction((tx) => migrate(tx, migrations));
  if (wasOlder) await vacuumEverything(db);
}
