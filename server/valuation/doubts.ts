/** What puts a fund's value in doubt, and the leaps in its NAV that an advisor should see. */
import { columnsOf } from './columns';
import type { NavLeap } from './leaps';
import type { NavStep } from './navs';
import { balanceOn } from './position';
import type { FundHistory } from './replay';
import type { LedgerRow } from './rows';
import { replayUnits } from './units';

/** Units that were bought after a leap, or sold before it, are worth the same whatever it was. */
const wasHeldAt = (fundHistory: FundHistory, { previousDay, day }: NavStep, end: number): boolean =>
  day <= end && (balanceOn(fundHistory, day - 1).units > 0n || balanceOn(fundHistory, previousDay).units > 0n);

export const listLeaps = (fundHistory: FundHistory, end: number): NavLeap[] =>
  replayUnits(fundHistory.fund).leaps.filter((leap) => wasHeldAt(fundHistory, leap, end));

/** The first sale of more than was held. No write may make one, so NAVs that came or went later caused it. */
export function findOversell({ bookedRows }: FundHistory, end: number): LedgerRow | undefined {
  const { firstOversell } = columnsOf(bookedRows);
  return firstOversell && firstOversell.day <= end ? firstOversell : undefined;
}

export function isValueInDoubt(fundHistory: FundHistory, day: number): boolean {
  if (findOversell(fundHistory, day)) return true;
  return (
    balanceOn(fundHistory, day).units > 0n && fundHistory.unexplained.some((leap) => wasHeldAt(fundHistory, leap, day))
  );
}
