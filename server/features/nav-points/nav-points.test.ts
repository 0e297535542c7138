import { expect, test } from 'vitest';
import { addDays } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const firm = await server.newFirm();
const { advisor } = firm;

const bought = row('2026-01-05', 'buy', 100, 50);
const add = (fund: string, navs: object[], confirmJump?: boolean) =>
  advisor.post(`/holdings/${fund}/navs`, { navs, confirmJump });
const valueOf = async (fund: string) => (await ok(advisor.get(`/holdings/${fund}`))).currentValueInr;

test('a later NAV for a day replaces the earlier, and points can be corrected and deleted', async () => {
  const fund = await addFund(firm, { transactions: [bought], navs: { '2026-02-02': 55, '2026-03-02': 58 } });
  const twice = [59, 60].map((nav) => ({ date: '2026-03-02', nav }));
  expect(await ok(add(fund, twice))).toEqual({ stored: 1 });
  expect(await valueOf(fund)).toBe('6000.00');

  const path = `/holdings/${fund}/navs`;
  expect((await advisor.put(`${path}/2026-03-02`, { date: '2026-02-02', nav: '61' })).status).toBe(422);
  await ok(advisor.put(`${path}/2026-03-02`, { date: '2026-03-03', nav: '61' }));
  expect((await ok(advisor.get(path))).items).toEqual([
    { date: '2026-03-03', nav: '61.00' },
    { date: '2026-02-02', nav: '55.00' },
  ]);
  await ok(advisor.delete(`${path}/2026-03-03`));
  expect(await valueOf(fund)).toBe('5500.00');
});

test('a typed NAV a hundred times the last one is stored only once it is confirmed', async () => {
  const fund = await addFund(firm, { transactions: [bought] });
  const jump = [{ date: '2026-01-09', nav: '5010' }];
  const asked = await add(fund, jump);
  expect([asked.status, asked.body.message]).toEqual([409, expect.stringMatching(/100 times on 9 Jan 2026/)]);
  expect(await valueOf(fund)).toBe('5000.00');
  await ok(add(fund, jump, true));
  await ok(add(fund, [{ date: '2026-01-10', nav: '5020' }]));
  expect(await valueOf(fund)).toBe('5020.00');
});

test('a NAV may not shrink the units below a later sale', async () => {
  const fund = await addFund(firm, { transactions: [bought, row('2026-03-02', 'sell', 40, 5500)] });
  const { status, body } = await add(fund, [{ date: '2026-01-09', nav: '5010' }], true);
  expect([status, body.message]).toEqual([422, expect.stringContaining('2026-03-02')]);
});

test('takes 10,000 points, and pages them', async () => {
  const fund = await addFund(firm);
  const navs = Array.from({ length: 10_001 }, (_, index) => ({ date: addDays('1995-01-01', index), nav: '10' }));
  expect((await add(fund, navs)).status).toBe(422);
  expect(await ok(add(fund, navs.slice(1)))).toEqual({ stored: 10_000 });
  const first = await ok(advisor.get(`/holdings/${fund}/navs?limit=2`));
  const second = await ok(advisor.get(`/holdings/${fund}/navs?limit=2&cursor=${first.nextCursor}`));
  expect(second.items[0].date).toBe(navs.at(-3)!.date);
});

test('refuses a NAV of zero, a future one, and any for a fund with a scheme', async () => {
  const { body } = await add(await addFund(firm), [{ date: '2199-01-01', nav: '0' }]);
  expect(Object.keys(body.fields)).toEqual(['navs.0.date', 'navs.0.nav']);
  await uploadNavs(advisor, [{ code: '900001' }]);
  expect((await add(await addFund(firm, { schemeCode: '900001' }), [{ date: '2026-01-05', nav: '9' }])).status).toBe(
    422,
  );
});
