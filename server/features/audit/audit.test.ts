import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { PASSWORD } from '../../testing/firm';
import { makePdf } from '../../testing/pdf';
import { startTestServer } from '../../testing/test-server';
import { recordBackupDownload } from './service';
import { auditLog } from './tables';

const { db, newFirm } = await startTestServer();

test("a fund's life is logged with who, before and after, down to the rows that are deleted with it", async () => {
  const { advisor, client } = await newFirm();
  const fund = await ok(advisor.post('/holdings', { clientId: client.id, type: 'mutual_fund', name: 'Fund' }));
  const buy = { date: '2026-01-05', kind: 'buy', units: '999999999999.9999', nav: '1', amountInr: '9999999999999.90' };
  await ok(advisor.post(`/holdings/${fund.id}/transactions`, { transactions: [buy] }));
  await advisor.post(`/holdings/${fund.id}/transactions`, {
    transactions: [{ ...buy, kind: 'sell', date: '2026-01-01' }],
  });
  await ok(advisor.patch(`/holdings/${fund.id}`, { name: 'Renamed' }));
  await ok(advisor.delete(`/holdings/${fund.id}`));

  const { items } = await ok(advisor.get(`/audit?clientId=${client.id}`));
  const stored = { units: buy.units, amount_inr: buy.amountInr };
  expect(items.toReversed()).toMatchObject([
    { record: 'holdings', operation: 'insert', before: null, after: { name: 'Fund' } },
    { record: 'fund_transactions', operation: 'insert', after: stored, holdingName: 'Renamed' },
    { record: 'holdings', operation: 'update', before: { name: 'Fund' }, after: { name: 'Renamed' } },
    { record: 'holdings', operation: 'delete', before: { name: 'Renamed' }, after: null },
    { record: 'fund_transactions', operation: 'delete', before: stored, after: null, holdingName: 'Renamed' },
  ]);
  for (const entry of items) expect(entry).toMatchObject({ actorId: advisor.id, actorName: advisor.name });
});

test('an admin reads of reassignments, roles, passwords, disabled accounts, deleted reports and downloads', async () => {
  const [{ admin, advisor, client, execution }, other] = [await newFirm(), await newFirm()];
  const file = { name: 'plan.pdf', content: await makePdf('Plan') };
  const report = await ok(advisor.upload('/reports', file, { clientId: client.id, title: 'Plan', periodEnd: today() }));
  await ok(advisor.delete(`/reports/${report.id}`));
  await ok(admin.patch(`/users/${client.id}`, { advisorId: other.advisor.id }));
  for (const change of [
    { role: 'admin' },
    { password: 'another long password' },
    { disabled: true },
    { disabled: true },
  ])
    await ok(admin.patch(`/users/${execution.id}`, change));
  await recordBackupDownload(db, admin, 'daily.pfd');

  const byAdmin = { actorId: admin.id };
  expect((await ok(admin.get('/audit?limit=6'))).items.toReversed()).toMatchObject([
    { actorId: advisor.id, clientName: client.name, record: 'reports', operation: 'delete', before: { title: 'Plan' } },
    { ...byAdmin, clientId: client.id, before: { advisor_id: advisor.id }, after: { advisor_id: other.advisor.id } },
    { ...byAdmin, record: 'users', before: { role: 'execution' }, after: { id: execution.id, role: 'admin' } },
    { ...byAdmin, record: 'users', after: { password_set: true } },
    { ...byAdmin, record: 'users', before: { disabled: false }, after: { disabled: true } },
    { ...byAdmin, record: 'backups', operation: 'download', after: { name: 'daily.pfd' } },
  ]);
  expect((await advisor.get('/audit')).status).toBe(422);
  expect((await advisor.get(`/audit?clientId=${client.id}`)).status).toBe(404);
});

test("no password's hash enters the log, whoever sets it", async () => {
  const { admin, client, advisor } = await newFirm();
  await ok(client.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'another long password' }));
  await ok(admin.patch(`/users/${advisor.id}`, { name: 'Renamed', password: 'another long password' }));
  const log = JSON.stringify(await db.select().from(auditLog));
  expect(log).toContain('password_set');
  expect(log).not.toMatch(/argon2|password_hash|long password/);
});

test("the log is filtered by client, person and India's days, and pages within them", async () => {
  const { admin, advisor, client } = await newFirm();
  const entry = { actorId: advisor.id, clientId: client.id, record: 'holdings', operation: 'insert' };
  const times = ['2020-03-01T18:29:59Z', '2020-03-01T18:30:00Z', '2020-03-02T18:29:59Z', '2020-03-02T18:30:00Z'];
  await db.insert(auditLog).values(times.map((at, index) => ({ ...entry, at, after: { name: `Fund ${index}` } })));
  const read = (query) => ok(admin.get(`/audit?${query}`));

  const first = await read('from=2020-03-02&to=2020-03-02&limit=1');
  const second = await read(`from=2020-03-02&to=2020-03-02&limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ after }) => after.name)).toEqual(['Fund 2', 'Fund 1']);
  expect(second.nextCursor).toBeNull();
  expect((await read(`actorId=${advisor.id}`)).items).toHaveLength(4);
  const { items } = await read(`clientId=${client.id}&actorId=${admin.id}`);
  expect(items.map(({ record }) => record)).toEqual(['client_profiles', 'users']);
  expect((await admin.get(`/audit?from=${today()}&to=${addDays(today(), -1)}`)).body.fields).toHaveProperty('to');
});

test('rates are logged apart from any client, with each corrected NAV', async () => {
  const { admin } = await newFirm();
  for (const nav of ['50', '50', '51']) {
    const content = `Scheme Code;Scheme Name;Net Asset Value;Date\n900001;Kadamba Fund;${nav};02-Mar-2026\n`;
    await ok(admin.upload('/navs/import', { name: 'navs.txt', content }));
  }
  await ok(admin.put('/fx-rates/INR', { perUsd: '83' }));

  expect((await ok(admin.get('/audit/rates'))).items).toMatchObject([
    { actorId: admin.id, record: 'fx_rates', after: { per_usd: '83.00000000' } },
    { actorId: admin.id, record: 'scheme_navs', before: { nav: '50.00000000' }, after: { nav: '51.00000000' } },
    { actorId: admin.id, record: 'scheme_navs', after: { navs: '1', first_date: '2026-03-02' } },
  ]);
});

test('the database refuses to change the log', async () => {
  for (const change of [
    db.update(auditLog).set({ actorId: null }),
    db.delete(auditLog),
    db.execute(sql`truncate audit_log`),
  ]) {
    await expect(change).rejects.toMatchObject({ cause: { message: 'The audit log cannot be changed' } });
  }
});

test('every table with an amount in it is audited', async () => {
  const { rows } = await db.execute(sql`
    select distinct table_name as name from information_schema.columns
    where table_schema = current_schema() and data_type = 'numeric'
      and not exists (select from pg_trigger where tgrelid::regclass::text = table_name and tgname = 'audit_changed')
    order by name`);
  // The book is worked out from the records. A registrar's balances come anew each day, and no figure is made from them.
  expect(rows).toEqual([{ name: 'book_clients' }, { name: 'registrar_balances' }]);
});
