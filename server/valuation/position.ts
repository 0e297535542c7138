/** Funds at the close of one day. */
import { amountOf, type Paise, sum } from '@shared/decimal';
import type { Account } from './accounts';
import { type Balance, EMPTY_BALANCE, netInvestedOf } from './balance';
import { FRESH_NAV_DAYS, indexOn } from './navs';
import { navDayOn, priceOn } from './quotes';

export interface Position extends Balance {
  value: Paise;
}

/** Whether switches and transfers cross the edge of the view, or stay inside it as far as they match. */
export type View = 'fund' | 'portfolio';

export function balanceOn({ entries, days }: Account, day: number): Readonly<Balance> {
  return entries[indexOn(days, day)]?.balance ?? EMPTY_BALANCE;
}

/** Units that have had no NAV at all yet stand at their cost. */
export function valueOn(account: Account, day: number): Paise {
  const { units, cost } = balanceOn(account, day);
  const price = priceOn(account.quotes, day);
  return price === null ? cost : amountOf(units, price);
}

export function positionOn(accounts: readonly Account[], day: number): Position {
  const total = { ...EMPTY_BALANCE, value: 0n };
  for (const account of accounts) {
    const balance = balanceOn(account, day);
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
    total.value += valueOn(account, day);
  }
  return total;
}

export const totalGainOf = (position: Position): Paise => position.value - netInvestedOf(position);

export function totalGainOn(accounts: readonly Account[], day: number): Paise {
  return sum(accounts.map((account) => valueOn(account, day) - netInvestedOf(balanceOn(account, day))));
}

export const heldOn = (accounts: readonly Account[], day: number): Account[] =>
  accounts.filter((account) => balanceOn(account, day).units > 0n);

export function latestOf(days: readonly (number | null | undefined)[]): number | null {
  return days.reduce<number | null>((latest, day) => (day == null ? latest : Math.max(day, latest ?? day)), null);
}

export const latestNavDay = (accounts: readonly Account[], day: number): number | null =>
  latestOf(accounts.map(({ quotes }) => navDayOn(quotes, day)));

export function hasStaleNav(accounts: readonly Account[], day: number, judgedOn: number): boolean {
  return heldOn(accounts, day).some(({ quotes }) => judgedOn - (navDayOn(quotes, day) ?? -Infinity) > FRESH_NAV_DAYS);
}

/** Whether units that were held through a leap in the NAV, which nothing explains, are valued after it. */
export function hasDoubtfulUnits(accounts: readonly Account[], day: number): boolean {
  return heldOn(accounts, day).some((account) =>
    account.unexplained.some((gap) => gap.day <= day && balanceOn(account, gap.day - 1).units > 0n),
  );
}
