/** Money into and out of funds, as the client's pocket sees it. */
import type { Paise } from '@shared/decimal';
import type { FundHistory } from './replay';
import type { BookedRow } from './booking';
import { findUnpricedTransfer } from './missing-history';
import { heldOn, valueOn } from './position';
import { xirr } from './xirr';

const SHORTEST_ANNUALIZED_DAYS = 365;

/** Below zero for money put in. A transfer counts at its market value on its day. */
export function cashFlowOf(booked: BookedRow, { transfers }: FundHistory): Paise {
  const { row, change } = booked;
  if (change) return 0n;
  const amount = row.origin === 'transfer' ? (transfers.get(booked)?.value ?? row.amount) : row.amount;
  return row.kind === 'buy' ? -amount : amount;
}

/** XIRR up to a day. Null where the money was in for less than a year, or a transfer's value is unknown. */
export function calculateXirr(fundHistories: readonly FundHistory[], end: number): number | null {
  if (fundHistories.some((fundHistory) => findUnpricedTransfer(fundHistory, -Infinity, end) !== undefined)) return null;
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
