import { amount, price, units } from '@shared/contracts/fields';
import {
  abs,
  amountOf,
  divide,
  fromPaise,
  fromPrice,
  fromUnits,
  navOf,
  toPaise,
  toPrice,
  toUnits,
} from '@shared/decimal';
import { unitsAllotted } from '@shared/ledger';

export const TRADE_PARTS = ['units', 'nav', 'amount'] as const;
export type TradePart = (typeof TRADE_PARTS)[number];

/** As typed, so any of them may be blank or unreadable. */
export type TypedTrade = Record<TradePart, unknown>;

/** A NAV is quoted to four decimals. */
const NAV_STEP = 10_000n;

/** Whatever cannot be read counts as 0. */
const figuresOf = (typed: TypedTrade): Record<TradePart, bigint> => ({
  units: toUnits(units.safeParse(typed.units).data ?? '0'),
  nav: toPrice(price.safeParse(typed.nav).data ?? '0'),
  amount: toPaise(amount.safeParse(typed.amount).data ?? '0'),
});

/** One figure from the other two, or blank until both can be read. */
export function deriveTradePart(part: TradePart, typed: TypedTrade): string {
  const known = figuresOf(typed);
  if (TRADE_PARTS.some((other) => other !== part && known[other] === 0n)) return '';
  if (part === 'amount') return fromPaise(amountOf(known.units, known.nav));
  if (part === 'units') return fromUnits(unitsAllotted(known.amount, known.nav));
  return fromPrice(divide(navOf(known.amount, known.units), NAV_STEP) * NAV_STEP);
}

/** Units × NAV, where the amount is further from it than duty or an exit load would explain. */
export function findAmountMismatch(typed: TypedTrade): string | null {
  const known = figuresOf(typed);
  const product = amountOf(known.units, known.nav);
  return product > 0n && known.amount > 0n && abs(product - known.amount) * 50n > product ? fromPaise(product) : null;
}
