/**
 * The headline figures, for one fund or for funds together.
 *
 *   total gain      = value − cost of units held + realized gain + dividends
 *   total invested  = purchases + what was switched or transferred in (for a portfolio, less what went out, if above 0)
 *   absolute return = total gain ÷ total invested
 */
import type { Figures } from '@shared/contracts/portfolio';
import { divide, fromPaise, fromScaled, navOf, percentOf, type Price } from '@shared/decimal';
import type { FundHistory } from './replay';
import { type Balance, movedOutOf, netInvestedOf } from './balance';
import { aboveZero, calculateRangeGain, paiseOrNull } from './changes';
import { isValueInDoubt } from './doubts';
import { calculateXirr } from './flows';
import { findMissingHistory } from './missing-history';
import { dateOrNull, firstDay, type Period, type ValuationDate } from './period';
import { hasStaleNav, heldOn, latestNavDay, latestOf, positionOn, totalGainOf, type View } from './position';
import { publishedNavDayOn } from './quotes';

/** Average costs are quoted like NAVs, to four decimals. */
const QUOTED_STEP = 10_000n;

export type ValueSummary = Omit<Figures, 'xirrPct' | 'rangeGainInr' | 'twrPct'>;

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
  const priced = held.length > 0 ? held : fundHistories;
  const publishedOn = latestOf(priced.map(({ quotes }) => publishedNavDayOn(quotes, day)));
  const navDay = view === 'fund' ? latestNavDay(priced, day) : publishedOn;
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
    navDate: dateOrNull(navDay),
    navFromTrade: navDay !== publishedOn,
    navStale: hasStaleNav(held, day, judgedOn),
    valueInDoubt: fundHistories.some((fundHistory) => isValueInDoubt(fundHistory, day)),
  };
}

/** `growth` is what 1 grew to over the period. */
export function calculateFigures(
  fundHistories: readonly FundHistory[],
  view: View,
  date: ValuationDate,
  period: Period | null,
  growth: number | undefined,
): Figures {
  const hasReturn = period !== null && growth !== undefined && findMissingHistory(fundHistories, period).length === 0;
  return Object.assign(summarizeValue(fundHistories, view, date), {
    xirrPct: rateAsPercent(calculateXirr(fundHistories, date.day)),
    rangeGainInr: paiseOrNull(calculateRangeGain(fundHistories, period)),
    twrPct: hasReturn ? rateAsPercent(growth - 1) : null,
  });
}
