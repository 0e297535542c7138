/** The headline figures, for one fund or for funds together. */
import type { Figures, Range } from '@shared/contracts/portfolio';
import { divide, fromPaise, fromScaled, navOf, type Paise, percentOf, type Price } from '@shared/decimal';
import type { Account } from './accounts';
import { type Balance, movedOutOf, netInvestedOf } from './balance';
import { annualReturn } from './flows';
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

export type Standing = Omit<Figures, 'xirrPct' | 'rangeGainInr' | 'twrPct'>;

export const aboveZero = (amount: Paise): Paise => (amount > 0n ? amount : 0n);

export function rateAsPercent(rate: number | null): string | null {
  if (rate === null || !Number.isFinite(rate * 10_000)) return null;
  return fromScaled(BigInt(Math.sign(rate) * Math.round(Math.abs(rate) * 10_000)), 2);
}

export const quoted = (price: Price): Price => divide(price, QUOTED_STEP) * QUOTED_STEP;

export const costPerUnit = ({ cost, units }: Balance): Price | null => (units > 0n ? navOf(cost, units) : null);

/** The figures that need only the valuation date. */
export function standingOf(accounts: readonly Account[], view: View, { day, judgedOn }: ValuationDate): Standing {
  const position = positionOn(accounts, day);
  const { bought, movedIn, redeemed, switchedOut, dividends, reinvested, value, cost } = position;
  const invested = bought + (view === 'fund' ? movedIn : aboveZero(movedIn - movedOutOf(position)));
  const gain = totalGainOf(position);
  const held = heldOn(accounts, day);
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
    firstDate: dateOrNull(firstDay(accounts, day)),
    navDate: dateOrNull(latestNavDay(held.length > 0 ? held : accounts, day)),
    navStale: hasStaleNav(held, day, judgedOn),
    valueInDoubt: hasDoubtfulUnits(held, day),
  };
}

export function rangeGainOf(accounts: readonly Account[], range: Range, end: number): Paise {
  const period = periodOf(accounts, range, end);
  return period ? totalGainOn(accounts, end) - totalGainOn(accounts, period.opening) : 0n;
}

export function figuresOf(
  accounts: readonly Account[],
  view: View,
  date: ValuationDate,
  range: Range,
  growth: number | undefined,
): Figures {
  const standing = standingOf(accounts, view, date);
  return {
    ...standing,
    xirrPct: rateAsPercent(annualReturn(accounts, date.day)),
    rangeGainInr: fromPaise(rangeGainOf(accounts, range, date.day)),
    twrPct: growth === undefined || standing.firstDate === null ? null : rateAsPercent(growth - 1),
  };
}
