import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { row } from '../../testing/holdings';
import { addEquityFund, listOrderSchemes, ORDER_SCHEMES } from '../../testing/orders';
import { RECOMMENDATION } from '../../testing/recommendations';
import { startTestServer } from '../../testing/test-server';
import { storeTarget } from '../targets/queries';

const server = await startTestServer();
const home = await server.newFirm();
await listOrderSchemes(home.admin);
const { equity, debt } = ORDER_SCHEMES;
const WAIT = { timeout: 15_000 };
const NEXT_WEEK = addDays(today(), 7);

async function newInvestor(firm = home) {
  const pair = { ...firm, client: await firm.addClient() };
  return { ...pair, fund: await addEquityFund(pair) };
}

const mailsAbout = (id) => server.inbox.received.filter(({ text }) => text.includes(`/board/${id}`));

describe('a plan', () => {
  const decide = (client, plan, approvals) =>
    client.post(`/plans/${plan.id}/decision`, {
      steps: approvals.map((approve, at) => ({ ...plan.steps[at], approve, reason: approve ? null : 'Not this one' })),
    });

  test('is decided whole or not at all, and the desk gets one email', async () => {
    const { advisor, client, fund } = await newInvestor();
    const session = await ok(
      advisor.post('/sessions', { clientId: client.id, date: NEXT_WEEK, time: '10:00', mode: 'video' }),
    );
    const sip = await ok(
      advisor.post('/sips', { holdingId: fund, amountInr: '7500', frequency: 'monthly', nextDate: NEXT_WEEK }),
    );
    const steps = [
      { amountInr: '250000', order: { kind: 'switch', fromHoldingId: fund, toSchemeCode: debt.code } },
      { order: { kind: 'sip_stop', sipId: sip.id } },
      RECOMMENDATION,
    ];
    const fields = { clientId: client.id, title: 'Rebalance', rationale: 'Why', sessionId: session.id, steps };
    await storeTarget(server.db, client.id, { Equity: '70.00', Debt: '30.00' }, today());
    const plan = await ok(advisor.post('/plans', fields));
    expect((await ok(client.get(`/recommendations?sessionId=${session.id}`))).items).toHaveLength(3);
    expect(await ok(client.get(`/plans/${plan.id}/outlook`))).toMatchObject({
      allocation: [
        { assetClass: 'Equity', beforePct: '100.00', afterPct: '75.00', targetPct: '70.00' },
        { assetClass: 'Debt', beforePct: '0.00', afterPct: '25.00' },
      ],
      gain: { totalInr: '100000.00', longTermInr: '100000.00' },
    });
    expect((await ok(client.get(`/plans/${plan.id}/outlook?without=${plan.steps[0].id}`))).gain).toBeNull();

    expect((await client.post(`/recommendations/${plan.steps[0].id}/approve`, {})).status).toBe(409);
    expect((await decide(client, plan, [true, true])).status).toBe(422);
    await ok(advisor.patch(`/recommendations/${plan.steps[2].id}`, { amountInr: '1' }));
    expect((await decide(client, plan, [true, false, true])).status).toBe(409);
    const current = await ok(client.get(`/plans/${plan.id}`));
    expect(current.steps.map(({ status }) => status)).toEqual(['pending', 'pending', 'pending']);

    const replies = await Promise.all([1, 2, 3].map(() => decide(client, current, [true, false, true])));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const emailStatuses = async () => (await ok(client.get(`/plans/${plan.id}`))).steps.map((step) => step.emailStatus);
    await expect.poll(emailStatuses, WAIT).toEqual(['sent', null, 'sent']);
    expect(plan.steps.map(({ id }) => mailsAbout(id).length)).toEqual([1, 0, 1]);
    expect(mailsAbout(plan.steps[0].id)).toEqual(mailsAbout(plan.steps[2].id));
    expect((await advisor.delete(`/plans/${plan.id}`)).status).toBe(409);
  });

  test('fits exactly when its sales together fit, and realizes their gain', async () => {
    const { advisor, client, fund } = await newInvestor();
    const sales = fc.array(fc.integer({ min: 1, max: 5000 }), { minLength: 1, maxLength: 5 });
    const property = fc.asyncProperty(sales, async (units) => {
      const steps = units.map((sold) => ({
        amountInr: sold * 100,
        order: { kind: 'redemption', fromHoldingId: fund },
      }));
      const { status, body } = await advisor.post('/plans/preview', { clientId: client.id, steps });
      const total = (count) => units.slice(0, count).reduce((sum, sold) => sum + sold, 0);
      const firstTooMany = units.findIndex((_, at) => total(at + 1) > 10_000);
      if (firstTooMany < 0) expect(body.gain.totalInr).toBe(`${total(units.length) * 40}.00`);
      else expect([status, ...Object.keys(body.fields)]).toEqual([422, `steps.${firstTooMany}.amountInr`]);
    });
    await fc.assert(property, { seed: 17, numRuns: 25 });
  });
});

test('the same advice goes to the holders whom it fits, once', async () => {
  const firm = await server.newFirm();
  const [large, small] = [await newInvestor(firm), firm];
  const smallFund = await addEquityFund(small, { transactions: [row('2026-01-05', 'buy', 333.333, 60)] });
  await addEquityFund(small, {
    meta: { folio: 'sold' },
    transactions: [row('2026-01-05', 'buy', 1, 60), row('2026-01-06', 'sell', 1, 60)],
  });
  const holders = (await ok(firm.advisor.get(`/book/schemes/${equity.code}`))).items;
  expect(
    holders.map(({ holdingId, freeUnits, currentValueInr }) => [holdingId, freeUnits, currentValueInr]).sort(),
  ).toEqual(
    [
      [large.fund, '10000.000', '1000000.00'],
      [smallFund, '333.333', '33333.30'],
    ].sort(),
  );

  const order = { kind: 'switch', toSchemeCode: debt.code };
  const ask = async (path, fields) => {
    const body = { holdingIds: [large.fund, smallFund], rationale: 'The manager has left.', order, ...fields };
    const { items } = await ok(firm.advisor.post(`/recommendations/bulk${path}`, body));
    return [large.fund, smallFund].map((id) => items.find(({ holdingId }) => holdingId === id));
  };
  expect(await ask('/preview', { sharePct: '25' })).toMatchObject([
    { amountInr: '250000.00' },
    { amountInr: '8333.00' },
  ]);
  expect(await ask('/preview', { order: { ...order, allUnits: true } })).toMatchObject([
    { sale: { gain: { totalInr: '400000.00' } } },
    { amountInr: '33333.30' },
  ]);
  expect((await ok(firm.advisor.get('/recommendations'))).items).toEqual([]);

  const [sent, skipped] = await ask('', { amountInr: '50000' });
  expect(skipped).toMatchObject({ recommendationId: null, problem: expect.stringContaining('₹33,333.30') });
  expect((await ask('', { amountInr: '50000' }))[0].problem).toContain('already waiting');
  expect((await ok(firm.advisor.get('/recommendations'))).items).toMatchObject([
    {
      id: sent.recommendationId,
      clientId: large.client.id,
      amountInr: '50000.00',
      order: { fromHoldingId: large.fund },
    },
  ]);
});
