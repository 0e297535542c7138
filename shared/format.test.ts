import { expect, test } from 'vitest';
import { formatDateTime, formatNav, formatPercent, formatRupees, formatShortRupees, formatUnits } from './format';

test.each([
  ['0', '₹0.00'],
  ['999.5', '₹999.50'],
  ['12345678.90', '₹1,23,45,678.90'],
  ['1000000000', '₹1,00,00,00,000.00'],
  ['-2846300', '−₹28,46,300.00'],
])('%s is %s', (amount, shown) => {
  expect(formatRupees(amount)).toBe(shown);
});

test.each([
  ['12.5', '+₹12.50'],
  ['-65459.2', '−₹65,459'],
  ['99999.5', '+₹1.00L'],
  ['288000', '+₹2.88L'],
  ['9999999', '+₹1.00Cr'],
  ['0', '₹0'],
])('%s is %s on a chip', (amount, shown) => {
  expect(formatShortRupees(amount, { signed: true })).toBe(shown);
});

test('an axis drops trailing zeros', () => {
  expect(['4500000', '12500000'].map((amount) => formatShortRupees(amount, { trim: true }))).toEqual([
    '₹45L',
    '₹1.25Cr',
  ]);
});

test('percentages, units, NAVs and times', () => {
  expect([formatPercent('29.63', { signed: true }), formatPercent('-24.3'), formatPercent(null)]).toEqual([
    '+29.63%',
    '−24.30%',
    '—',
  ]);
  expect([formatUnits('17349.9860'), formatNav('2857.24')]).toEqual(['17,349.986', '₹2,857.2400']);
  expect(formatDateTime('2027-01-05T18:35:00Z')).toBe('6 Jan 2027, 12:05 am IST');
});
