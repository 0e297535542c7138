/**
 * Sorts the lots of one sale into short and long term.
 *
 *   sale value = received + STT + TDS, shared among the lots by units
 *   tax cost   = cost, or for a long-term equity lot bought up to 31 January 2018 and sold from 1 April 2018:
 *                max(cost, min(the units that it then was × that day's NAV, sale value))
 *   gain       = sale value − tax cost
 *
 * A lot whose term or tax cost cannot be known has a reason and no term, and its gain is over its cost. The lots' sale
 * values add up to the sale's, and their costs to its FIFO cost.
 */
import { amountOf, type Paise, sum, type Units } from '@shared/decimal';
import type { TaxClass, Term, UnclassifiedReason } from '@shared/tax';
import { isDated, type Lot, shareByUnits } from './lots';
import { priceOn, publishedNavDayOn, restatePrice } from './quotes';
import type { FundHistory } from './replay';
import type { Fund } from './rows';
import { findLongTerm, GRANDFATHERING } from './tax-law';

export interface Unclassified {
  reason: UnclassifiedReason;
  /** The fund that lacks something. After a merger or a gift, that may not be the one that was sold. */
  fund: Fund;
  /** The row that lacks a purchase date. */
  rowId?: string;
}

export interface TaxLot {
  /** Null where it is not known. */
  boughtDay: number | null;
  units: Units;
  saleValue: Paise;
  cost: Paise;
  /** Set where the rule of 31 January 2018 applies and that day's NAV is stored. */
  value2018: Paise | null;
  taxCost: Paise;
  gain: Paise;
  taxClass: TaxClass | null;
  term: Term | null;
  unclassified: Unclassified | null;
}

export interface LotSale {
  day: number;
  units: Units;
  value: Paise;
  lots: readonly Lot[];
}

export interface TermTotals {
  shortTerm: Paise;
  longTerm: Paise;
  unclassified: Paise;
}

/** What a lot was worth on 31 January 2018, in the fund where it then was. */
function valueIn2018(lot: Lot, { quotes }: FundHistory): Paise | null {
  const { day } = GRANDFATHERING;
  if (publishedNavDayOn(quotes, day) !== day) return null;
  // An opening balance of a later day counts its units at that later day's face value.
  return amountOf(lot.in2018?.units ?? lot.units, restatePrice(priceOn(quotes, day)!, quotes, day, lot.row.day));
}

function atCost(units: Units, saleValue: Paise, cost: Paise, { taxClass = null }: Fund): Omit<TaxLot, 'boughtDay'> {
  const gain = saleValue - cost;
  return { units, saleValue, cost, value2018: null, taxCost: cost, gain, taxClass, term: null, unclassified: null };
}

function classifyLot(
  lot: Lot,
  saleValue: Paise,
  soldDay: number,
  seller: FundHistory,
  all: readonly FundHistory[],
): TaxLot {
  const { fund } = seller;
  const historyOf = (id: string | undefined): FundHistory => all.find((other) => other.fund.id === id) ?? seller;
  const plain: TaxLot = { boughtDay: isDated(lot) ? lot.day : null, ...atCost(lot.units, saleValue, lot.cost, fund) };
  const lacking = (unclassified: Unclassified): TaxLot => ({ ...plain, unclassified });

  if (lot.row.cause === 'segregation') return lacking({ reason: 'segregated', fund });
  if (!fund.taxClass) return lacking({ reason: fund.schemeCode ? 'no_tax_class' : 'no_scheme', fund });
  if (!isDated(lot)) {
    const enteredIn = all.find((other) => other.fund.rows.some(({ id }) => id === lot.row.id)) ?? seller;
    return lacking({ reason: 'no_purchase_date', fund: enteredIn.fund, rowId: lot.row.id });
  }
  if (soldDay < (findLongTerm(fund.taxClass, lot.day, soldDay)?.from ?? Infinity)) return { ...plain, term: 'short' };
  const isGrandfathered =
    fund.taxClass === 'equity' && lot.day <= GRANDFATHERING.day && soldDay >= GRANDFATHERING.soldFrom;
  if (!isGrandfathered) return { ...plain, term: 'long' };

  const heldIn = historyOf(lot.in2018?.fundId);
  const value2018 = valueIn2018(lot, heldIn);
  // No NAV can change the tax cost of a lot that sold for no more than it cost.
  if (saleValue <= lot.cost) return { ...plain, term: 'long', value2018 };
  if (value2018 === null) return lacking({ reason: 'no_2018_nav', fund: heldIn.fund });
  const capped = value2018 < saleValue ? value2018 : saleValue;
  const taxCost = capped > lot.cost ? capped : lot.cost;
  return { ...plain, term: 'long', value2018, taxCost, gain: saleValue - taxCost };
}

/** `all` must have every fund that the seller's units came through. */
export function classifySale(sale: LotSale, seller: FundHistory, all: readonly FundHistory[]): TaxLot[] {
  const { fund } = seller;
  const oversold = sale.units - sum(sale.lots.map(({ units }) => units));
  const values = shareByUnits(sale.value, [...sale.lots, { units: oversold }]);
  const lots = sale.lots.map((lot, index) => classifyLot(lot, values[index]!, sale.day, seller, all));
  if (oversold === 0n) return lots;
  const unclassified: Unclassified = { reason: 'oversold', fund };
  return [...lots, { ...atCost(oversold, values.at(-1)!, 0n, fund), boughtDay: null, unclassified }];
}

/** No file says which sale it is for, so it has no term. */
export const classifyResidual = (value: Paise, fund: Fund): TaxLot => ({
  ...atCost(0n, value, 0n, fund),
  boughtDay: null,
  unclassified: { reason: 'residual', fund },
});

export function totalByTerm(lots: readonly TaxLot[]): TermTotals {
  const gainOf = (term: Term | null): Paise => sum(lots.filter((lot) => lot.term === term).map((lot) => lot.gain));
  return { shortTerm: gainOf('short'), longTerm: gainOf('long'), unclassified: gainOf(null) };
}
