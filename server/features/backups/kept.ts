/** The backups that a server keeps by itself. */
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { BACKUP_REASONS, type BackupReason, type KeptBackup } from '@shared/contracts/backups';
import { inIndia } from '@shared/dates';
import type { Db } from '../../platform/db';
import { DRAFT_SUFFIX } from '../../platform/files';
import { INDEX_SUFFIX, removeUnlistedParts, sizeOfParts, writeIndexedBackup } from './parts';
import { writeBackup } from './write';

/** What a restore replaced exists nowhere else, so only a person deletes it. */
const KEPT: Record<BackupReason, number> = { daily: 14, 'before-upgrade': 5, 'before-restore': Infinity };
/** The day's backup falls due at 02:00 IST, when the server has least to do. */
const DUE_AFTER_MIDNIGHT_MS = 2 * 3_600_000;
const NAME = new RegExp(String.raw`^(${BACKUP_REASONS.join('|')})-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z(\.pfd|\.index)$`);

export const backupsFolder = (dataDir: string): string => join(dataDir, 'backups');
export const backupName = (label: string, moment: number, suffix = '.pfd'): string =>
  `${label}-${new Date(moment).toISOString().replace(/:|\.\d+/g, '')}${suffix}`;

export async function listBackupsFolder(dataDir: string): Promise<string[]> {
  return existsSync(backupsFolder(dataDir)) ? readdir(backupsFolder(dataDir)) : [];
}

/** Newest first. */
export async function listKeptBackups(dataDir: string): Promise<KeptBackup[]> {
  const kept: KeptBackup[] = [];
  for (const name of await listBackupsFolder(dataDir)) {
    const [, reason, hour, minute, second, suffix] = NAME.exec(name) ?? [];
    if (!reason) continue;
    const path = join(backupsFolder(dataDir), name);
    const bytes = suffix === INDEX_SUFFIX ? await sizeOfParts(path) : (await stat(path)).size;
    kept.push({ name, reason: reason as BackupReason, createdAt: `${hour}:${minute}:${second}.000Z`, bytes });
  }
  return kept.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Only daily ones share their parts: an older release must be able to read the others. Gives the backup's path. */
export async function keepBackup(
  db: Db,
  dataDir: string,
  reason: BackupReason,
  now: number = Date.now(),
): Promise<string> {
  const folder = backupsFolder(dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const earlier = (await listKeptBackups(dataDir)).filter((backup) => backup.reason === reason);
  const isDaily = reason === 'daily';
  const path = join(folder, backupName(reason, now, isDaily ? INDEX_SUFFIX : undefined));
  await (isDaily ? writeIndexedBackup(db, path) : writeBackup(db, path));
  // Older backups go only once the new one is whole.
  for (const { name } of earlier.slice(KEPT[reason] - 1)) await rm(join(folder, name));
  return path;
}

export async function keepDailyBackup(db: Db, dataDir: string, now: number = Date.now()): Promise<void> {
  const dayOf = (moment: number): string => inIndia(moment - DUE_AFTER_MIDNIGHT_MS).date;
  const isDone = (await listKeptBackups(dataDir)).some(
    ({ reason, createdAt }) => reason === 'daily' && dayOf(Date.parse(createdAt)) === dayOf(now),
  );
  // Also after a failure, whose parts may be what filled the disk.
  if (!isDone) await keepBackup(db, dataDir, 'daily', now).finally(() => removeUnlistedParts(backupsFolder(dataDir)));
}

/** Clears away what a crash left half written. */
export async function removeDrafts(dataDir: string): Promise<void> {
  for (const name of await listBackupsFolder(dataDir))
    if (name.endsWith(DRAFT_SUFFIX)) await rm(join(backupsFolder(dataDir), name));
}
