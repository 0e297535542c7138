import { expect, test } from 'vitest';
import { toLedgerRow } from '../../valuation';
import { matchInstalments } from './matching';
import { anchoredOn, datesAround, instalmentsBefore, type Schedule, withTerms } from './schedule';

const from31st: Schedule = {
  amountInr: '500.00',
  frequency: 'monthly',
  status: 'active',
  earlier: [],
  ...anchoredOn('2025-12-31'),
};
const datesBefore = (schedule: Schedule, day: string) => instalmentsBefore(schedule, day).map(({ date }) => date);

test("the 31st stays the month's last day, also after a change made in February", () => {
  expect(datesAround(from31st, '2026-04-01')).toEqual({
    before: ['2025-12-31', '2026-01-31', '2026-02-28', '2026-03-31'],
    next: '2026-04-30',
  });
  expect(datesAround(withTerms(from31st, { amountInr: '900.00' }, '2026-02-10'), '2026-03-01').next).toBe('2026-03-31');
  expect(datesAround({ ...from31st, frequency: 'quarterly' }, '2026-04-01').next).toBe('2026-06-30');
});

test('nothing falls due during a pause, and what was due before it keeps its amount', () => {
  const paused = withTerms(from31st, { status: 'paused' }, '2026-01-10');
  const resumed = withTerms(paused, { status: 'active', amountInr: '900.00' }, '2026-04-10');
  expect(datesBefore(paused, '2026-04-10')).toEqual(['2025-12-31']);
  expect(instalmentsBefore(resumed, '2026-05-01')).toEqual([
    { date: '2025-12-31', amountInr: '500.00' },
    { date: '2026-04-30', amountInr: '900.00' },
  ]);
});

test('moving the next date back replaces the instalments from then on', () => {
  const moved = withTerms(from31st, { nextDate: '2026-01-15' }, '2026-03-01');
  expect(datesBefore(moved, '2026-03-01')).toEqual(['2025-12-31', '2026-01-15', '2026-02-15']);
});

const findUnrecordedInstalments = (due, rows) => due.filter((it) => !matchInstalments(due, rows).has(it));

const bought = (date: string, amountInr: string, origin: 'sip' | 'cash' = 'sip') =>
  toLedgerRow({
    id: date,
    seq: 0,
    date,
    kind: 'buy',
    origin,
    cause: null,
    units: '1',
    nav: '1',
    amountInr,
    linkId: null,
    reversedOn: null,
  });

test('of two SIPs in one fund, a row settles the one with its amount', () => {
  const [small, large] = [
    { date: '2026-01-05', amountInr: '500' },
    { date: '2026-01-07', amountInr: '2000' },
  ];
  expect(findUnrecordedInstalments([small, large], [bought('2026-01-07', '499.98')])).toEqual([large]);
});

test('a plain purchase settles an instalment only if it is for the same amount', () => {
  const due = [{ date: '2026-01-05', amountInr: '500' }];
  expect(findUnrecordedInstalments(due, [bought('2026-01-06', '500', 'cash')])).toEqual([]);
  expect(findUnrecordedInstalments(due, [bought('2026-01-06', '90000', 'cash'), bought('2026-02-05', '500')])).toEqual(
    due,
  );
});
