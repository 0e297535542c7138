/** What the responses for a fund and for a portfolio have in common. */
import type { FundSummary, Performance, Range } from '@shared/contracts/portfolio';
import { fromDayNumber } from '@shared/dates';
import { fromPaise, fromPrice, fromUnits, type Price } from '@shared/decimal';
import type { FundHistory } from './fund-history';
import { calculateBridge, calculateDayChange } from './changes';
import { costPerUnit, calculateFigures, roundLikeNav, calculateRangeGain } from './figures';
import { dateOrNull, firstDay, type Moment, periodOf, valuationDate, type ValuationDate } from './period';
import { balanceOn, type View } from './position';
import { priceOn } from './quotes';
import { valueEachDay, type DailyValues } from './daily-values';

export interface RangeQuery extends Moment {
  range: Range;
}

interface CalculatedPerformance {
  date: ValuationDate;
  /** Null where nothing has happened by the valuation date. */
  dailyValues: DailyValues | null;
  performance: Performance;
}

export type FundPosition = Omit<FundSummary, keyof Performance | 'sharePct' | 'navTrend'>;

export const priceOrNull = (price: Price | null): string | null => (price === null ? null : fromPrice(price));

export function fundPositionOf(fundHistory: FundHistory, day: number): FundPosition {
  const { id, name, schemeCode, folio, assetClass, category, fundHouse } = fundHistory.fund;
  const balance = balanceOn(fundHistory, day);
  const averageCost = costPerUnit(balance);
  return {
    id,
    name,
    schemeCode,
    folio,
    assetClass,
    category,
    fundHouse,
    units: fromUnits(balance.units),
    nav: priceOrNull(priceOn(fundHistory.quotes, day)),
    averageCost: priceOrNull(averageCost && roundLikeNav(averageCost)),
    closed: balance.units === 0n && firstDay([fundHistory], day) !== null,
  };
}

export function calculatePerformance(
  fundHistories: readonly FundHistory[],
  view: View,
  query: RangeQuery,
): CalculatedPerformance {
  const date = valuationDate(fundHistories, query);
  const { day } = date;
  const period = periodOf(fundHistories, query.range, day);
  const dailyValues = period && valueEachDay(fundHistories, period);
  const summarizeRange = (range: Range): Performance['ranges'][Range] => ({
    start: dateOrNull(periodOf(fundHistories, range, day)?.start),
    gainInr: fromPaise(calculateRangeGain(fundHistories, range, day)),
  });
  const performance = {
    asOf: fromDayNumber(day),
    range: query.range,
    start: dateOrNull(period?.start),
    ...calculateFigures(fundHistories, view, date, query.range, dailyValues?.growth),
    ranges: {
      '1M': summarizeRange('1M'),
      '6M': summarizeRange('6M'),
      '1Y': summarizeRange('1Y'),
      All: summarizeRange('All'),
    },
    dayChange: calculateDayChange(fundHistories, day),
    bridge: calculateBridge(fundHistories, view, period?.opening ?? day, day),
  };
  return { date, dailyValues, performance };
}
