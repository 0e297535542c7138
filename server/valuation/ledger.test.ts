import { expect, test } from 'vitest';
import { listRows, listRealizedGains, replayFunds, replayUnits, describeTransactions } from '.';
import { asked, buy, dividend, fund, sell, valueFund, valuePortfolio } from './testing/ledgers';

test('a sale books its gain over average cost, and does not reduce what was invested', () => {
  const rows = [buy('2026-01-05', 100, 50), sell('2026-02-02', 40, 55)];
  expect(valueFund(fund(rows, { '2026-01-05': 50, '2026-03-02': 60 }))).toMatchObject({
    asOf: '2026-03-02',
    units: '60.000',
    averageCost: '50.00',
    totalInvestedInr: '5000.00',
    redeemedInr: '2200.00',
    costInr: '3000.00',
    currentValueInr: '3600.00',
    realizedGainInr: '200.00',
    totalGainInr: '800.00',
    absoluteReturnPct: '16.00',
    xirrPct: null,
    twrPct: '20.00',
  });
});

test('the average moves: earlier buys that were sold no longer count', () => {
  const rows = [
    buy('2026-01-01', 100, 10),
    sell('2026-02-01', 90, 10),
    buy('2026-03-01', 10, 20),
    sell('2026-04-01', 20, 20),
  ];
  expect(valueFund(fund(rows))).toMatchObject({ realizedGainInr: '100.00', costInr: '0.00', closed: true });
});

test('a full exit leaves exactly nothing, and a later buy starts afresh', () => {
  const thirds = [1, 2, 3].map((month) => sell(`2026-0${month + 1}-01`, 1, 40));
  const rows = [buy('2026-01-01', 3, 33.3333, { amountInr: '100.00' }), ...thirds, buy('2026-06-01', 2, 50)];
  expect(valueFund(fund(rows), { asOf: '2026-05-01' })).toMatchObject({ costInr: '0.00', fifoCostInr: '0.00' });
  expect(valueFund(fund(rows))).toMatchObject({ costInr: '100.00', averageCost: '50.00', realizedGainInr: '20.00' });
});

test('stamp duty is part of the cost, and never moves the time-weighted return', () => {
  const rows = [buy('2026-01-01', 999.95, 10, { amountInr: '10000.00' })];
  expect(valueFund(fund(rows, { '2026-02-01': 11 }))).toMatchObject({ totalGainInr: '999.45', twrPct: '10.00' });
});

test("rows of a day apply as entered, unless that would oversell: then the day's buys go first", () => {
  const opening = buy('2026-01-01', 100, 10);
  const sellThenBuy = (units) => fund([opening, sell('2026-02-01', units, 20), buy('2026-02-01', 100, 20)]);
  expect(valueFund(sellThenBuy(100)).realizedGainInr).toBe('1000.00');
  expect(valueFund(sellThenBuy(150)).realizedGainInr).toBe('750.00');
  expect(replayUnits(sellThenBuy(150))).toMatchObject({ oversells: [], closingUnits: 50_0000n });
});

test('an oversell names its day, even where a later buy would cover it', () => {
  const rows = [buy('2026-03-01', 100, 10), sell('2026-02-01', 10.001, 10), buy('2026-01-01', 10, 10)];
  expect(replayUnits(fund(rows)).oversells).toEqual([
    { rowId: 'fund-1', date: '2026-02-01', held: 10_0000n, shortBy: 10n },
  ]);
});

test('a switch books a gain, and is no new investment for the portfolio', () => {
  const from = fund(
    [buy('2024-01-01', 1000, 100), sell('2025-01-01', 1000, 150, { origin: 'switch' })],
    {},
    { id: 'A' },
  );
  const into = fund([buy('2025-01-01', 1500, 100, { origin: 'switch' })], { '2026-01-01': 120 }, { id: 'B' });
  expect(valuePortfolio([from, into])).toMatchObject({
    totalInvestedInr: '100000.00',
    redeemedInr: '0.00',
    realizedGainInr: '50000.00',
    absoluteReturnPct: '80.00',
    bridge: { moneyInInr: '100000.00', moneyOutInr: '0.00' },
    funds: [
      { id: 'B', totalInvestedInr: '150000.00', sharePct: '100.00' },
      { id: 'A', redeemedInr: '150000.00', closed: true },
    ],
  });
  expect(valuePortfolio([into]).totalInvestedInr).toBe('150000.00');
});

