import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, fromIndianTime } from '@shared/dates';
import { readConfig } from '../../platform/config';
import { readMigrations } from '../../platform/db/migrations';
import { startServer } from '../../start';
import { upgradeStore } from '../../upgrade';
import { ok } from '../../testing/api-client';
import { databaseForTest, installationForTest } from '../../testing/empty-database';
import { ADMIN_EMAIL, signIn } from '../../testing/firm';
import { backupsFolder, keepDailyBackup, listKeptBackups } from './kept';
import { checkBackup } from './read';

test('the embedded store backs up once a day and keeps two weeks, which an admin can download', async () => {
  const config = readConfig((await installationForTest(null)).settings);
  const { db, url, stop } = await startServer(config);
  onTestFinished(stop);
  const first = Date.parse(fromIndianTime('2026-03-01', '02:00'));
  for (let half = 0; half < 32; half++) await keepDailyBackup(db, config.DATA_DIR, first + (half * DAY_MS) / 2);

  const admin = await signIn(url, ADMIN_EMAIL);
  const { items } = await ok(admin.get('/backups'));
  expect(items).toHaveLength(14);
  expect(items[0]).toMatchObject({ name: 'daily-2026-03-15T203000Z.pfd', createdAt: '2026-03-15T20:30:00.000Z' });
  expect(items[13].name).toBe('daily-2026-03-02T203000Z.pfd');
  expect(await ok(admin.get(`/backups/${items[0].name}`))).toHaveLength(items[0].bytes);
  expect((await admin.get('/backups/..%2Flock')).status).toBe(404);
});

test('it backs up before a migration, and an older release refuses the result', async () => {
  const { db, config } = await databaseForTest(null);
  const older = readMigrations().slice(0, -1);
  await upgradeStore(db, config, older);
  await upgradeStore(db, config);
  await upgradeStore(db, config);

  const kept = await listKeptBackups(config.DATA_DIR);
  expect(kept).toMatchObject([{ reason: 'before-upgrade' }]);
  expect(await checkBackup(join(backupsFolder(config.DATA_DIR), kept[0].name))).toBe(older.length);
  await expect(upgradeStore(db, config, older)).rejects.toThrow('newer release');
});
