import { expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { move, newAction } from '../../testing/recommendations';
import { ok } from '../../testing/api-client';
import type { Firm } from '../../testing/firm';
import { addFund, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { StatementImporter, TEMPLATE_HEADER } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
const schemeCode = '900001';
await uploadNavs((await server.newFirm()).admin, [{ code: schemeCode, name: 'Neem Index Fund', nav: '50' }]);

const PURCHASE = { kind: 'buy', date: today(), units: '100.000', nav: '50.00', amountInr: '5000.00' };
const fundsOf = async ({ client }: Firm) => (await ok(client.get('/portfolio/performance'))).funds;
const finish = (staff: Firm['execution'], action: any, fields: object = {}) =>
  move(staff, action, 'done', { transaction: { ...PURCHASE, ...fields } });
const held = (folio: string, date = '2026-01-05') => ({
  schemeCode,
  meta: { folio },
  transactions: [row(date, 'buy', 77, 50)],
});

test('a purchase opens the holding, and completing again does not record it twice', async () => {
  const firm = await server.newFirm();
  const done = await ok(finish(firm.execution, await newAction(firm, { schemeCode, amountInr: '5200' })));
  const funds = await fundsOf(firm);
  expect(funds).toMatchObject([{ name: 'Neem Index Fund', units: '100.000', currentValueInr: '5000.00' }]);
  expect(done).toMatchObject({ amountInr: '5200.00', executed: { ...PURCHASE, holdingId: funds[0].id } });

  const reopened = await ok(move(firm.execution, done, 'in_progress', { note: 'Check the folio' }));
  expect((await finish(firm.execution, reopened, { units: '101' })).status).toBe(409);
  expect((await ok(move(firm.execution, reopened, 'done'))).executed).toEqual(done.executed);
  expect(await fundsOf(firm)).toEqual(funds);
});

test('the desk chooses among folios, and learns nothing else of the portfolio', async () => {
  const firm = await server.newFirm();
  const [first, second] = [await addFund(firm, held('11')), await addFund(firm, held('22'))];
  const unrelated = await addFund(firm, { name: 'Another fund' });
  const action = await newAction(firm, { schemeCode, amountInr: null });

  expect((await ok(firm.execution.get(`/actions/${action.id}/folios`))).items).toEqual([
    { holdingId: first, name: 'Kadamba Flexi Cap Fund', folio: '11' },
    { holdingId: second, name: 'Kadamba Flexi Cap Fund', folio: '22' },
  ]);
  expect((await firm.execution.get(`/recommendations/${action.id}/positions`)).status).toBe(403);
  expect((await finish(firm.execution, action)).body.fields).toHaveProperty('holdingId');
  expect((await finish(firm.execution, action, { holdingId: unrelated })).status).toBe(404);

  const oversold = await finish(firm.execution, action, { kind: 'sell', holdingId: second });
  expect(oversold.status).toBe(422);
  expect(JSON.stringify(oversold.body)).not.toContain('77');

  const sale = { kind: 'sell', folio: '2 2', units: '7', amountInr: '350' };
  expect((await ok(finish(firm.execution, action, sale))).executed.holdingId).toBe(second);
  expect((await ok(firm.client.get(`/funds/${second}/performance`))).units).toBe('70.000');
});

test('a refused transaction leaves the action and the portfolio as they were', async () => {
  const firm = await server.newFirm();
  const action = await newAction(firm, { schemeCode, amountInr: null });
  expect((await finish(firm.admin, action)).status).toBe(403);
  expect((await finish(firm.execution, action, { kind: 'sell' })).status).toBe(422);
  expect((await finish(firm.execution, action, { date: addDays(today(), -1) })).body.fields).toHaveProperty('date');
  expect((await finish(firm.execution, await newAction(firm, { instrument: 'A term plan' }))).status).toBe(422);

  const unchanged = await ok(firm.execution.get(`/recommendations/${action.id}`));
  expect(unchanged).toMatchObject({ actionStatus: 'not_started', version: action.version, history: action.history });
  expect((await ok(firm.client.get('/holdings'))).items).toEqual([]);
});

test('a trade that is already in the ledger is linked, and one that the advisor deletes can be recorded again', async () => {
  const firm = await server.newFirm();
  await addFund(firm, held('11', today()));
  const done = await ok(move(firm.execution, await newAction(firm, { schemeCode, amountInr: null }), 'done'));
  const record = (version: number, fields: object = {}) =>
    ok(firm.execution.post(`/actions/${done.id}/transaction`, { ...PURCHASE, ...fields, version }));

  const linked = await record(done.version, { units: '77', amountInr: '3850' });
  expect(await fundsOf(firm)).toMatchObject([{ units: '77.000' }]);

  await ok(firm.advisor.delete(`/holdings/${linked.executed.holdingId}`));
  expect((await ok(firm.client.get(`/recommendations/${done.id}`))).executed).toBeNull();
  await record(linked.version);
  expect(await fundsOf(firm)).toMatchObject([{ units: '100.000' }]);
});

const statementOf = (...rows: string[]) =>
  [TEMPLATE_HEADER, ...rows.map((rest) => `${today()},${schemeCode},Neem Index Fund,11,${rest}`)].join('\n');
const SALE = { kind: 'sell', units: '7', amountInr: '350' };

test.each([
  ['a purchase', {}, ['Purchase,99.995,50,4999.75', 'Stamp Duty,,,0.25'], 'buy cash 99.995 5000.00'],
  ['a sale of units', SALE, ['Redemption,7,51,357'], 'sell cash 7.000 357.00'],
  ['a sale of an amount', SALE, ['Redemption,6.863,51,350'], 'sell cash 6.863 350.00'],
])('%s that settles at other figures counts once, whichever is recorded first', async (_, order, rows, settled) => {
  for (const isStatementFirst of [false, true]) {
    const firm = await server.newFirm();
    await addFund(firm, held('11'));
    const desk = new StatementImporter(firm.advisor, firm.client);
    const action = await newAction(firm, { schemeCode, amountInr: null });
    if (isStatementFirst) await desk.commit(statementOf(...rows));
    await ok(finish(firm.execution, action, order));
    expect((await desk.commit(statementOf(...rows))).added).toBe(0);
    expect((await desk.ledger()).slice(1)).toEqual([`${today()} ${settled}`]);
  }
});

test("a SIP instalment of the same amount stays beside the action's purchase", async () => {
  const firm = await server.newFirm();
  await ok(finish(firm.execution, await newAction(firm, { schemeCode, amountInr: '5000' })));
  const desk = new StatementImporter(firm.advisor, firm.client);
  await desk.commit(statementOf('SIP,99.995,50,4999.75', 'Purchase,99.995,50,4999.75'));
  expect(await desk.ledger()).toEqual([`${today()} buy cash 99.995 4999.75`, `${today()} buy sip 99.995 4999.75`]);
});

test('a purchase that the advisor typed is linked, though its units differ by the duty', async () => {
  const firm = await server.newFirm();
  await addFund(firm, { schemeCode, transactions: [row(today(), 'buy', 100, 50)] });
  await ok(finish(firm.execution, await newAction(firm, { schemeCode, amountInr: '5000' }), { units: '99.995' }));
  expect(await fundsOf(firm)).toMatchObject([{ units: '100.000' }]);
  await ok(finish(firm.execution, await newAction(firm, { schemeCode, amountInr: '5000' })));
  expect(await fundsOf(firm)).toMatchObject([{ units: '200.000' }]);
});

test.each([
  ['NAV', { units: '1000', nav: '5' }, '50.00'],
  ['amount', { units: '1000', amountInr: '50000' }, 'approved ₹5,000'],
])('a slip in the %s is recorded only once it is confirmed', async (_, slip, told) => {
  const firm = await server.newFirm();
  await uploadNavs(firm.admin, [{ code: '900002', nav: '50', date: today() }]);
  const action = await newAction(firm, { schemeCode: '900002', amountInr: '5000' });
  const asked = await finish(firm.execution, action, slip);
  expect([asked.status, asked.body.message]).toEqual([409, expect.stringContaining(told)]);
  await ok(move(firm.execution, action, 'done', { transaction: { ...PURCHASE, ...slip }, confirmJump: true }));
});
