import { WHOLE_DIGITS } from '@shared/contracts/fields';
import {
  abs,
  AMOUNT_PLACES,
  amountOf,
  fromPaise,
  navOf,
  type Paise,
  type Price,
  PRICE_PLACES,
  UNIT_PLACES,
  type Units,
} from '@shared/decimal';
import { formatRupees } from '@shared/format';
import type { TransactionClass } from '@shared/ledger';
import { readNumber, UnreadableCell } from '../../../platform/tabular';
import type { StatementRow } from './layout';

export interface RowFigures {
  units: Units;
  nav: Price;
  amount: Paise | null;
}

const MAX_AMOUNT = 10n ** BigInt(WHOLE_DIGITS.amount + AMOUNT_PLACES);
export const MAX_NAV = 10n ** BigInt(WHOLE_DIGITS.price + PRICE_PLACES);

export const readUnits = (cell?: string): Units | null => readNumber(cell, UNIT_PLACES, WHOLE_DIGITS.units);
export const readNav = (cell?: string): Price | null => readNumber(cell, PRICE_PLACES, WHOLE_DIGITS.price);
export const readAmount = (cell?: string): Paise | null => readNumber(cell, AMOUNT_PLACES, WHOLE_DIGITS.amount);

/** Fills in the NAV or the amount from the other two figures, and compares the three where all are given. */
export function completePrices(
  trade: TransactionClass,
  { units, nav, amount }: RowFigures,
  cells: StatementRow['cells'],
): { nav: Price; amount: Paise; warning: string | null } {
  if (trade.cause === 'bonus' || trade.cause === 'segregation') return { nav, amount: 0n, warning: null };
  const product = amountOf(units, nav);
  const figures = { nav: nav || navOf(amount ?? 0n, units), amount: amount ?? product };
  if (figures.amount >= MAX_AMOUNT || figures.nav >= MAX_NAV)
    throw new UnreadableCell('has figures that are too large.');
  if (trade.origin === 'transfer') return { ...figures, nav, warning: null };
  if (figures.amount === 0n && (amount === null || product > 0n || trade.kind === 'buy')) {
    throw new UnreadableCell('has units and no amount.');
  }

  const worked = (): string => `Units × NAV is ${formatRupees(fromPaise(product))}`;
  if (amount === null)
    return { ...figures, warning: cells.amount === undefined ? null : `No amount is given. ${worked()}.` };
  // Duty, loads and tax explain a gap, and so does rounding on a few rupees.
  if (nav === 0n || abs(product - amount) <= amount / 5n + 10_00n) return { ...figures, warning: null };
  if (
    [cells.units, cells.nav, cells.amount].some((cell) => /^[^.]*,[^.]*$/.test(cell ?? '')) &&
    product > amount * 100n
  ) {
    throw new UnreadableCell(`does not add up. ${worked()}. If a comma stands for the decimal point, correct the row.`);
  }
  return { ...figures, warning: `${worked()}, far from the amount. The amount is what is stored.` };
}
