import {
  type Contributor,
  type FundSummary,
  MAX_SERIES_POINTS,
  type PortfolioPerformance,
  type SeriesPoint,
} from '@shared/contracts/portfolio';
import { type Paise, percentOf, PRICE_PLACES, toPaise } from '@shared/decimal';
import type { Account } from './accounts';
import { allocationBy, largestFirst } from './allocation';
import { factorOf } from './face-value';
import { figuresOf, type Standing, standingOf } from './figures';
import { indexOn } from './navs';
import { type FundPosition, fundPositionOf, measure, type RangeQuery } from './performance';
import { firstDay, type Moment, monthsBefore, periodOf, valuationDate } from './period';
import { positionOn, valueOn } from './position';
import { chartDays, closeOn, evenDays, pointOf } from './series';
import { sweep, type Sweep } from './sweep';

const NAV_TREND_POINTS = 27;
const VALUE_TREND_POINTS = 90;
const TOP_CONTRIBUTORS = 3;

export type PortfolioSummary = Standing & { trend: SeriesPoint[] };
export type FundValue = FundPosition & Standing & { sharePct: string | null };

function navTrend({ quotes: { days, prices, changes } }: Account, yearAgo: number, end: number): number[] {
  const start = Math.max(yearAgo, days[0] ?? Infinity);
  if (start > end) return [];
  return evenDays(start, end, NAV_TREND_POINTS).map((day) => {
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

function seriesOf(accounts: readonly Account[], swept: Sweep | null, room: number): SeriesPoint[] {
  return swept ? chartDays(swept, room).map((day) => pointOf(day, closeOn(accounts, swept, day))) : [];
}

export function portfolioPerformance(accounts: readonly Account[], query: RangeQuery): PortfolioPerformance {
  const { date, swept, performance } = measure(accounts, 'portfolio', query);
  const { day } = date;
  const total = toPaise(performance.currentValueInr);
  const yearAgo = monthsBefore(day, 12);
  const funds = accounts
    // On an earlier day, a fund that was bought since is no part of the portfolio.
    .filter((account) => !query.asOf || firstDay([account], day) !== null)
    .map((account) => ({ account, value: valueOn(account, day), position: fundPositionOf(account, day) }))
    .sort((a, b) => Number(a.position.closed) - Number(b.position.closed) || largestFirst(a.value, b.value))
    .map(({ account, value, position }) => ({
      ...position,
      ...figuresOf([account], 'fund', date, query.range, swept?.growthOf.get(account)),
      sharePct: percentOf(value, total),
      navTrend: navTrend(account, yearAgo, day),
    }));
  return {
    ...performance,
    series: seriesOf(accounts, swept, MAX_SERIES_POINTS),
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
export function portfolioSummary(accounts: readonly Account[], moment: Moment): PortfolioSummary {
  const date = valuationDate(accounts, moment);
  const period = periodOf(accounts, '1Y', date.day);
  const trend = seriesOf(accounts, period && sweep(accounts, period), VALUE_TREND_POINTS);
  return { ...standingOf(accounts, 'portfolio', date), trend };
}

export function fundValues(accounts: readonly Account[], moment: Moment): FundValue[] {
  const date = valuationDate(accounts, moment);
  const total = positionOn(accounts, date.day).value;
  return accounts.map((account) => ({
    ...fundPositionOf(account, date.day),
    ...standingOf([account], 'fund', date),
    sharePct: percentOf(valueOn(account, date.day), total),
  }));
}
