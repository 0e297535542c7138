import {
  type Contributor,
  type Figures,
  MAX_SERIES_POINTS,
  type PortfolioPerformance,
  type SeriesPoint,
} from '@shared/contracts/portfolio';
import { fromPaise, type Paise, percentOf, sum, toPaise } from '@shared/decimal';
import type { FundHistory } from './replay';
import { allocationBy, largestFirst } from './allocation';
import { calculateRangeGain } from './changes';
import { calculateFigures, type ValueSummary, summarizeValue } from './figures';
import { findUnknownStretches } from './missing-history';
import { type FundPosition, fundPositionOf, calculatePerformance, type RangeQuery } from './performance';
import { firstDay, type Moment, periodOf, valuationDate } from './period';
import { positionOn, valueOn } from './position';
import type { Fund } from './rows';
import { pickChartDays, closeOn, toSeriesPoint } from './series';
import { withMoneyInTransit } from './transit';
import { valueEachDay, type DailyValues } from './daily-values';

const VALUE_TREND_POINTS = 90;
const TOP_CONTRIBUTORS = 3;

export type PortfolioSummary = ValueSummary & { trend: SeriesPoint[] };
export type FundValue = FundPosition & ValueSummary & { sharePct: string | null };

interface RangeGain {
  fund: Fund;
  gain: Paise;
}

function topContributors(gains: readonly RangeGain[], sign: 1n | -1n): Contributor[] {
  return gains
    .filter(({ gain }) => gain * sign > 0n)
    .sort((a, b) => largestFirst(a.gain * sign, b.gain * sign))
    .slice(0, TOP_CONTRIBUTORS)
    .map(({ fund: { id, name }, gain }) => ({ id, name, gainInr: fromPaise(gain) }));
}

/** A fund is listed as its own screen shows it: on its own valuation date, which may be before the portfolio's. */
function listFigures(fundHistory: FundHistory, query: RangeQuery, ofPortfolio: DailyValues | null): Figures {
  const date = valuationDate([fundHistory], query);
  const period = periodOf([fundHistory], query, date.day);
  const dailyValues =
    date.day === ofPortfolio?.period.end ? ofPortfolio : period && valueEachDay([fundHistory], period);
  return calculateFigures([fundHistory], 'fund', date, period, dailyValues?.growthOf.get(fundHistory));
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
  const counted = withMoneyInTransit(fundHistories);
  const { date, dailyValues, performance } = calculatePerformance(counted, 'portfolio', query);
  const { day } = date;
  const total = toPaise(performance.currentValueInr);
  const funds = fundHistories
    // On an earlier day, a fund that was bought since is no part of the portfolio.
    .filter((fundHistory) => !query.asOf || firstDay([fundHistory], day) !== null)
    .map((fundHistory) => ({
      fundHistory,
      value: valueOn(fundHistory, day),
      position: fundPositionOf(fundHistory, day),
    }))
    .sort((a, b) => Number(a.position.closed) - Number(b.position.closed) || largestFirst(a.value, b.value))
    // Spreading objects of this size is several times slower.
    .map(({ fundHistory, value, position }) =>
      Object.assign(position, listFigures(fundHistory, query, dailyValues), {
        sharePct: percentOf(value, total),
      }),
    );
  const gains = fundHistories.map((fundHistory) => ({
    fund: fundHistory.fund,
    gain: calculateRangeGain([fundHistory], dailyValues?.period ?? null) ?? 0n,
  }));
  return {
    ...performance,
    inTransitInr: fromPaise(total - sum(fundHistories.map((fundHistory) => valueOn(fundHistory, day)))),
    series: seriesOf(counted, dailyValues, MAX_SERIES_POINTS),
    funds,
    contributors: { added: topContributors(gains, 1n), cost: topContributors(gains, -1n) },
    allocation: {
      assetClass: allocationBy(funds, 'assetClass'),
      category: allocationBy(funds, 'category'),
      fundHouse: allocationBy(funds, 'fundHouse'),
    },
  };
}

/** The portfolio at a glance, with its value over as much of the past year as is known. */
export function summarizePortfolio(fundHistories: readonly FundHistory[], moment: Moment): PortfolioSummary {
  const counted = withMoneyInTransit(fundHistories);
  const date = valuationDate(counted, moment);
  const period = periodOf(counted, { range: '1Y' }, date.day);
  const unknown = findUnknownStretches(counted, period).at(-1);
  const trend = seriesOf(counted, period && valueEachDay(counted, period), VALUE_TREND_POINTS);
  return {
    ...summarizeValue(counted, 'portfolio', date),
    trend: trend.filter((point) => !unknown || point.date > unknown.to),
  };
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