test('a reinvested dividend is gain and cost, but not money put in', () => {
  const reinvest = { origin: 'reinvest' } as const;
  const rows = [buy('2026-01-01', 90, 10), dividend('2026-02-01', 90, reinvest), buy('2026-02-01', 10, 9, reinvest)];
  expect(valueFund(fund(rows))).toMatchObject({
    totalInvestedInr: '900.00',
    costInr: '990.00',
    dividendsInr: '90.00',
    reinvestedDividendsInr: '90.00',
    totalGainInr: '0.00',
    twrPct: '0.00',
    bridge: { moneyInInr: '900.00', moneyOutInr: '0.00' },
  });
});

test('bonus units lower the average cost, and the NAV that halves with them is no loss', () => {
  const rows = [buy('2026-01-01', 100, 20), buy('2026-02-01', 100, 0, { cause: 'bonus' })];
  expect(valueFund(fund(rows, { '2026-02-01': 10 }))).toMatchObject({
    averageCost: '10.00',
    totalGainInr: '0.00',
    twrPct: '0.00',
  });
});

test('segregated units have no return, since nothing was invested in them', () => {
  const rows = [buy('2026-01-01', 100, 0, { cause: 'segregation' })];
  expect(valueFund(fund(rows, { '2026-01-01': 2 }))).toMatchObject({ totalGainInr: '200.00', absoluteReturnPct: null });
});

test('a bounced instalment is listed, and never counted', () => {
  const bounced = buy('2026-02-01', 50, 100, { origin: 'sip', reversedOn: '2026-02-03' });
  const holding = fund([buy('2026-01-01', 100, 50), bounced]);
  expect(valueFund(holding)).toMatchObject({
    asOf: '2026-01-01',
    units: '100.000',
    totalInvestedInr: '5000.00',
    realizedGainInr: '0.00',
    transactionCount: 2,
    sipInstalments: { count: 0 },
  });
  const fundHistories = replayFunds([holding]);
  expect(describeTransactions(listRows(fundHistories[0], asked()), fundHistories[0], fundHistories)).toMatchObject([
    { reversedOn: '2026-02-03', runningUnits: '100.000' },
    { reversedOn: null, runningUnits: '100.000' },
  ]);
});

test('sales and dividends fall in April-to-March years, each sale with its lots', () => {
  const rows = [
    buy('2024-01-01', 100, 10),
    buy('2025-01-01', 100, 20),
    dividend('2025-03-31', 70),
    sell('2025-04-01', 150, 30),
  ];
  const { years, ...totals } = listRealizedGains(replayFunds([fund(rows)]), asked());
  expect(totals).toMatchObject({ realizedGainInr: '2250.00', fifoGainInr: '2500.00', dividendsInr: '70.00' });
  expect(years).toMatchObject([
    { financialYear: '2025-26', soldInr: '4500.00', sales: [{ costInr: '2250.00', daysHeld: 334 }], dividends: [] },
    { financialYear: '2024-25', sales: [], dividends: [{ amountInr: '70.00', reinvested: false }] },
  ]);
  expect(years[0].sales[0].lots).toEqual([
    {
      boughtOn: '2024-01-01',
      daysHeld: 456,
      units: '100.000',
      costInr: '1000.00',
      amountInr: '3000.00',
      gainInr: '2000.00',
    },
    {
      boughtOn: '2025-01-01',
      daysHeld: 90,
      units: '50.000',
      costInr: '1000.00',
      amountInr: '1500.00',
      gainInr: '500.00',
    },
  ]);
});
