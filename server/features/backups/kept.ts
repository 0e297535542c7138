/** The backups that the embedded store keeps of itself. */
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { BACKUP_REASONS, type BackupReason, type KeptBackup } from '@shared/contracts/backups';
import { inIndia } from '@shared/dates';
import type { Db } from '../../platform/db';
import { DRAFT_SUFFIX } from '../../platform/files';
import { writeBackup } from './write';

/** What a restore replaced exists nowhere else, so only a person deletes it. */
const KEPT: Record<BackupReason, number> = { daily: 14, 'before-upgrade': 5, 'before-restore': Infinity };
/** The day's backup falls due at 02:00 IST, when few are waiting on the database. */
const DUE_AFTER_MIDNIGHT_MS = 2 * 3_600_000;
const NAME = new RegExp(String.raw`^(${BACKUP_REASONS.join('|')})-(\d{4}-\d\d-\d\dT\d\d)(\d\d)(\d\d)Z\.pfd$`);

export const backupsFolder = (dataDir: string): string => join(dataDir, 'backups');
export const backupName = (label: string, moment: number): string =>
  `${label}-${new Date(moment).toISOString().replace(/:|\.\d+/g, '')}.pfd`;

async function namesIn(dataDir: string): Promise<string[]> {
  await mkdir(backupsFolder(dataDir), { recursive: true, mode: 0o700 });
  return readdir(backupsFolder(dataDir));
}

/** Newest first. */
export async function listKeptBackups(dataDir: string): Promise<KeptBackup[]> {
  const kept: KeptBackup[] = [];
  for (const name of await namesIn(dataDir)) {
    const [, reason, hour, minute, second] = NAME.exec(name) ?? [];
    if (!reason) continue;
    const { size } = await stat(join(backupsFolder(dataDir), name));
    kept.push({ name, reason: reason as BackupReason, createdAt: `${hour}:${minute}:${second}.000Z`, bytes: size });
  }
  return kept.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Older backups go only once the new one is whole. */
export async function keepBackup(
  db: Db,
  dataDir: string,
  reason: BackupReason,
  now: number = Date.now(),
): Promise<string> {
  const earlier = (await listKeptBackups(dataDir)).filter((backup) => backup.reason === reason);
  const path = join(backupsFolder(dataDir), backupName(reason, now));
  await writeBackup(db, path);
  for (const { name } of earlier.slice(KEPT[reason] - 1)) await rm(join(backupsFolder(dataDir), name));
  return path;
}

export async function keepDailyBackup(db: Db, dataDir: string, now: number = Date.now()): Promise<void> {
  const dayOf = (moment: number): string => inIndia(moment - DUE_AFTER_MIDNIGHT_MS).date;
  const isDone = (await listKeptBackups(dataDir)).some(
    ({ reason, createdAt }) => reason === 'daily' && dayOf(Date.parse(createdAt)) === dayOf(now),
  );
  if (!isDone) await keepBackup(db, dataDir, 'daily', now);
}

/** Clears away what a crash left half written. */
export async function removeDrafts(dataDir: string): Promise<void> {
  for (const name of await namesIn(dataDir))
    if (name.endsWith(DRAFT_SUFFIX)) await rm(join(backupsFolder(dataDir), name));
}
