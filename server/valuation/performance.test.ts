import { expect, test } from 'vitest';
import { compareWithBenchmark, replayFunds } from '.';
import { asked, buy, dividend, fund, historyOf, sell, TODAY, valueFund, valuePortfolio } from './testing/ledgers';

test('a portfolio with nothing in it is worth nothing, today', () => {
  expect(valuePortfolio([])).toMatchObject({
    asOf: TODAY,
    start: null,
    currentValueInr: '0.00',
    absoluteReturnPct: null,
    twrPct: null,
    dayChange: null,
    series: [],
  });
});

test("a purchase's NAV stands in only where the real one is over a week old", () => {
  const boughtOn = (date) => valueFund(fund([buy(date, 100, 12)], { '2026-01-01': 10 }));
  expect(boughtOn('2026-01-08')).toMatchObject({ nav: '10.00', navDate: '2026-01-01', asOf: '2026-01-08' });
  expect(boughtOn('2026-01-09')).toMatchObject({
    nav: '12.00',
    navDate: '2026-01-09',
    navFromTrade: true,
    totalGainInr: '0.00',
  });
});

test('units that have had no NAV yet stand at their cost, marked stale', () => {
  const answer = valueFund(fund([buy(TODAY, 100, 0, { amountInr: '900.00' })]));
  expect(answer).toMatchObject({
    nav: null,
    navStale: true,
    currentValueInr: '900.00',
    series: [{ valueInr: '900.00' }],
  });
});

test('a NAV is stale after seven days, and is not used before its day', () => {
  const holding = fund([buy('2026-01-01', 1, 10)], { '2026-02-01': 11, '2026-02-10': 12 });
  expect(valueFund(holding, { today: '2026-02-08' })).toMatchObject({ asOf: '2026-02-01', navStale: false });
  expect(valueFund(holding, { today: '2026-02-09' })).toMatchObject({ nav: '11.00', navStale: true });
  expect(valueFund(holding, { asOf: '2026-02-05' })).toMatchObject({ asOf: '2026-02-05', navStale: false });
});

test('an earlier date ignores everything after it, later funds too', () => {
  const funds = [
    fund([buy('2026-01-01', 100, 10), sell('2026-06-01', 100, 20)], {}, { id: 'early' }),
    fund([buy('2026-06-01', 100, 20)], {}, { id: 'late' }),
  ];
  expect(valuePortfolio(funds, { asOf: '2026-05-31' })).toMatchObject({
    totalGainInr: '0.00',
    funds: [{ id: 'early' }],
  });
  expect(valuePortfolio(funds, { asOf: '2025-12-31' })).toMatchObject({ start: null, funds: [], series: [] });
});

test('a range starts whole months back, and a deposit in it is no gain', () => {
  const rows = [buy('2025-06-01', 100, 10), buy('2026-03-10', 100, 12)];
  expect(valueFund(fund(rows, { '2026-02-28': 11, '2026-03-31': 13 }), { range: '1M' })).toMatchObject({
    ranges: { '1M': { start: '2026-02-28', gainInr: '300.00' }, '1Y': { start: '2025-06-01', gainInr: '400.00' } },
    twrPct: '18.18',
    bridge: {
      openingInr: '1100.00',
      moneyInInr: '1200.00',
      moneyOutInr: '0.00',
      gainInr: '300.00',
      closingInr: '2600.00',
    },
  });
});

test("the first day's duty counts only in a range that reaches back before it", () => {
  const holding = fund([buy('2026-01-01', 100, 10, { amountInr: '1001.00' })], { '2026-02-01': 11 });
  expect(valueFund(holding).ranges).toMatchObject({ '1M': { gainInr: '100.00' }, '6M': { gainInr: '99.00' } });
});

