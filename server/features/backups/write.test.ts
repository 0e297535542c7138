import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { databaseForTest } from '../../testing/empty-database';
import { readBackup } from './read';
import { writeBackup } from './write';

test.each([
  ['added', sql`insert into scans values (3, 'c')`, [1, 2, 3]],
  ['deleted', sql`delete from scans where id = 1`, [2]],
  ['changed', sql`update scans set id = 4 where id = 1`, [2, 4]],
])('a new table is backed up, with a file %s part of the way through', async (_, change, ids) => {
  const { db, config } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, 1)));
  await db.execute(sql`create table scans (id int, content bytea)`);
  await db.execute(sql`insert into scans values (1, 'a'), (2, 'b')`);
  vi.spyOn(db, 'transaction').mockImplementationOnce(async (...snapshot) => {
    await db.execute(change);
    return db.transaction(...snapshot);
  });
  const file = join(config.DATA_DIR, 'firm.pfd');
  await writeBackup(db, file);

  const rows = [];
  for await (const [kind, json] of readBackup(file)) if (kind === 'rows') rows.push(...JSON.parse(json));
  expect(rows.map(({ id }) => id)).toEqual(ids);
});
