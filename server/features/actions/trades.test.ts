import fc from 'fast-check';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import { addFund, row } from '../../testing/holdings';
import { move, newAction } from '../../testing/recommendations';
import { listSchemes, registrarsStatementOf, SCHEMES, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';
import { recommendations } from '../recommendations/tables';

const server = await startTestServer();
const base = await server.newFirm();
const { execution, advisor, admin } = base;
await listSchemes(advisor);
const DAY = today();

/** A client with 1,000 units of fund A at 10. */
async function newClient() {
  const firm = { ...base, client: await base.addClient() };
  const transactions = [row('2020-01-06', 'buy', 1000, 10)];
  const fund = await addFund(firm, {
    name: SCHEMES.A.name,
    schemeCode: SCHEMES.A.code,
    meta: { folio: '11/1' },
    transactions,
  });
  return { firm, fund, importer: new StatementImporter(advisor, firm.client) };
}

const order = (firm: Firm, amountInr: string | null, order: object) =>
  newAction(firm, { title: null, amountInr, order });
const read = ({ id }) => ok(execution.get(`/recommendations/${id}`));
const totals = async ({ client }: Firm) => (await ok(execution.get(`/actions/summary?clientId=${client.id}`))).lanes;
const buy = (firm: Firm, fund: string, amountInr = '5000') =>
  order(firm, amountInr, { kind: 'purchase', toHoldingId: fund });

test("a statement's trade shows on its order, and confirming it adds no row", async () => {
  const { firm, importer } = await newClient();
  const action = await order(firm, '5000', { kind: 'purchase', toSchemeCode: SCHEMES.B.code });
  const statement = registrarsStatementOf(`${DAY} B:77 Purchase,499.975,10,4999.75`);
  const { importId } = await importer.commit(statement);
  const matchedTrade = { date: DAY, units: '499.975', amountInr: '4999.75', source: 'registrar' };
  const { items } = await ok(execution.get(`/actions?clientId=${firm.client.id}&filter=matched`));
  expect(items).toMatchObject([{ id: action.id, version: action.version, matchedTrade }]);

  await ok(importer.undo(importId));
  expect((await read(action)).matchedTrade).toBeNull();
  await importer.commit(statement);
  const before = await importer.ledger();
  expect(await ok(move(execution, action, 'done'))).toMatchObject({
    ...{ actionStatus: 'done', matchedTrade: null, folios: ['77'], handledBy: execution.name },
    executed: { kind: 'buy', amountInr: '4999.75' },
  });
  expect(await importer.ledger()).toEqual(before);
  expect((await totals(firm)).matched.done.count).toBe(0);
});

test.each([
  ['1% over', [row(DAY, 'buy', 505, 10)], true],
  ['more than 1% over', [row(DAY, 'buy', 505.1, 10)], false],
  ['from before the approval', [row(addDays(DAY, -1), 'buy', 500, 10)], false],
  ['the other way', [row(DAY, 'sell', 500, 10)], false],
  ['an instalment', [row(DAY, 'buy', 500, 10, { origin: 'sip' })], false],
])('a trade that is %s', async (_, transactions, fits) => {
  const { firm, fund } = await newClient();
  const action = await buy(firm, fund);
  await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions }));
  expect((await read(action)).matchedTrade !== null).toBe(fits);
});

test("a trade of the approval's own day fits, and another holder's does not", async () => {
  const { firm, fund } = await newClient();
  await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [row(DAY, 'buy', 500, 10)] }));
  const { id: holderId } = await ok(advisor.post('/holders', { clientId: firm.client.id, name: 'Spouse' }));
  expect(
    (await order(firm, '5000', { kind: 'purchase', toSchemeCode: SCHEMES.A.code, holderId })).matchedTrade,
  ).toBeNull();
  expect((await buy(firm, fund)).matchedTrade).toMatchObject({ amountInr: '5000.00', source: 'typed' });
});

test('an open order follows its fund to another holder', async () => {
  const { firm, fund } = await newClient();
  const action = await order(firm, '5000', { kind: 'switch', fromHoldingId: fund, toSchemeCode: SCHEMES.B.code });
  const { id: holderId } = await ok(advisor.post('/holders', { clientId: firm.client.id, name: 'Spouse' }));
  await ok(advisor.patch(`/holdings/${fund}`, { holderId }));
  const moved = await read(action);
  expect(moved.order).toMatchObject({ holderId, holderName: 'Spouse' });

  const transaction = { date: DAY, units: '500', nav: '10', amountInr: '5000', otherUnits: '500', otherNav: '10' };
  await ok(move(execution, moved, 'done', { transaction, confirmJump: true }));
  expect((await ok(firm.client.get('/holdings'))).items).toMatchObject([{ holderId }, { holderId }]);
});

test('a trade does not fit once its fund is another scheme than the approved one', async () => {
  const { firm, fund } = await newClient();
  const action = await buy(firm, fund);
  await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [row(DAY, 'buy', 500, 10)] }));
  await ok(advisor.patch(`/holdings/${fund}`, { schemeCode: SCHEMES.B.code }));
  expect((await read(action)).matchedTrade).toBeNull();
  await ok(advisor.patch(`/holdings/${fund}`, { schemeCode: SCHEMES.A.code }));
  expect((await read(action)).matchedTrade).toMatchObject({ amountInr: '5000.00' });
});

