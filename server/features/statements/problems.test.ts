import { beforeEach, expect, test } from 'vitest';
import { addDays, today } from '@shared/dates';
import { ok } from '../../testing/api-client';
import { addFund } from '../../testing/holdings';
import { uploadNavs } from '../../testing/nav-files';
import { StatementImporter, listSchemes, SCHEMES, statementOf } from '../../testing/statements';
import { startTestServer } from '../../testing/test-server';

const firm = await (await startTestServer()).newFirm();
await listSchemes(firm.admin);

let desk: StatementImporter;
beforeEach(async () => {
  desk = await StatementImporter.forNewClient(firm);
});

const PURCHASE = '2025-01-06 A Purchase,100,50,5000';
const named = (name, ...rows) =>
  ['Scheme Name,Date,Type,Units,NAV,Amount', ...rows.map((row) => `${name},${row}`)].join('\n');

test('a row that moves no money or units is skipped and listed', async () => {
  const file = statementOf(PURCHASE, '2025-01-07 A Address Updated,,,', '2025-01-08 A SIP Registration,0,0,0');
  const { funds, skipped } = await desk.preview(file);
  expect(skipped).toBe(2);
  expect(funds[0].rows.slice(1)).toMatchObject([
    { row: 3, status: 'skipped', wording: 'Address Updated' },
    { row: 4, status: 'skipped', wording: 'SIP Registration' },
  ]);
});

test.each([
  ['2025-02-06 A Lien Adjustment,5,50,250', '“Lien Adjustment” is not a wording that is known'],
  ['2025-02-06 A UNKNOWN,,,250', 'not a wording that is known'],
  ['2025-02-06 A Switch,5,50,250', 'whether units came in or went out'],
  ['2025-02-06 A Purchase,-5,50,-250', 'does not say that it is a reversal'],
  ['2025-02-06 A Purchase,,50,250', 'no units'],
  ['2025-02-06 A Purchase,5,,', 'no amount'],
  ['2025-02-06 A Purchase,,50,', 'a NAV and no units'],
  ['2025-02-06 A Purchase,#REF!,50,250', '“#REF!” is not a number'],
  ['2025-02-06 A Purchase,100,50,5,000', 'more cells than the header'],
  ['2025-02-06 A Purchase,"24,503","408,112",10000', 'does not add up'],
  ['2025-02-06 A Dividend,5,50,250', 'has units'],
  ['2025-02-06 A Reversal,-5,50,-250', 'History is missing'],
  ['2025-02-06 A Stamp Duty,,,0.25', 'no purchase on 6 Feb 2025'],
  ['2025-02-06 A:9.1E+11 SIP,5,50,250', 'not a whole folio number'],
  ['31/02/2025 A SIP,5,50,250', 'is not a date'],
  [`${addDays(today(), 1)} A SIP,5,50,250`, 'after today'],
])('the row %s is a problem, and a commit stores nothing', async (row, message) => {
  const file = statementOf(PURCHASE, row);
  expect((await desk.preview(file)).problems).toMatchObject([{ row: 3, message: expect.stringContaining(message) }]);
  expect((await desk.send(file, true)).status).toBe(422);
  expect((await ok(desk.client.get('/holdings'))).items).toEqual([]);
});

test('an oversell says that history is missing, and an opening balance settles it', async () => {
  const file = statementOf(PURCHASE, '2025-02-06 A Redemption,100.002,60,6000', '2025-03-06 A Redemption,20,60,1200');
  const { problems, funds } = await desk.preview(file);
  expect(problems).toMatchObject([
    { row: 3, settleWith: 'opening', message: expect.stringContaining('History is missing') },
  ]);
  expect(funds[0].missing).toEqual({ units: '20.002', date: '2025-01-06' });

  const settled = { funds: { [funds[0].key]: { opening: { units: '50', costInr: '1000' } } } };
  await desk.commit(file, settled);
  await desk.commit(file, settled);
  expect(await desk.portfolio()).toMatchObject({ totalInvestedInr: '6000.00', funds: [{ units: '29.998' }] });
});

test('a running balance is checked, through a bounced instalment too', async () => {
  const withBalances = (opening) =>
    statementOf(
      `${PURCHASE},${opening + 100}`,
      `2025-02-06 A SIP,50,100,5000,${opening + 150}`,
      `2025-02-10 A Reversal,-50,100,-5000,${opening + 100}`,
    ).replace('Amount', 'Amount,Balance');
  expect((await desk.preview(withBalances(0))).problems).toEqual([]);
  expect(await desk.preview(withBalances(25))).toMatchObject({
    problems: [{ row: 2, message: expect.stringMatching(/balance on 6 Jan 2025 is 125.000.*History is missing/) }],
    funds: [{ missing: { units: '25.000' } }],
  });
});

test('a fund that AMFI does not list is kept without a scheme, for that client only', async () => {
  const file = named('Old Closed Fund', '2025-01-06,Purchase,100,50,5000');
  const [{ key }] = (await desk.preview(file)).funds;
  await desk.commit(file, { funds: { [key]: { schemeCode: null } } });
  expect(await desk.preview(file)).toMatchObject({ duplicates: 1, problems: [] });

  const other = await StatementImporter.forNewClient(firm);
  await addFund(other, { name: 'Old Closed Fund' });
  expect((await other.preview(file)).problems).toMatchObject([{ settleWith: 'scheme' }]);
});

test('an ISIN that two schemes share leaves the choice to staff', async () => {
  await uploadNavs(
    firm.admin,
    ['7', '8'].map((code) => ({ code, isin: 'INF000T01012' })),
  );
  const { funds } = await desk.preview('Date,ISIN,Type,Units,NAV\n2025-01-06,INF000T01012,buy,1,10');
  expect(funds).toMatchObject([{ scheme: null, suggestions: [{}, {}] }]);
});

test("a NAV that is not the scheme's, and figures that disagree, are pointed out", async () => {
  await uploadNavs(firm.admin, [{ ...SCHEMES.B, date: '2025-01-06', nav: '45' }]);
  const { problems, funds } = await desk.preview(statementOf('2025-01-06 B Purchase,100,50,500'));
  expect(problems).toEqual([]);
  expect(funds[0].warnings).toEqual([expect.stringContaining('Check the plan'), expect.stringContaining('Row 2')]);
});
