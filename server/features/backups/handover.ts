/**
 * Only the server can read an embedded database that it holds, so `pfd backup` leaves a request in the backups folder
 * and collects the backup there. That needs no port and no password: access to the folder is the permission.
 */
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { copyFile, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../../platform/db';
import { lockDataDir } from '../../platform/db/embedded/directory';
import { DRAFT_SUFFIX, writeWhole } from '../../platform/files';
import { OperatorError } from '../../platform/operator-error';
import { backupsFolder } from './kept';
import { writeBackup } from './write';

export const HANDOVER_POLL_MS = 500;
const REQUEST_SUFFIX = '.request';

// Named as a draft, so that the next start removes one that was never collected.
const backupPathFor = (request: string): string => `${request}${DRAFT_SUFFIX}`;

export async function serveBackupRequests(db: Db, dataDir: string): Promise<void> {
  for (const name of await readdir(backupsFolder(dataDir))) {
    if (!name.endsWith(REQUEST_SUFFIX)) continue;
    const request = join(backupsFolder(dataDir), name);
    await writeBackup(db, backupPathFor(request)).finally(() => rm(request, { force: true }));
  }
}

const isHeld = (dataDir: string): Promise<boolean> =>
  lockDataDir(dataDir).then(
    (unlock) => unlock().then(() => false),
    () => true,
  );

export async function requestBackup(dataDir: string, path: string): Promise<void> {
  const request = join(backupsFolder(dataDir), `${randomUUID()}${REQUEST_SUFFIX}`);
  const backup = backupPathFor(request);
  try {
    await writeFile(request, '');
    while (existsSync(request) && (await isHeld(dataDir))) await sleep(HANDOVER_POLL_MS);
    if (!existsSync(backup))
      throw new OperatorError('The running server did not make the backup. See its log, and try again.');
    await writeWhole(path, (draft) => copyFile(backup, draft));
  } finally {
    for (const leftover of [request, backup]) await rm(leftover, { force: true });
  }
}
