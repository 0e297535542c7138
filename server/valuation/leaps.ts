/**
 * NAVs that halve or double, and what each is taken to be.
 *
 *   it comes straight back                       unused        a wrong NAV
 *   it is within 5% of a power of ten, and stays  face_value    units are restated
 *   rows explain it, as a bonus does              (not listed)
 *   anything else                                 unexplained   the value is in doubt
 *
 * An advisor's verdict on a leap comes before all of these.
 */
import type { LeapReading } from '@shared/contracts/nav-doubts';
import { FACE_VALUE_GAP_DAYS, indexOn, isLeap, type NavHistory, type NavStep, type NavVerdict, spanOf } from './navs';
import type { FundLedger, LedgerRow } from './rows';

/** Over a longer time, a market can halve and recover. */
const MONTHLY_NAV_DAYS = 45;

export type JudgedLedger = FundLedger & { verdicts?: readonly NavVerdict[] };

export interface NavLeap extends NavStep {
  reading: LeapReading;
  verdict: NavVerdict | undefined;
}

const isSameStep = (a: NavStep, b: NavStep): boolean =>
  a.day === b.day && a.price === b.price && a.previousDay === b.previousDay && a.previousPrice === b.previousPrice;

export const findVerdict = (step: NavStep, verdicts: readonly NavVerdict[]): NavVerdict | undefined =>
  verdicts.find((verdict) => isSameStep(verdict, step));

/** The way back from a leap that was real is real too. */
export const returnsFromRealLeap = (step: NavStep, verdicts: readonly NavVerdict[]): boolean =>
  verdicts.some(
    ({ verdict, day, price, previousPrice }) =>
      verdict === 'real' &&
      day === step.previousDay &&
      price === step.previousPrice &&
      !isLeap(previousPrice, step.price),
  );

/** After the latest NAV, a trade's own is the next one. */
function findNextNav(
  { days, prices }: NavHistory,
  rows: readonly LedgerRow[],
  after: number,
): { day: number; price: number } | undefined {
  const index = indexOn(days, after) + 1;
  if (index < days.length) return { day: days[index]!, price: prices[index]! };
  const trade = rows.find(({ day, nav }) => day > after && nav > 0n);
  return trade && { day: trade.day, price: Number(trade.nav) };
}

/** The leaps that the next NAV undoes, and that no advisor has judged. `trades` are in date order. */
export function findSpikes(navs: NavHistory, trades: readonly LedgerRow[], verdicts: readonly NavVerdict[]): NavStep[] {
  const spikes: NavStep[] = [];
  for (const leap of navs.leaps) {
    if (spikes.at(-1)?.day === leap.previousDay) continue;
    if (findVerdict(leap, verdicts) || returnsFromRealLeap(leap, verdicts)) continue;
    const next = findNextNav(navs, trades, leap.day);
    if (!next || !isLeap(leap.price, next.price) || isLeap(leap.previousPrice, next.price)) continue;
    const spans = [spanOf(leap), next.day - leap.day];
    if (Math.min(...spans) <= FACE_VALUE_GAP_DAYS || Math.max(...spans) <= MONTHLY_NAV_DAYS) spikes.push(leap);
  }
  return spikes;
}
