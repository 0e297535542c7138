import { randomBytes } from 'node:crypto';
import { readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY_MS, fromIndianTime } from '@shared/dates';
import { readConfig } from '../../platform/config';
import { readMigrations, schemaVersion } from '../../platform/db/migrations';
import { startServer } from '../../start';
import { ok } from '../../testing/api-client';
import { databaseForTest, installationForTest } from '../../testing/empty-database';
import { fingerprint } from '../../testing/fingerprint';
import { ADMIN_EMAIL, PASSWORD, signIn } from '../../testing/firm';
import { upgradeStore } from '../../upgrade';
import { storeReportFile } from '../reports/files';
import { backupsFolder, keepDailyBackup, listKeptBackups } from './kept';
import { checkBackup } from './read';
import { restoreBackup } from './restore';

const FIRST = Date.parse(fromIndianTime('2026-03-01', '02:00'));

async function partsIn(dataDir) {
  const folder = join(backupsFolder(dataDir), 'parts');
  const paths = (await readdir(folder)).map((name) => join(folder, name));
  return Promise.all(paths.map(async (path) => ({ path, size: (await stat(path)).size })));
}

test(
  'the embedded store keeps two weeks of daily backups in little more room than one',
  { timeout: 180_000 },
  async () => {
    const config = readConfig((await installationForTest(null)).settings);
    const { db, url, stop } = await startServer(config);
    onTestFinished(stop);
    const folder = backupsFolder(config.DATA_DIR);
    await storeReportFile(db, randomBytes(512 * 1024));
    const states = [];
    for (let day = 0; day < 16; day++) {
      await storeReportFile(db, randomBytes(100));
      for (const half of [0, 0.5]) await keepDailyBackup(db, config.DATA_DIR, FIRST + (day + half) * DAY_MS);
      if (day === 2) states.push(await fingerprint(db));
    }

    const admin = await signIn(url, ADMIN_EMAIL);
    const { items } = await ok(admin.get('/backups'));
    expect(items).toHaveLength(14);
    expect(items[0]).toMatchObject({ name: 'daily-2026-03-15T203000Z.index', createdAt: '2026-03-15T20:30:00.000Z' });
    expect(items[13].name).toBe('daily-2026-03-02T203000Z.index');
    const parts = await partsIn(config.DATA_DIR);
    expect(parts.reduce((total, { size }) => total + size, 0)).toBeLessThan(1.5 * items[0].bytes);

    const secrets = { password: PASSWORD, passphrase: 'a few unrelated words' };
    const downloaded = join(config.DATA_DIR, 'oldest.pfd.age');
    await writeFile(downloaded, await ok(admin.post(`/backups/${items[13].name}`, secrets)));
    const elsewhere = await databaseForTest();
    await restoreBackup(elsewhere.db, await checkBackup(downloaded, secrets.passphrase));
    expect([await fingerprint(elsewhere.db)]).toEqual(states);
    expect((await admin.post('/backups/..%2Flock', secrets)).status).toBe(404);

    const [damaged, missing] = parts.toSorted((a, b) => b.size - a.size);
    await writeFile(damaged.path, 'damage');
    await rm(missing.path);
    await expect(checkBackup(join(folder, items[0].name))).rejects.toThrow('Nothing was changed');
    await keepDailyBackup(db, config.DATA_DIR, FIRST + 16 * DAY_MS);
    await checkBackup(join(folder, items[0].name));
  },
);

test("either database backs up 0.1.0's tables before a migration, and an older release refuses the result", async () => {
  const { db, config } = await databaseForTest();
  const older = readMigrations().slice(0, 4);
  await upgradeStore(db, config, older);
  const unwritable = { ...config, DATA_DIR: join(config.DATA_DIR, 'a file') };
  await writeFile(unwritable.DATA_DIR, '');
  await expect(upgradeStore(db, unwritable)).rejects.toThrow(/^DATA_DIR: a backup must be made first/);
  expect(await schemaVersion(db)).toBe(4);

  await upgradeStore(db, config);
  await upgradeStore(db, config);
  const kept = await listKeptBackups(config.DATA_DIR);
  expect(kept).toMatchObject([{ reason: 'before-upgrade', name: expect.stringMatching(/\.pfd$/) }]);
  expect((await checkBackup(join(backupsFolder(config.DATA_DIR), kept[0].name))).schemaVersion).toBe(4);
  await expect(upgradeStore(db, config, older)).rejects.toThrow('newer release');
});
