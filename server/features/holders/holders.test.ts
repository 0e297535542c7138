import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@shared/dates';
import { totalOf } from '@shared/decimal';
import { ok } from '../../testing/api-client';
import { addFund, addHolding, row } from '../../testing/holdings';
import { startTestServer } from '../../testing/test-server';

const { newFirm } = await startTestServer();
const firm = await newFirm();
const { admin, advisor } = firm;

async function newFamily() {
  const client = await firm.addClient();
  const add = (name) => advisor.post('/holders', { clientId: client.id, name });
  const [spouse, child] = [(await ok(add('Meera Rao'))).id, (await ok(add('Anya Rao'))).id];
  const read = (path, holderId?, query = {}) =>
    ok(client.get(`${path}?${new URLSearchParams({ ...query, ...(holderId && { holderId }) })}`));
  return { advisor, client, add, spouse, child, read };
}

const enter = (fund, entry) => advisor.post(`/holdings/${fund}/entries`, { date: '2025-06-02', ...entry });
const holderOf = async (fund) => (await ok(advisor.get(`/holdings/${fund}`))).holderId;
const BOUGHT = { transactions: [row('2024-01-08', 'buy', 100, 10)] };
const SWITCH = {
  ...{ event: 'switch_out', units: 40, nav: 15, amountInr: 600 },
  ...{ otherUnits: 40, otherNav: 15, otherAmountInr: 600 },
};

test('the client comes first under the name of their account, and family members can be renamed and deleted', async () => {
  const family = await newFamily();
  const { client, add, spouse, child, read } = family;
  await ok(admin.patch(`/users/${client.id}`, { name: 'Vikram Rao' }));
  await ok(advisor.patch(`/holders/${child}`, { name: 'Ananya Rao' }));
  expect((await read('/holders')).items).toMatchObject([
    { id: client.id, name: 'Vikram Rao' },
    { id: spouse, name: 'Meera Rao' },
    { id: child, name: 'Ananya Rao' },
  ]);

  for (const taken of [await add(' meera  RAO'), await advisor.patch(`/holders/${child}`, { name: 'Vikram Rao' })]) {
    expect(taken).toMatchObject({
      status: 422,
      body: { fields: { name: expect.stringContaining('already a holder') } },
    });
  }
  expect((await advisor.patch(`/holders/${client.id}`, { name: 'Other' })).status).toBe(409);
  expect((await advisor.send('DELETE', `/holders/${client.id}`)).status).toBe(409);

  const fund = await addFund(family, { holderId: child });
  expect((await advisor.send('DELETE', `/holders/${child}`)).body.message).toMatch(/^Ananya Rao still has a holding/);
  await ok(advisor.patch(`/holdings/${fund}`, { holderId: spouse }));
  await ok(advisor.send('DELETE', `/holders/${child}`));
  expect((await ok(advisor.get(`/audit?clientId=${client.id}&limit=3`))).items).toMatchObject([
    { record: 'holders', operation: 'delete', before: { name: 'Ananya Rao' } },
    { record: 'holdings', operation: 'update', holderName: 'Meera Rao' },
    { record: 'holdings', operation: 'insert', holderName: null },
  ]);
  expect((await client.get(`/me/dashboard?holderId=${child}`)).status).toBe(404);
});

