import {
  type ChartMark,
  type FundPerformance,
  type FundSeriesPoint,
  MAX_SERIES_POINTS,
} from '@shared/contracts/portfolio';
import { fromPaise, type Paise, sum } from '@shared/decimal';
import type { FundHistory } from './replay';
import { costPerUnit, roundLikeNav } from './figures';
import { cashFlowOf } from './flows';
import { fundPositionOf, calculatePerformance, priceOrNull, type RangeQuery } from './performance';
import type { Period } from './period';
import { balanceOn } from './position';
import { priceOn, restatePrice } from './quotes';
import { pickChartDays, closeOn, toSeriesPoint } from './series';
import type { DailyValues } from './daily-values';
import { listRows } from './transactions';

interface Mark {
  day: number;
  kind: ChartMark['kind'];
  amount: Paise;
  moved: boolean;
}

/** One mark for each day and kind. Purchases and sales come before instalments, then larger amounts first. */
function marksIn(fundHistory: FundHistory, { start, end }: Period): Mark[] {
  const marks = new Map<string, Mark>();
  for (const booked of fundHistory.bookedRows) {
    const { day, kind: rowKind, origin } = booked.row;
    if (day < start || day > end || booked.change || rowKind === 'dividend' || origin === 'reinvest') continue;
    const kind = rowKind === 'buy' && origin === 'sip' ? 'sip' : rowKind;
    const flow = cashFlowOf(booked, fundHistory);
    const key = `${day} ${kind}`;
    const mark = marks.get(key) ?? { day, kind, amount: 0n, moved: false };
    mark.amount += rowKind === 'buy' ? -flow : flow;
    mark.moved ||= origin === 'switch' || origin === 'transfer' || flow === 0n;
    marks.set(key, mark);
  }
  return [...marks.values()]
    .sort((a, b) => Number(a.kind === 'sip') - Number(b.kind === 'sip') || Number(b.amount - a.amount) || b.day - a.day)
    .slice(0, MAX_SERIES_POINTS);
}

function chartOf(fundHistory: FundHistory, dailyValues: DailyValues): Pick<FundPerformance, 'series' | 'marks'> {
  const { quotes } = fundHistory;
  const { end } = dailyValues.period;
  const pointOn = (day: number): FundSeriesPoint => {
    const nav = priceOn(quotes, day);
    const averageCost = costPerUnit(balanceOn(fundHistory, day));
    return {
      ...toSeriesPoint(day, closeOn([fundHistory], dailyValues, day)),
      nav: priceOrNull(nav && restatePrice(nav, quotes, day, end)),
      averageCost: priceOrNull(averageCost && roundLikeNav(restatePrice(averageCost, quotes, day, end))),
    };
  };
  const marks = marksIn(fundHistory, dailyValues.period);
  const markedDays = marks.map(({ day }) => day);
  return {
    series: pickChartDays(dailyValues, MAX_SERIES_POINTS, markedDays).map(pointOn),
    marks: marks
      .sort((a, b) => a.day - b.day)
      .map(({ day, amount, ...mark }) => ({ ...pointOn(day), ...mark, amountInr: fromPaise(amount) })),
  };
}

export function fundPerformance(fundHistory: FundHistory, query: RangeQuery): Omit<FundPerformance, 'clientId'> {
  const { date, dailyValues, performance } = calculatePerformance([fundHistory], 'fund', query);
  const instalments = fundHistory.bookedRows
    .filter(({ row }) => row.kind === 'buy' && row.origin === 'sip' && row.day <= date.day)
    .map(({ row }) => row.amount);
  return {
    ...fundPositionOf(fundHistory, date.day),
    ...performance,
    ...(dailyValues ? chartOf(fundHistory, dailyValues) : { series: [], marks: [] }),
    transactionCount: listRows(fundHistory, query).length,
    sipInstalments: { count: instalments.length, amountInr: fromPaise(sum(instalments)) },
  };
}
