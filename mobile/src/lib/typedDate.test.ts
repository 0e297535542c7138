import { explainTypedDate, readTypedDate } from './typedDate';

test.each(['03/04/2026', '3-4-2026', '3.4.2026', '03042026', ' 3 Apr 2026 ', '3 APRIL, 2026', '2026-04-03'])(
  '%s is the third of April',
  (typed) => expect(readTypedDate(typed)).toBe('2026-04-03'),
);

test.each(['', '04/13/2026', '29/02/2026', '3/4/202', '3 Foo 2026', '342026', 'Apr 3 2026'])(
  '“%s” is no date',
  (typed) => expect(readTypedDate(typed)).toBeUndefined(),
);

test.each([
  ['12/1/27', '2027-01-12'],
  ['12 Jan 59', '2059-01-12'],
  ['12-1-98', '1998-01-12'],
])('%s is %s', (typed, date) => expect(readTypedDate(typed)).toBe(date));

test.each([
  ['31/2/2027', 'Feb 2027 has 28 days.'],
  ['30 feb 28', 'Feb 2028 has 29 days.'],
  ['4/13/2026', 'Enter the day, the month and the year, such as 31/3/2027.'],
  ['soon', 'Enter the day, the month and the year, such as 31/3/2027.'],
  [' ', undefined],
])('the fault in “%s” is named', (typed, fault) => expect(explainTypedDate(typed)).toBe(fault));
