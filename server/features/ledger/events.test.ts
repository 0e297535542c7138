import { expect, test } from 'vitest';
import { transactionName } from '@shared/ledger';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const firm = await server.newFirm();
const { advisor } = firm;

const enter = (fund: string, entry: object) =>
  advisor.post(`/holdings/${fund}/entries`, { date: '2025-06-02', ...entry });
const figuresOf = (fund: string) => ok(advisor.get(`/funds/${fund}/performance`));
const rowsOf = async (fund: string) => (await ok(advisor.get(`/funds/${fund}/transactions`))).items.reverse();
const namesOf = async (fund: string) => (await rowsOf(fund)).map(transactionName);
/** 100 units at 10. */
const boughtFund = () => addFund(firm, { transactions: [row('2025-01-06', 'buy', 100, 10)] });

async function merged() {
  const [from, into] = [await boughtFund(), await addFund(firm)];
  const merger = { event: 'merger_out', units: 100, nav: 15, otherHoldingId: into, otherUnits: 50, otherNav: 30 };
  return { from, into, merger: await ok(enter(from, merger)) };
}

test('a switch is a sale and a purchase, which are edited and deleted together', async () => {
  const [from, into] = [await boughtFund(), await addFund(firm)];
  const arriving = { otherHoldingId: into, otherUnits: 30, otherNav: 20, otherAmountInr: 600 };
  const { id } = await ok(enter(from, { event: 'switch_out', units: 40, nav: 15, amountInr: 600, ...arriving }));
  expect(await figuresOf(from)).toMatchObject({ units: '60.000', realizedGainInr: '200.00' });
  const [switchIn] = await rowsOf(into);
  expect(await ok(advisor.get(`/transactions/${switchIn.id}`))).toMatchObject({
    event: 'switch_in',
    units: '30.000',
    otherHoldingId: from,
    otherUnits: '40.000',
  });

  await ok(advisor.patch(`/transactions/${switchIn.id}`, { date: '2025-07-01', otherUnits: 50, otherNav: 12 }));
  expect((await rowsOf(from))[1]).toMatchObject({ id, date: '2025-07-01', units: '50.000' });
  const short = await advisor.patch(`/transactions/${switchIn.id}`, { otherUnits: 101, otherNav: '5.94' });
  expect(Object.keys(short.body.fields)).toEqual(['otherUnits']);

  await ok(advisor.delete(`/transactions/${switchIn.id}`));
  expect([await namesOf(from), await namesOf(into)]).toEqual([['Purchase'], []]);
});

test('naming the other fund of a lone switch joins the side that it already has', async () => {
  const from = await addFund(firm, {
    transactions: [row('2025-01-06', 'buy', 100, 10), row('2025-06-02', 'sell', 40, 15, { origin: 'switch' })],
  });
  const into = await addFund(firm, { transactions: [row('2025-06-02', 'buy', 30, 20, { origin: 'switch' })] });
  const arriving = { otherHoldingId: into, otherUnits: 30, otherNav: 20, otherAmountInr: 600 };
  await ok(advisor.patch(`/transactions/${(await rowsOf(from))[1].id}`, arriving));
  expect(await rowsOf(into)).toMatchObject([{ units: '30.000', counterpart: { id: from } }]);
});

test('a switch cannot be deleted once the other fund has sold its units', async () => {
  const { from, into, merger } = await merged();
  await ok(enter(into, { event: 'redemption', date: '2025-08-01', units: 1, nav: 32, amountInr: 32 }));
  expect((await advisor.delete(`/transactions/${merger.id}`)).body.message).toContain('2025-08-01');
  expect(await namesOf(from)).toEqual(['Purchase', 'Merged out']);
});

test('a reinvested dividend is a dividend and a purchase of one amount', async () => {
  const fund = await boughtFund();
  const { id } = await ok(enter(fund, { event: 'dividend_reinvest', units: 5, nav: 12, amountInr: 60 }));
  expect(await namesOf(fund)).toEqual(['Purchase', 'Dividend declared', 'Dividend reinvested']);
  await ok(advisor.patch(`/transactions/${id}`, { amountInr: '60.01' }));
  expect(await figuresOf(fund)).toMatchObject({
    dividendsInr: '60.01',
    costInr: '1060.01',
    totalInvestedInr: '1000.00',
  });

  await ok(advisor.patch(`/transactions/${id}`, { event: 'dividend_payout' }));
  expect(await namesOf(fund)).toEqual(['Purchase', 'Dividend paid out']);
  expect(await figuresOf(fund)).toMatchObject({ units: '100.000', dividendsInr: '60.01' });
});

test('the halves of a reinvestment that came as plain rows stay together too', async () => {
  const dividend = row('2025-06-02', 'dividend', 0, 0, { origin: 'reinvest', amountInr: '60' });
  const fund = await addFund(firm, {
    transactions: [dividend, row('2025-06-02', 'buy', 5, 12, { origin: 'reinvest' })],
  });
  const [{ id }] = await rowsOf(fund);
  await ok(advisor.patch(`/transactions/${id}`, { date: '2025-06-03' }));
  expect((await rowsOf(fund)).map(({ date }: any) => date)).toEqual(['2025-06-03', '2025-06-03']);
  await ok(advisor.delete(`/transactions/${id}`));
  expect(await rowsOf(fund)).toEqual([]);
});

