import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { startTestServer } from '../../testing/test-server';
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
    { record: 'fund_transactions', operation: 'insert', after: stored },
    { record: 'holdings', operation: 'update', before: { name: 'Fund' }, after: { name: 'Renamed' } },
    { record: 'holdings', operation: 'delete', before: { name: 'Renamed' }, after: null },
    { record: 'fund_transactions', operation: 'delete', before: stored, after: null },
  ]);
  for (const entry of items) expect(entry).toMatchObject({ actorId: advisor.id, actorName: advisor.name });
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

test('every table with an amount in it is audited, but for those derived from others', async () => {
  const { rows } = await db.execute(sql`
    select distinct table_name as name from information_schema.columns
    where table_schema = current_schema() and data_type = 'numeric'
      and not exists (select from pg_trigger where tgrelid::regclass::text = table_name and tgname = 'audit_changed')`);
  expect(rows).toEqual([{ name: 'action_tallies' }]);
});
