import { expect, test } from 'vitest';
import { portfolioRoutes } from '@shared/contracts/portfolio';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, addHolding, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();

const NAVS = { '2026-01-05': 50, '2026-03-02': 60 };
const BUY = row('2026-01-05', 'buy', 100, 50);
const SELL = row('2026-02-02', 'sell', 40, 55);

test('a client sees what a fund gained, and then what a sale realized', async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm, { navs: NAVS, transactions: [BUY], meta: { folio: '4821' } });
  const portfolio = await ok(firm.client.get('/portfolio/performance?range=All'));
  expect(portfolio).toMatchObject({
    currentValueInr: '6000.00',
    unrealizedGainInr: '1000.00',
    absoluteReturnPct: '20.00',
    funds: [{ id: fund, units: '100.000', folio: '4821' }],
  });

  await ok(firm.advisor.post(`/holdings/${fund}/transactions`, { transactions: [SELL] }));
  const performance = await ok(firm.client.get(`/funds/${fund}/performance?range=All`));
  expect(performance).toMatchObject({
    asOf: '2026-03-02',
    units: '60.000',
    nav: '60.00',
    navDate: '2026-03-02',
    realizedGainInr: '200.00',
    totalGainInr: '800.00',
    absoluteReturnPct: '16.00',
  });
  expect(performance.series[0]).toMatchObject({ date: '2026-01-05', valueInr: '5000.00', netInvestedInr: '5000.00' });

  // These two are served as cached text, so nothing else holds them to their contracts.
  expect(portfolioRoutes.performance.response.parse(portfolio)).toEqual(portfolio);
  expect(portfolioRoutes.fundPerformance.response.parse(performance)).toEqual(performance);
});

test("a portfolio is open only to its client and the client's advisor", async () => {
  const [firm, neighbours] = [await server.newFirm(), await server.newFirm()];
  const fund = await addFund(firm, { navs: NAVS, transactions: [BUY] });
  const ofClient = ['performance', 'benchmark', 'gains', 'gains.csv'].map(
    (part) => `/portfolio/${part}?clientId=${firm.client.id}`,
  );
  for (const path of [...ofClient, `/funds/${fund}/performance`, `/funds/${fund}/transactions`]) {
    const callers = [firm.client, firm.advisor, neighbours.client, neighbours.advisor, firm.admin, server.stranger];
    const statuses = [];
    for (const caller of callers) statuses.push((await caller.get(path)).status);
    expect(statuses, path).toEqual([200, 200, 404, 404, 403, 401]);
  }
});

test('an unknown range, a date after today and a holding that is no fund are refused', async () => {
  const firm = await server.newFirm();
  const refused = await firm.client.get(`/portfolio/performance?range=3M&asOf=${addDays(today(), 1)}`);
  expect([refused.status, Object.keys(refused.body.fields).sort()]).toEqual([422, ['asOf', 'range']]);
  const flat = await addHolding(firm, 'real_estate', { currentValueInr: '1' });
  expect((await firm.client.get(`/funds/${flat.id}/performance`)).status).toBe(404);
});

test('transactions come newest first, a page at a time', async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm, { transactions: [BUY, SELL, row('2026-02-02', 'buy', 5, 55, { origin: 'sip' })] });
  const first = await ok(firm.client.get(`/funds/${fund}/transactions?limit=2`));
  expect(first).toMatchObject({ total: 3, items: [{ runningUnits: '65.000' }, { realizedGainInr: '200.00' }] });
  const second = await ok(firm.client.get(`/funds/${fund}/transactions?limit=2&cursor=${first.nextCursor}`));
  expect(second).toMatchObject({ nextCursor: null, items: [{ date: '2026-01-05' }] });
  expect((await firm.client.get(`/funds/${fund}/transactions?cursor=gone`)).status).toBe(422);
});

test("the gains export keeps a fund's name as text, and a loss as a number", async () => {
  const firm = await server.newFirm();
  const transactions = [
    BUY,
    row('2026-02-02', 'sell', 40, 45),
    row('2026-04-01', 'dividend', 0, 0, { amountInr: '75' }),
  ];
  await addFund(firm, { name: '=1+1, Growth', transactions });
  const linesOf = async (query) =>
    String(await ok(firm.client.get(`/portfolio/gains.csv${query}`)))
      .trim()
      .split('\r\n')
      .slice(1);
  const sale = `FY 2025-26,2026-02-02,"'=1+1, Growth",Sale,40.000,45.00,1800.00,2000.00,-200.00,2000.00,-200.00,2026-01-05,2026-01-05,28`;
  expect(await linesOf('')).toEqual([sale, `FY 2026-27,2026-04-01,"'=1+1, Growth",Dividend paid,,,75.00,,,,,,,`]);
  expect(await linesOf('?financialYear=2025-26')).toEqual([sale]);
});

test('staff pick the benchmark from the stored schemes, and a client is compared with it', async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  await addFund(firm, { navs: NAVS, transactions: [BUY] });
  expect(await ok(client.get('/portfolio/benchmark'))).toEqual({ status: 'not_set' });
  expect((await advisor.put('/benchmark', { schemeCode: '900001' })).status).toBe(422);

  await uploadNavs(advisor, [{ code: '900001', nav: '100', date: '05-Jan-2026' }]);
  expect((await client.put('/benchmark', { schemeCode: '900001' })).status).toBe(403);
  await ok(advisor.put('/benchmark', { schemeCode: '900001' }));
  expect(await ok(client.get('/portfolio/benchmark'))).toMatchObject({
    status: 'not_covered',
    missingOn: '2026-03-02',
  });

  await uploadNavs(advisor, [{ code: '900001', nav: '110', date: '02-Mar-2026' }]);
  expect(await ok(client.get('/portfolio/benchmark'))).toMatchObject({ status: 'ready', differenceInr: '500.00' });
  expect(await ok(advisor.put('/benchmark', { schemeCode: null }))).toEqual({ schemeCode: null, scheme: null });
});

test("a client's own benchmark takes the place of the firm's, for that client alone", async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  const other = await firm.addClient();
  await uploadNavs(advisor, [{ code: '900002' }, { code: '900003' }]);
  await ok(advisor.put('/benchmark', { schemeCode: '900002' }));
  const choose = (schemeCode) => advisor.put(`/clients/${client.id}/benchmark`, { schemeCode });
  const schemeOf = async (person) => (await ok(person.get('/portfolio/benchmark'))).scheme.schemeCode;

  expect((await choose('900004')).status).toBe(422);
  await ok(choose('900003'));
  expect([await schemeOf(client), await schemeOf(other)]).toEqual(['900003', '900002']);
  await ok(choose(null));
  expect(await schemeOf(client)).toBe('900002');
});

test('a range may open on any day up to its last', async () => {
  const firm = await server.newFirm();
  const fund = await addFund(firm, { navs: NAVS, transactions: [BUY, SELL] });
  for (const path of ['/portfolio/performance', `/funds/${fund}/performance`]) {
    const read = (query: string) => firm.client.get(`${path}?${query}`);
    expect(await ok(read('from=2026-02-02'))).toMatchObject({
      range: null,
      start: '2026-02-02',
      rangeGainInr: '300.00',
    });
    expect(await ok(read('from=2026-01-05&asOf=2026-02-02'))).toMatchObject({ rangeGainInr: '500.00' });
    expect(await ok(read('range=5Y'))).toMatchObject({ range: '5Y', rangeGainInr: '800.00' });
    expect((await read('from=2026-02-03&asOf=2026-02-02')).status).toBe(422);
  }
});
