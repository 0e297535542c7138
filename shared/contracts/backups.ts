import { z } from 'zod';
import { instant, listOf } from './responses';
import { route } from './route';

export const BACKUP_REASONS = ['daily', 'before-upgrade', 'before-restore'] as const;
export type BackupReason = (typeof BACKUP_REASONS)[number];

const keptBackup = z.object({
  name: z.string(),
  reason: z.enum(BACKUP_REASONS),
  createdAt: instant,
  bytes: z.number(),
});
export type KeptBackup = z.infer<typeof keptBackup>;

export const passphrase = z
  .string({ error: 'Enter a passphrase.' })
  .min(10, 'Use at least 10 characters.')
  .max(200, 'Use at most 200 characters.');

export const downloadRequest = z.object({
  /** The admin's own. */
  password: z.string({ error: 'Enter your password.' }).min(1, 'Enter your password.').max(200),
  passphrase,
});
export type DownloadRequest = z.infer<typeof downloadRequest>;

/** What a backup is called once it is downloaded. */
export const encryptedName = (name: string): string => name.replace(/\.\w+$/, '.pfd.age');

const BACKUP_TYPE = 'application/vnd.age';

export const backupRoutes = {
  list: route({
    method: 'GET',
    path: '/backups',
    summary: 'The backups that this server has kept, newest first',
    roles: ['admin'],
    response: listOf(keptBackup).extend({ isAutomatic: z.boolean() }),
  }),
  current: route({
    method: 'POST',
    path: '/backups/current',
    summary: 'A new backup of every record and report, encrypted with the passphrase',
    roles: ['admin'],
    body: downloadRequest,
    response: BACKUP_TYPE,
  }),
  download: route({
    method: 'POST',
    path: '/backups/:name',
    summary: 'A kept backup, encrypted with the passphrase',
    roles: ['admin'],
    params: z.object({ name: z.string() }),
    body: downloadRequest,
    response: BACKUP_TYPE,
  }),
};
