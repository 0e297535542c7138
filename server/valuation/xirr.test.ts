import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toDayNumber } from '@shared/dates';
import { xirr } from './xirr';

const rateOf = (flows: Record<string, number>) =>
  xirr({ days: Object.keys(flows).map(toDayNumber), amounts: Object.values(flows) });

test.each([
  [
    "Microsoft's example",
    { '1992-01-01': -10000, '1992-03-01': 2750, '1992-10-30': 4250, '1993-02-15': 3250, '1993-04-01': 2750 },
    0.373362534,
  ],
  ['364 days', { '2010-01-01': -200, '2010-12-31': 210 }, 0.05014075],
  [
    'dates out of order',
    { '2015-06-11': -1000, '2015-07-21': -9000, '2018-06-10': 20000, '2015-10-17': -3000 },
    0.163537158,
  ],
  ['70% loss in 63 days', { '2021-06-09': -134.09, '2021-08-11': 40.86 }, -0.998976923],
  ['29% loss in 11 days', { '2020-03-05': -18480, '2020-03-16': 13120 }, -0.999988423],
  ['3% loss in a week', { '2025-03-03': -50000, '2025-03-10': 48500 }, -0.795713142],
  [
    'a losing SIP',
    {
      '2025-01-01': -5000,
      '2025-02-01': -5000,
      '2025-03-01': -5000,
      '2025-04-01': -5000,
      '2025-05-01': -5000,
      '2025-06-01': -5000,
      '2025-07-01': 22000,
    },
    -0.671049875,
  ],
])('%s', (_, flows, rate) => {
  expect(rateOf(flows)).toBeCloseTo(rate, 7);
});

test('no rate exists where money only goes one way', () => {
  expect(rateOf({ '2024-01-01': 1000, '2025-01-01': 2000 })).toBeNull();
  expect(rateOf({ '2024-01-01': -1000, '2025-01-01': 0 })).toBeNull();
});

test('getting back what was put in is a rate of 0', () => {
  expect(rateOf({ '2024-01-01': -1000, '2025-06-01': 1000 })).toBe(0);
});

test('the rate of any SIP is found', () => {
  const instalments = fc.array(fc.integer({ min: 500, max: 100_000 }), { minLength: 1, maxLength: 360, size: 'max' });
  const property = fc.property(instalments, fc.integer({ min: -9900, max: 30_000 }), (paid, basisPoints) => {
    const rate = basisPoints / 10_000;
    const days = [...paid, 0].map((_, month) => month * 30);
    const value = paid.reduce(
      (total, amount, month) => total + amount * (1 + rate) ** ((days.at(-1)! - days[month]) / 365),
      0,
    );
    expect(xirr({ days, amounts: [...paid.map((amount) => -amount), value] })).toBeCloseTo(rate, 7);
  });
  fc.assert(property, { seed: 365, numRuns: 1000 });
});
