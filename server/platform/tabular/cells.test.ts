import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '@shared/dates';
import { fromPaise } from '@shared/decimal';
import { formatDate, formatRupees } from '@shared/format';
import { readCode, readDate, readIsin, readNumber, UnreadableCell, UnreadableFile } from '.';

const paiseIn = (cell) => readNumber(cell, 2, 13);

describe('numbers', () => {
  test.each([
    ['1234.5', 1234_50n],
    ['10.', 10_00n],
    ['.41', 41n],
    ['₹1,23,456.00', 123456_00n],
    ['Rs. 5,000/-', 5000_00n],
    ['1,234,567.89 INR', 1234567_89n],
    ['4,999', 4999_00n],
    ['(500.00)', -500_00n],
    ['(₹ 500)', -500_00n],
    ['-₹500', -500_00n],
    ['500-', -500_00n],
    ['1.2E+3', 1200_00n],
    ['5e-2', 5n],
    ['9999.499999999998', 9999_50n],
    ['', null],
    ['-', null],
    ['N.A.', null],
  ])('%s', (cell, paise) => expect(paiseIn(cell)).toBe(paise));

  test.each(['NaN', 'Infinity', '#REF!', 'about 5', '1.2.3', '--5', '.', '₹', '5%', '1e20', '1,2,3.5'])(
    '%s is refused',
    (cell) => expect(() => paiseIn(cell)).toThrow(UnreadableCell),
  );

  test.each(['12,5', '10000,00', '1.234,50', '1 234,5', '0,500'])('the decimal comma in %s refuses the file', (cell) =>
    expect(() => paiseIn(cell)).toThrow(/decimal comma/),
  );

  test('any amount reads back from the ways it is written', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 14n), (paise) => {
        expect(paiseIn(formatRupees(fromPaise(paise)))).toBe(paise);
        expect(paiseIn(`(${fromPaise(paise)})`)).toBe(-paise);
        expect(paiseIn(`${paise}E-2`)).toBe(paise);
      }),
      { seed: 1 },
    );
  });
});

describe('dates', () => {
  test.each([
    '2025-04-03',
    '2025/04/03',
    '20250403',
    '2025-04-03T00:00:00',
    '2025-04-02T18:30:00.000Z',
    '03/04/2025',
    '3/4/25',
    '03.04.2025',
    '03-04-2025 11:45 PM',
    '03-APR-2025',
    '3-Apr-25',
    '3rd April, 2025',
    'Thursday, April 3, 2025',
    '45750',
  ])('%s', (cell) => expect(readDate(cell)).toBe('2025-04-03'));

  test('a two-digit year is not in the far future', () => expect(readDate('1-Sep-98')).toBe('1998-09-01'));

  test.each(['', '31/02/2025', '2025-13-01', 'Apr 2025', '3-Foo-2025', '########', '1899-01-01'])(
    '“%s” is refused',
    (cell) => expect(() => readDate(cell)).toThrow(UnreadableCell),
  );

  test('a date that can only be month first stops a reading that took the file for day first', () => {
    expect(() => readDate('04/25/2025')).toThrow(UnreadableFile);
    expect(() => readDate('04/25/2025')).toThrow(/month first/);
  });

  test('a file whose order is known is read in it, and a date that does not fit is refused alone', () => {
    expect(['04/03/2025', '3-Apr-25', '2025-04-03'].map((cell) => readDate(cell, 'month'))).toEqual(
      Array(3).fill('2025-04-03'),
    );
    expect(() => readDate('25/04/2025', 'month')).toThrow(UnreadableCell);
    expect(() => readDate('04/25/2025', 'day')).toThrow(UnreadableCell);
  });

  test('any day reads back from its display', () => {
    fc.assert(
      fc.property(fc.nat(20_000), (days) => {
        const day = addDays('1980-01-01', days);
        expect(readDate(formatDate(day))).toBe(day);
      }),
      { seed: 1 },
    );
  });
});

test('codes survive a spreadsheet', () => {
  expect(['119598.0', '1,19,598', 'sif-120', ''].map(readCode)).toEqual(['119598', '119598', 'SIF-120', null]);
  expect(() => readCode('1.19598E+05x')).toThrow(UnreadableCell);
  expect(['inf000a01011', '-', 'Redeemed'].map(readIsin)).toEqual(['INF000A01011', null, null]);
});
