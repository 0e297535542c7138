import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, addHolding, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const firm = await server.newFirm();
const { advisor, client } = firm;

const send = (fund: string, ...transactions: object[]) =>
  advisor.post(`/holdings/${fund}/transactions`, { transactions });
const unitsOf = async (fund: string) => (await ok(client.get(`/holdings/${fund}`))).fund.units;

test('a fund is worth its units at the latest NAV', async () => {
  const fund = await addFund(firm, { navs: { '2026-01-05': 50, '2026-03-02': 60 } });
  const added = await send(fund, row('2026-02-02', 'sell', 40, 55), row('2026-01-05', 'buy', 100, 50));
  expect(added.status).toBe(201);
  expect(added.body.items[0]).toMatchObject({ kind: 'sell', origin: 'cash', units: '40.000', amountInr: '2200.00' });
  expect(await ok(client.get(`/holdings/${fund}`))).toMatchObject({
    investedInr: '5000.00',
    currentValueInr: '3600.00',
    fund: { units: '60.000', navDate: '2026-03-02', totalGainInr: '800.00' },
  });
});

test('a batch that oversells names the day and the row, and stores nothing', async () => {
  const fund = await addFund(firm);
  const { status, body } = await send(fund, row('2026-01-05', 'buy', 100, 50), row('2026-02-02', 'sell', 100.001, 55));
  expect(status).toBe(422);
  expect(body.message).toContain('2026-02-02');
  expect(body.fields['transactions.1.units']).toMatch(/^On 2 Feb 2026, 100.001 units .* only 100.000\.$/);
  expect(await unitsOf(fund)).toBe('0.000');
});

test('a back-dated sale, an edit or a delete may not leave a later day short', async () => {
  const fund = await addFund(firm);
  const [buy] = (await ok(send(fund, row('2026-01-05', 'buy', 100, 50), row('2026-03-02', 'sell', 80, 55)))).items;
  for (const refused of [
    await send(fund, row('2026-02-02', 'sell', 30, 52)),
    await advisor.patch(`/transactions/${buy.id}`, { units: '79' }),
    await advisor.patch(`/transactions/${buy.id}`, { date: '2026-03-03' }),
    await advisor.patch(`/transactions/${buy.id}`, { reversedOn: '2026-01-09' }),
    await advisor.delete(`/transactions/${buy.id}`),
  ]) {
    expect([refused.status, refused.body.message]).toEqual([422, expect.stringContaining('2026-03-02')]);
  }
  expect(await unitsOf(fund)).toBe('20.000');
});

test("a day's buys go first where the order of entry would oversell", async () => {
  const fund = await addFund(firm);
  await ok(send(fund, row('2026-01-05', 'sell', 40, 50), row('2026-01-05', 'buy', 100, 50)));
  expect(await unitsOf(fund)).toBe('60.000');
});

test('of racing sales, only those that the units cover are stored', async () => {
  const fund = await addFund(firm, { transactions: [row('2026-01-05', 'buy', 100, 50)] });
  const replies = await Promise.all(Array.from({ length: 6 }, () => send(fund, row('2026-02-02', 'sell', 40, 55))));
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 201, 422, 422, 422, 422]);
  expect(await unitsOf(fund)).toBe('20.000');
});

test.each([
  ['date', { date: addDays(today(), 1) }],
  ['date', { date: '2026-02-30' }],
  ['units', { units: '0' }],
  ['units', { units: '1.00001' }],
  ['units', { kind: 'dividend' }],
  ['amountInr', { amountInr: '-1' }],
  ['amountInr', { amountInr: '1.005' }],
  ['nav', { nav: 'fifty' }],
  ['origin', { kind: 'sell', origin: 'sip' }],
])('a bad %s is refused: %j', async (field, fields) => {
  const { status, body } = await send(await addFund(firm), row('2026-01-05', 'buy', 100, 50, fields));
  expect([status, Object.keys(body.fields)]).toEqual([422, [`transactions.0.${field}`]]);
});

test('takes 5,000 rows at once, and no more', async () => {
  const fund = await addFund(firm);
  const rows = Array.from({ length: 5001 }, (_, index) => row(addDays('2010-01-01', index), 'buy', 1, 10));
  expect((await send(fund, ...rows)).status).toBe(422);
  await ok(send(fund, ...rows.slice(1)));
  expect(await unitsOf(fund)).toBe('5000.000');
});

test('only a fund has a ledger', async () => {
  const policy = await addHolding(firm, 'insurance');
  expect((await send(policy.id, row('2026-01-05', 'buy', 1, 10))).status).toBe(422);
});

test('reinvested units are refused without their dividend', async () => {
  const fund = await addFund(firm);
  const bought = row('2026-02-02', 'buy', 2, 50, { origin: 'reinvest' });
  const refused = await send(fund, row('2026-01-05', 'buy', 100, 50), bought);
  expect([refused.status, Object.keys(refused.body.fields)]).toEqual([422, ['transactions.1.origin']]);
  expect(await unitsOf(fund)).toBe('0.000');

  const dividend = row('2026-02-02', 'dividend', 0, 0, { origin: 'reinvest', amountInr: '100' });
  await ok(send(fund, row('2026-01-05', 'buy', 100, 50), dividend));
  await ok(send(fund, bought));
  expect((await ok(client.get(`/holdings/${fund}`))).fund.totalGainInr).toBe('100.00');
});
