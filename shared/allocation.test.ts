import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ASSET_CLASSES, measureDrift } from './allocation';
import { fromPaise, totalOf } from './decimal';

const held = (values) => Object.entries(values).map(([label, valueInr]) => ({ label, valueInr }));

test('drift is measured in points and rupees, and marked past five points', () => {
  const slices = held({ Equity: '4523831.60', Debt: '1140841', 'Gold and silver': '183654' });
  expect(measureDrift(slices, { Equity: '70', Debt: '25', 'Gold and silver': '5' })).toMatchObject([
    { label: 'Equity', sharePct: '77.35', driftPct: '7.35', driftInr: '430002.98', isMarked: true },
    { label: 'Debt', sharePct: '19.51', driftPct: '-5.49', driftInr: '-321240.65', isMarked: true },
    { label: 'Gold and silver', sharePct: '3.14', driftPct: '-1.86', driftInr: '-108762.33', isMarked: false },
  ]);
});

test('a class that is only held or only aimed at is listed, and unclassified funds are not', () => {
  expect(measureDrift(held({ Hybrid: '100', Unclassified: '900' }), { Debt: '100' })).toMatchObject([
    { label: 'Debt', driftPct: '-100.00', driftInr: '-100.00' },
    { label: 'Hybrid', targetPct: '0.00', driftPct: '100.00' },
  ]);
  expect(measureDrift(held({ Unclassified: '900' }), { Debt: '100' })).toEqual([]);
});

test('what is over makes up for what is under, to within rounding', () => {
  const values = fc.array(fc.bigInt(1n, 10n ** 12n), { minLength: 1, maxLength: ASSET_CLASSES.length });
  fc.assert(
    fc.property(values, fc.bigInt(0n, 10_000n), (amounts, equity) => {
      const slices = amounts.map((amount, at) => ({ label: ASSET_CLASSES[at], valueInr: fromPaise(amount) }));
      const drifts = measureDrift(slices, { Equity: fromPaise(equity), Debt: fromPaise(10_000n - equity) });
      expect(Math.abs(Number(totalOf(drifts.map(({ driftInr }) => driftInr))))).toBeLessThanOrEqual(0.01);
    }),
    { seed: 7 },
  );
});
