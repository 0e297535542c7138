/** The commands that work on an installation's database without serving it. */
import { existsSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';
import { sql } from 'drizzle-orm';
import { passphrase as newPassphrase } from '@shared/contracts/backups';
import { resetAdmin } from './features/auth/reset-admin';
import { listTables } from './features/backups/catalog';
import { requestBackup } from './features/backups/handover';
import { INDEX_SUFFIX } from './features/backups/parts';
import { checkBackup } from './features/backups/read';
import { restoreBackup } from './features/backups/restore';
import { writeBackup } from './features/backups/write';
import { requestImport } from './features/feeds/command/handover';
import { type FileOutcome, type FileToImport, findFileFault, importFileAt } from './features/feeds/command/import-file';
import { users } from './features/users/tables';
import type { Config } from './platform/config';
import { type Db, openDatabase } from './platform/db';
import { databaseFolder } from './platform/db/embedded';
import { StoreInUse } from './platform/db/embedded/directory';
import { schemaVersion } from './platform/db/migrations';
import { APPLICATION_NAME } from './platform/db/postgres';
import { OperatorError } from './platform/operator-error';
import { keepBeforeChange, upgradeStore } from './upgrade';

async function withDatabase<Result>(config: Config, work: (db: Db) => Promise<Result>): Promise<Result> {
  const { db, close } = await openDatabase(config);
  return work(db).finally(close);
}

/** A mistyped setting must not pass for an empty installation. */
async function withInstallation<Result>(config: Config, work: (db: Db) => Promise<Result>): Promise<Result> {
  const missing = new OperatorError(
    config.DATABASE_URL
      ? 'DATABASE_URL: that database holds no installation.'
      : `DATA_DIR: there is no database in ${resolve(config.DATA_DIR)}.`,
  );
  if (!config.DATABASE_URL && !existsSync(databaseFolder(config.DATA_DIR))) throw missing;
  return withDatabase(config, async (db) => ((await schemaVersion(db)) > 0 ? work(db) : Promise.reject(missing)));
}

export async function backUp(config: Config, file: string): Promise<string> {
  if (file.endsWith(INDEX_SUFFIX)) throw new OperatorError(`Only daily backups end in ${INDEX_SUFFIX}. Use .pfd.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const passphrase = config.BACKUP_PASSPHRASE;
  const fault = passphrase && newPassphrase.safeParse(passphrase).error?.issues[0];
  if (fault) throw new OperatorError(`BACKUP_PASSPHRASE: ${fault.message}`);
  await withInstallation(config, (db) => writeBackup(db, file, passphrase)).catch((error: unknown) => {
    if (error instanceof StoreInUse) return requestBackup(config.DATA_DIR, file, passphrase);
    throw error;
  });
  return `Backed up to ${file}${passphrase ? ', encrypted' : ''}`;
}

export async function importFiles(
  config: Config,
  paths: readonly string[],
  showProgress: (text: string) => void,
  showOutcome: (outcome: FileOutcome) => void,
): Promise<void> {
  async function importEach(importOne: (path: string, file: FileToImport) => Promise<FileOutcome>): Promise<void> {
    for (const path of paths) {
      const name = basename(path);
      const onProgress = (text: string): void => showProgress(`${name}: ${text}`);
      const { line, isRefused } =
        (await findFileFault(path)) ?? (await importOne(path, { name, password: config.FEED_PASSWORD, onProgress }));
      showOutcome({ line: `${path}: ${line}`, isRefused });
    }
  }
  await withInstallation(config, async (db) => {
    await upgradeStore(db, config);
    await importEach((path, file) => importFileAt(db, path, file));
  }).catch((error: unknown) => {
    if (error instanceof StoreInUse) return importEach((path, file) => requestImport(config.DATA_DIR, path, file));
    throw error;
  });
}

/** A running server would go on with a signing key that the restore replaces, and could write in the middle of it. */
async function refuseWhileServing(db: Db): Promise<void> {
  const { rows } = await db.execute(sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = ${APPLICATION_NAME} and pid <> pg_backend_pid()`);
  if (rows.length > 0)
    throw new OperatorError('DATABASE_URL: a server is using this database. Stop every server first.');
}

async function holdsData(db: Db): Promise<boolean> {
  if ((await schemaVersion(db)) > 0) return (await db.$count(users)) > 0;
  if ((await listTables(db)).length === 0) return false;
  throw new OperatorError(
    "DATABASE_URL: that database holds another program's tables. Give the portal one of its own.",
  );
}

export async function restore(config: Config, file: string, force: boolean): Promise<string> {
  const backup = await checkBackup(file, config.BACKUP_PASSPHRASE);
  return withDatabase(config, async (db) => {
    const hasData = await holdsData(db);
    if (hasData && !force)
      throw new OperatorError('This database already holds data. To replace all of it, add --force.');
    if (config.DATABASE_URL) await refuseWhileServing(db);
    const replaced = hasData ? await keepBeforeChange(db, config, 'before-restore') : undefined;
    await restoreBackup(db, backup);
    return `Restored ${file}. Everyone signs in again.${replaced ? `\nWhat it replaced is kept in ${replaced}` : ''}`;
  });
}

export function giveAdminNewPassword(config: Config, email: string): Promise<string> {
  return withInstallation(config, async (db) => {
    await upgradeStore(db, config);
    return `The new password for ${email} is ${await resetAdmin(db, email)}\nChange it after signing in.`;
  });
}
