import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { today } from '@shared/dates';
import { restore } from '../../commands';
import { seedDemo } from '../../demo';
import { DEMO_PASSWORD } from '../../demo/people';
import { readConfig } from '../../platform/config';
import { readMigrations } from '../../platform/db/migrations';
import { outbox } from '../../platform/mail/tables';
import { startServer } from '../../start';
import { ok } from '../../testing/api-client';
import { databaseForTest, installationForTest } from '../../testing/empty-database';
import { fingerprint } from '../../testing/fingerprint';
import { PASSWORD, signIn } from '../../testing/firm';
import { knownFigures } from '../../testing/known-figures';
import { startTestServer } from '../../testing/test-server';
import { secrets } from '../auth/tables';
import { checkBackup } from './read';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

const source = await startTestServer();
await source.db.transaction(seedDemo);
const { admin, advisor, client } = await source.newFirm();
await ok(advisor.post('/todos', { clientId: client.id, text: 'Line\nbreaks\u2028, \\ "quotes" and नाम' }));
const waiting = { recipient: 'desk@firm.example', subject: 'Old', body: 'Text', dueAt: '2199-01-01T00:00:00Z' };
await source.db.insert(outbox).values(waiting);

const folder = await mkdtemp(join(tmpdir(), 'pfd-test-'));
afterAll(() => rm(folder, { recursive: true }));
const file = join(folder, 'firm.pfd');
const load = async (db, path, migrations?) => restoreBackup(db, await checkBackup(path), migrations);
const passphrase = 'तीन unrelated words';
const downloaded = join(folder, 'firm.pfd.age');
await writeFile(downloaded, await ok(admin.post('/backups/current', { password: PASSWORD, passphrase })));
await writeBackup(source.db, file);

const records = (db) => fingerprint(db, ['outbox']);
const indexes = async (db) =>
  (await db.execute(sql`select indexdef from pg_indexes where schemaname = current_schema() order by indexname`)).rows;
const text = async () => gunzipSync(await readFile(file)).toString();

test('a backup moves every record to the embedded database and back, over what was there', async () => {
  const [embedded, back] = [await databaseForTest(null), await databaseForTest()];
  const second = join(folder, 'second.pfd');
  await load(embedded.db, file);
  await writeBackup(embedded.db, second);
  await load(back.db, file);
  await load(back.db, second);
  expect(await records(back.db)).toEqual(await records(source.db));
  expect(await indexes(back.db)).toEqual(await indexes(source.db));
});

test('a restored download shows the same figures, takes new writes, and has no mail waiting', async () => {
  const config = readConfig((await installationForTest()).settings);
  await expect(restore(config, downloaded, false)).rejects.toThrow('is encrypted. Set BACKUP_PASSPHRASE');
  const restoreWith = (BACKUP_PASSPHRASE) => restore({ ...config, BACKUP_PASSPHRASE }, downloaded, false);
  await expect(restoreWith('another passphrase')).rejects.toThrow(/^BACKUP_PASSPHRASE: this does not open/);
  await restoreWith(passphrase);
  const { url, db, stop } = await startServer(config);
  onTestFinished(stop);
  expect(await knownFigures(url, today())).toEqual(await knownFigures(source.url, today()));
  expect(await db.select().from(outbox).where(eq(outbox.subject, 'Old'))).toMatchObject([{ status: 'failed' }]);

  const [staff, owner] = await Promise.all(
    ['advisor', 'client'].map((name) => signIn(url, `${name}@demo.example`, DEMO_PASSWORD)),
  );
  await ok(staff.post('/holdings', { clientId: owner.id, type: 'real_estate', name: 'Plot', currentValueInr: '5' }));
  const [latest] = (await ok(staff.get(`/audit?clientId=${owner.id}`))).items;
  expect(latest.after).toMatchObject({ name: 'Plot' });
});

test("a download needs the admin's password and a passphrase, and is recorded", async () => {
  const faultsIn = async (body) => Object.keys((await admin.post('/backups/current', body)).body.fields);
  expect(await faultsIn({})).toEqual(['password', 'passphrase']);
  expect(await faultsIn({ password: 'not the password', passphrase })).toEqual(['password']);
  expect(await faultsIn({ password: PASSWORD, passphrase: 'short' })).toEqual(['passphrase']);
  expect((await admin.get('/backups/current')).status).toBe(404);

  const { items } = await ok(admin.get('/audit?limit=200'));
  expect(items.filter(({ record }) => record === 'backups')).toMatchObject([
    { operation: 'download', actorId: admin.id, after: { name: expect.stringMatching(/^portal-/) } },
  ]);
});

test('an encrypted backup that is cut short is refused', async () => {
  const short = join(folder, 'short.pfd.age');
  await writeFile(short, (await readFile(downloaded)).subarray(0, -1));
  await expect(checkBackup(short, passphrase)).rejects.toThrow('is cut short, damaged or not a backup');
});

test('a backup holds no signing key', async () => {
  const [{ value }] = await source.db.select().from(secrets);
  expect((await text()).includes(value)).toBe(false);
});

test("an older release's backup goes through the newer migrations, and a newer one's is refused", async () => {
  const { db } = await databaseForTest();
  const next = { sql: ['alter table todos rename column text to wording'], hash: '', folderMillis: 0, bps: true };
  await load(db, file, [...readMigrations(), next]);
  expect((await db.execute(sql`select from todos where wording like '%नाम'`)).rows).toHaveLength(1);
  const newer = join(folder, 'newer.pfd');
  await writeBackup(db, newer);
  await expect(checkBackup(newer)).rejects.toThrow('newer release');
});

test('a file that is cut short, damaged or inconsistent changes nothing', async () => {
  const { db } = await databaseForTest();
  await load(db, file);
  const before = await fingerprint(db);
  const [whole, content] = [await readFile(file), await text()];
  const broken = join(folder, 'broken.pfd');

  const withoutEnd = gzipSync(content.slice(0, content.lastIndexOf('["end"')));
  const withoutRow = gzipSync(content.replace(/^\{.*\n/m, ''));
  for (const bytes of [whole.subarray(0, -1), whole.subarray(0, whole.length / 2), withoutEnd, withoutRow, '', 'a,b']) {
    await writeFile(broken, bytes);
    await expect(load(db, broken)).rejects.toThrow('is cut short, damaged or not a backup');
  }
  await writeFile(broken, gzipSync(content.replace(`{"id":"${advisor.id}"`, `{"id":"${crypto.randomUUID()}"`)));
  await expect(load(db, broken)).rejects.toMatchObject({ cause: { code: '23503' } });
  expect(await fingerprint(db)).toEqual(before);
});
