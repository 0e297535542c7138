import { statementDays } from './statementDays';

it.each([
  ['2027-01-06', ['2026-12-31', '2026-03-31']],
  ['2026-03-31', ['2026-02-28', '2025-12-31', '2025-03-31']],
  ['2026-04-01', ['2026-03-31']],
  ['2026-06-15', ['2026-05-31', '2026-03-31']],
])('on %s offers the last month, quarter and financial year ends', (today, expected) => {
  expect(statementDays(today)).toEqual(expected);
});
