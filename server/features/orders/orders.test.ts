import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { addDays, addMonths, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { addEquityFund, addTaxSaver, listOrderSchemes, ORDER_SCHEMES } from '../../testing/orders';
import { move, newAction, recommend, RECOMMENDATION } from '../../testing/recommendations';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const home = await server.newFirm();
await listOrderSchemes(home.admin);
const { equity, debt, gold } = ORDER_SCHEMES;
const WAIT = { timeout: 15_000 };
const NEXT_WEEK = { frequency: 'monthly', startDate: addDays(today(), 7) };

async function newClient() {
  const pair = { ...home, client: await home.addClient() };
  const { advisor, client, execution } = pair;
  const fieldsOf = (order, amountInr) => ({ rationale: 'As we agreed.', order, amountInr });
  const propose = (order, amountInr?, more = {}) =>
    advisor.post('/recommendations', { clientId: client.id, ...fieldsOf(order, amountInr), ...more });
  return {
    ...pair,
    fund: await addEquityFund(pair),
    propose,
    approved: async (order, amountInr?) =>
      ok(client.post(`/recommendations/${(await ok(propose(order, amountInr))).id}/approve`, {})),
    finish: (action, transaction?, more = {}) =>
      move(execution, action, 'done', { transaction: transaction && { date: today(), ...transaction }, ...more }),
    funds: async () => (await ok(client.get('/portfolio/performance'))).funds,
    sips: () => ok(advisor.get(`/sips?clientId=${client.id}`)),
    addSip: (holdingId) =>
      ok(advisor.post('/sips', { holdingId, amountInr: '7500', frequency: 'monthly', nextDate: NEXT_WEEK.startDate })),
  };
}

const mailsAbout = (id) => server.inbox.received.filter(({ text }) => text.includes(`/board/${id}`));
const SWITCH = { units: '5000', nav: '100', amountInr: '500000', otherUnits: '25000', otherNav: '20' };

describe('an order for one trade', () => {
  test('a switch records both legs in the same folio, and leaves net worth as it was', async () => {
    const { client, fund, approved, finish, funds } = await newClient();
    const netWorth = async () => (await ok(client.get('/me/dashboard'))).netWorthInr;
    const action = await approved({ kind: 'switch', fromHoldingId: fund, toSchemeCode: debt.code }, '500000');
    expect(action).toMatchObject({
      title: 'Switch: Tamal Mid Cap Fund to Tamal Short Duration Fund',
      instrument: `Switch: ${equity.name} to ${debt.name}`,
      order: { toHoldingId: null, holderName: 'Test client', to: { name: debt.name, folio: '77304823' } },
    });

    // A refusal leaves neither the sale nor the new holding behind.
    for (const slip of [{ otherUnits: undefined }, { otherUnits: '2500' }, { kind: 'buy' }]) {
      expect((await finish(action, { ...SWITCH, ...slip })).status).toBe(422);
    }
    expect(await funds()).toHaveLength(1);

    const done = await ok(finish(action, SWITCH));
    expect(await netWorth()).toBe('1000000.00');
    expect(await funds()).toMatchObject([{ units: '5000.000', realizedGainInr: '200000.00' }, { units: '25000.000' }]);
    const [leg] = (await ok(client.get(`/funds/${fund}/transactions`))).items;
    expect(leg).toMatchObject({ origin: 'switch', kind: 'sell' });
    expect(done.order.toHoldingId).toBe((await funds())[1].id);
    expect((await ok(client.get('/portfolio/performance'))).totalInvestedInr).toBe('600000.00');
  });

  test('the client gets the fund that they approved, for the holder named', async () => {
    const { advisor, client, propose, finish, funds } = await newClient();
    const spouse = await ok(advisor.post('/holders', { clientId: client.id, name: 'Asha' }));
    const order = { kind: 'purchase', toSchemeCode: gold.code, holderId: spouse.id };
    const advice = await ok(propose(order, '5000', { instrument: 'Another fund', schemeCode: debt.code }));
    expect(advice).toMatchObject({ instrument: `Buy: ${gold.name}`, schemeCode: gold.code });

    const action = await ok(client.post(`/recommendations/${advice.id}/approve`, {}));
    await ok(finish(action, { units: '200', nav: '25', amountInr: '5000', folio: '55' }));
    expect(await funds()).toContainEqual(
      expect.objectContaining({ name: gold.name, holderId: spouse.id, folio: '55' }),
    );
  });

  test('advice with a scheme and no order names that scheme to the client and the desk', async () => {
    const action = await newAction(await newClient(), { schemeCode: debt.code });
    expect(action).toMatchObject({ instrument: RECOMMENDATION.instrument, schemeName: debt.name, order: null });
    await expect.poll(() => mailsAbout(action.id)[0]?.text, WAIT).toContain(`(scheme: ${debt.name})`);
  });

  test('all units means all, and fewer are asked about', async () => {
    const { fund, approved, finish, funds } = await newClient();
    const action = await approved({ kind: 'redemption', fromHoldingId: fund, allUnits: true });
    expect(action).toMatchObject({ amountInr: null, order: { units: '10000.000', estimateInr: '1000000.00' } });
    const slip = await finish(action, { units: '1000', nav: '100', amountInr: '100000' });
    expect(slip).toMatchObject({ status: 409, body: { message: expect.stringContaining('leaves some') } });
    await ok(finish(action, { units: '10000', nav: '100', amountInr: '1000000' }));
    expect(await funds()).toMatchObject([{ units: '0.000' }]);
  });

  test('what cannot be carried out is refused, with what is free', async () => {
    const pair = await newClient();
    const { advisor, client, fund, propose } = pair;
    const elss = await addTaxSaver(pair);
    const spouse = await ok(advisor.post('/holders', { clientId: client.id, name: 'Asha' }));
    const hers = await addFund(pair, { schemeCode: debt.code, holderId: spouse.id });
    const from = { fromHoldingId: fund };
    for (const [order, amountInr, words] of [
      [{ kind: 'redemption', ...from }, '1000000.01', '10,000.000 units, worth ₹10,00,000.00'],
      [{ kind: 'redemption', fromHoldingId: elss }, '5001', '100.000 units, worth ₹5,000.00'],
      [{ kind: 'redemption', fromHoldingId: elss, allUnits: true }, null, 'locked in'],
      [{ kind: 'swp', fromHoldingId: elss, ...NEXT_WEEK }, '6000', 'locked in'],
      [{ kind: 'switch', ...from, toSchemeCode: gold.code }, '100', 'a redemption and a purchase'],
      [{ kind: 'switch', ...from, toSchemeCode: equity.code }, '100', 'another fund'],
      [{ kind: 'switch', ...from, toHoldingId: hers }, '100', 'one holder'],
      [{ kind: 'purchase', toHoldingId: fund, toSchemeCode: gold.code }, '100', 'Name one fund'],
      [{ kind: 'purchase', toHoldingId: fund, holderId: spouse.id }, '100', "not Asha's"],
      [{ kind: 'purchase', toSchemeCode: '1' }, '100', 'No scheme'],
      [{ kind: 'purchase', toHoldingId: fund }, '0', 'above zero'],
      [{ kind: 'redemption', ...from, allUnits: true }, '100', 'not both'],
      [{ kind: 'sip_start', toHoldingId: fund, ...NEXT_WEEK, startDate: '2020-01-01' }, '100', 'in the past'],
    ]) {
      expect
        .soft(await propose(order, amountInr))
        .toMatchObject({ status: 422, body: { message: expect.stringContaining(words) } });
    }
    await ok(propose({ kind: 'redemption', fromHoldingId: elss }, '5000'));
  });

  test('no unit is promised twice, even by approvals at the same moment', async () => {
    const { advisor, client, fund, propose } = await newClient();
    const order = { kind: 'redemption', fromHoldingId: fund };
    const both = [await ok(propose(order, '700000')), await ok(propose(order, '700000'))];
    const replies = await Promise.all(both.map(({ id }) => client.post(`/recommendations/${id}/approve`, {})));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await propose(order, '300001')).body.message).toContain('already sell 7,000.000');

    // Once its sale is in the ledger, the open card no longer counts.
    await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [row(today(), 'sell', 7000, 100)] }));
    await ok(propose(order, '300000'));
  });

  test('an edit is checked again, and rewrites what the order wrote', async () => {
    const { advisor, fund, propose } = await newClient();
    const { id } = await ok(propose({ kind: 'redemption', fromHoldingId: fund }, '100'));
    const edit = (body) => advisor.patch(`/recommendations/${id}`, body);
    expect((await edit({ amountInr: '2000000' })).status).toBe(422);
    expect((await ok(edit({ instrument: 'Something else' }))).instrument).toBe(`Redeem: ${equity.name}`);
    expect(await ok(edit({ order: { kind: 'purchase', toSchemeCode: gold.code } }))).toMatchObject({
      title: 'Buy: Kesar Gold Fund',
      order: { from: null, fromHoldingId: null },
    });
    expect((await edit({ order: null })).body.fields).toHaveProperty('instrument');
  });
});