test('a slip in the units is asked about, and execution is not told what is held', async () => {
  const { firm, fund, importer } = await newClient();
  const before = await importer.ledger();
  const complete = (action, units, amountInr) =>
    move(execution, action, 'done', { transaction: { date: DAY, units, nav: '10', amountInr } });
  expect(await complete(await buy(firm, fund), '5000', '5000')).toMatchObject({
    status: 409,
    body: { fields: { confirmJump: expect.stringContaining('₹50,000') } },
  });
  const exit = await order(firm, null, { kind: 'redemption', fromHoldingId: fund, allUnits: true });
  expect((await complete(exit, '1', '10')).body.message).toMatch(/leaves some\.$/);
  expect(await importer.ledger()).toEqual(before);
});

test('an order for all units waits for the sale that leaves none', async () => {
  const { firm, fund } = await newClient();
  const action = await order(firm, null, { kind: 'redemption', fromHoldingId: fund, allUnits: true });
  const sell = (units: number) =>
    ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [row(DAY, 'sell', units, 10)] }));
  await sell(400);
  expect((await read(action)).matchedTrade).toBeNull();
  await sell(600);
  expect((await read(action)).matchedTrade).toMatchObject({ units: '600.000' });
});

test('a switch fits only a switch into its own fund', async () => {
  const { firm, fund, importer } = await newClient();
  const action = await order(firm, '3000', { kind: 'switch', fromHoldingId: fund, toSchemeCode: SCHEMES.B.code });
  const [out, wrong] = [`${DAY} A Switch Out,300,10,3000`, `${DAY} C Switch In,300,10,3000`];
  const { importId } = await importer.commit(statementOf(out, wrong));
  expect((await read(action)).matchedTrade).toBeNull();
  await ok(importer.undo(importId));
  await importer.commit(statementOf(out, `${DAY} B Switch In,300,10,3000`));
  expect(await ok(move(execution, action, 'done'))).toMatchObject({
    executed: { kind: 'sell' },
    switchedInto: { units: '300.000' },
    order: { toHoldingId: expect.any(String) },
  });
});

test('like orders and trades pair one for one, whichever are failed', async () => {
  const runs = fc.sample(fc.tuple(fc.integer({ min: 2, max: 4 }), fc.integer({ min: 1, max: 4 })), {
    seed: 17,
    numRuns: 4,
  });
  for (const [orders, trades] of runs) {
    const { firm, fund } = await newClient();
    const actions = [];
    for (let n = 0; n < orders; n++) actions.push(await buy(firm, fund));
    await ok(
      advisor.post(`/holdings/${fund}/transactions`, { transactions: Array(trades).fill(row(DAY, 'buy', 500, 10)) }),
    );
    expect((await totals(firm)).matched.not_started.count).toBe(Math.min(orders, trades));
    await ok(move(execution, actions.shift(), 'failed', { note: 'Never placed' }));
    expect(await ok(execution.post('/actions/bulk', { command: 'done', actions }))).toEqual({ failures: [] });
    const recorded = (await Promise.all(actions.map(read))).filter(({ executed }) => executed);
    expect(recorded).toHaveLength(Math.min(orders - 1, trades));
  }
});

test('a done order takes its trade when it comes, and is flagged after 7 days without one', async () => {
  const { firm, fund, importer } = await newClient();
  const [early, late, due] = [
    await buy(firm, fund, '1000'),
    await buy(firm, fund, '2000'),
    await buy(firm, fund, '3000'),
  ];
  for (const [action, days] of [
    [early, 0],
    [due, 7],
    [late, 8],
  ]) {
    await ok(move(execution, action, 'done'));
    const closedAt = sql`now() - ${days} * interval '1 day'`;
    await server.db.update(recommendations).set({ closedAt }).where(eq(recommendations.id, action.id));
  }
  expect((await totals(firm)).no_trade.done).toEqual({ count: 1, amountInr: '2000.00' });

  await importer.commit(statementOf(`${DAY} A Purchase,100,10,1000`, `${DAY} A Purchase,200,10,2000`));
  expect((await read(early)).executed).toMatchObject({ amountInr: '1000.00' });
  expect((await read(late)).executed).toBeNull();
});

