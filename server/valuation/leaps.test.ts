import { expect, test } from 'vitest';
import { replayUnits } from '.';
import { buy, dividend, fund, sell, valueFund } from './testing/ledgers';

const bought = buy('2026-01-01', 1000, 100);
const readings = (ledger) => replayUnits(ledger).leaps.map(({ reading }) => reading);

test.each([
  ['ten times, with a sale on its day', { '2026-01-02': 1000, '2026-01-05': 101 }, '2026-01-02'],
  ['a tenth', { '2026-01-02': 10, '2026-01-05': 101 }, '2026-01-05'],
  ['three times', { '2026-01-02': 300, '2026-01-05': 101 }, '2026-01-05'],
  ['a month from its neighbours', { '2026-02-01': 1000, '2026-03-01': 101 }, '2026-03-01'],
  ['the latest, until a sale', { '2026-01-02': 101, '2026-01-05': 1010 }, '2026-01-06'],
])('a NAV that leaps and comes back is not used: %s', (_, navs, soldOn) => {
  const ledger = fund([bought, sell(soldOn, 400, 101)], navs);
  const answer = valueFund(ledger);
  expect(answer).toMatchObject({ units: '600.000', currentValueInr: '60600.00', twrPct: '1.00', valueInDoubt: false });
  expect(Math.max(...answer.series.map(({ nav }) => Number(nav)))).toBe(101);
  expect(readings(ledger)).toEqual(['unused']);
});

test.each([
  ['a fall of 89%', 11, '11000.00'],
  ['a halving', 50.4, '50400.00'],
  ['a doubling', 200, '200000.00'],
])('%s is no change of face value, and puts the value in doubt', (_, nav, currentValueInr) => {
  const ledger = fund([bought], { '2026-01-05': nav, '2026-01-06': nav });
  expect(valueFund(ledger)).toMatchObject({ units: '1000.000', currentValueInr, valueInDoubt: true });
  expect(valueFund(ledger, { asOf: '2026-01-04' }).valueInDoubt).toBe(false);
});

const SPLIT = { origin: 'transfer', cause: 'face_value', linkId: 'split' } as const;
test.each([
  ['bonus units', [buy('2026-01-05', 1000, 0)]],
  ['a dividend', [dividend('2026-01-05', 50_000)]],
  ['a split that is dated later', [sell('2026-01-07', 1000, 0, SPLIT), buy('2026-01-07', 2000, 0, SPLIT)]],
])('a halving that rows explain raises no doubt: %s', (_, rows) => {
  const ledger = fund([bought, ...rows], { '2026-01-05': 50, '2026-01-08': 50 });
  expect(valueFund(ledger)).toMatchObject({ totalGainInr: '0.00', twrPct: '0.00', valueInDoubt: false });
  expect(readings(ledger)).toEqual([]);
});

test('a market that halves and recovers over years is left alone', () => {
  expect(readings(fund([buy('2008-01-01', 1, 100)], { '2009-03-09': 42, '2010-11-01': 98 }))).toEqual([]);
});

test('a sale that the NAVs leave short of units puts the value in doubt', () => {
  const ledger = fund([bought, sell('2026-01-06', 400, 100)], {
    '2026-01-02': 1000,
    '2026-01-05': 1001,
    '2026-01-07': 1002,
  });
  expect(valueFund(ledger)).toMatchObject({ currentValueInr: '0.00', valueInDoubt: true });
});
