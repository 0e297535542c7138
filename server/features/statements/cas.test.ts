import { beforeEach, expect, test } from 'vitest';
import { ok } from '../../testing/api-client';
import { CAS_PASSWORD, type CasFund, casOf, lockedPdfOf } from '../../testing/cas';
import { listSchemes, StatementImporter } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';
import { zipOf } from '../../testing/zip';

const firm = await (await startTestServer()).newFirm();
await listSchemes(firm.advisor);

let desk;
beforeEach(async () => {
  desk = await StatementImporter.forNewClient(firm);
});

const send = (file, commit = false, settlements = {}, password = CAS_PASSWORD) =>
  desk.send(file, commit, settlements, 'cas.pdf', { password });

const FLEXI: CasFund = {
  folio: '7001 / 0',
  holder: 'Test client',
  heading: ['K01-Kadamba Flexi Cap Fund - Direct Plan - Growth (Non-Demat) - ISIN: INF000', 'K01011(Advisor: DIRECT)'],
  rows: [
    ['06-Jan-2025', 'Purchase - Systematic Instalment No - 1', '9,999.50', '199.990', '50.0000', '199.990'],
    ['06-Jan-2025', '*** Stamp Duty ***', '0.50'],
    ['07-Jan-2025', '***Registration of Nominee***'],
    ['06-Feb-2025', 'Purchase - Systematic Instalment No - 2', '5,000.00', '100.000', '50.0000', '299.990'],
    ['10-Feb-2025', 'SIP Purchase -\nInsufficient Balance', '(5,000.00)', '(100.000)', '50.0000', '199.990'],
    ['06-Mar-2025', 'Redemption Of Units', '(6,000.00)', '(100.000)', '60.0000', '99.990'],
    ['06-Mar-2025', '*** STT Paid ***', '0.06'],
  ],
  closing: '99.990',
};
const LIQUID: CasFund = {
  ...FLEXI,
  folio: '8002',
  heading: ['P07-Palash Liquid Fund - Direct Plan - IDCW -', 'ISIN: INF000P01010(Advisor: DIRECT)'],
  rows: [['06-Jan-2025', 'Purchase', '1,000.00', '10.000', '100.0000', '10.000']],
  closing: '10.000',
};
const FLEXI_LEDGER = [
  '2025-01-06 buy sip 199.990 10000.00',
  '2025-02-06 buy sip 100.000 5000.00 reversed',
  '2025-03-06 sell cash 100.000 6000.00',
];

test.each([
  ["CAMS's layout", () => casOf([FLEXI])],
  ["KFintech's layout", () => casOf([FLEXI], { isKfintech: true })],
  ['pages that break inside a heading and a row', () => casOf([FLEXI], { linesPerPage: 3 })],
  ['a ZIP', async () => zipOf({ 'cas.pdf': await casOf([FLEXI]) })],
])('a CAS is read from %s', async (_, write) => {
  const stored = await ok(send(await write(), true));
  expect(stored.funds).toMatchObject([
    { name: 'Kadamba Flexi Cap Fund - Direct Plan - Growth', folio: '7001 / 0', matchedBy: 'isin' },
  ]);
  expect(await desk.ledger()).toEqual(FLEXI_LEDGER);
});

test.each([
  ['its close', { ...LIQUID, closing: '20.000' }, /closes at 20.000 units, but its own rows come to 10.000/],
  ['a row', { ...LIQUID, opening: '5.000' }, /06-Jan-2025, 10.000 units, but its own rows come to 15.000/],
  ['a lost close', { ...LIQUID, closing: '' }, /closing unit balance is missing/],
])('a scheme that does not add up at %s can only be left out', async (_, fund, message) => {
  const file = await casOf([FLEXI, fund]);
  const { problems } = await ok(send(file));
  const problem = problems.find(({ settleWith }) => settleWith === 'omission');
  expect(problem.message).toMatch(message);
  expect((await send(file, true, { rows: { [problem.row]: { meaning: 'skip' } } })).status).toBe(422);

  await ok(send(file, true, { funds: { [problem.fundKey]: { isLeftOut: true } } }));
  expect(await desk.ledger()).toEqual(FLEXI_LEDGER);
});

test("another holder's folio is asked about, and no PAN comes back", async () => {
  const preview = await ok(send(await casOf([FLEXI, { ...LIQUID, holder: 'Meera Example' }])));
  expect(preview.problems).toMatchObject([{ settleWith: 'investor' }]);
  expect(JSON.stringify(preview)).not.toContain('XXXXX0000X');
});

test('a missing and a wrong password each say so, on their field', async () => {
  const file = await casOf([LIQUID]);
  expect((await desk.send(file, false)).body.fields).toEqual({ password: 'This PDF needs its password.' });
  expect((await send(file, false, {}, 'other')).body.fields).toEqual({
    password: 'This password does not open the PDF.',
  });
});

const saying = (text: string) => lockedPdfOf((pdf) => pdf.text(text, 30, 30));

test.each([
  ['a scan', () => lockedPdfOf((pdf) => pdf.rect(10, 10, 200, 200).fill()), /is a scan/],
  ['a summary', () => saying('Consolidated Account Summary\nAlso on MFCentral'), /summary CAS.*Ask CAMS or KFintech/],
  ["NSDL's", () => saying('NSDL Consolidated Account Statement'), /NSDL's statement/],
  ["CDSL's", () => saying('Central Depository Services (India) Limited'), /CDSL's statement/],
  ["MF Central's", () => saying('MFCentral\nFOLIO NO: 1\nOpening Unit Balance: 0.000'), /MF Central's PDF/],
  ['short of pages', () => saying('Opening Unit Balance: 0.000\nPage 1 of 9'), /only 1 of the statement's 9 pages/],
  ['a letter', () => saying('Dear investor'), /not a detailed CAS/],
  ['cut short', async () => (await casOf([FLEXI])).subarray(0, 900), /damaged/],
])('a PDF that is %s is refused with its cause', async (_, write, message) => {
  const { status, body } = await send(await write());
  expect([status, body.fields.file]).toEqual([422, expect.stringMatching(message)]);
});

const balances = async () => (await ok(desk.client.get('/holdings?type=mutual_fund'))).items.map((it) => it.registrar);

test("closing balances are kept as the registrar's, also of a fund with no rows in the period", async () => {
  const { importId } = await ok(send(await casOf([LIQUID], { to: '30-Jun-2025' }), true));
  expect(await balances()).toEqual([{ date: '2025-06-30', units: '10.000', agrees: true }]);

  const later = await casOf([{ ...LIQUID, opening: '12.000', rows: [], closing: '12.000' }], { to: '31-Dec-2099' });
  expect(await ok(send(later, true))).toMatchObject({ added: 0, balances: 1 });
  expect(await balances()).toEqual([{ date: '2025-12-30', units: '12.000', agrees: false }]);

  await ok(desk.undo(importId));
  expect((await ok(send(later))).problems).toMatchObject([{ message: expect.stringMatching(/12.000 units, all/) }]);
});
