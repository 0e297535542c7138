/**
 * Only the server can read an embedded database that it holds, so `pfd backup` leaves a request in the backups folder
 * and collects the backup there. That needs no port and no password: access to the folder is the permission.
 */
import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../../platform/db';
import { isHeld } from '../../platform/db/embedded/directory';
import { DRAFT_SUFFIX } from '../../platform/files';
import { OperatorError } from '../../platform/operator-error';
import { backupsFolder, listBackupsFolder } from './kept';
import { saveBackup, writeBackup } from './write';

export const HANDOVER_POLL_MS = 500;
const REQUEST_SUFFIX = '.request';
const COLLECTED_WITHIN_MS = 60_000;

// Named as a draft, so that the next start removes one that is left.
const backupPathFor = (request: string): string => `${request}${DRAFT_SUFFIX}`;

/** The command that asked for it was killed, or else has it open and reads on. */
async function removeIfUncollected(backup: string): Promise<void> {
  const written = await stat(backup).catch(() => undefined);
  if (written && Date.now() - written.mtimeMs > COLLECTED_WITHIN_MS) await rm(backup, { force: true });
}

export async function serveBackupRequests(db: Db, dataDir: string): Promise<void> {
  for (const name of await listBackupsFolder(dataDir)) {
    const path = join(backupsFolder(dataDir), name);
    if (name.endsWith(backupPathFor(REQUEST_SUFFIX))) await removeIfUncollected(path);
    if (name.endsWith(REQUEST_SUFFIX))
      await writeBackup(db, backupPathFor(path)).finally(() => rm(path, { force: true }));
  }
}

export async function requestBackup(dataDir: string, path: string, passphrase?: string): Promise<void> {
  await mkdir(backupsFolder(dataDir), { recursive: true, mode: 0o700 });
  const request = join(backupsFolder(dataDir), `${randomUUID()}${REQUEST_SUFFIX}`);
  const backup = backupPathFor(request);
  try {
    await writeFile(request, '');
    while (existsSync(request) && (await isHeld(dataDir))) await sleep(HANDOVER_POLL_MS);
    if (!existsSync(backup))
      throw new OperatorError('The running server did not make the backup. See its log, and try again.');
    await saveBackup(path, () => createReadStream(backup), passphrase);
  } finally {
    for (const leftover of [request, backup]) await rm(leftover, { force: true });
  }
}
