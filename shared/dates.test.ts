import { expect, test } from 'vitest';
import { addMonths, daysBetween, financialYearOf, fromIndianTime, inIndia } from './dates';

test('a month before 31 March is the end of February', () => {
  expect([addMonths('2026-03-31', -1), addMonths('2020-03-31', -1)]).toEqual(['2026-02-28', '2020-02-29']);
});

test('an anchor day comes back after a short month', () => {
  expect(addMonths('2026-02-28', 1, 31)).toBe('2026-03-31');
});

test("India's day starts at 18:30 UTC", () => {
  expect(inIndia('2026-03-31T18:29:59Z')).toEqual({ date: '2026-03-31', time: '23:59' });
  expect(inIndia('2026-03-31T18:30:00Z')).toEqual({ date: '2026-04-01', time: '00:00' });
  expect(fromIndianTime('2026-04-01', '00:00')).toBe('2026-03-31T18:30:00.000Z');
});

test('the financial year turns on 1 April', () => {
  expect(['2026-03-31', '2026-04-01', '2000-01-01'].map(financialYearOf)).toEqual(['2025-26', '2026-27', '1999-00']);
});

test('a leap day counts', () => {
  expect(daysBetween('2024-01-01', '2025-01-01')).toBe(366);
});
