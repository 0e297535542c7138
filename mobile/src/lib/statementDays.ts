import { addMonths, financialYearOf, type IsoDate } from '@shared/dates';

/** The days that statements are usually drawn up to: the last ends of a month, a quarter and a financial year. */
export function statementDays(today: IsoDate): [IsoDate, ...IsoDate[]] {
  const monthsIntoQuarter = (Number(today.slice(5, 7)) - 1) % 3;
  const monthEnd = addMonths(today, -1, 31);
  const earlier = [addMonths(today, -1 - monthsIntoQuarter, 31), `${financialYearOf(today).slice(0, 4)}-03-31`];
  return [monthEnd, ...new Set(earlier.filter((day) => day !== monthEnd))];
}
