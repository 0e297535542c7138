import { expect, test } from 'vitest';
import { compareWithBenchmark, replayFunds, summarizePortfolio } from '.';
import { asked, buy, fund, historyOf, merger, sell, valueFund, valuePortfolio } from './testing/ledgers';

const LISTED = { schemeCode: '1' };
const INDEX = { schemeCode: '2', name: 'Neem Index Fund' };
const OPENING = { origin: 'transfer', cause: 'opening', amountInr: '300000.00' } as const;
const compare = (funds, navs, query?) =>
  compareWithBenchmark(replayFunds(funds), INDEX, { navs: historyOf(navs) }, asked(query));

const AUGUST = { '2026-07-31': 235, '2026-08-03': 236.539, '2026-08-20': 236.5, '2026-08-21': 236.588 };
const opened = (date = '2026-08-03', navs: any = AUGUST, nav = 60) =>
  fund([buy(date, 5000, nav, OPENING)], navs, LISTED);

test("the gain that an opening balance brings along is not the range's", () => {
  expect(valuePortfolio([opened()], { range: '1M' })).toMatchObject({
    totalGainInr: '882940.00',
    rangeGainInr: '245.00',
    ranges: { '5Y': { gainInr: '245.00' }, All: { gainInr: '882940.00' } },
    bridge: { openingInr: '0.00', moneyInInr: '1182695.00', gainInr: '245.00', gainParts: null },
    contributors: { added: [{ gainInr: '245.00' }] },
  });
  expect(valuePortfolio([opened()]).bridge).toMatchObject({
    moneyInInr: '300000.00',
    gainInr: '882940.00',
    gainParts: { broughtInInr: '882695.00', earnedInr: '245.00' },
  });
});

test("nor is it the day's, or the benchmark's", () => {
  const held = fund([buy('2026-07-31', 10, 235)], AUGUST, { id: 'held' });
  expect(valuePortfolio([held, opened('2026-08-21')]).dayChange).toMatchObject({ gainInr: '0.88' });
  expect(compare([opened()], { '2026-08-03': 100, '2026-08-21': 101 })).toMatchObject({
    gainInr: '245.00',
    benchmarkGainInr: '11826.95',
  });
});

test('units that are given away take their gain with them, and leave no loss', () => {
  const rows = [buy('2025-01-01', 100, 10), sell('2026-08-10', 100, 30, { origin: 'transfer', cause: 'gift' })];
  expect(valueFund(fund(rows, { '2026-07-10': 29 }), { range: '1M' })).toMatchObject({
    rangeGainInr: '100.00',
    bridge: { openingInr: '2900.00', moneyOutInr: '3000.00', closingInr: '0.00' },
  });
});

test("a merger leaves the old fund's gain with the old fund, and is no money in or out", () => {
  const funds = [
    fund(
      [buy('2025-01-01', 100, 10), sell('2026-08-10', 100, 0, merger('m'))],
      { '2026-07-20': 29, '2026-08-07': 29.5 },
      { id: 'old' },
    ),
    fund([buy('2026-08-10', 50, 60, merger('m'))], { '2026-08-21': 61 }, { id: 'new' }),
  ];
  expect(valuePortfolio(funds, { range: '1M' })).toMatchObject({
    bridge: { moneyInInr: '0.00', moneyOutInr: '0.00', gainInr: '150.00' },
    contributors: {
      added: [
        { id: 'old', gainInr: '100.00' },
        { id: 'new', gainInr: '50.00' },
      ],
    },
  });
});

test.each([0, 60])('an opening balance on a day with no NAV gives no range gain, with %d for its NAV', (nav) => {
  const unpriced = opened('2026-08-03', { '2026-08-21': 236.588 }, nav);
  expect(valueFund(unpriced, { range: '1M' })).toMatchObject({
    ranges: { '1M': { gainInr: null }, All: { gainInr: '882940.00' } },
    missingHistory: [{ missingOn: '2026-08-03' }],
    unknownStretches: [{ from: '2026-08-03', to: '2026-08-20' }],
  });
  expect(valueFund(unpriced, { from: '2026-08-05' }).rangeGainInr).toBeNull();
  expect(valueFund(unpriced, { asOf: '2027-12-01', today: '2027-12-01' }).xirrPct).toBeNull();
});

const old = (more: object = LISTED) =>
  fund([buy('2019-01-07', 100, 41)], { '2026-08-21': 100 }, { name: 'Old', ...more });