describe('an order for instalments', () => {
  test('starts its SIP once, and takes it back if the card then fails', async () => {
    const { execution, approved, finish, sips } = await newClient();
    const action = await approved({ kind: 'sip_start', toSchemeCode: gold.code, ...NEXT_WEEK }, '5000');
    const reopen = (card) => ok(move(execution, card, 'in_progress', { note: 'Check the mandate' }));
    const again = await ok(finish(await reopen(await ok(finish(action, undefined, { folio: '9' })))));
    expect(await sips()).toMatchObject({
      items: [{ kind: 'sip', fundName: gold.name, nextDate: NEXT_WEEK.startDate }],
      monthlyTotalInr: '5000.00',
    });
    await ok(move(execution, await reopen(again), 'failed', { note: 'The bank declined it' }));
    expect((await sips()).items).toEqual([]);
  });

  test('approved after its first date, starts from the next and owes nothing', async () => {
    const { client, fund, propose, finish, sips } = await newClient();
    const { id } = await ok(propose({ kind: 'sip_start', toHoldingId: fund, ...NEXT_WEEK }, '5000'));
    const missed = addDays(today(), -3);
    await server.db.execute(sql`
      update recommendations set order_terms = order_terms || jsonb_build_object('startDate', ${missed}::text) where id = ${id}`);
    await ok(finish(await ok(client.post(`/recommendations/${id}/approve`, {}))));
    expect((await sips()).items).toMatchObject([{ startDate: addMonths(missed, 1), due: [] }]);
  });

  test('changes and stops a SIP, and a failure restores it', async () => {
    const { execution, fund, approved, propose, finish, sips, addSip } = await newClient();
    const { id: sipId } = await addSip(fund);
    const change = await ok(finish(await approved({ kind: 'sip_change', sipId }, '10000')));
    expect(change.order.previousAmountInr).toBe('7500.00');
    expect((await sips()).monthlyTotalInr).toBe('10000.00');

    const stop = await ok(finish(await approved({ kind: 'sip_stop', sipId })));
    expect((await sips()).items).toMatchObject([{ status: 'stopped' }]);
    expect((await propose({ kind: 'sip_change', sipId }, '1')).status).toBe(422);
    for (const card of [stop, change]) {
      const reopened = await ok(move(execution, card, 'in_progress', { note: 'Not registered' }));
      await ok(move(execution, reopened, 'failed', { note: 'Not registered' }));
    }
    expect((await sips()).items).toMatchObject([{ status: 'active', amountInr: '7500.00' }]);
  });

  test('an STP and an SWP stand beside the SIPs, and their instalments sell', async () => {
    const { advisor, fund, approved, finish, funds, sips, addSip } = await newClient();
    await addSip(fund);
    const terms = { fromHoldingId: fund, frequency: 'monthly', startDate: today() };
    await ok(finish(await approved({ kind: 'stp', toSchemeCode: debt.code, ...terms }, '20000')));
    await ok(finish(await approved({ kind: 'swp', ...terms }, '10000')));
    const { items, monthlyTotalInr } = await sips();
    expect(monthlyTotalInr).toBe('7500.00');

    for (const { id } of items.filter(({ kind }) => kind !== 'sip')) {
      const settled = await ok(advisor.post(`/sips/${id}/instalments`, { date: today() }));
      expect(settled).toMatchObject({ instalments: 1, due: [] });
    }
    expect(await funds()).toMatchObject([{ units: '9700.000' }, { name: debt.name, units: '1000.000' }]);
  });
});