test("a holder of the advisor's other client is not found", async () => {
  const [family, other] = [await newFamily(), await newFamily()];
  const [clientId, holderId] = [family.client.id, other.spouse];
  const replies = [
    await advisor.get(`/portfolio/performance?clientId=${clientId}&holderId=${holderId}`),
    await advisor.post('/holdings', { clientId, holderId, type: 'mutual_fund', name: 'Fund' }),
    await advisor.patch(`/holdings/${await addFund(family)}`, { holderId }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test("each read gives one holder's part, and follows a holding to its new holder", async () => {
  const family = await newFamily();
  const { client, spouse, child, read } = family;
  const own = await addFund(family, BOUGHT);
  const hers = await addFund(family, { holderId: spouse, transactions: [row('2024-01-08', 'buy', 20, 10)] });
  await ok(enter(hers, { event: 'redemption', units: 10, nav: 12, amountInr: 120 }));
  await addHolding(family, 'liability', { holderId: spouse, currentValueInr: '50' });
  const sip = { holdingId: hers, amountInr: '500', frequency: 'monthly', nextDate: '2026-01-05' };
  await ok(advisor.post('/sips', { clientId: client.id, ...sip }));

  const summaryOf = async (holderId?) => [
    (await read('/me/dashboard', holderId)).netWorthInr,
    (await read('/portfolio/performance', holderId)).currentValueInr,
    (await read('/portfolio/gains', holderId)).realizedGainInr,
    (await read('/sips', holderId)).monthlyTotalInr,
    (await read('/holdings', holderId)).items.length,
  ];
  expect((await read('/sips')).items).toMatchObject([{ holderName: 'Meera Rao' }]);
  expect(await holderOf(own)).toBe(client.id);
  expect(await summaryOf()).toEqual(['1070.00', '1120.00', '20.00', '500.00', 3]);
  expect(await summaryOf(client.id)).toEqual(['1000.00', '1000.00', '0.00', '0.00', 1]);
  expect(await summaryOf(spouse)).toEqual(['70.00', '120.00', '20.00', '500.00', 2]);
  expect(await summaryOf(child)).toEqual(['0.00', '0.00', '0.00', '0.00', 0]);

  await ok(advisor.patch(`/holdings/${hers}`, { holderId: child }));
  await ok(advisor.patch(`/holdings/${hers}`, { name: 'Renamed' }));
  expect(await summaryOf(child)).toEqual(['120.00', '120.00', '20.00', '500.00', 1]);
  expect(await summaryOf(spouse)).toEqual(['-50.00', '0.00', '0.00', '0.00', 1]);
});

test('a gift keeps its cost and dates, and each holder has the rise of the days on which they held it', async () => {
  const family = await newFamily();
  const { client, child, read } = family;
  const navs = { '2024-01-08': 10, '2025-01-06': 12, '2025-06-02': 15, '2025-09-01': 16 };
  const [from, into] = [await addFund(family, { ...BOUGHT, navs }), await addFund(family, { holderId: child, navs })];
  await ok(enter(from, { event: 'gift_out', units: 40, otherHoldingId: into, otherUnits: 40 }));

  const figuresOf = (holderId?) => read('/portfolio/performance', holderId, { from: '2025-01-06' });
  const figures = (totalInvestedInr, costInr, totalGainInr, rangeGainInr) => ({
    totalInvestedInr,
    costInr,
    totalGainInr,
    rangeGainInr,
  });
  expect(await figuresOf(client.id)).toMatchObject(figures('1000.00', '600.00', '360.00', '360.00'));
  expect(await figuresOf(child)).toMatchObject(figures('400.00', '400.00', '240.00', '40.00'));
  expect(await figuresOf()).toMatchObject(figures('1000.00', '1000.00', '600.00', '400.00'));

  await ok(enter(into, { event: 'redemption', date: '2025-09-01', units: 40, nav: 16, amountInr: 640 }));
  const [{ sales }] = (await read('/portfolio/gains', child)).years;
  expect(sales[0].lots).toMatchObject([{ boughtOn: '2024-01-08', costInr: '400.00', gainInr: '240.00' }]);
});

test('a switch stays with one holder, and takes its other funds along when one changes hands', async () => {
  const family = await newFamily();
  const { client, spouse } = family;
  const [first, second, third, given] = [
    await addFund(family, BOUGHT),
    await addFund(family),
    await addFund(family),
    await addFund(family),
  ];
  const hers = await addFund(family, { holderId: spouse });
  const refusal = await enter(first, { ...SWITCH, otherHoldingId: hers });
  expect(refusal).toMatchObject({
    status: 422,
    body: { fields: { otherHoldingId: expect.stringContaining('a gift') } },
  });

  await ok(enter(first, { ...SWITCH, otherHoldingId: second }));
  await ok(enter(second, { event: 'merger_out', date: '2025-07-01', units: 40, otherHoldingId: third, otherUnits: 8 }));
  await ok(enter(first, { event: 'gift_out', date: '2025-08-01', units: 5, otherHoldingId: given, otherUnits: 5 }));
  await ok(advisor.patch(`/holdings/${third}`, { holderId: spouse }));
  expect(await Promise.all([first, second, third, given].map(holderOf))).toEqual([spouse, spouse, spouse, client.id]);
});

test("plain rows of two holders' switches are not taken for one, and those of a transfer of the same units are", async () => {
  const family = await newFamily();
  const left = (date, origin) => row(date, 'sell', 10, 15, { origin });
  const arrived = (date, origin) => row(date, 'buy', 10, 15, { origin });
  await addFund(family, {
    transactions: [...BOUGHT.transactions, left('2025-06-02', 'switch'), left('2025-08-01', 'transfer')],
  });
  const hers = await addFund(family, {
    holderId: family.spouse,
    transactions: [arrived('2025-06-04', 'switch'), arrived('2025-08-01', 'transfer')],
  });
  expect(await family.read('/portfolio/performance', undefined, { asOf: '2025-06-03' })).toMatchObject({
    inTransitInr: '0.00',
  });
  expect((await family.read(`/funds/${hers}/performance`)).costInr).toBe('250.00');
});

const ADDED_UP = ['currentValueInr', 'costInr', 'fifoCostInr', 'realizedGainInr', 'unrealizedGainInr', 'totalGainInr'];
const EVENTS = ['purchase', 'redemption', 'switch', 'merger', 'gift', 'bonus', 'face_value', 'new holder'] as const;
const FUNDS = 4;

test("the holders' values and gains add up to everyone's on any day, whatever has happened", async () => {
  const step = fc.record({
    kind: fc.constantFrom(...EVENTS),
    at: fc.nat(FUNDS - 1),
    to: fc.integer({ min: 1, max: FUNDS - 1 }),
    size: fc.integer({ min: 1, max: 90 }),
    delay: fc.nat(3),
  });
  const stored = new Set();

  const property = fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), async (steps) => {
    const family = await newFamily();
    const holders = [family.client.id, family.spouse, family.child];
    const dayOf = (index, delay = 0) => addDays('2025-01-06', index * 5 + delay);
    const funds = [];
    for (let at = 0; at < FUNDS; at++) {
      const transactions = [row('2025-01-01', 'buy', 2000, 50 + at)];
      funds.push({ id: await addFund(family, { holderId: holders[at % 3], transactions }), nav: 50 + at });
    }

    for (const [index, { kind, at, to, size, delay }] of steps.entries()) {
      const [fund, other] = [funds[at], funds[(at + to) % FUNDS]];
      for (const it of funds) it.nav *= 1 + ((size + it.nav) % 7) / 100 - 0.025;
      const [nav, otherNav] = [fund.nav.toFixed(4), other.nav.toFixed(4)];
      const amountInr = (size * fund.nav).toFixed(2);
      const trade = { date: dayOf(index), units: size, nav, amountInr, confirmJump: true, confirmDuplicate: true };
      const otherUnits = ((size * fund.nav) / other.nav).toFixed(3);
      const arrival = { otherHoldingId: other.id, otherDate: dayOf(index, delay), otherUnits, otherNav };

      if (kind === 'new holder') await ok(advisor.patch(`/holdings/${fund.id}`, { holderId: holders[to % 3] }));
      else if (kind === 'face_value') {
        const { units } = (await ok(advisor.get(`/holdings/${fund.id}`))).fund;
        const after = { otherUnits: (units * 10).toFixed(3), otherNav: (fund.nav /= 10).toFixed(4) };
        await ok(enter(fund.id, { ...trade, event: kind, units, ...after }));
      } else if (kind === 'switch' || kind === 'merger' || kind === 'gift') {
        const isAcross = (await holderOf(fund.id)) !== (await holderOf(other.id));
        const { status } = await enter(fund.id, {
          ...trade,
          ...arrival,
          event: `${kind}_out`,
          otherAmountInr: amountInr,
        });
        expect(status).toBe(isAcross && kind !== 'gift' ? 422 : 201);
        if (status === 422 || (kind === 'gift' && !isAcross)) continue;
      } else await ok(enter(fund.id, { ...trade, event: kind }));
      stored.add(kind);
    }

    // The day after a switch is when its money may be between two funds.
    const days = steps.flatMap(({ kind }, index) => (kind === 'switch' || kind === 'gift' ? dayOf(index, 1) : []));
    for (const asOf of [...days, dayOf(steps.length)]) {
      const [everyone, ...parts] = await Promise.all(
        [undefined, ...holders].map((id) => family.read('/portfolio/performance', id, { asOf, from: dayOf(0) })),
      );
      for (const figure of [...ADDED_UP, 'rangeGainInr', 'netInvestedInr']) {
        expect(totalOf(parts.map((part) => part[figure])), `${figure} on ${asOf}`).toBe(everyone[figure]);
      }
    }
  });
  await fc.assert(property, { seed: 16, numRuns: 8, endOnFailure: true });
  expect([...stored].sort()).toEqual([...EVENTS].sort());
});
