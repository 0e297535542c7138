import { expect, test } from 'vitest';
import { addDays, addMonths, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import { addFund, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

const start = ({ advisor }: Firm, holdingId: string, fields: object) =>
  ok(
    advisor.post('/sips', {
      holdingId,
      amountInr: '5000',
      frequency: 'monthly',
      nextDate: addDays(today(), 3),
      ...fields,
    }),
  );

test('the monthly total counts active SIPs, and a third of a quarterly one', async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm);
  const paused = await start(firm, fund, { nextDate: addDays(today(), 1) });
  await start(firm, fund, {});
  await start(firm, fund, { amountInr: '1000', frequency: 'quarterly', nextDate: addDays(today(), 2) });
  await ok(firm.advisor.patch(`/sips/${paused.id}`, { status: 'paused' }));

  const { items, monthlyTotalInr } = await ok(firm.client.get('/sips'));
  expect(monthlyTotalInr).toBe('5333.33');
  expect(items).toMatchObject([{ frequency: 'quarterly' }, { status: 'active' }, { status: 'paused' }]);
  await ok(firm.advisor.delete(`/holdings/${fund}`));
  expect((await ok(firm.client.get('/sips'))).items).toEqual([]);
});

test('a SIP invents no transaction: the advisor sees what is due, and records or skips it', async () => {
  const firm = await server.newFirm();
  const [first, second, third] = [-3, -2, -1].map((months) => addMonths(today(), months, 28)) as [
    string,
    string,
    string,
  ];
  const fund = await addFund(firm, {
    transactions: [row(addDays(first, 2), 'buy', 100, 50, { origin: 'sip' })],
    navs: { [addDays(second, -1)]: 51, [addDays(second, 2)]: 52.5 },
  });
  const sip = await start(firm, fund, { nextDate: first });
  expect(sip.nextDate >= today()).toBe(true);
  expect(sip).toMatchObject({ instalments: 1, instalmentsInr: '5000.00' });
  expect(sip.due.slice(0, 2)).toEqual([
    { date: second, amountInr: '5000.00', allotment: { date: addDays(second, 2), nav: '52.50', units: '95.238' } },
    { date: third, amountInr: '5000.00', allotment: null },
  ]);
  expect((await ok(firm.client.get('/sips'))).items[0].due).toEqual([]);

  const settle = (body: object) => firm.advisor.post(`/sips/${sip.id}/instalments`, body);
  const doubleTap = await Promise.all([settle({ date: second }), settle({ date: second })]);
  expect(doubleTap.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await settle({ date: third })).status).toBe(409);
  const settled = await ok(settle({ date: third, skipped: true }));
  expect([settled.instalments, settled.due]).toEqual([2, sip.due.slice(2)]);

  await ok(firm.advisor.delete(`/sips/${sip.id}`));
  expect((await ok(firm.client.get(`/holdings/${fund}`))).fund.units).toBe('195.238');
});

test("today's instalment is the next until it is recorded", async () => {
  const firm = await server.newFirm();
  const sip = await start(firm, await addFund(firm, { navs: { [today()]: 50 } }), { nextDate: today() });
  expect(sip.nextDate).toBe(today());
  const recorded = await ok(firm.advisor.post(`/sips/${sip.id}/instalments`, { date: today() }));
  expect(recorded.nextDate).toBe(addMonths(today(), 1));
});

test('bad terms are named', async () => {
  const firm = await server.newFirm();
  const terms = { holdingId: await addFund(firm), amountInr: '0', frequency: 'weekly', nextDate: '' };
  expect(Object.keys((await firm.advisor.post('/sips', terms)).body.fields)).toEqual([
    'amountInr',
    'frequency',
    'nextDate',
  ]);
});

test('an instalment belongs to one SIP', async () => {
  const firm = await server.newFirm();
  const paid = (months: number, units: number) =>
    row(addMonths(today(), months, 5), 'buy', units, 50, { origin: 'sip' });
  const fund = await addFund(firm, {
    transactions: [paid(-9, 100), paid(-9, 40), paid(-2, 100), paid(-2, 40), paid(-1, 40)],
  });
  for (const amountInr of ['5000', '2000']) await start(firm, fund, { amountInr, nextDate: addMonths(today(), -2, 5) });
  const { items } = await ok(firm.client.get('/sips'));
  expect(items.map((sip) => [sip.amountInr, sip.instalments, sip.instalmentsInr]).sort()).toEqual([
    ['2000.00', 3, '6000.00'],
    ['5000.00', 2, '10000.00'],
  ]);
});

test('a correction rewrites what is due, and a change applies from today', async () => {
  const firm = await server.newFirm();
  const [wrong, right] = [addMonths(addDays(today(), -10), -12), addDays(today(), -10)];
  const { id } = await start(firm, await addFund(firm), { amountInr: '50000', nextDate: wrong });
  const edit = (changes: object) => firm.advisor.patch(`/sips/${id}`, changes);
  expect((await edit({ startDate: right })).status).toBe(422);
  const due = [{ date: right, amountInr: '5000.00', allotment: null }];
  expect((await ok(edit({ isCorrection: true, amountInr: '5000', startDate: right }))).due).toEqual(due);
  expect(await ok(edit({ amountInr: '6000' }))).toMatchObject({ amountInr: '6000.00', due });
});
