import { findAmountMismatch, deriveTradePart } from './trade';

test('works out each figure from the other two, as a registrar would print it', () => {
  const trade = { units: '354.214', nav: '28.2315', amount: '₹ 10,000' };
  expect(deriveTradePart('units', trade)).toBe('354.214');
  expect(deriveTradePart('nav', trade)).toBe('28.2315');
  expect(deriveTradePart('amount', trade)).toBe('9999.99');
});

test.each(['', '0', 'ten', null])('leaves the third blank while a NAV reads %j', (nav) => {
  expect(deriveTradePart('units', { units: '', nav, amount: '500' })).toBe('');
});

test('questions an amount that is far from units × NAV, and not one with an exit load', () => {
  expect(findAmountMismatch({ units: '100', nav: '50', amount: '50000' })).toBe('5000.00');
  expect(findAmountMismatch({ units: '100', nav: '50', amount: '4950' })).toBeNull();
});