test.each([
  ['reverse', ' reversed'],
  ['unlink', ''],
])('a reopened switch fails only once its trade is settled: %s', async (trade, mark) => {
  const { firm, fund, importer } = await newClient();
  const action = await order(firm, '3000', { kind: 'switch', fromHoldingId: fund, toSchemeCode: SCHEMES.B.code });
  const transaction = { date: DAY, units: '300', nav: '10', amountInr: '3000', otherUnits: '300', otherNav: '10' };
  const done = await ok(move(execution, action, 'done', { transaction }));
  const reopened = await ok(move(execution, done, 'in_progress', { note: 'It was rejected' }));
  const note = 'The fund house rejected it';
  expect((await move(execution, reopened, 'failed', { note })).status).toBe(409);
  expect((await move(admin, reopened, 'failed', { note, trade: 'reverse' })).status).toBe(403);

  const failed = await ok(move(execution, reopened, 'failed', { note, trade }));
  expect(failed).toMatchObject({ actionStatus: 'failed', executed: null, switchedInto: null, matchedTrade: null });
  expect((await importer.ledger()).filter((line) => line.startsWith(DAY)).sort()).toEqual([
    `${DAY} buy switch 300.000 3000.00${mark}`,
    `${DAY} sell switch 300.000 3000.00${mark}`,
  ]);
  expect((await importer.portfolio()).currentValueInr).toBe('10000.00');
});

test('a purchase whose units were sold since cannot be reversed from the board', async () => {
  const { firm, fund } = await newClient();
  const transaction = { date: DAY, units: '500', nav: '10', amountInr: '5000' };
  const done = await ok(move(execution, await buy(firm, fund), 'done', { transaction }));
  await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [row(DAY, 'sell', 1400, 10)] }));
  const reopened = await ok(move(execution, done, 'in_progress', { note: 'It bounced' }));
  const { status, body } = await move(execution, reopened, 'failed', { note: 'It bounced', trade: 'reverse' });
  expect([status, body.fields]).toEqual([422, { trade: expect.not.stringMatching(/\d/) }]);
  expect(await read(done)).toMatchObject({ actionStatus: 'in_progress', executed: { units: '500.000' } });
});

test('a selection goes on past refusals, and says which and why', async () => {
  const { firm } = await newClient();
  const [fresh, stale, theirs] = [await newAction(firm), await newAction(firm), await newAction(firm)];
  await ok(execution.put(`/actions/${stale.id}/reference`, { reference: 'P-1', version: stale.version }));
  const taken = await ok(advisor.put(`/actions/${theirs.id}/owner`, { ownerId: advisor.id, version: theirs.version }));
  const send = () =>
    ok(
      execution.send(
        'POST',
        '/actions/bulk',
        { command: 'claim', actions: [stale, taken, fresh] },
        { 'idempotency-key': 'claim' },
      ),
    );
  const failures = [
    { id: stale.id, message: expect.stringContaining('You have already changed') },
    { id: theirs.id, message: `This action is with ${advisor.name}.` },
  ];
  expect([await send(), await send()]).toEqual([{ failures }, { failures }]);
  expect((await read(fresh)).owner.id).toBe(execution.id);

  const finished = await ok(move(execution, taken, 'done'));
  expect(finished).toMatchObject({ owner: { id: advisor.id }, handledBy: execution.name });
});

test('search takes words across client, fund, folio and reference, and the totals and the export follow it', async () => {
  const { firm, fund } = await newClient();
  await ok(admin.patch(`/users/${firm.client.id}`, { name: 'Maria D’Souza' }));
  const [first] = [
    await buy(firm, fund, '1000'),
    await order(firm, '2000', { kind: 'redemption', fromHoldingId: fund }),
  ];
  await newAction(firm, { title: "Renew the children's cover", amountInr: '4000' });
  await ok(execution.put(`/actions/${first.id}/reference`, { reference: 'W-20409', version: first.version }));
  await ok(advisor.patch(`/holdings/${fund}`, { meta: { folio: '77301186' } }));

  for (const [view, amounts] of [
    [{ q: "d'souza" }, [1000, 2000, 4000]],
    [{ q: "d'souza", sort: 'newest', actionStatus: 'open' }, [4000, 2000, 1000]],
    [{ q: 'children’s maria' }, [4000]],
    [{ q: 'flexi  maria' }, [1000, 2000]],
    [{ q: '77301186' }, [1000, 2000]],
    [{ q: 'w-20409' }, [1000]],
    [{ q: 'maria', kind: 'redemption' }, [2000]],
    [{ q: 'maria', kind: 'none', ownerId: 'none' }, [4000]],
    [{ q: 'maria', ownerId: advisor.id }, []],
  ]) {
    const query = new URLSearchParams(view);
    const { items } = await ok(execution.get(`/actions?${query}`));
    expect(
      items.map(({ amountInr }) => Number(amountInr)),
      String(query),
    ).toEqual(amounts);
    const { open } = await ok(execution.get(`/actions/summary?${query}`));
    expect([open.count, Number(open.amountInr)]).toEqual([amounts.length, amounts.reduce((a, b) => a + b, 0)]);
    const csv = String(await ok(execution.post('/actions/export', view)));
    expect(csv.match(/\d+(?=\.00,)/g)?.map(Number) ?? []).toEqual(amounts);
  }
  expect(
    String(await ok(execution.post('/actions/export', { ids: [first.id] })))
      .trim()
      .split('\r\n'),
  ).toEqual([expect.stringContaining('Order reference'), expect.stringMatching(/77301186.*W-20409/)]);
  expect((await ok(execution.get('/actions/clients?q=maria'))).items).toEqual([
    { id: firm.client.id, name: 'Maria D’Souza' },
  ]);
});
