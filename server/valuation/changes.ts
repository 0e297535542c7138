/**
 * What changed since the previous NAV day, and over a range. Transfers count at their market value on their day.
 *
 *   gain earned  = total gain at the end − total gain at the opening − gain brought in by transfers
 *   range gain   = gain earned; for All, the total gain
 *   day's change = gain earned since the previous NAV day
 *   bridge:        opening value + money in − money out + range gain = closing value, to the paisa
 */
import type { Bridge, Performance } from '@shared/contracts/portfolio';
import { fromDayNumber } from '@shared/dates';
import { fromPaise, type Paise, percentOf, sum } from '@shared/decimal';
import type { FundHistory } from './replay';
import { movedOutOf } from './balance';
import { findMissingHistory, spansNavGap } from './missing-history';
import { FRESH_NAV_DAYS } from './navs';
import type { Period } from './period';
import { heldOn, latestNavDay, type Position, positionOn, totalGainOn, type View } from './position';
import { sumTransferredGains } from './transfers';

export const aboveZero = (amount: Paise): Paise => (amount > 0n ? amount : 0n);

export const paiseOrNull = (amount: Paise | null): string | null => (amount === null ? null : fromPaise(amount));

/** Null where a fund lacks a NAV that it needs. */
export function calculateEarnedGain(fundHistories: readonly FundHistory[], period: Period): Paise | null {
  if (findMissingHistory(fundHistories, period).length > 0) return null;
  const { opening, end } = period;
  const transferred = sumTransferredGains(fundHistories, opening, end);
  return totalGainOn(fundHistories, end) - totalGainOn(fundHistories, opening) - transferred.in + transferred.out;
}

export function calculateRangeGain(fundHistories: readonly FundHistory[], period: Period | null): Paise | null {
  if (!period) return 0n;
  return period.isAll ? totalGainOn(fundHistories, period.end) : calculateEarnedGain(fundHistories, period);
}

export function calculateDayChange(fundHistories: readonly FundHistory[], day: number): Performance['dayChange'] {
  const held = heldOn(fundHistories, day);
  const navDay = latestNavDay(held, day);
  const since = navDay === null ? null : latestNavDay(held, navDay - 1);
  if (navDay === null || since === null || navDay - since > FRESH_NAV_DAYS) return null;
  if (fundHistories.some((fundHistory) => spansNavGap(fundHistory, since, day))) return null;
  const { value } = positionOn(fundHistories, since);
  const gain = calculateEarnedGain(fundHistories, { start: since, opening: since, end: day, isAll: false });
  if (value === 0n || gain === null) return null;
  return { since: fromDayNumber(since), gainInr: fromPaise(gain), gainPct: percentOf(gain, value) };
}

/** Null where the range has no gain. */
export function calculateBridge(fundHistories: readonly FundHistory[], view: View, period: Period): Bridge | null {
  const gain = calculateRangeGain(fundHistories, period);
  if (gain === null) return null;
  const earned = calculateEarnedGain(fundHistories, period);
  const opening = positionOn(fundHistories, period.opening);
  const closing = positionOn(fundHistories, period.end);
  const change = (read: (position: Position) => bigint): bigint => read(closing) - read(opening);

  // For All, what transfers brought along is part of the gain, so they count at cost.
  const overCost = period.isAll ? { in: 0n, out: 0n } : sumTransferredGains(fundHistories, period.opening, period.end);
  const movedIn = change((position) => position.movedIn) + overCost.in;
  const movedOut = change(movedOutOf) + overCost.out;
  const crossings = [
    change((position) => position.bought),
    -change((position) => position.redeemed),
    change((position) => position.reinvested - position.dividends),
    ...(view === 'fund' ? [movedIn, -movedOut] : [movedIn - movedOut]),
  ];
  return {
    openingInr: fromPaise(opening.value),
    moneyInInr: fromPaise(sum(crossings.map(aboveZero))),
    moneyOutInr: fromPaise(sum(crossings.map((amount) => aboveZero(-amount)))),
    gainInr: fromPaise(gain),
    gainParts:
      earned === null || earned === gain
        ? null
        : { broughtInInr: fromPaise(gain - earned), earnedInr: fromPaise(earned) },
    closingInr: fromPaise(closing.value),
  };
}