test('a merger realizes nothing, and its carried cost follows edits to the old fund', async () => {
  const { from, into } = await merged();
  expect(await figuresOf(from)).toMatchObject({ units: '0.000', realizedGainInr: '0.00' });
  expect(await figuresOf(into)).toMatchObject({ units: '50.000', costInr: '1000.00', currentValueInr: '1500.00' });
  await ok(advisor.patch(`/transactions/${(await rowsOf(from))[0].id}`, { amountInr: '1100' }));
  expect((await figuresOf(into)).costInr).toBe('1100.00');
});

test('a merger that loses its old fund has to be given a cost', async () => {
  const { from, into } = await merged();
  const path = `/transactions/${(await rowsOf(into))[0].id}`;
  expect((await advisor.patch(path, { otherHoldingId: null })).body.fields).toEqual({ amountInr: 'This is required.' });
  await ok(advisor.patch(path, { otherHoldingId: null, amountInr: '900' }));
  expect([(await figuresOf(into)).costInr, await namesOf(from)]).toEqual(['900.00', ['Purchase']]);
});

test('deleting the old fund of a merger leaves the new one with the cost that it carried', async () => {
  const { from, into } = await merged();
  await ok(advisor.delete(`/holdings/${from}`));
  expect(await figuresOf(into)).toMatchObject({ units: '50.000', costInr: '1000.00', totalGainInr: '500.00' });
  const alone = await ok(advisor.get(`/transactions/${(await rowsOf(into))[0].id}`));
  expect(alone).toMatchObject({ event: 'merger_in', amountInr: '1000.00', otherHoldingId: null });
});

test('a reversed instalment is listed, never counted, and is no sale', async () => {
  const fund = await boughtFund();
  const { id } = await ok(enter(fund, { event: 'sip', units: 50, nav: 12, amountInr: 600 }));
  expect((await advisor.patch(`/transactions/${id}`, { reversedOn: '2025-06-01' })).status).toBe(422);
  await ok(advisor.patch(`/transactions/${id}`, { reversedOn: '2025-06-05' }));
  expect(await namesOf(fund)).toEqual(['Purchase', 'SIP instalment, reversed']);
  expect(await figuresOf(fund)).toMatchObject({
    units: '100.000',
    totalInvestedInr: '1000.00',
    realizedGainInr: '0.00',
  });
  await ok(advisor.patch(`/transactions/${id}`, { reversedOn: null }));
  expect((await figuresOf(fund)).units).toBe('150.000');
});

test.each([
  [{ event: 'bonus', units: 10, amountInr: 999 }, 'Bonus units', '110.000', '1000.00'],
  [{ event: 'segregation', units: 10 }, 'Segregated units', '110.000', '1000.00'],
  [{ event: 'opening', units: 10, amountInr: 70 }, 'Opening balance', '110.000', '1070.00'],
  [{ event: 'gift_in', units: 10, nav: 14, amountInr: 70 }, 'Gift received', '110.000', '1070.00'],
  [{ event: 'gift_out', units: 10, nav: 14 }, 'Gift given', '90.000', '900.00'],
  [{ event: 'face_value', units: 100, otherUnits: 1 }, 'Face value change, new units', '1.000', '1000.00'],
])('%j moves units without a gain', async (entry, name, units, costInr) => {
  const fund = await boughtFund();
  const { id } = await ok(enter(fund, entry));
  expect((await namesOf(fund)).at(-1)).toBe(name);
  const figures = await figuresOf(fund);
  expect(figures).toMatchObject({ units, costInr, realizedGainInr: '0.00' });

  await ok(advisor.patch(`/transactions/${id}`, await ok(advisor.get(`/transactions/${id}`))));
  expect(await figuresOf(fund)).toEqual(figures);
  await ok(advisor.delete(`/transactions/${(await rowsOf(fund)).at(-1).id}`));
  expect(await namesOf(fund)).toEqual(['Purchase']);
});

test('a typed NAV ten times an earlier trade’s needs confirming', async () => {
  const fund = await boughtFund();
  const slip = { event: 'purchase', date: '2025-01-08', units: 1, nav: 101, amountInr: 101 };
  const asked = await enter(fund, slip);
  expect([asked.status, asked.body.message]).toEqual([409, expect.stringContaining('check the decimal point')]);
  await ok(enter(fund, { ...slip, confirmJump: true }));
  expect(await namesOf(fund)).toContain('Purchase');
});

test('each missing figure is named, and the other fund must be another of the same client', async () => {
  const fund = await boughtFund();
  const fieldsOf = async (entry: object) => Object.keys((await enter(fund, entry)).body.fields).sort();
  expect(await fieldsOf({ event: 'purchase', units: '0', date: '2199-01-01' })).toEqual([
    'amountInr',
    'date',
    'nav',
    'units',
  ]);
  expect(await fieldsOf({ event: 'gift_in', units: 1 })).toEqual(['amountInr']);
  expect(await fieldsOf({ event: 'sale' })).toEqual(['event']);

  const merger = { event: 'merger_out', units: 1, otherUnits: 1 };
  expect(await fieldsOf({ ...merger, otherHoldingId: fund })).toEqual(['otherHoldingId']);
  expect(await fieldsOf({ ...merger, otherHoldingId: await addFund(firm), otherDate: '2025-06-01' })).toEqual([
    'otherDate',
  ]);
  const neighbours = await addFund({ advisor, client: await firm.addClient() });
  expect((await enter(fund, { ...merger, otherHoldingId: neighbours })).status).toBe(404);
});
