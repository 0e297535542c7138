import Decimal from 'decimal.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  amountOf,
  divide,
  fromPaise,
  fromPrice,
  fromScaled,
  fromUnits,
  percentOf,
  toPaise,
  toPrice,
  toScaled,
} from './decimal';

const Exact = Decimal.clone({ precision: 80, rounding: Decimal.ROUND_HALF_UP });
const seeded = { seed: 20270106 };
const large = fc.bigInt(-(10n ** 20n), 10n ** 20n);

test('halves round away from zero', () => {
  expect([divide(5n, 2n), divide(-5n, 2n), divide(5n, -2n), divide(7n, 3n)]).toEqual([3n, -3n, -3n, 2n]);
  expect([toPaise('1.005'), toPaise('-1.005'), toPaise('1.00499')]).toEqual([101n, -101n, 100n]);
});

test('NAVs are read exactly however AMFI spells them', () => {
  expect(['10.', '.4157', '12.34567891'].map((nav) => fromPrice(toPrice(nav)))).toEqual([
    '10.00',
    '0.4157',
    '12.34567891',
  ]);
});

test.each(['', '.', '-', '1e3', '1,000', ' 1'])('%j is not a decimal', (text) => {
  expect(() => toPaise(text)).toThrow(RangeError);
});

test('a percentage of nothing is null', () => {
  expect([percentOf(800n, 5000n), percentOf(-1n, 3n), percentOf(1n, 0n)]).toEqual(['16.00', '-33.33', null]);
});

test('writing and reading give back the same number', () => {
  fc.assert(
    fc.property(large, fc.nat(8), (value, places) => {
      expect(toScaled(fromScaled(value, places, 0), places)).toBe(value);
    }),
    seeded,
  );
});

test('units times NAV agrees with arbitrary-precision arithmetic', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 16n), fc.bigInt(0n, 10n ** 15n), (units, nav) => {
      expect(fromPaise(amountOf(units, nav))).toBe(new Exact(fromUnits(units)).times(fromPrice(nav)).toFixed(2));
    }),
    seeded,
  );
});
