/** The Income-tax Act's rules for fund units, as amended on 23 July 2024. When a budget changes them, add a row here. */
import { addMonths, fromDayNumber, toDayNumber } from '@shared/dates';
import { GRANDFATHERING_DATE, type TaxClass } from '@shared/tax';

export const LAW_AS_OF = '2024-07-23';

interface HoldingPeriod {
  classes: readonly TaxClass[];
  boughtFrom?: number;
  soldFrom?: number;
  /** Long term when held for more than this. Null for never. */
  months: number | null;
}

/** The first row that fits applies. */
const HOLDING_PERIODS: readonly HoldingPeriod[] = [
  { classes: ['equity'], months: 12 },
  { classes: ['debt'], boughtFrom: toDayNumber('2023-04-01'), months: null },
  { classes: ['debt', 'other'], soldFrom: toDayNumber('2024-07-23'), months: 24 },
  { classes: ['debt', 'other'], months: 36 },
];

export const GRANDFATHERING = { day: toDayNumber(GRANDFATHERING_DATE), soldFrom: toDayNumber('2018-04-01') };

const ELSS_LOCK_IN_MONTHS = 36;

const monthsAfter = (day: number, months: number): number => toDayNumber(addMonths(fromDayNumber(day), months));

/** When units turn long term, under the law on the day of their sale. Null where they never do. */
export function findLongTerm(
  taxClass: TaxClass,
  bought: number,
  sold: number,
): { from: number; months: number } | null {
  const { months } = HOLDING_PERIODS.find(
    ({ classes, boughtFrom = bought, soldFrom = sold }) =>
      classes.includes(taxClass) && bought >= boughtFrom && sold >= soldFrom,
  )!;
  return months === null ? null : { from: monthsAfter(bought, months) + 1, months };
}

/** The first day on which ELSS units can be sold. */
export const lockInEndOf = (allotted: number): number => monthsAfter(allotted, ELSS_LOCK_IN_MONTHS);
