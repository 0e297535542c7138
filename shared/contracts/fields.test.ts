import { expect, test } from 'vitest';
import { amount, name, optional, units } from './fields';

const problem = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each([
  ['1,23,456.50', '123456.50'],
  ['123,456.5', '123456.50'],
  ['₹ 5000', '5000.00'],
  [' Rs. 10.500 ', '10.50'],
  [12.5, '12.50'],
])('the amount %j is %s', (typed, read) => {
  expect(amount.parse(typed)).toBe(read);
});

test.each([
  ['', 'This is required.'],
  ['-1', 'This cannot be negative.'],
  ['1.005', 'Use at most 2 decimals.'],
  ['12,50', 'Enter a number, such as 1,23,456.50.'],
  ['1e9', 'Enter a number, such as 1,23,456.50.'],
  ['10000000000000', 'This is too large.'],
])('the amount %j is refused', (typed, message) => {
  expect(problem(amount, typed)).toBe(message);
});

test('units take four decimals', () => {
  expect([units.parse('60'), units.parse('0.0001')]).toEqual(['60.000', '0.0001']);
});

test('a name is trimmed before it is measured', () => {
  expect(name.parse(` ${'अ'.repeat(120)} `)).toHaveLength(120);
  expect([problem(name, 'a'.repeat(121)), problem(name, '  ')]).toEqual([
    'Enter at most 120 characters.',
    'This is required.',
  ]);
});

test('an optional field tells blank from absent', () => {
  expect(['', null, undefined, '5'].map((input) => optional(amount).parse(input))).toEqual([
    null,
    null,
    undefined,
    '5.00',
  ]);
});
