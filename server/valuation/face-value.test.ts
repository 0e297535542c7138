import { expect, test } from 'vitest';
import { faceValuePower, listRows, listRealizedGains, replayFunds, replayUnits, describeTransactions } from '.';
import { asked, buy, fund, sell, valueFund } from './testing/ledgers';

const NAVS = { '2015-08-20': 28.52, '2015-08-28': 28.5603, '2015-08-30': 2857.24, '2015-09-01': 2858.4264 };
const bought = buy('2015-08-20', 1000, 28.52);
const CHANGE = { origin: 'transfer', cause: 'face_value', linkId: 'change' } as const;

const recorded = (date, more: object = CHANGE, inDate = date) => [
  sell(date, 1000, 28.5603, more),
  buy(inDate, 10, 2856.03, more),
];
const moneyOf = ({ transactionCount, ...figures }: any) => figures;

test('units are restated from the NAVs alone, with no jump in value, gain, return or chart', () => {
  const answer = valueFund(fund([bought], NAVS), { asOf: '2015-08-30' });
  expect(answer).toMatchObject({
    units: '10.000',
    currentValueInr: '28572.40',
    totalInvestedInr: '28520.00',
    totalGainInr: '52.40',
    twrPct: '0.18',
    dayChange: { since: '2015-08-28', gainInr: '12.10', gainPct: '0.04' },
  });
  expect(answer.series.slice(-2)).toMatchObject([
    { valueInr: '28560.30', nav: '2856.03', averageCost: '2852.00' },
    { valueInr: '28572.40', nav: '2857.24', averageCost: '2852.00' },
  ]);
  expect(answer.marks).toHaveLength(1);
});

test('before the change, units and NAV are as they were then', () => {
  expect(valueFund(fund([bought], NAVS), { asOf: '2015-08-29' })).toMatchObject({ units: '1000.000', nav: '28.5603' });
});

test.each([
  ['on the day', recorded('2015-08-30')],
  ['on the last day of the old NAV', recorded('2015-08-28')],
  ['between the two NAVs', recorded('2015-08-29')],
  ['a day late', recorded('2015-08-31')],
  ['on two days', recorded('2015-08-28', CHANGE, '2015-08-31')],
  ['with the new units first', recorded('2015-08-30').toReversed()],
  ['as linked transfers', recorded('2015-08-30', { origin: 'transfer', linkId: 'plain' })],
])('rows that record the change %s give the same figures', (_, legs) => {
  const later = sell('2015-09-01', 4, 2858.4264);
  expect(moneyOf(valueFund(fund([bought, ...legs, later], NAVS)))).toEqual(
    moneyOf(valueFund(fund([bought, later], NAVS))),
  );
});

test('rows alone restate the last NAV too, until a newer one is uploaded', () => {
  const answer = valueFund(fund([bought, ...recorded('2015-08-30')], { '2015-08-28': 28.5603 }));
  expect(answer).toMatchObject({ units: '10.000', nav: '2856.03', navDate: '2015-08-28', currentValueInr: '28560.30' });
});

test('a two-for-one split that rows record is no loss', () => {
  const rows = [buy('2026-01-01', 100, 20), sell('2026-01-05', 100, 20, CHANGE), buy('2026-01-05', 200, 10, CHANGE)];
  const navs = { '2026-01-01': 20, '2026-01-05': 10, '2026-01-06': 11 };
  expect(valueFund(fund(rows, navs))).toMatchObject({ totalGainInr: '200.00', twrPct: '10.00' });
});

test('a purchase entered after the rows were is restated with the rest', () => {
  const rows = [bought, ...recorded('2015-08-30'), buy('2015-08-28', 100, 28.5603)];
  expect(valueFund(fund(rows, NAVS)).units).toBe('11.000');
});

test("around the change, a row's own NAV tells which units it counts in", () => {
  const closing = (row) => replayUnits(fund([bought, row], NAVS)).closingUnits;
  expect(closing(buy('2015-08-30', 100, 28.5603))).toBe(11_0000n);
  expect(closing(buy('2015-08-30', 1, 2857.24))).toBe(11_0000n);
  expect(closing(buy('2015-08-29', 1, 2856.5))).toBe(11_0000n);
});

test('the old number of units cannot be sold afterwards', () => {
  const { oversells } = replayUnits(fund([bought, sell('2015-09-01', 1000, 2858.4264)], NAVS));
  expect(oversells).toMatchObject([{ date: '2015-09-01', held: 10_0000n }]);
});

test('a split multiplies the units, and their lots keep their dates', () => {
  const rows = [buy('2026-01-01', 10, 1000), sell('2026-01-09', 50, 110)];
  const fundHistories = replayFunds([fund(rows, { '2026-01-01': 1000, '2026-01-05': 101 })]);
  expect(listRealizedGains(fundHistories, asked()).years[0].sales[0].lots).toMatchObject([
    { daysHeld: 8, gainInr: '500.00' },
  ]);
  expect(describeTransactions(listRows(fundHistories[0], asked()), fundHistories[0], fundHistories)).toMatchObject([
    { implied: false, runningUnits: '50.000' },
    { implied: true, kind: 'buy', cause: 'face_value', runningUnits: '100.000' },
    { implied: true, kind: 'sell', cause: 'face_value', units: '10.000' },
    { implied: false, runningUnits: '10.000' },
  ]);
});

test('tenfold growth over more than ten days, or over the cost of an opening balance, is growth', () => {
  expect(valueFund(fund([buy('2026-01-01', 100, 10)], { '2026-01-12': 100 })).currentValueInr).toBe('10000.00');
  const opening = buy('2026-01-01', 100, 10, { origin: 'transfer', cause: 'opening' });
  expect(valueFund(fund([opening], { '2026-01-02': 100 })).currentValueInr).toBe('10000.00');
});

test('a ratio is a change within 5% of a power of ten', () => {
  const ratios = [1.15, 9.4, 9.5, 10.5, 10.6, 100.04, 1050, 0.095, 0.105, 0.11, 0.001, 10_000];
  expect(ratios.map(faceValuePower)).toEqual([0, 0, 1, 1, 0, 2, 3, -1, -1, 0, -3, 0]);
});

test('a NAV published with a misplaced point leaves the units as they were', () => {
  const navs = { '2026-01-01': 20, '2026-01-02': 2010, '2026-01-05': 20.2 };
  expect(valueFund(fund([buy('2026-01-01', 1000.123, 20)], navs))).toMatchObject({ units: '1000.123', twrPct: '1.00' });
});

test.each([
  ['a split of one into two', buy('2024-06-01', 200, 7.5, { origin: 'transfer', linkId: 'plain' }), 8],
  [
    'a change whose new units come two days later',
    buy('2024-06-03', 1, 1500, { origin: 'transfer', linkId: 'plain' }),
    1600,
  ],
])('linked transfers out of and into a fund keep its cost: %s', (_, arrival, nav) => {
  const rows = [
    buy('2024-01-01', 100, 10),
    sell('2024-06-01', 100, 15, { origin: 'transfer', linkId: 'plain' }),
    arrival,
  ];
  expect(valueFund(fund(rows, { '2025-02-28': nav }))).toMatchObject({
    totalInvestedInr: '1000.00',
    totalGainInr: '600.00',
    twrPct: '60.00',
  });
});
