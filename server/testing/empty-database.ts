import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { dependencies } from '../../package.json';
import { type Config, readConfig } from '../platform/config';
import { type Db, openDatabase } from '../platform/db';
import { databaseFolder } from '../platform/db/embedded';
import { ensureCreated, lockDataDir } from '../platform/db/embedded/directory';
import { createInstallation, type Installation } from './installation';

const TEMPLATE = join('node_modules', '.cache', `pglite-${dependencies['@electric-sql/pglite']}`);

/** Creating an embedded database takes seconds and copying one does not, so tests share one with no tables. */
export async function copyEmptyDatabase(dataDir: string): Promise<void> {
  if (!existsSync(databaseFolder(TEMPLATE))) {
    const unlock = await lockDataDir(TEMPLATE).catch(() => undefined);
    // Another test is making it, and this one's server can create its own.
    if (!unlock) return;
    await ensureCreated(databaseFolder(TEMPLATE)).finally(unlock);
  }
  await cp(databaseFolder(TEMPLATE), databaseFolder(dataDir), { recursive: true });
}

/** An installation that is removed when the current test ends. */
export async function installationForTest(postgresUrl?: string | null): Promise<Installation> {
  const installation = await createInstallation(postgresUrl);
  if (!installation.settings.DATABASE_URL) await copyEmptyDatabase(installation.settings.DATA_DIR);
  onTestFinished(installation.remove);
  return installation;
}

/** A database with no tables and no server, which is closed when the current test ends. */
export async function databaseForTest(postgresUrl?: string | null): Promise<{ db: Db; config: Config }> {
  const config = readConfig((await installationForTest(postgresUrl)).settings);
  const { db, close } = await openDatabase(config);
  onTestFinished(close);
  return { db, config };
}