test("with only the daily file, seven years' gain is not shown as a month's", () => {
  const fresh = fund([buy('2026-07-31', 10, 235)], AUGUST, { id: 'fresh' });
  expect(valuePortfolio([old(), fresh], { range: '1M' })).toMatchObject({
    rangeGainInr: null,
    twrPct: null,
    bridge: null,
    dayChange: null,
    missingHistory: [{ name: 'Old', missingOn: '2026-07-21' }],
    unknownStretches: [{ from: '2026-07-21', to: '2026-08-20' }],
    funds: [{ rangeGainInr: null, twrPct: null }, { rangeGainInr: '15.88' }],
  });
  expect(compare([old()], AUGUST, { range: '1M' })).toMatchObject({ status: 'missing_history' });
  expect(valueFund(old())).toMatchObject({
    rangeGainInr: '5900.00',
    twrPct: '143.90',
    unknownStretches: [{ from: '2019-01-15', to: '2026-08-20' }],
  });
  expect(summarizePortfolio(replayFunds([old()]), asked()).trend).toMatchObject([{ date: '2026-08-21' }]);
});

test('no history is missing for a fund with no scheme, with no later NAV, or for days on which it was not held', () => {
  expect(valueFund(old({}), { range: '1M' })).toMatchObject({ rangeGainInr: '5900.00', unknownStretches: [] });
  expect(valueFund(old(), { range: '1M', asOf: '2026-08-20' }).rangeGainInr).toBe('0.00');
  const rows = [buy('2026-01-01', 1, 10), sell('2026-01-05', 1, 11), buy('2026-08-20', 1, 20)];
  expect(valueFund(fund(rows, { '2026-08-21': 21 }, LISTED), { range: '6M' })).toMatchObject({
    rangeGainInr: '1.00',
    unknownStretches: [],
  });
});

test("the day's change needs two NAVs at most 7 days apart", () => {
  const changeTo = (date) => valueFund(fund([buy('2026-01-01', 100, 10)], { [date]: 11 })).dayChange;
  expect([changeTo('2026-01-08')?.gainInr, changeTo('2026-01-09')]).toEqual(['100.00', null]);
});

test('a fund whose last NAV is older than the others has the same figures in the list as on its screen', () => {
  const lagging = fund([buy('2024-01-01', 100, 10)], { '2026-05-01': 14, '2026-06-01': 15 });
  const { sharePct, ...listed } = valuePortfolio([lagging, { ...opened(), id: 'later' }], { range: '1M' }).funds[1];
  expect(listed).toMatchObject({ rangeGainInr: '100.00', twrPct: '7.14' });
  expect(valueFund(lagging, { range: '1M' })).toMatchObject(listed);
});

test("a portfolio's NAV date is never a trade's", () => {
  const bought = fund([buy('2026-12-01', 1, 240)], AUGUST, LISTED);
  expect(valuePortfolio([bought])).toMatchObject({ asOf: '2026-12-01', navDate: '2026-08-21', navFromTrade: false });
});

test("money between the legs of a switch stays the client's", () => {
  const leg = { origin: 'switch', linkId: 's' } as const;
  const funds = [
    fund([buy('2025-01-01', 100, 10), sell('2026-01-05', 100, 15, leg)], {}, { id: 'from' }),
    fund([buy('2026-01-08', 50, 30, leg)], {}, { id: 'to' }),
  ];
  const { series, bridge } = valuePortfolio(funds, { from: '2026-01-06' });
  expect(series).toMatchObject(Array(3).fill({ valueInr: '1500.00', netInvestedInr: '1000.00' }));
  expect(bridge).toMatchObject({ openingInr: '1500.00', moneyInInr: '0.00', moneyOutInr: '0.00' });
  expect(valuePortfolio(funds, { asOf: '2026-01-06' })).toMatchObject({
    currentValueInr: '1500.00',
    inTransitInr: '1500.00',
    totalInvestedInr: '1000.00',
    totalGainInr: '500.00',
    unrealizedGainInr: '0.00',
    bridge: { moneyOutInr: '0.00' },
  });
  const navs = { '2025-01-01': 10, '2026-01-05': 20, '2026-01-08': 21 };
  expect(compare(funds, navs)).toMatchObject({ benchmarkValueInr: '2100.00' });
});

test('a range may be 3 or 5 years, or open at the close of any day', () => {
  const navs = { '2021-03-31': 12, '2023-03-31': 15, '2025-03-31': 18, '2026-03-31': 20 };
  const holding = fund([buy('2020-01-01', 100, 10)], navs, LISTED);
  const gainOver = (query) => valueFund(holding, query).rangeGainInr;
  expect(
    [{ range: '3Y' }, { range: '5Y' }, { from: '2025-03-31' }, { from: '2010-01-01' }, { from: '2026-06-01' }].map(
      gainOver,
    ),
  ).toEqual(['500.00', '800.00', '200.00', '1000.00', '0.00']);
  expect(compare([holding], navs, { from: '2025-03-31' })).toMatchObject({ start: '2025-03-31', gainInr: '200.00' });
});
