/**
 * What a sale would realize, at the latest NAV on or before its day. It knows no exit load and no STT.
 *
 *   units sold = amount ÷ NAV, to the three decimals that registrars allot
 */
import { amountOf, fromPaise, fromUnits, type Paise, type Price, type Units } from '@shared/decimal';
import { formatRupees, formatUnits } from '@shared/format';
import { unitsAllotted } from '@shared/ledger';
import { lotsHeldOn } from './booking';
import { countFreeUnits, type FreeUnits } from './lock-in';
import { takeOldestLots } from './lots';
import { priceOn } from './quotes';
import type { FundHistory } from './replay';
import { classifySale, type TaxLot, type TermTotals, totalByTerm } from './tax-lots';

export type SaleSize = { amount: Paise } | { units: Units } | 'all';

export interface SaleRequest {
  day: number;
  size: SaleSize;
  /** Units that earlier steps of a plan sell first. */
  soldFirst?: Units;
}

export interface SaleEstimate extends TermTotals {
  refusal: null;
  units: Units;
  amount: Paise;
  nav: Price;
  lots: TaxLot[];
}

/** A sale that cannot be made, with a sentence that says what is free. */
export interface SaleRefusal {
  refusal: 'no_nav' | 'not_held' | 'locked';
  message: string;
}

type Limits = Pick<FreeUnits, 'held' | 'free'>;

function unitsToSell(size: SaleSize, nav: Price, { held, free }: Limits): Units {
  if (size === 'all') return held;
  if ('units' in size) return size.units;
  const units = unitsAllotted(size.amount, nav);
  const freeValue = amountOf(free, nav);
  // Rounding must neither refuse an amount that is free nor pass one that is not.
  if (size.amount > freeValue) return units > free ? units : free + 1n;
  return size.amount === freeValue || units > free ? free : units;
}

function refuseSale({ held, free }: Limits, nav: Price): SaleRefusal {
  const what = `${formatUnits(fromUnits(free))} units, worth ${formatRupees(fromPaise(amountOf(free, nav)))},`;
  if (held === 0n) return { refusal: 'not_held', message: 'No units are held.' };
  if (held === free)
    return { refusal: 'not_held', message: `Only ${what} are free to sell. That is all that is held.` };
  const message =
    free === 0n
      ? 'No units are free to sell. All are locked in.'
      : `Only ${what} are free to sell. The rest are locked in.`;
  return { refusal: 'locked', message };
}

/** `all` is the client's funds, or at least those linked to this one. */
export function estimateSale(
  fundHistory: FundHistory,
  all: readonly FundHistory[],
  { day, size, soldFirst = 0n }: SaleRequest,
): SaleEstimate | SaleRefusal {
  const nav = priceOn(fundHistory.quotes, day);
  const { held, free } = countFreeUnits(fundHistory, day);
  const left = (units: Units): Units => (units > soldFirst ? units - soldFirst : 0n);
  const limits = { held: left(held), free: left(free) };
  if (limits.held === 0n) return refuseSale(limits, 0n);
  if (!nav) return { refusal: 'no_nav', message: 'This fund has no NAV yet.' };
  const units = unitsToSell(size, nav, limits);
  if (units > limits.free) return refuseSale(limits, nav);

  const heldLots = lotsHeldOn(fundHistory, day);
  takeOldestLots(heldLots, soldFirst);
  const amount = size !== 'all' && 'amount' in size && units > 0n ? size.amount : amountOf(units, nav);
  const lots = classifySale({ day, units, value: amount, lots: takeOldestLots(heldLots, units) }, fundHistory, all);
  return { refusal: null, units, amount, nav, lots, ...totalByTerm(lots) };
}
