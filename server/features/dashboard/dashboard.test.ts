import { expect, test } from 'vitest';
import { addDays, fromIndianTime, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, addHolding, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';
import { reports } from '../reports/tables';
import { sessions } from '../sessions/tables';

const server = await startTestServer();

test('a new client has no holdings and a net worth of nothing', async () => {
  const { client } = await server.newFirm();
  expect(await ok(client.get('/me/dashboard'))).toMatchObject({
    hasHoldings: false,
    netWorthInr: '0.00',
    mutualFundValueInr: '0.00',
    totalGainInr: '0.00',
    nextSession: null,
    pendingRecommendations: 0,
    openTodos: 0,
  });
});

test('net worth is assets less liabilities, and says so while a rate is missing', async () => {
  const firm = await server.newFirm();
  await addFund(firm, { navs: { '2026-03-02': 60 }, transactions: [row('2026-01-05', 'buy', 100, 50)] });
  await addHolding(firm, 'insurance', { currentValueInr: '11000' });
  await addHolding(firm, 'liability', { currentValueInr: '20000' });
  await addHolding(firm, 'forex', { currency: 'USD', foreignAmount: '1000' });
  expect(await ok(firm.client.get('/me/dashboard'))).toMatchObject({
    netWorthInr: '-3000.00',
    netWorthIncomplete: true,
  });

  const { fetchedAt } = await ok(firm.advisor.put('/fx-rates/INR', { perUsd: '83' }));
  const dashboard = await ok(firm.advisor.get(`/me/dashboard?clientId=${firm.client.id}`));
  expect(dashboard).toMatchObject({
    netWorthInr: '80000.00',
    assetsInr: '100000.00',
    liabilitiesInr: '20000.00',
    netWorthIncomplete: false,
    ratesAsOf: fetchedAt,
    totalGainInr: '1000.00',
    absoluteReturnPct: '20.00',
    assetsByType: [
      { type: 'forex', sharePct: '83.00' },
      { type: 'insurance', sharePct: '11.00' },
      { type: 'mutual_fund', sharePct: '6.00' },
    ],
  });
  expect(dashboard.valueTrend.at(-1)).toEqual({ date: '2026-03-02', valueInr: '6000.00' });
});

test('it counts what waits for this client alone', async () => {
  const firm = await server.newFirm();
  const { advisor, client } = firm;
  const advise = (clientId) =>
    ok(
      advisor.post('/recommendations', {
        clientId,
        title: 'Top up',
        rationale: 'On plan.',
        instrument: 'Neem Index Fund',
      }),
    );
  await ok(client.post(`/recommendations/${(await advise(client.id)).id}/approve`, {}));
  for (const clientId of [client.id, (await firm.addClient()).id]) {
    await advise(clientId);
    await ok(advisor.post('/todos', { clientId, text: 'Sign the mandate' }));
  }
  expect(await ok(client.get('/me/dashboard'))).toMatchObject({
    pendingRecommendations: 1,
    openTodos: 1,
    actions: { not_started: 1, in_progress: 0, done: 0, failed: 0 },
  });
});

test('the next session is the next confirmed one, and the latest report the one for the latest period', async () => {
  const { client } = await server.newFirm();
  const clientId = client.id;
  const planned = [
    [-1, 'scheduled'],
    [1, 'cancelled'],
    [2, 'requested'],
    [9, 'scheduled'],
    [5, 'scheduled'],
  ] as const;
  for (const [index, [daysAhead, status]] of planned.entries()) {
    const startsAt = fromIndianTime(addDays(today(), daysAhead), '11:00');
    await server.db.insert(sessions).values({ clientId, number: index + 1, mode: 'video', startsAt, status });
  }
  for (const periodEnd of ['2026-03-31', '2025-03-31'])
    await server.db.insert(reports).values({ clientId, title: 'Review', periodEnd });
  expect(await ok(client.get('/me/dashboard'))).toMatchObject({
    nextSession: { number: 5, status: 'scheduled' },
    latestReport: { periodEnd: '2026-03-31' },
  });
});