test('XIRR needs the money to have been in for 365 days', () => {
  const held = (asOf) => valueFund(fund([buy('2025-01-01', 100, 10)], { '2025-12-01': 11 }), { asOf }).xirrPct;
  expect([held('2025-12-31'), held('2026-01-01')]).toEqual([null, '10.00']);
  expect(valueFund(fund([buy('2025-01-01', 1, 10), sell('2025-06-01', 1, 11)]), { asOf: TODAY }).xirrPct).toBeNull();
});

test('the time-weighted return counts dividends, and skips days with nothing held', () => {
  const rows = [
    buy('2026-01-01', 100, 10),
    dividend('2026-02-01', 100),
    sell('2026-03-01', 100, 10),
    buy('2026-05-01', 1, 20),
  ];
  expect(valueFund(fund(rows, { '2026-06-01': 22 })).twrPct).toBe('21.00');
});

test("the day's change is since the previous NAV day, without the day's deposits", () => {
  const rows = [buy('2026-01-01', 100, 10), buy('2026-01-05', 100, 11)];
  const { dayChange } = valueFund(fund(rows, { '2026-01-01': 10, '2026-01-02': 10, '2026-01-05': 11 }));
  expect(dayChange).toEqual({ since: '2026-01-02', gainInr: '100.00', gainPct: '10.00' });
});

test('buys, sales and instalments are marked on days that the series has', () => {
  const rows = [buy('2020-01-01', 10, 10), buy('2021-03-07', 1, 10, { origin: 'sip' }), sell('2023-05-11', 2, 20)];
  const { marks, series } = valueFund(fund(rows, { '2026-01-01': 30 }));
  expect(marks.map(({ kind, amountInr }) => `${kind} ${amountInr}`)).toEqual(['buy 100.00', 'sip 10.00', 'sell 40.00']);
  expect(series.map(({ date }) => date)).toEqual(expect.arrayContaining(rows.map(({ date }) => date)));
});

test('funds are grouped by their headings, and ranked by what they added and cost', () => {
  const worth = (id, nav, assetClass) => fund([buy('2026-01-01', 100, 10)], { '2026-06-01': nav }, { id, assetClass });
  const { allocation, contributors } = valuePortfolio([
    worth('a', 12, 'Equity'),
    worth('b', 18, 'Equity'),
    worth('c', 9, null),
  ]);
  expect(allocation.assetClass).toEqual([
    { label: 'Equity', valueInr: '3000.00', sharePct: '76.92', fundIds: ['b', 'a'] },
    { label: 'Unclassified', valueInr: '900.00', sharePct: '23.08', fundIds: ['c'] },
  ]);
  expect(contributors).toMatchObject({ added: [{ id: 'b' }, { id: 'a' }], cost: [{ id: 'c', gainInr: '-100.00' }] });
});

const compare = (navs) => {
  const fundHistories = replayFunds([
    fund([buy('2026-01-01', 100, 10), sell('2026-01-20', 50, 12)], { '2026-01-25': 13 }),
  ]);
  return compareWithBenchmark(
    fundHistories,
    { schemeCode: '1', name: 'Neem Index Fund' },
    { navs: historyOf(navs) },
    asked(),
  );
};

test('the benchmark takes the same cash flows, also across its own change of face value', () => {
  for (const lastNav of [110, 11]) {
    expect(compare({ '2026-01-01': 100, '2026-01-20': 100, '2026-01-24': 110, '2026-01-25': lastNav })).toMatchObject({
      valueInr: '650.00',
      benchmarkValueInr: '440.00',
      benchmarkGainInr: '40.00',
      differenceInr: '210.00',
      benchmarkTwrPct: '10.00',
    });
  }
});

test("the comparison says where the benchmark's NAVs do not cover the range", () => {
  expect(compare({ '2026-01-20': 100 })).toMatchObject({ status: 'not_covered', missingOn: '2026-01-01' });
  expect(compare({ '2026-01-01': 100 })).toMatchObject({ missingOn: '2026-01-20', lastNavDate: '2026-01-01' });
});
