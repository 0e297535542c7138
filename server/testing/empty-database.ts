import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { databaseFolder } from '../platform/db/embedded';
import { ensureCreated, lockDataDir } from '../platform/db/embedded/directory';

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
