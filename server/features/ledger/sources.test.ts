import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { listSchemes, registrarsStatementOf, SCHEMES, StatementImporter, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
const { advisor } = firm;
await listSchemes(firm.admin);
await uploadNavs(firm.admin, [{ ...SCHEMES.B, date: '2025-09-01', nav: '106.78' }]);

let desk: StatementImporter;
let fund: string;
beforeEach(async () => {
  desk = await StatementImporter.forNewClient(firm);
  fund = await addFund(desk, { schemeCode: SCHEMES.A.code, meta: { folio: '11/1' } });
});

const enter = (entry: object, into = fund) => advisor.post(`/holdings/${into}/entries`, entry);
const rowsOf = async (id = fund) => (await ok(advisor.get(`/funds/${id}/transactions`))).items.reverse();

const TYPED = { event: 'purchase', date: '2025-04-03', units: '528.945', nav: '94.5278', amountInr: '50000' };
const PRINTED = ['2025-04-03 A Purchase,528.919,94.5278,49997.50', '2025-04-03 A Stamp Duty,,,2.50'];

test.each([
  ['on its day', {}],
  ['a day off', { date: '2025-04-02' }],
])('a purchase typed %s takes the figures of its statement, until that is undone', async (_, fields) => {
  await ok(enter({ ...TYPED, ...fields }));
  const typed = await desk.ledger();
  const preview = await desk.preview(statementOf(...PRINTED));
  expect(preview).toMatchObject({ added: 0, duplicates: 2, corrected: 1 });
  expect(preview.funds[0].rows[0]).toMatchObject({ canSeparate: true, note: expect.stringContaining('528.945') });

  const { importId } = await desk.commit(statementOf(...PRINTED));
  expect(await desk.ledger()).toEqual(['2025-04-03 buy cash 528.919 50000.00']);
  await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(typed);
});

test('a typed redemption takes the amount that was received, and a switch in counts once', async () => {
  await ok(enter({ ...TYPED, event: 'switch_in' }));
  await ok(enter({ event: 'redemption', date: '2025-05-05', units: 100, nav: 105, amountInr: 10500 }));
  await desk.commit(
    statementOf('2025-04-04 A Switch In,528.919,94.5278,49997.50', '2025-05-05 A Redemption,100,105,10394.90'),
  );
  expect(await desk.ledger()).toEqual([
    '2025-04-04 buy switch 528.919 49997.50',
    '2025-05-05 sell cash 100.000 10394.90',
  ]);
});

test('on another day, a switch is not a purchase', async () => {
  await ok(enter({ ...TYPED, event: 'switch_in', date: '2025-04-02' }));
  expect((await desk.commit(statementOf(PRINTED[0]))).added).toBe(1);
});

test('staff can say that a row is another trade, and the file again adds nothing', async () => {
  await ok(enter(TYPED));
  for (const settlements of [{ separateRows: [2] }, { separateRows: [2] }, {}])
    await desk.commit(statementOf(...PRINTED), settlements);
  expect(await desk.ledger()).toEqual(['2025-04-03 buy cash 528.945 50000.00', '2025-04-03 buy cash 528.919 50000.00']);
});

test('typing a trade that is there is asked about, and a batch of it counts once', async () => {
  const { importId } = await desk.commit(statementOf(...PRINTED));
  const asked = await enter(TYPED);
  expect([asked.status, asked.body.fields]).toEqual([409, { confirmDuplicate: expect.stringContaining('528.919') }]);
  await ok(advisor.post(`/holdings/${fund}/transactions`, { transactions: [{ ...TYPED, kind: 'buy' }] }));
  expect(await desk.ledger()).toEqual(['2025-04-03 buy cash 528.919 50000.00']);

  await ok(enter({ ...TYPED, confirmDuplicate: true }));
  await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(Array(2).fill('2025-04-03 buy cash 528.945 50000.00'));
});

test("a registrar's figures stand over a platform's, in either order", async () => {
  const platform = statementOf('2024-01-08 A: PURCHASE,71.08,70.34,4999');
  const registrar = registrarsStatementOf('2024-01-08 A Purchase,71.078,70.3416,4999.75');
  for (const files of [
    [platform, registrar],
    [registrar, platform],
  ]) {
    const other = await StatementImporter.forNewClient(firm);
    const imports = new Map();
    for (const file of files) imports.set(file, (await other.commit(file)).importId);
    expect(await other.ledger()).toEqual(['2024-01-08 buy cash 71.078 4999.75']);
    await ok(other.undo(imports.get(registrar)));
    expect(await other.ledger()).toEqual(['2024-01-08 buy cash 71.080 4999.00']);
  }
});

test("staff's edit of an imported row stands when the file comes again, and goes with the last import", async () => {
  const first = await desk.commit(statementOf(...PRINTED));
  await ok(advisor.patch(`/transactions/${(await rowsOf())[0].id}`, { date: '2025-04-20', amountInr: '51000' }));
  expect((await desk.commit(statementOf(...PRINTED))).importId).toBeNull();
  const second = await desk.commit(statementOf(...PRINTED, '2025-06-06 A SIP,1,10,10'));
  await ok(desk.undo(first.importId));
  expect((await desk.ledger())[0]).toBe('2025-04-20 buy cash 528.919 51000.00');
  await ok(desk.undo(second.importId));
  expect(await desk.ledger()).toEqual([]);
});

test('history cancels the part of an opening balance that it explains, also on its first day', async () => {
  await ok(enter({ event: 'opening', date: '2025-04-03', units: '628.919', amountInr: '58000' }));
  const part = await desk.commit(statementOf(...PRINTED));
  expect(await desk.ledger()).toEqual([
    '2025-04-03 buy opening 100.000 8000.00',
    '2025-04-03 buy cash 528.919 50000.00',
  ]);
  const rest = await desk.commit(statementOf('2025-01-06 A Purchase,100,81,8100'));
  expect(await desk.portfolio()).toMatchObject({ totalInvestedInr: '58100.00', funds: [{ units: '628.919' }] });
  expect((await enter({ event: 'opening', date: '2025-06-02', units: 5, amountInr: 400 })).status).toBe(409);

  for (const { importId } of [part, rest]) await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(['2025-04-03 buy opening 628.919 58000.00']);
});

test("an opening balance's lot takes its purchase date", async () => {
  const opening = { event: 'opening', date: '2026-08-03', units: 100, amountInr: 6000 };
  expect((await enter({ ...opening, boughtOn: '2026-08-04' })).body.fields).toHaveProperty('boughtOn');
  await ok(enter({ ...opening, boughtOn: '2019-08-20' }));
  await ok(enter({ event: 'redemption', date: '2026-08-20', units: 10, nav: 90, amountInr: 900 }));
  const { years } = await ok(desk.client.get('/portfolio/gains'));
  expect(years[0].sales[0]).toMatchObject({ daysHeld: 2557, lots: [{ boughtOn: '2019-08-20' }] });
});

test('one folio is one holding, however it is written', async () => {
  const add = (folio) =>
    advisor.post('/holdings', {
      clientId: desk.client.id,
      type: 'mutual_fund',
      name: 'B',
      schemeCode: SCHEMES.B.code,
      meta: { folio },
    });
  await ok(add('123'));
  for (const folio of ['0123/0', '123 / 0']) expect((await add(folio)).status).toBe(422);
  await ok(add('123/1'));
});

test('transfers that name no other fund are never joined, and rows in bulk only where their values agree', async () => {
  await ok(enter({ event: 'purchase', date: '2025-01-06', units: 100, nav: 10, amountInr: 1000 }));
  const [typed, unlike, like] = [await addFund(desk), await addFund(desk), await addFund(desk)];
  const send = (id, ...transactions) => ok(advisor.post(`/holdings/${id}/transactions`, { transactions }));
  const costOf = async (id) => (await ok(advisor.get(`/funds/${id}/performance`))).costInr;

  await ok(enter({ event: 'transfer_in', date: '2025-06-02', units: 1000, amountInr: 500000 }, typed));
  const out = await ok(enter({ event: 'transfer_out', date: '2025-06-02', units: 10 }));
  await ok(advisor.delete(`/transactions/${out.id}`));
  await send(fund, row('2025-06-02', 'sell', 10, 15, { origin: 'transfer' }));
  await send(unlike, row('2025-06-02', 'buy', 1000, 500, { origin: 'transfer' }));
  await send(like, row('2025-06-05', 'buy', 5, 30, { origin: 'transfer' }));
  expect(await Promise.all([typed, unlike, like].map(costOf))).toEqual(['500000.00', '500000.00', '100.00']);
});

test('rows in bulk that leave a fund and come back as other units are a change of face value', async () => {
  const moved = (date, kind, units, nav) => row(date, kind, units, nav, { origin: 'transfer' });
  const transactions = [
    row('2024-01-01', 'buy', 100, 10),
    ...[moved('2024-06-03', 'sell', 100, 15), moved('2024-06-05', 'buy', 200, 7.5)],
    ...[moved('2025-06-02', 'sell', 200, 0), moved('2025-06-02', 'buy', 20, 0)],
  ];
  const split = await addFund(desk, { transactions });
  expect(await ok(advisor.get(`/funds/${split}/performance`))).toMatchObject({ units: '20.000', costInr: '1000.00' });
});

test("a switch's two sides cannot part", async () => {
  await ok(enter({ event: 'purchase', date: '2025-01-06', units: 1000, nav: 100, amountInr: 100000 }));
  const arriving = { otherHoldingId: await addFund(desk), otherUnits: 600, otherNav: 51, otherAmountInr: 30600 };
  const entry = { event: 'switch_out', date: '2025-06-02', units: 300, nav: 102, amountInr: 30600, ...arriving };
  const more = { units: 400, amountInr: 40800 };
  expect((await enter({ ...entry, ...more })).body.fields).toHaveProperty('otherAmountInr');

  const path = `/transactions/${(await ok(enter(entry))).id}`;
  for (const changes of [more, { units: 400 }, { units: 303, amountInr: 30906 }, { ...entry, ...more }])
    expect((await advisor.patch(path, changes)).status).toBe(422);
  await ok(advisor.patch(path, { units: '299.706', nav: '102.1' }));
  await ok(advisor.patch(path, { ...more, nav: 102, otherUnits: 800, otherAmountInr: 40800 }));
  expect(await rowsOf(arriving.otherHoldingId)).toMatchObject([{ units: '800.000', amountInr: '40800.00' }]);
});

test.each([
  ['2025-09-01', '10.55', 409],
  ['2025-09-08', '113', 409],
  ['2025-09-08', '112', 201],
  ['2025-09-09', '200', 201],
  ['2025-03-03', '35', 409],
  ['2024-03-04', '35', 201],
])('where 106.78 is stored for 1 September 2025, a NAV on %s of %s gets %i', async (date, nav, status) => {
  const priced = await addFund(desk, { schemeCode: SCHEMES.B.code });
  const entry = { event: 'purchase', date, units: 10, nav, amountInr: 1000 };
  const reply = await enter(entry, priced);
  expect(reply.status).toBe(status);
  if (status === 201) return;
  expect(reply.body.fields).toEqual({ confirmJump: expect.stringContaining('106.78') });
  const { id } = await ok(enter({ ...entry, confirmJump: true }, priced));
  await ok(advisor.patch(`/transactions/${id}`, { amountInr: 1001 }));
});

test('a fund that never held units has no dividend, from any source', async () => {
  const dividend = { date: '2025-06-02', units: '0', nav: '0', amountInr: '50' };
  expect((await enter({ event: 'dividend_payout', ...dividend })).status).toBe(422);
  const batch = await advisor.post(`/holdings/${fund}/transactions`, {
    transactions: [{ kind: 'dividend', ...dividend }],
  });
  expect(Object.keys(batch.body.fields)).toEqual(['transactions.0.date']);
  expect((await desk.preview(statementOf('2025-06-02 A IDCW Paid,,,50'))).problems).toMatchObject([
    { settleWith: 'opening' },
  ]);

  const { id } = await ok(enter(TYPED));
  await ok(enter({ event: 'dividend_payout', ...dividend }));
  expect((await advisor.delete(`/transactions/${id}`)).status).toBe(422);
});

test('a file that adds nothing still keeps its rows when a longer one is undone', async () => {
  const rows = ['2025-01-06 A SIP,10,10,100', '2025-02-06 A SIP,10,10,100'];
  const { importId } = await desk.commit(statementOf(...rows));
  await desk.commit(statementOf(rows[0]));
  await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(['2025-01-06 buy sip 10.000 100.00']);
});

test('undo keeps what another import has, and a holding that was typed on', async () => {
  const months = ['01', '02', '03', '04', '05'].map((month) => `2025-${month}-06 C SIP,10,10,100`);
  const first = await desk.commit(statementOf(...months.slice(0, 3), '2025-01-06 B Purchase,1,10,10'));
  const second = await desk.commit(statementOf(...months));
  const holdingsNow = async () => (await ok(desk.client.get('/holdings'))).items;
  const noted = (await holdingsNow()).find(({ schemeCode }) => schemeCode === SCHEMES.B.code);
  await ok(advisor.patch(`/holdings/${noted.id}`, { meta: { nominee: 'Meera' } }));

  await ok(desk.undo(first.importId));
  expect(await desk.ledger()).toHaveLength(5);
  await ok(desk.undo(second.importId));
  expect((await holdingsNow()).map(({ id }) => id).sort()).toEqual([fund, noted.id].sort());
  expect((await ok(advisor.get(`/holdings/${noted.id}`))).meta).toMatchObject({ nominee: 'Meera' });
});
