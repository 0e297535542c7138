/** Changes of face value that hide between two NAVs which are too far apart to show a jump. */
import { amountOf } from '@shared/decimal';
import { FACE_VALUE_GAP_DAYS, FACE_VALUE_POWERS, type NavHistory, type NavJump } from './navs';
import type { FundLedger, LedgerRow } from './rows';

/** These hold only short paper of high grade, so their NAVs move within a narrow, known band. */
const CASH_CATEGORIES = ['Liquid', 'Overnight', 'Money Market'];
const CASH_BAND = { least: 0.8, most: 1.2, yearly: 1.1 };
/** Yearly growth that no fund of the kind has kept up. */
const FASTEST_GROWTH = { debt: 1.12, other: 1.35 };
/** Half of the smallest change of face value. */
const SUSPECT_MOVE = 5;

/** Two consecutive NAVs with a long time between them. */
export interface NavGap extends Omit<NavJump, 'power'> {
  price: number;
}

export function findNavGaps({ days, prices }: NavHistory): NavGap[] {
  const gaps: NavGap[] = [];
  for (let index = 1; index < days.length; index++) {
    const previousDay = days[index - 1]!;
    const day = days[index]!;
    if (day - previousDay <= FACE_VALUE_GAP_DAYS) continue;
    gaps.push({ previousDay, previousPrice: prices[index - 1]!, day, price: prices[index]! });
  }
  return gaps;
}

const yearsOf = ({ previousDay, day }: NavGap): number => (day - previousDay) / 365;

/** Whether a row's amount bears out its NAV, so that it is known which units the row counts. */
function amountFitsNav({ units, nav, amount }: LedgerRow): boolean {
  const worth = amountOf(units, nav);
  return units === 0n || (worth < amount * 2n && amount < worth * 2n);
}

/** A cash fund's NAV grows slowly. If exactly one power of ten makes its move across a gap plausible, that is a change. */
export function deduceNavJump(gap: NavGap, { category, rows }: FundLedger): NavJump | null {
  if (!CASH_CATEGORIES.includes(category ?? '')) return null;
  const most = CASH_BAND.most * CASH_BAND.yearly ** yearsOf(gap);
  const [power, another] = [0, ...FACE_VALUE_POWERS].filter((candidate) => {
    const growth = gap.price / gap.previousPrice / 10 ** candidate;
    return growth >= CASH_BAND.least && growth <= most;
  });
  if (!power || another !== undefined) return null;
  return rows.every((row) => row.day < gap.previousDay || row.day > gap.day || amountFitsNav(row))
    ? { ...gap, power }
    : null;
}

export function isBeyondMarkets(gap: NavGap, { assetClass }: FundLedger): boolean {
  const growth = gap.price / gap.previousPrice;
  const yearly = assetClass === 'Debt' ? FASTEST_GROWTH.debt : FASTEST_GROWTH.other;
  return growth < 1 / SUSPECT_MOVE || growth > SUSPECT_MOVE * yearly ** yearsOf(gap);
}
