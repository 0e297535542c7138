/** What the responses for a fund and for a portfolio have in common. */
import type { FundSummary, NamedRange, Performance } from '@shared/contracts/portfolio';
import { fromDayNumber } from '@shared/dates';
import { fromPrice, fromUnits, type Price } from '@shared/decimal';
import type { FundHistory } from './replay';
import { calculateBridge, calculateDayChange, calculateRangeGain, paiseOrNull } from './changes';
import { costPerUnit, calculateFigures, roundLikeNav } from './figures';
import { findMissingHistory, findUnknownStretches } from './missing-history';
import {
  dateOrNull,
  firstDay,
  type Moment,
  periodOf,
  type RangeChoice,
  valuationDate,
  type ValuationDate,
} from './period';
import { balanceOn, type View } from './position';
import { priceOn } from './quotes';
import { valueEachDay, type DailyValues } from './daily-values';

export type RangeQuery = Moment & RangeChoice;

interface CalculatedPerformance {
  date: ValuationDate;
  /** Null where nothing has happened by the valuation date. */
  dailyValues: DailyValues | null;
  performance: Performance;
}

export type FundPosition = Omit<FundSummary, keyof Performance | 'sharePct'>;

export const priceOrNull = (price: Price | null): string | null => (price === null ? null : fromPrice(price));

export function fundPositionOf(fundHistory: FundHistory, day: number): FundPosition {
  const { id, holderId, name, schemeCode, folio, assetClass, category, fundHouse } = fundHistory.fund;
  const balance = balanceOn(fundHistory, day);
  const averageCost = costPerUnit(balance);
  return {
    id,
    holderId,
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
  const period = periodOf(fundHistories, query, day);
  const dailyValues = period && valueEachDay(fundHistories, period);
  const summarizeRange = (range: NamedRange): Performance['ranges'][NamedRange] => {
    const its = periodOf(fundHistories, { range }, day);
    return { start: dateOrNull(its?.start), gainInr: paiseOrNull(calculateRangeGain(fundHistories, its)) };
  };
  const performance = {
    asOf: fromDayNumber(day),
    range: query.from ? null : query.range,
    start: dateOrNull(period?.start),
    ...calculateFigures(fundHistories, view, date, period, dailyValues?.growth),
    ranges: {
      '1M': summarizeRange('1M'),
      '6M': summarizeRange('6M'),
      '1Y': summarizeRange('1Y'),
      '3Y': summarizeRange('3Y'),
      '5Y': summarizeRange('5Y'),
      All: summarizeRange('All'),
    },
    dayChange: calculateDayChange(fundHistories, day),
    bridge: calculateBridge(fundHistories, view, period ?? { start: day, opening: day, end: day, isAll: false }),
    missingHistory: findMissingHistory(fundHistories, period),
    unknownStretches: findUnknownStretches(fundHistories, period),
  };
  return { date, dailyValues, performance };
}
