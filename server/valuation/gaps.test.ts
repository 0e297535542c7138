import { expect, test } from 'vitest';
import { buy, fund, sell, valueFund } from './testing/ledgers';

const LIQUID = { assetClass: 'Debt', category: 'Liquid' };
const LATEST = { '2026-08-21': 5556.4868 };
const bought = buy('2015-08-03', 1000, 28.4);

test("a liquid fund's units follow a change of face value that lies years from any stored NAV", () => {
  const liquid = fund([bought], LATEST, LIQUID);
  expect(valueFund(liquid)).toMatchObject({ units: '10.000', currentValueInr: '55564.87', valueInDoubt: false });
  expect(valueFund(liquid, { asOf: '2020-01-01' }).currentValueInr).toBe('28400.00');
});

test('rows in the new units count in them', () => {
  const rows = [bought, sell('2016-01-04', 4, 2940), buy('2020-01-06', 1, 3850)];
  expect(valueFund(fund(rows, LATEST, LIQUID))).toMatchObject({ units: '7.000', realizedGainInr: '400.00' });
});

test('a change that rows record is not applied a second time', () => {
  const change = { origin: 'transfer', cause: 'face_value', linkId: 'change' } as const;
  const rows = [bought, sell('2015-08-30', 1000, 0, change), buy('2015-08-30', 10, 0, change)];
  expect(valueFund(fund(rows, LATEST, LIQUID))).toMatchObject({ units: '10.000', valueInDoubt: false });
});

test('ordinary growth, however long, is no change and raises no doubt', () => {
  const unchanged = { units: '10.000', valueInDoubt: false };
  expect(valueFund(fund([buy('2006-04-03', 10, 1380)], LATEST, LIQUID))).toMatchObject(unchanged);
  expect(valueFund(fund([buy('2003-04-03', 10, 22)], { '2026-08-21': 2200 }))).toMatchObject(unchanged);
});

test.each([
  ['a fund that is not a cash fund', fund([bought], LATEST, { assetClass: 'Debt', category: 'Credit Risk' })],
  ['a split in a fund of any kind', fund([buy('2018-01-01', 1000, 2800)], { '2026-08-21': 85 })],
  ['a NAV that its amount belies', fund([{ ...bought, amountInr: '2840000.00' }], LATEST, LIQUID)],
  ['an opening balance', fund([{ ...bought, origin: 'transfer', cause: 'opening' }], LATEST, LIQUID)],
])('where the change cannot be deduced, the value is marked as in doubt: %s', (_, doubted) => {
  expect(valueFund(doubted)).toMatchObject({ units: '1000.000', valueInDoubt: true });
  expect(valueFund(doubted, { asOf: '2026-08-20' }).valueInDoubt).toBe(false);
});

test('units bought after the leap are in no doubt', () => {
  const later = fund([buy('2026-08-21', 1, 5556.4868)], { '2015-08-03': 28.4, ...LATEST });
  expect(valueFund(later).valueInDoubt).toBe(false);
});

test.each([
  ['close', { '2024-06-04': 10, '2024-06-05': 1, '2025-01-04': 1.1 }],
  ['sparse', { '2025-01-04': 1.1 }],
])('a bonus of nine for one is not also a change of face value, with %s NAVs', (_, navs) => {
  expect(valueFund(fund([buy('2024-01-05', 100, 10), buy('2024-06-05', 900, 0)], navs))).toMatchObject({
    units: '1000.000',
    currentValueInr: '1100.00',
    valueInDoubt: false,
  });
});
