import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { migrate, readMigrations } from '../../platform/db/migrations';
import { databaseForTest } from '../../testing/empty-database';
import { encrypt } from './encryption';
import { withSnapshot } from './snapshot';
import { backupText, streamBackup } from './write';

/** A table that the backup has never heard of, with small rows and large ones. */
async function withScans() {
  const { db } = await databaseForTest();
  await db.transaction((tx) => migrate(tx, readMigrations().slice(0, 1)));
  await db.execute(sql`create table scans (id int primary key, version int, content text)`);
  await db.execute(sql`alter table scans alter content set storage external`);
  await db.execute(sql`
    insert into scans
    select n, 0, repeat(md5(n::text), case when n % 100 = 0 then 2000 else 5 end) from generate_series(1, 6000) n`);
  return db;
}

const scansIn = async (db) => (await db.execute(sql`select * from scans order by id`)).rows;
const leftovers = async (db) =>
  (
    await db.execute(sql`
      select from pg_trigger where tgname like 'pfd_snapshot%'
      union all select from pg_stat_activity where datname = current_database() and state = 'idle in transaction'`)
  ).rows;

async function readScans(snapshot, betweenSlices) {
  const rows = [];
  for await (const text of backupText(snapshot)) {
    if (!text.startsWith('{')) continue;
    rows.push(...JSON.parse(`[${text.trim().replaceAll('\n', ',')}]`));
    await betweenSlices();
  }
  return rows.sort((a, b) => a.id - b.id);
}

test('a backup is the database at its start, whatever is written, undone or vacuumed meanwhile', async () => {
  const db = await withScans();
  const before = await scansIn(db);
  let step = 0;
  async function write() {
    const n = ++step;
    await db.execute(sql`update scans set version = version + 1 where id % 7 = ${n % 3}`);
    await db.execute(sql`delete from scans where id % 50 = ${n} or id > 6000 - ${n * 300}`);
    await db.execute(
      sql`insert into scans values (${-n}, 0, 'new'), (1000, 0, '') on conflict (id) do update set version = 99`,
    );
    await db.transaction((tx) => tx.execute(sql`delete from scans`).then(() => tx.rollback())).catch(() => {});
    await db.execute(sql`vacuum (truncate ${sql.raw(String(!process.env.TEST_DATABASE_URL))}) scans`);
    if (n !== 2) return;
    const meanwhile = await scansIn(db);
    await withSnapshot(db, async (second) => expect(await readScans(second, () => {})).toEqual(meanwhile));
  }
  await withSnapshot(db, async (snapshot) => {
    expect(await readScans(snapshot, () => step < 8 && write())).toEqual(before);
  });
  expect(step).toBe(8);
  expect(await leftovers(db)).toEqual([]);
});

test('a download that is broken off holds nothing, and one that fails does not end as if whole', async () => {
  const db = await withScans();
  await db.execute(sql`
    insert into scans select -n, 0, (select string_agg(md5(n || ' ' || m), '') from generate_series(1, 2000) m)
    from generate_series(1, 100) n`);
  const abandoned = await encrypt(() => streamBackup(db), 'a passphrase');
  await once(abandoned, 'readable');
  await expect.poll(() => leftovers(db)).not.toEqual([]);
  abandoned.destroy();
  await expect.poll(() => leftovers(db)).toEqual([]);

  const failing = await encrypt(() => streamBackup(db).destroy(new Error('Lost')), 'a passphrase');
  await expect(failing.toArray()).rejects.toThrow('Lost');
  await expect.poll(() => leftovers(db)).toEqual([]);
});
