/** Money into and out of funds, as the client's pocket sees it. */
import { amountOf, type Paise } from '@shared/decimal';
import type { FundHistory } from './fund-history';
import type { BookedRow } from './booking';
import { heldOn, valueOn } from './position';
import { priceOn } from './quotes';
import { xirr } from './xirr';

const SHORTEST_ANNUALIZED_DAYS = 365;

/** Below zero for money put in. A transfer counts at its market value on its day. */
export function cashFlowOf({ row, change, cost }: BookedRow, { quotes }: FundHistory): Paise {
  if (change) return 0n;
  let amount = row.amount;
  if (row.origin === 'transfer' && row.kind !== 'dividend') {
    const price = priceOn(quotes, row.day);
    amount = price === null ? cost : amountOf(row.units, price);
  }
  return row.kind === 'buy' ? -amount : amount;
}

/** XIRR up to a day. Null where the money was in for less than a year. */
export function calculateXirr(fundHistories: readonly FundHistory[], end: number): number | null {
  const byDay = new Map<number, number>();
  let [first, last] = [Infinity, -Infinity];
  const add = (day: number, amount: Paise): void => {
    if (amount === 0n) return;
    byDay.set(day, (byDay.get(day) ?? 0) + Number(amount));
    first = Math.min(first, day);
    last = Math.max(last, day);
  };
  for (const fundHistory of fundHistories) {
    for (const booked of fundHistory.bookedRows)
      if (booked.row.day <= end) add(booked.row.day, cashFlowOf(booked, fundHistory));
    add(end, valueOn(fundHistory, end));
  }
  const until = heldOn(fundHistories, end).length > 0 ? end : last;
  if (until - first < SHORTEST_ANNUALIZED_DAYS) return null;
  return xirr({ days: [...byDay.keys()], amounts: [...byDay.values()] });
}
