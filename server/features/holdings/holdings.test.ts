import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, addHolding, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

test('each type is listed with its value, and cover is never counted', async () => {
  const firm = await server.newFirm();
  await addFund(firm, { transactions: [row('2026-01-05', 'buy', 100, 50)] });
  await addHolding(firm, 'insurance', { name: 'Term', meta: { coverInr: '₹ 1,00,00,000' } });
  await addHolding(firm, 'insurance', { name: 'Endowment', currentValueInr: '8,65,000' });
  await addHolding(firm, 'real_estate', { currentValueInr: '9200000' });
  await addHolding(firm, 'liability', { currentValueInr: '1234.50' });

  expect((await ok(firm.client.get('/holdings'))).totalsInr).toEqual({
    mutual_fund: '5000.00',
    insurance: '865000.00',
    real_estate: '9200000.00',
    liability: '1234.50',
  });
  expect((await ok(firm.client.get('/holdings?type=insurance'))).items).toMatchObject([
    { name: 'Endowment', currentValueInr: '865000.00' },
    { name: 'Term', currentValueInr: '0.00', meta: { coverInr: '10000000.00' } },
  ]);
});

test("another asset has a kind and its value's day, and counts in net worth", async () => {
  const firm = await server.newFirm();
  const meta = { kind: 'ppf', valuedOn: '2026-03-31', maturityDate: '2033-04-01' };
  const { id } = await addHolding(firm, 'other', { currentValueInr: '12,50,000', meta });
  expect((await addHolding(firm, 'other', { currentValueInr: '50' })).meta).toEqual({
    kind: 'other',
    valuedOn: today(),
  });
  expect(await ok(firm.client.get('/me/dashboard'))).toMatchObject({
    netWorthInr: '1250050.00',
    assetsByType: [{ type: 'other', valueInr: '1250050.00' }],
  });

  const change = (fields) => firm.advisor.patch(`/holdings/${id}`, fields);
  expect((await ok(change({ name: 'PPF', currentValueInr: '1250000' }))).meta).toEqual(meta);
  expect((await ok(change({ currentValueInr: '1300000' }))).meta).toEqual({ ...meta, valuedOn: today() });
  expect((await ok(change({ currentValueInr: '1', meta: { valuedOn: '2026-09-30' } }))).meta.valuedOn).toBe(
    '2026-09-30',
  );
  const { body } = await change({ currentValueInr: null, meta: { kind: 'art', valuedOn: addDays(today(), 1) } });
  expect(Object.keys(body.fields)).toEqual(['currentValueInr', 'meta.kind', 'meta.valuedOn']);
  expect((await addHolding(firm, 'insurance', { meta: { kind: 'Term' } })).meta).toEqual({ kind: 'Term' });
});

test('a change keeps the details that it does not name, and a blank removes one', async () => {
  const firm = await server.newFirm();
  const meta = { lender: 'Demo Bank', loanNumber: 'HL-1', branch: 'Pune' };
  const { id } = await addHolding(firm, 'liability', { currentValueInr: '500', meta });
  const changed = await ok(firm.advisor.patch(`/holdings/${id}`, { meta: { loanNumber: '', interestRatePct: '8.5' } }));
  expect(changed.meta).toEqual({ lender: 'Demo Bank', branch: 'Pune', interestRatePct: '8.50' });
  expect(changed.currentValueInr).toBe('500.00');
  expect((await firm.advisor.patch(`/holdings/${id}`, { currentValueInr: null })).status).toBe(422);
});

const firm = await server.newFirm();
const create = (fields: object) =>
  firm.advisor.post('/holdings', { clientId: firm.client.id, type: 'mutual_fund', name: 'A holding', ...fields });

test.each([
  [{ type: 'forex', name: ' ' }, ['currency', 'foreignAmount', 'name']],
  [{ type: 'forex', currency: 'inr', foreignAmount: '1' }, ['currency']],
  [{ type: 'real_estate' }, ['currentValueInr']],
  [
    { type: 'liability', currentValueInr: '-5', meta: { interestRatePct: '101' } },
    ['currentValueInr', 'meta.interestRatePct'],
  ],
  [{ type: 'gold' }, ['type']],
  [{ name: 'x'.repeat(121) }, ['name']],
  [{ schemeCode: '999' }, ['schemeCode']],
])('%j is refused', async (fields, faults) => {
  const { status, body } = await create(fields);
  expect([status, Object.keys(body.fields).sort()]).toEqual([422, faults]);
});

test('one scheme in one folio is one holding, even when two requests race', async () => {
  await uploadNavs(firm.advisor, [{ code: '900001' }]);
  const inFolio = (folio: string) => create({ schemeCode: '900001', meta: { folio } });
  const replies = await Promise.all([inFolio('123/45'), inFolio('123 / 45')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
  const other = await ok(inFolio('678'));
  expect((await firm.advisor.patch(`/holdings/${other.id}`, { meta: { folio: '123/45' } })).status).toBe(422);
});

test("a holding is not found by another client or another client's advisor, and an admin has none", async () => {
  const fund = await addFund(firm, { transactions: [row('2026-01-05', 'buy', 1, 50)], navs: { '2026-01-05': 50 } });
  const [{ id: rowId }] = (await ok(firm.advisor.get(`/funds/${fund}/transactions`))).items;
  const { advisor, client, admin } = await server.newFirm();
  const replies = await Promise.all([
    client.get(`/holdings/${fund}`),
    client.get(`/holdings?clientId=${firm.client.id}`),
    client.get(`/holdings/${fund}/navs`),
    advisor.post('/holdings', { clientId: firm.client.id, type: 'insurance', name: 'Policy' }),
    advisor.patch(`/holdings/${fund}`, { name: 'Mine' }),
    advisor.delete(`/holdings/${fund}`),
    advisor.post(`/holdings/${fund}/transactions`, { transactions: [row('2026-01-05', 'buy', 1, 50)] }),
    advisor.delete(`/holdings/${fund}/navs/2026-01-05`),
    advisor.get(`/transactions/${rowId}`),
    advisor.delete(`/transactions/${rowId}`),
    advisor.post('/sips', { holdingId: fund, amountInr: '500', frequency: 'monthly', nextDate: '2026-01-05' }),
  ]);
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([404]));
  expect((await admin.get(`/holdings/${fund}`)).status).toBe(403);
  expect((await firm.client.delete(`/holdings/${fund}`)).status).toBe(403);
});
