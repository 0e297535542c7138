/** Funds at the close of one day. */
import { amountOf, type Paise, sum } from '@shared/decimal';
import type { FundHistory } from './replay';
import { type Balance, EMPTY_BALANCE, netInvestedOf } from './balance';
import { FRESH_NAV_DAYS, indexOn } from './navs';
import { navDayOn, priceOn } from './quotes';

export interface Position extends Balance {
  value: Paise;
}

/** To one fund, a switch or transfer is money in or out. To a portfolio, its two legs cancel each other. */
export type View = 'fund' | 'portfolio';

export function balanceOn({ bookedRows, days }: FundHistory, day: number): Readonly<Balance> {
  return bookedRows[indexOn(days, day)]?.balance ?? EMPTY_BALANCE;
}

/** Units that have had no NAV at all yet stand at their cost. */
export function valueOn(fundHistory: FundHistory, day: number): Paise {
  const { units, cost } = balanceOn(fundHistory, day);
  const price = priceOn(fundHistory.quotes, day);
  return price === null ? cost : amountOf(units, price);
}

export function positionOn(fundHistories: readonly FundHistory[], day: number): Position {
  const total = Object.assign({ value: 0n }, EMPTY_BALANCE as Balance);
  for (const fundHistory of fundHistories) {
    const balance = balanceOn(fundHistory, day);
    total.units += balance.units;
    total.cost += balance.cost;
    total.fifoCost += balance.fifoCost;
    total.realized += balance.realized;
    total.dividends += balance.dividends;
    total.reinvested += balance.reinvested;
    total.bought += balance.bought;
    total.redeemed += balance.redeemed;
    total.movedIn += balance.movedIn;
    total.switchedOut += balance.switchedOut;
    total.transferredOut += balance.transferredOut;
    total.value += valueOn(fundHistory, day);
  }
  return total;
}

export const totalGainOf = (position: Position): Paise => position.value - netInvestedOf(position);

export function totalGainOn(fundHistories: readonly FundHistory[], day: number): Paise {
  return sum(
    fundHistories.map((fundHistory) => valueOn(fundHistory, day) - netInvestedOf(balanceOn(fundHistory, day))),
  );
}

export const heldOn = (fundHistories: readonly FundHistory[], day: number): FundHistory[] =>
  fundHistories.filter((fundHistory) => balanceOn(fundHistory, day).units > 0n);

export function latestOf(days: readonly (number | null | undefined)[]): number | null {
  return days.reduce<number | null>((latest, day) => (day == null ? latest : Math.max(day, latest ?? day)), null);
}

export const latestNavDay = (fundHistories: readonly FundHistory[], day: number): number | null =>
  latestOf(fundHistories.map(({ quotes }) => navDayOn(quotes, day)));

export function hasStaleNav(fundHistories: readonly FundHistory[], day: number, judgedOn: number): boolean {
  return heldOn(fundHistories, day).some(
    ({ quotes }) => judgedOn - (navDayOn(quotes, day) ?? -Infinity) > FRESH_NAV_DAYS,
  );
}
