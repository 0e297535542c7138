/** Exact decimals, held as whole numbers of their smallest step. They travel and are stored as strings. */

export const AMOUNT_PLACES = 2;
export const UNIT_PLACES = 4;
export const PRICE_PLACES = 8;

/** Hundredths of a rupee. */
export type Paise = bigint;
/** Ten-thousandths of a fund unit. */
export type Units = bigint;
/** A NAV or an FX rate, in steps of 10⁻⁸. */
export type Price = bigint;

const DECIMAL = /^(-?)(?=\.?\d)(\d*)(?:\.(\d*))?$/;
const PAISE_PER_UNIT_PRICE = 10n ** BigInt(UNIT_PLACES + PRICE_PLACES - AMOUNT_PLACES);

export const abs = (value: bigint): bigint => (value < 0n ? -value : value);

export const sum = (values: readonly bigint[]): bigint => values.reduce((total, value) => total + value, 0n);

/** Divides, rounding half away from zero. */
export function divide(dividend: bigint, divisor: bigint): bigint {
  const magnitude = (2n * abs(dividend) + abs(divisor)) / (2n * abs(divisor));
  return dividend < 0n === divisor < 0n ? magnitude : -magnitude;
}

/** Reads a plain decimal as a count of 10^-places, rounding any further digits half away from zero. */
export function toScaled(text: string, places: number): bigint {
  const match = DECIMAL.exec(text);
  if (!match) throw new RangeError('Not a decimal number');
  const [, sign, whole = '', fraction = ''] = match;
  const kept = BigInt(whole + fraction.slice(0, places).padEnd(places, '0'));
  const magnitude = fraction.charAt(places) >= '5' ? kept + 1n : kept;
  return sign ? -magnitude : magnitude;
}

/** Writes a count of 10^-places, dropping trailing zeros down to `minPlaces`. */
export function fromScaled(value: bigint, places: number, minPlaces: number = places): string {
  const digits = String(abs(value)).padStart(places + 1, '0');
  const point = digits.length - places;
  let end = digits.length;
  while (end > point + minPlaces && digits[end - 1] === '0') end--;
  return `${value < 0n ? '-' : ''}${digits.slice(0, point)}${end > point ? '.' : ''}${digits.slice(point, end)}`;
}

export const toPaise = (text: string): Paise => toScaled(text, AMOUNT_PLACES);
export const toUnits = (text: string): Units => toScaled(text, UNIT_PLACES);
export const toPrice = (text: string): Price => toScaled(text, PRICE_PLACES);

export const fromPaise = (paise: Paise): string => fromScaled(paise, AMOUNT_PLACES);
export const fromUnits = (units: Units): string => fromScaled(units, UNIT_PLACES, 3);
export const fromPrice = (price: Price): string => fromScaled(price, PRICE_PLACES, 2);

/** A stored figure without the zeros that its column pads it with. */
export const tidyUnits = (text: string): string => fromUnits(toUnits(text));
export const tidyPrice = (text: string): string => fromPrice(toPrice(text));

/** Adds amounts exactly. One that is missing counts as nothing. */
export const totalOf = (amounts: readonly (string | null)[]): string =>
  fromPaise(sum(amounts.map((amount) => toPaise(amount ?? '0'))));

export const amountOf = (units: Units, nav: Price): Paise => divide(units * nav, PAISE_PER_UNIT_PRICE);
export const unitsOf = (amount: Paise, nav: Price): Units => divide(amount * PAISE_PER_UNIT_PRICE, nav);
export const navOf = (amount: Paise, units: Units): Price => divide(amount * PAISE_PER_UNIT_PRICE, units);

/** `part` as a percentage of `whole` with two decimals, or null where there is no whole. */
export function percentOf(part: bigint, whole: bigint): string | null {
  return whole === 0n ? null : fromScaled(divide(part * 10_000n, whole), 2);
}
