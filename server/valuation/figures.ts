/**
 * The headline figures, for one fund or for funds together.
 *
 *   total gain      = value − cost of units held + realized gain + dividends
 *   total invested  = purchases + what was switched or transferred in (for a portfolio, less what went out, if above 0)
 *   absolute return = total gain ÷ total invested
 *   range gain      = total gain at the range's end − total gain at its opening
 */
import type { Figures, Range } from '@shared/contracts/portfolio';
import { divide, fromPaise, fromScaled, navOf, type Paise, percentOf, type Price } from '@shared/decimal';
import type { FundHistory } from './fund-history';
import { type Balance, movedOutOf, netInvestedOf } from './balance';
import { calculateXirr } from './flows';
import { dateOrNull, firstDay, periodOf, type ValuationDate } from './period';
import {
  hasDoubtfulUnits,
  hasStaleNav,
  heldOn,
  latestNavDay,
  positionOn,
  totalGainOf,
  totalGainOn,
  type View,
} from './position';

/** Average costs are quoted like NAVs, to four decimals. */
const QUOTED_STEP = 10_000n;

export type ValueSummary = Omit<Figures, 'xirrPct' | 'rangeGainInr' | 'twrPct'>;

export const aboveZero = (amount: Paise): Paise => (amount > 0n ? amount : 0n);

export function rateAsPercent(rate: number | null): string | null {
  if (rate === null || !Number.isFinite(rate * 10_000)) return null;
  return fromScaled(BigInt(Math.sign(rate) * Math.round(Math.abs(rate) * 10_000)), 2);
}

export const roundLikeNav = (price: Price): Price => divide(price, QUOTED_STEP) * QUOTED_STEP;

export const costPerUnit = ({ cost, units }: Balance): Price | null => (units > 0n ? navOf(cost, units) : null);

/** The figures that need only the valuation date. */
export function summarizeValue(
  fundHistories: readonly FundHistory[],
  view: View,
  { day, judgedOn }: ValuationDate,
): ValueSummary {
  const position = positionOn(fundHistories, day);
  const { bought, movedIn, redeemed, switchedOut, dividends, reinvested, value, cost } = position;
  const invested = bought + (view === 'fund' ? movedIn : aboveZero(movedIn - movedOutOf(position)));
  const gain = totalGainOf(position);
  const held = heldOn(fundHistories, day);
  return {
    totalInvestedInr: fromPaise(invested),
    redeemedInr: fromPaise(view === 'fund' ? redeemed + switchedOut : redeemed),
    netInvestedInr: fromPaise(netInvestedOf(position)),
    costInr: fromPaise(cost),
    fifoCostInr: fromPaise(position.fifoCost),
    currentValueInr: fromPaise(value),
    realizedGainInr: fromPaise(position.realized),
    unrealizedGainInr: fromPaise(value - cost),
    dividendsInr: fromPaise(dividends),
    reinvestedDividendsInr: fromPaise(reinvested < dividends ? reinvested : dividends),
    totalGainInr: fromPaise(gain),
    absoluteReturnPct: percentOf(gain, invested),
    firstDate: dateOrNull(firstDay(fundHistories, day)),
    navDate: dateOrNull(latestNavDay(held.length > 0 ? held : fundHistories, day)),
    navStale: hasStaleNav(held, day, judgedOn),
    valueInDoubt: hasDoubtfulUnits(held, day),
  };
}

export function calculateRangeGain(fundHistories: readonly FundHistory[], range: Range, end: number): Paise {
  const period = periodOf(fundHistories, range, end);
  return period ? totalGainOn(fundHistories, end) - totalGainOn(fundHistories, period.opening) : 0n;
}

export function calculateFigures(
  fundHistories: readonly FundHistory[],
  view: View,
  date: ValuationDate,
  range: Range,
  growth: number | undefined,
): Figures {
  const valueSummary = summarizeValue(fundHistories, view, date);
  return {
    ...valueSummary,
    xirrPct: rateAsPercent(calculateXirr(fundHistories, date.day)),
    rangeGainInr: fromPaise(calculateRangeGain(fundHistories, range, date.day)),
    twrPct: growth === undefined || valueSummary.firstDate === null ? null : rateAsPercent(growth - 1),
  };
}
