import {
  type Contributor,
  type FundSummary,
  MAX_SERIES_POINTS,
  type PortfolioPerformance,
  type SeriesPoint,
} from '@shared/contracts/portfolio';
import { type Paise, percentOf, PRICE_PLACES, toPaise } from '@shared/decimal';
import type { FundHistory } from './fund-history';
import { allocationBy, largestFirst } from './allocation';
import { factorOf } from './face-value';
import { calculateFigures, type ValueSummary, summarizeValue } from './figures';
import { indexOn } from './navs';
import { type FundPosition, fundPositionOf, calculatePerformance, type RangeQuery } from './performance';
import { firstDay, type Moment, monthsBefore, periodOf, valuationDate } from './period';
import { positionOn, valueOn } from './position';
import { pickChartDays, closeOn, spreadDaysEvenly, toSeriesPoint } from './series';
import { valueEachDay, type DailyValues } from './daily-values';

const NAV_TREND_POINTS = 27;
const VALUE_TREND_POINTS = 90;
const TOP_CONTRIBUTORS = 3;

export type PortfolioSummary = ValueSummary & { trend: SeriesPoint[] };
export type FundValue = FundPosition & ValueSummary & { sharePct: string | null };

function navTrend({ quotes: { days, prices, changes } }: FundHistory, yearAgo: number, end: number): number[] {
  const start = Math.max(yearAgo, days[0] ?? Infinity);
  if (start > end) return [];
  return spreadDaysEvenly(start, end, NAV_TREND_POINTS).map((day) => {
    let price = prices[indexOn(days, day)]!;
    for (const change of changes) if (change.day > day && change.day <= end) price *= factorOf(change);
    return Math.round(price) / 10 ** PRICE_PLACES;
  });
}

function topContributors(funds: readonly FundSummary[], sign: 1n | -1n): Contributor[] {
  const size = (fund: FundSummary): Paise => toPaise(fund.rangeGainInr) * sign;
  return funds
    .map((fund) => ({ fund, size: size(fund) }))
    .filter((ranked) => ranked.size > 0n)
    .sort((a, b) => largestFirst(a.size, b.size))
    .slice(0, TOP_CONTRIBUTORS)
    .map(({ fund }) => ({ id: fund.id, name: fund.name, gainInr: fund.rangeGainInr }));
}

function seriesOf(
  fundHistories: readonly FundHistory[],
  dailyValues: DailyValues | null,
  maxPoints: number,
): SeriesPoint[] {
  return dailyValues
    ? pickChartDays(dailyValues, maxPoints).map((day) => toSeriesPoint(day, closeOn(fundHistories, dailyValues, day)))
    : [];
}

export function portfolioPerformance(fundHistories: readonly FundHistory[], query: RangeQuery): PortfolioPerformance {
  const { date, dailyValues, performance } = calculatePerformance(fundHistories, 'portfolio', query);
  const { day } = date;
  const total = toPaise(performance.currentValueInr);
  const yearAgo = monthsBefore(day, 12);
  const funds = fundHistories
    // On an earlier day, a fund that was bought since is no part of the portfolio.
    .filter((fundHistory) => !query.asOf || firstDay([fundHistory], day) !== null)
    .map((fundHistory) => ({
      fundHistory,
      value: valueOn(fundHistory, day),
      position: fundPositionOf(fundHistory, day),
    }))
    .sort((a, b) => Number(a.position.closed) - Number(b.position.closed) || largestFirst(a.value, b.value))
    .map(({ fundHistory, value, position }) => ({
      ...position,
      ...calculateFigures([fundHistory], 'fund', date, query.range, dailyValues?.growthOf.get(fundHistory)),
      sharePct: percentOf(value, total),
      navTrend: navTrend(fundHistory, yearAgo, day),
    }));
  return {
    ...performance,
    series: seriesOf(fundHistories, dailyValues, MAX_SERIES_POINTS),
    funds,
    contributors: { added: topContributors(funds, 1n), cost: topContributors(funds, -1n) },
    allocation: {
      assetClass: allocationBy(funds, 'assetClass'),
      category: allocationBy(funds, 'category'),
      fundHouse: allocationBy(funds, 'fundHouse'),
    },
  };
}

/** The portfolio at a glance, with its value over the past year. */
export function summarizePortfolio(fundHistories: readonly FundHistory[], moment: Moment): PortfolioSummary {
  const date = valuationDate(fundHistories, moment);
  const period = periodOf(fundHistories, '1Y', date.day);
  const trend = seriesOf(fundHistories, period && valueEachDay(fundHistories, period), VALUE_TREND_POINTS);
  return { ...summarizeValue(fundHistories, 'portfolio', date), trend };
}

export function valueFunds(fundHistories: readonly FundHistory[], moment: Moment): FundValue[] {
  const date = valuationDate(fundHistories, moment);
  const total = positionOn(fundHistories, date.day).value;
  return fundHistories.map((fundHistory) => ({
    ...fundPositionOf(fundHistory, date.day),
    ...summarizeValue([fundHistory], 'fund', date),
    sharePct: percentOf(valueOn(fundHistory, date.day), total),
  }));
}