describe('withdrawing', () => {
  test('fails the action for good, and tells the desk', async () => {
    const pair = await newClient();
    const { advisor, execution } = pair;
    const action = await newAction(pair);
    const withdraw = (caller, { id, version }) =>
      caller.post(`/actions/${id}/withdraw`, { version, reason: 'Plans changed' });
    expect((await withdraw(execution, action)).status).toBe(403);
    expect((await withdraw(advisor, { ...action, version: 1 })).status).toBe(409);
    const withdrawn = await ok(withdraw(advisor, action));
    expect(withdrawn).toMatchObject({ actionStatus: 'failed', failureReason: 'Plans changed', version: 3 });
    expect((await move(execution, withdrawn, 'in_progress')).status).toBe(409);
    await expect
      .poll(() => mailsAbout(action.id).filter(({ subject }) => subject.startsWith('Withdrawn')), WAIT)
      .toMatchObject([{ to: [home.executionTeamEmail], text: expect.stringContaining('> Plans changed') }]);

    const done = await ok(move(execution, await newAction(pair), 'done'));
    expect((await withdraw(advisor, done)).status).toBe(409);
    expect((await withdraw(advisor, await recommend(pair))).status).toBe(409);
  });

  test('reissuing withdraws what it replaces, and frees its units', async () => {
    const { advisor, fund, approved, propose } = await newClient();
    const order = { kind: 'redemption', fromHoldingId: fund };
    const first = await approved(order, '900000');
    const statusOfFirst = async () => (await ok(advisor.get(`/recommendations/${first.id}`))).actionStatus;
    expect((await propose(order, '2000000', { reissuedFromId: first.id })).status).toBe(422);
    expect(await statusOfFirst()).toBe('not_started');
    await ok(propose(order, '800000', { reissuedFromId: first.id }));
    expect(await statusOfFirst()).toBe('failed');
  });

  test('an order whose trade has arrived is not replaced, which would buy it twice', async () => {
    const { advisor, fund, approved, propose } = await newClient();
    const order = { kind: 'purchase', toHoldingId: fund };
    const first = await approved(order, '50000');
    await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [row(today(), 'buy', 500, 100)] }));
    expect((await propose(order, '30000', { reissuedFromId: first.id })).status).toBe(409);
  });
});
