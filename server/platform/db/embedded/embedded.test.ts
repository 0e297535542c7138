import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { databaseForTest, installationForTest } from '../../../testing/empty-database';
import { outageBehind } from '../outage';
import { databaseFolder, openEmbedded } from '.';
import { vacuumAndCheckpoint } from './upkeep';

afterEach(() => vi.restoreAllMocks());

async function withNotes() {
  const { db, config } = await databaseForTest(null);
  await db.execute(sql`create table notes (n int)`);
  const add = (n) => db.transaction((tx) => tx.execute(sql`insert into notes values (${n})`));
  return { db, config, add };
}

test('every commit is synced to the disk', async () => {
  const { add } = await withNotes();
  const syncs = vi.spyOn(fs, 'fsyncSync');
  for (let n = 0; n < 50; n++) await add(n);
  expect(syncs.mock.calls.length).toBeGreaterThanOrEqual(50);
});

test('a second opening of one directory is refused', async () => {
  const { config } = await withNotes();
  await expect(openEmbedded(config.DATA_DIR)).rejects.toThrow('DATA_DIR: another process is using');
});

test('a first start that was cut short is begun again', async () => {
  const folder = databaseFolder((await installationForTest(null)).settings.DATA_DIR);
  fs.rmSync(folder, { recursive: true, force: true });
  fs.mkdirSync(`${folder}.new`);
  fs.writeFileSync(`${folder}.new/PG_VERSION`, '1');

  const { db, close } = await openEmbedded(join(folder, '..'));
  expect((await db.execute(sql`select 1 as one`)).rows).toEqual([{ one: 1 }]);
  await close();
  expect(process.exitCode).toBeUndefined();
});

test('a full disk is reported as one, and the database comes back with its commits once there is room', async () => {
  const { db, add } = await withNotes();
  await add(1);
  const full = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
    throw Object.assign(new Error('No room'), { code: 'ENOSPC' });
  });
  const outcomes = await Promise.all([2, 3].map((n) => add(n).catch(outageBehind)));
  full.mockRestore();
  expect(outcomes).toEqual(['disk full', 'disk full']);

  await expect.poll(() => add(4)).toBeDefined();
  expect((await db.execute(sql`select n from notes`)).rows).toEqual([{ n: 1 }, { n: 4 }]);
});

test('a long run of queries lets timers fire', async () => {
  const { db } = await withNotes();
  const timer = vi.fn();
  await db.transaction(async (tx) => {
    setTimeout(timer, 1);
    for (let slice = 0; slice < 20; slice++) await tx.execute(sql`insert into notes select generate_series(1, 5000)`);
    expect(timer).toHaveBeenCalled();
  });
});

test('upkeep vacuums and analyzes a table that has changed much', async () => {
  const { db } = await withNotes();
  await db.execute(sql`insert into notes select generate_series(1, 1000)`);
  await db.execute(sql`delete from notes where n > 10`);
  await vacuumAndCheckpoint(db);
  const { rows } = await db.execute(sql`select reltuples, relpages from pg_class where relname = 'notes'`);
  expect(rows).toEqual([{ reltuples: 10, relpages: 1 }]);
});
