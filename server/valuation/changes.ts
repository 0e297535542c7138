/**
 * What changed since the previous NAV day, and over a range.
 *
 *   day's change = total gain now − total gain on the previous NAV day
 *   bridge:        opening value + money in − money out + gain = closing value, to the paisa
 */
import type { Bridge, Performance } from '@shared/contracts/portfolio';
import { fromDayNumber } from '@shared/dates';
import { fromPaise, percentOf } from '@shared/decimal';
import type { FundHistory } from './fund-history';
import { movedOutOf } from './balance';
import { aboveZero } from './figures';
import { heldOn, latestNavDay, type Position, positionOn, totalGainOf, totalGainOn, type View } from './position';

export function calculateDayChange(fundHistories: readonly FundHistory[], day: number): Performance['dayChange'] {
  const held = heldOn(fundHistories, day);
  const navDay = latestNavDay(held, day);
  const since = navDay === null ? null : latestNavDay(held, navDay - 1);
  if (since === null) return null;
  const before = positionOn(fundHistories, since);
  if (before.value === 0n) return null;
  const gain = totalGainOn(fundHistories, day) - totalGainOf(before);
  return { since: fromDayNumber(since), gainInr: fromPaise(gain), gainPct: percentOf(gain, before.value) };
}

export function calculateBridge(
  fundHistories: readonly FundHistory[],
  view: View,
  openingDay: number,
  closingDay: number,
): Bridge {
  const opening = positionOn(fundHistories, openingDay);
  const closing = positionOn(fundHistories, closingDay);
  const change = (read: (position: Position) => bigint): bigint => read(closing) - read(opening);

  const movedIn = change((position) => position.movedIn);
  const movedOut = change(movedOutOf);
  const crossings = [
    change((position) => position.bought),
    -change((position) => position.redeemed),
    change((position) => position.reinvested - position.dividends),
    ...(view === 'fund' ? [movedIn, -movedOut] : [movedIn - movedOut]),
  ];
  return {
    openingInr: fromPaise(opening.value),
    moneyInInr: fromPaise(crossings.reduce((total, amount) => total + aboveZero(amount), 0n)),
    moneyOutInr: fromPaise(crossings.reduce((total, amount) => total + aboveZero(-amount), 0n)),
    gainInr: fromPaise(change(totalGainOf)),
    closingInr: fromPaise(closing.value),
  };
}
