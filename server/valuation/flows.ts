/** Money into and out of funds, as the client's pocket sees it. */
import type { Paise } from '@shared/decimal';
import type { FundHistory } from './replay';
import type { BookedRow } from './booking';
import { columnsOf } from './columns';
import { findUnpricedTransfer } from './missing-history';
import { indexOn } from './navs';
import { firstDay } from './period';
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

/** In date order, in paise, and none of them 0. */
interface Flows {
  days: number[];
  amounts: number[];
}

/** A fund's flows up to a day, and then its value as one more. */
function listFlows(fundHistory: FundHistory, end: number): Flows {
  const { bookedRows, days, transfers } = fundHistory;
  const { cash } = columnsOf(bookedRows);
  const flows: Flows = { days: [], amounts: [] };
  for (let at = 0, count = indexOn(days, end) + 1; at <= count; at++) {
    let amount = at < count ? cash[at]! : Number(valueOn(fundHistory, end));
    if (at < count && transfers.size > 0 && amount === 0) amount = Number(cashFlowOf(bookedRows[at]!, fundHistory));
    if (amount === 0) continue;
    flows.days.push(at < count ? days[at]! : end);
    flows.amounts.push(amount);
  }
  return flows;
}

function sumFlowsByDay(fundHistories: readonly FundHistory[], end: number): Flows {
  const first = firstDay(fundHistories, end) ?? end;
  const byDay = new Float64Array(end - first + 1);
  for (const fundHistory of fundHistories) {
    const { days, amounts } = listFlows(fundHistory, end);
    for (let at = 0; at < days.length; at++) byDay[days[at]! - first]! += amounts[at]!;
  }
  const flows: Flows = { days: [], amounts: [] };
  for (let at = 0; at < byDay.length; at++) {
    if (byDay[at] === 0) continue;
    flows.days.push(first + at);
    flows.amounts.push(byDay[at]!);
  }
  return flows;
}

/** XIRR up to a day. Null where the money was in for less than a year, or a transfer's value is unknown. */
export function calculateXirr(fundHistories: readonly FundHistory[], end: number): number | null {
  if (fundHistories.some((fundHistory) => findUnpricedTransfer(fundHistory, -Infinity, end) !== undefined)) return null;
  const flows = fundHistories.length === 1 ? listFlows(fundHistories[0]!, end) : sumFlowsByDay(fundHistories, end);
  const [first] = flows.days;
  const until = heldOn(fundHistories, end).length > 0 ? end : flows.days.at(-1)!;
  return first === undefined || until - first < SHORTEST_ANNUALIZED_DAYS ? null : xirr(flows);
}
