import { existsSync } from 'node:fs';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { moveIntoPlace, syncPath } from '../../files';
import { OperatorError } from '../../operator-error';
import { connect } from './connection';

export class StoreInUse extends OperatorError {
  constructor(dataDir: string) {
    super(`DATA_DIR: another process is using the embedded database in ${dataDir}. Stop it first.`);
  }
}

/** Two engines on one directory lose writes silently. The system drops this lock however the process ends. */
export async function lockDataDir(dataDir: string): Promise<() => Promise<void>> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const file = await open(join(dataDir, 'lock'), 'a', 0o600);
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new StoreInUse(dataDir);
}

/** Builds a missing database under another name, because one that is cut short can never be opened. */
export async function ensureCreated(directory: string): Promise<void> {
  if (existsSync(directory)) return;
  const draft = `${directory}.new`;
  await rm(draft, { recursive: true, force: true });
  await mkdir(draft, { mode: 0o700 });
  await (await connect(draft)).close();
  for (const name of ['', ...(await readdir(draft, { recursive: true }))]) syncPath(join(draft, name));
  await moveIntoPlace(draft, directory);
}

/** Whether a running server, or a command, has the embedded database. */
export const isHeld = (dataDir: string): Promise<boolean> =>
  lockDataDir(dataDir).then(
    (unlock) => unlock().then(() => false),
    () => true,
  );
