/** Leaps between two NAVs that are so far apart that years of growth may hide a change of face value, or look like one. */
import { amountOf } from '@shared/decimal';
import { FACE_VALUE_POWERS, type NavStep, ratioOf, spanOf } from './navs';
import type { FundLedger, LedgerRow } from './rows';

/** These hold only short paper of high grade, so their NAVs move within a narrow, known band. */
const CASH_CATEGORIES = ['Liquid', 'Overnight', 'Money Market'];
const CASH_BAND = { least: 0.8, most: 1.2, yearly: 1.1 };
/** Yearly growth that no fund of the kind has kept up. */
const FASTEST_GROWTH = { debt: 1.12, other: 1.35 };
/** Half of the smallest change of face value. */
const SUSPECT_MOVE = 5;

export type NavGap = NavStep;

const yearsOf = (gap: NavStep): number => spanOf(gap) / 365;

/** Whether a row's amount bears out its NAV, so that it is known which units the row counts. */
function amountFitsNav({ units, nav, amount }: LedgerRow): boolean {
  const worth = amountOf(units, nav);
  return units === 0n || (worth < amount * 2n && amount < worth * 2n);
}

/** A cash fund's NAV grows slowly. This is the one power of ten that makes its move across a gap plausible, or 0. */
export function deduceFaceValuePower(gap: NavStep, { category, rows }: FundLedger): number {
  if (!CASH_CATEGORIES.includes(category ?? '')) return 0;
  const most = CASH_BAND.most * CASH_BAND.yearly ** yearsOf(gap);
  const [power, another] = [0, ...FACE_VALUE_POWERS].filter((candidate) => {
    const growth = ratioOf(gap) / 10 ** candidate;
    return growth >= CASH_BAND.least && growth <= most;
  });
  if (!power || another !== undefined) return 0;
  return rows.every((row) => row.day < gap.previousDay || row.day > gap.day || amountFitsNav(row)) ? power : 0;
}

export function isBeyondMarkets(gap: NavStep, { assetClass }: FundLedger): boolean {
  const growth = ratioOf(gap);
  const yearly = assetClass === 'Debt' ? FASTEST_GROWTH.debt : FASTEST_GROWTH.other;
  return growth < 1 / SUSPECT_MOVE || growth > SUSPECT_MOVE * yearly ** yearsOf(gap);
}
