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

const BACKUP_TYPE = 'application/gzip';

export const backupRoutes = {
  list: route({
    method: 'GET',
    path: '/backups',
    summary: 'The backups that the embedded database has kept of itself, newest first',
    roles: ['admin'],
    response: listOf(keptBackup).extend({ isAutomatic: z.boolean() }),
  }),
  current: route({
    method: 'GET',
    path: '/backups/current',
    summary: 'A new backup of every record and report',
    roles: ['admin'],
    response: BACKUP_TYPE,
  }),
  download: route({
    method: 'GET',
    path: '/backups/:name',
    summary: 'A kept backup',
    roles: ['admin'],
    params: z.object({ name: z.string() }),
    response: BACKUP_TYPE,
  }),
};
