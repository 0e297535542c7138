import type { FxRate } from './contracts/fx';
import type { Instant } from './dates';
import { divide, fromPaise, fromPrice, toPaise, toPrice } from './decimal';

export const BASE_CURRENCY = 'USD';
export const HOME_CURRENCY = 'INR';
const ONE = toPrice('1');

export type Rates = ReadonlyMap<string, FxRate>;

interface Conversion {
  currentValueInr: string;
  rateInr: string;
  /** When the older of the rates in use was entered. */
  fetchedAt: Instant;
}

/** A foreign amount in rupees, rounded once. Null where a rate is missing. */
export function toRupees(foreignAmount: string, currency: string, rates: Rates): Conversion | null {
  const rupee = rates.get(HOME_CURRENCY);
  const foreign = currency === BASE_CURRENCY ? rupee && { ...rupee, perUsd: '1' } : rates.get(currency);
  if (!rupee || !foreign) return null;
  const convert = (value: bigint): bigint => divide(value * toPrice(rupee.perUsd), toPrice(foreign.perUsd));
  return {
    currentValueInr: fromPaise(convert(toPaise(foreignAmount))),
    rateInr: fromPrice(convert(ONE)),
    fetchedAt: foreign.fetchedAt < rupee.fetchedAt ? foreign.fetchedAt : rupee.fetchedAt,
  };
}
