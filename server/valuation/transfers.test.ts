import { expect, test } from 'vitest';
import { listRows, listRealizedGains, replayFunds, describeTransactions } from '.';
import { asked, buy, fund, merger, sell, valueFund, valuePortfolio } from './testing/ledgers';

const gift = { origin: 'transfer', cause: 'gift' } as const;
const named = (id, rows, navs = {}) => fund(rows, navs, { id });

const mergedFunds = (firstNav = 10, allottedOn = '2025-01-01') => [
  named('B', [buy(allottedOn, 50, 30, merger('m')), sell('2026-01-01', 50, 32)]),
  named('A', [buy('2024-01-01', 100, firstNav), sell('2025-01-01', 100, 15, merger('m'))]),
];

test('a merger carries the cost, and the gain is booked only at the sale', () => {
  expect(valuePortfolio(mergedFunds(), { asOf: '2025-06-01' })).toMatchObject({
    totalInvestedInr: '1000.00',
    costInr: '1000.00',
    realizedGainInr: '0.00',
    currentValueInr: '1500.00',
  });
  expect(valuePortfolio(mergedFunds())).toMatchObject({ realizedGainInr: '600.00', twrPct: '60.00', xirrPct: '26.45' });
});

test("a merger's carried cost follows an edit to the old fund", () => {
  const fundHistories = replayFunds(mergedFunds(12));
  expect(describeTransactions(listRows(fundHistories[0], asked()), fundHistories[0], fundHistories)).toMatchObject([
    { realizedGainInr: '400.00', carriedCostInr: null },
    { realizedGainInr: null, carriedCostInr: '1200.00', counterpart: { name: 'A' } },
  ]);
});

test('in XIRR, a transfer counts at its market value', () => {
  const { funds } = valuePortfolio(mergedFunds());
  expect(funds.map(({ id, xirrPct }) => [id, xirrPct])).toEqual([
    ['B', '6.67'],
    ['A', '49.83'],
  ]);
});

test('the value does not dip while merged units wait to be allotted', () => {
  const { series } = valuePortfolio(mergedFunds(10, '2025-01-04'), { range: '1M', asOf: '2025-01-10' });
  expect(series.slice(-10).map(({ valueInr }) => valueInr)).toEqual(Array(10).fill('1500.00'));
});

test('lots keep their dates and costs along a chain of mergers, in whatever order the funds come', () => {
  const funds = [
    named('C', [buy('2025-01-01', 400, 10, merger('bc')), sell('2025-06-01', 300, 12)]),
    named('B', [sell('2025-01-01', 50, 80, merger('bc')), buy('2025-01-01', 50, 80, merger('ab'))]),
    named('A', [buy('2020-01-01', 100, 10), buy('2022-01-01', 100, 20), sell('2025-01-01', 200, 20, merger('ab'))]),
  ];
  for (const order of [funds, funds.toReversed()]) {
    const [sale] = listRealizedGains(replayFunds(order), asked()).years[0].sales;
    expect(sale).toMatchObject({ costInr: '2250.00', fifoCostInr: '2000.00' });
    expect(sale.lots).toMatchObject([
      { boughtOn: '2020-01-01', units: '200.000' },
      { boughtOn: '2022-01-01', units: '100.000' },
    ]);
  }
});

test('two funds that swap units on one day lose no cost', () => {
  const swapping = (id, nav, arrives, leaves) =>
    named(id, [
      buy('2024-01-01', 100, nav),
      buy('2025-01-01', 50, 20, merger(arrives)),
      sell('2025-01-01', 50, 20, merger(leaves)),
    ]);
  expect(valuePortfolio([swapping('A', 10, 'ba', 'ab'), swapping('B', 30, 'ab', 'ba')])).toMatchObject({
    costInr: '4000.00',
    fifoCostInr: '4000.00',
    totalInvestedInr: '4000.00',
    funds: [{ units: '100.000' }, { units: '100.000' }],
  });
});

test('units that arrive from outside are invested at the cost that staff gave', () => {
  const rows = [buy('2026-01-01', 100, 50, { ...gift, amountInr: '2000.00' })];
  expect(valuePortfolio([fund(rows)])).toMatchObject({ totalInvestedInr: '2000.00', unrealizedGainInr: '3000.00' });
});

test('units given away leave at cost, and book nothing', () => {
  expect(valueFund(fund([buy('2026-01-01', 100, 10), sell('2026-06-01', 40, 20, gift)]))).toMatchObject({
    costInr: '600.00',
    realizedGainInr: '0.00',
    redeemedInr: '0.00',
    bridge: { moneyOutInr: '400.00' },
    marks: [
      { kind: 'buy', moved: false },
      { kind: 'sell', moved: true, amountInr: '800.00' },
    ],
  });
});

test('transfers with no link stay apart, however alike they are', () => {
  const plain = { origin: 'transfer' } as const;
  const old = named('A', [buy('2024-01-01', 100, 10), sell('2025-01-01', 100, 15, plain)]);
  expect(valuePortfolio([old, named('B', [buy('2025-01-01', 50, 30, plain)])]).costInr).toBe('1500.00');
});
