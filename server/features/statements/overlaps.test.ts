import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { addFund, row } from '../../testing/holdings';
import { StatementImporter, listSchemes, SCHEMES, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
await listSchemes(firm.admin);

let desk: StatementImporter;
beforeEach(async () => {
  desk = await StatementImporter.forNewClient(firm);
});

const SIP = '2025-02-06 A SIP,49.998,100,4999.75';
const DUTY = '2025-02-06 A Stamp Duty,,,0.25';
const REVERSAL = '2025-02-10 A Reversal,-49.998,100,-4999.75';

test('nothing doubles, yet two identical instalments on one day both stay', async () => {
  await desk.commit(statementOf(SIP, DUTY));
  expect(await desk.commit(statementOf(SIP, DUTY, SIP, DUTY))).toMatchObject({ added: 2, duplicates: 2 });
  expect(await desk.commit(statementOf(SIP, DUTY, SIP, DUTY))).toMatchObject({ added: 0, duplicates: 4 });
  expect(await desk.ledger()).toEqual(Array(2).fill('2025-02-06 buy sip 49.998 5000.00'));
});

test('two commits of one file at the same moment store it once', async () => {
  const answers = await Promise.all([1, 2, 3].map(() => desk.commit(statementOf(SIP))));
  expect(answers.map(({ added }) => added).sort()).toEqual([0, 0, 1]);
  expect(await desk.ledger()).toHaveLength(1);
});

test('a transaction that staff entered is matched, and their holding takes the folio', async () => {
  const transactions = [row('2025-02-06', 'buy', 49.9975, 100, { amountInr: '5000' })];
  const id = await addFund(desk, { schemeCode: SCHEMES.A.code, transactions });
  const { importId, ...counts } = await desk.commit(statementOf(SIP, DUTY, '2025-03-06 A SIP,10,100,1000'));
  expect(counts).toMatchObject({ added: 1, duplicates: 2, funds: [{ holdingId: id }] });
  expect((await ok(desk.client.get(`/holdings/${id}`))).meta).toEqual({ folio: '11/1' });

  await ok(desk.undo(importId));
  expect((await ok(desk.client.get(`/holdings/${id}`))).meta).toEqual({});
  expect(await desk.ledger()).toEqual(['2025-02-06 buy cash 49.9975 5000.00']);
});

test('a fund that staff entered without its scheme is known by its folio and rows', async () => {
  await addFund(desk, {
    name: 'Flexi',
    meta: { folio: '11 / 1' },
    transactions: [row('2025-02-06', 'buy', 49.998, 100)],
  });
  const file = statementOf(SIP, '2025-02-06 C SIP,1,10,10');
  expect((await desk.commit(file)).funds).toMatchObject([{ duplicates: 1 }, { added: 1, holdingId: null }]);
});

test("an instalment recorded from its amount takes the statement's date and units", async () => {
  await addFund(desk, {
    schemeCode: SCHEMES.A.code,
    transactions: [row('2025-02-04', 'buy', 50, 100, { origin: 'sip' })],
  });
  const { importId, added } = await desk.commit(statementOf(SIP, DUTY));
  expect([added, await desk.ledger()]).toEqual([0, ['2025-02-06 buy sip 49.998 5000.00']]);

  await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(['2025-02-04 buy sip 50.000 5000.00']);
});

test.each([
  ['alone', [DUTY]],
  ['with its purchase', [SIP, DUTY]],
])('stamp duty that arrives in a later file, %s, is added once', async (_, rows) => {
  await desk.commit(statementOf(SIP));
  const { importId } = await desk.commit(statementOf(...rows));
  for (const again of [[DUTY], [SIP, DUTY], [SIP]]) expect((await desk.preview(statementOf(...again))).added).toBe(0);
  expect(await desk.ledger()).toEqual(['2025-02-06 buy sip 49.998 5000.00']);

  await ok(desk.undo(importId));
  expect(await desk.ledger()).toEqual(['2025-02-06 buy sip 49.998 4999.75']);
});

test('a reversal that arrives in a later file cancels one instalment, once', async () => {
  const first = await desk.commit(statementOf(SIP, SIP));
  const second = await desk.commit(statementOf(REVERSAL));
  for (const again of [[REVERSAL], [SIP, SIP, REVERSAL]])
    expect((await desk.preview(statementOf(...again))).added).toBe(0);
  expect((await desk.portfolio()).funds[0].units).toBe('49.998');

  expect((await desk.undo(first.importId)).status).toBe(409);
  await ok(desk.undo(second.importId));
  expect((await desk.portfolio()).funds[0].units).toBe('99.996');
});

const MERGED_OUT = statementOf('2025-01-06 A Purchase,100,10,1000', '2025-03-06 A SWITCH_OUT_MERGER,-100,15,-1500');
const MERGED_IN = statementOf('2025-03-07 B SWITCH_IN_MERGER,50,30,1500');

test("a merger's way in finds its way out in an earlier file", async () => {
  await desk.commit(MERGED_OUT);
  await desk.commit(MERGED_IN);
  expect(await desk.portfolio()).toMatchObject({ totalInvestedInr: '1000.00', costInr: '1000.00' });
});

test("a merger's way out replaces the cost that staff gave its way in", async () => {
  expect((await desk.preview(MERGED_IN)).problems).toMatchObject([{ row: 2, settleWith: 'cost' }]);
  await desk.commit(MERGED_IN, { transfers: { 2: { costInr: '₹1,200' } } });
  expect((await desk.portfolio()).costInr).toBe('1200.00');

  const { importId } = await desk.commit(MERGED_OUT);
  expect(await desk.portfolio()).toMatchObject({ totalInvestedInr: '1000.00', costInr: '1000.00' });
  await ok(desk.undo(importId));
  expect((await desk.portfolio()).costInr).toBe('1200.00');
});

test('a reinvestment that another source listed as a purchase gains its dividend', async () => {
  await desk.commit(statementOf('2025-03-06 C buy,5,10,50'));
  for (const added of [1, 0])
    expect((await desk.commit(statementOf('2025-03-06 C IDCW Reinvest,5,10,50'))).added).toBe(added);
  expect(await desk.portfolio()).toMatchObject({ dividendsInr: '50.00', funds: [{ units: '5.000' }] });
});

test('a file with no folios is matched across them, and staff place its new rows', async () => {
  const { key } = (await desk.preview(statementOf('2025-01-06 A: SIP,1,10,10'))).funds[0];
  await desk.commit(statementOf('2025-01-06 A:11 SIP,1,10,10', '2025-01-07 A:22 SIP,2,10,20'));
  const known = ['2025-01-06 A: SIP,1,10,10', '2025-01-07 A: SIP,2,10,20'];
  expect(await desk.preview(statementOf(...known))).toMatchObject({ duplicates: 2, problems: [] });

  const longer = statementOf(...known, '2025-02-07 A: SIP,4,10,40');
  const { problems, clientFunds } = await desk.preview(longer);
  expect(problems).toMatchObject([{ row: 4, settleWith: 'holding' }]);
  const holdingId = clientFunds.find(({ folio }) => folio === '22').id;
  await desk.commit(longer, { funds: { [key]: { holdingId } } });
  expect((await desk.portfolio()).funds.find(({ id }) => id === holdingId).units).toBe('6.000');
});

test('rows first stored with no folio do not double when their folios arrive', async () => {
  await desk.commit(statementOf('2025-01-06 A: SIP,1,10,10', '2025-01-07 A: SIP,2,10,20'));
  const withFolios = statementOf('2025-01-06 A:11 SIP,1,10,10', '2025-01-07 A:22 SIP,2,10,20');
  expect(await desk.commit(withFolios)).toMatchObject({ added: 0, duplicates: 2 });
});

test.each([null, '2024-01-01'])(
  'earlier history replaces the opening balance that stood for it, bought on %s',
  async (date) => {
    const later = statementOf('2025-06-06 A Redemption,60,20,1200');
    const { key } = (await desk.preview(later)).funds[0];
    await desk.commit(later, { funds: { [key]: { opening: { units: '100', costInr: '1111', date } } } });

    await desk.commit(statementOf('2025-02-06 A Purchase,70,10,700'));
    expect(await desk.portfolio()).toMatchObject({ totalInvestedInr: '1111.00', funds: [{ units: '40.000' }] });

    await desk.commit(statementOf('2025-01-06 A Purchase,50,10,500', '2025-02-06 A Purchase,70,10,700'));
    expect(await desk.portfolio()).toMatchObject({ totalInvestedInr: '1200.00', funds: [{ units: '60.000' }] });
  },
);
