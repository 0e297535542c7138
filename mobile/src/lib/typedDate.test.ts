import { readTypedDate } from './typedDate';

test.each(['03/04/2026', '3-4-2026', '3.4.2026', '03042026', ' 3 Apr 2026 ', '3 APRIL, 2026', '2026-04-03'])(
  '%s is the third of April',
  (typed) => expect(readTypedDate(typed)).toBe('2026-04-03'),
);

test.each(['', '04/13/2026', '29/02/2026', '3/4/20', '3 Foo 2026', '342026', 'Apr 3 2026'])(
  '“%s” is no date',
  (typed) => expect(readTypedDate(typed)).toBeUndefined(),
);
