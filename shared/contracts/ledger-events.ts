/** One event in a fund, as staff type it. The server stores it as one row, or as two that stay together. */
import { z } from 'zod';
import { EVENTS, LEDGER_EVENT_KINDS, type LedgerEventKind } from '../ledger';
import { amount, dateUpToToday, id, NOT_ABOVE_ZERO, oneOf, optional, price, REQUIRED, units } from './fields';
import { evenIfFieldsFail, type Problems, reporting } from './problems';

export const ledgerEventFields = z.object({
  event: oneOf(LEDGER_EVENT_KINDS),
  date: dateUpToToday,
  units: optional(units),
  nav: optional(price),
  amountInr: optional(amount),
  reversedOn: optional(dateUpToToday),
  boughtOn: optional(dateUpToToday).describe(
    "When units that come from outside, such as an opening balance's, were bought",
  ),
  withheldInr: optional(amount).describe('The STT and TDS that were taken before a sale or a dividend was paid'),
  otherHoldingId: optional(id).describe("The other fund of a switch or a transfer, where it is one of the client's"),
  otherDate: optional(dateUpToToday).describe('The same day, unless given'),
  otherUnits: optional(units).describe('In the other fund, or after a change of face value'),
  otherNav: optional(price),
  otherAmountInr: optional(amount),
});
export type LedgerEventFields = z.infer<typeof ledgerEventFields>;

export type NumberField = 'units' | 'nav' | 'amountInr' | 'otherUnits' | 'otherNav' | 'otherAmountInr';

/** The event in the other fund, for those that can have one. */
export const OTHER_LEG: Partial<Record<LedgerEventKind, LedgerEventKind>> = {
  switch_out: 'switch_in',
  switch_in: 'switch_out',
  merger_out: 'merger_in',
  merger_in: 'merger_out',
  gift_out: 'gift_in',
  gift_in: 'gift_out',
  transfer_out: 'transfer_in',
  transfer_in: 'transfer_out',
};

/** The figures that an event takes. `cost` may be zero; one that is `needed` may not. */
export type FieldNeeds = Partial<Record<NumberField, 'needed' | 'optional' | 'cost'>>;

const TRADE: FieldNeeds = { units: 'needed', nav: 'needed', amountInr: 'needed' };
const OTHER_TRADE: FieldNeeds = { otherUnits: 'needed', otherNav: 'needed', otherAmountInr: 'needed' };
const MOVE: FieldNeeds = { units: 'needed', nav: 'optional' };
const OTHER_MOVE: FieldNeeds = { otherUnits: 'needed', otherNav: 'optional' };

type Shape = Pick<LedgerEventFields, 'event' | 'otherHoldingId'>;

export const hasOtherFund = ({ event, otherHoldingId }: Shape): boolean => Boolean(otherHoldingId && OTHER_LEG[event]);

/** Units that arrive at cost from outside the client's funds bring no lots, so staff say when they were bought. */
export function takesPurchaseDate(ledgerEvent: Shape): boolean {
  const { kind, origin } = EVENTS[ledgerEvent.event].row;
  return kind === 'buy' && origin === 'transfer' && !hasOtherFund(ledgerEvent);
}

export const takesWithheldTax = (event: LedgerEventKind): boolean =>
  event === 'redemption' || event === 'residual' || event === 'switch_out' || event === 'dividend_payout';

export function listFieldNeeds(ledgerEvent: Shape): FieldNeeds {
  const { kind, origin, cause } = EVENTS[ledgerEvent.event].row;
  if (kind === 'dividend') return { amountInr: 'needed' };
  if (cause === 'bonus' || cause === 'segregation') return { units: 'needed' };
  if (origin !== 'transfer') return hasOtherFund(ledgerEvent) ? { ...TRADE, ...OTHER_TRADE } : TRADE;
  if (cause === 'face_value' || hasOtherFund(ledgerEvent)) return { ...MOVE, ...OTHER_MOVE };
  return kind === 'buy' ? { ...MOVE, amountInr: 'cost' } : MOVE;
}

export function ledgerEventProblems(ledgerEvent: LedgerEventFields): Problems {
  const problems: Problems = {};
  if (!LEDGER_EVENT_KINDS.includes(ledgerEvent.event)) return problems;
  for (const [field, need] of Object.entries(listFieldNeeds(ledgerEvent))) {
    const value = ledgerEvent[field as NumberField];
    if (value == null && need !== 'optional') problems[field] = REQUIRED;
    else if (need === 'needed' && typeof value === 'string' && Number(value) === 0) problems[field] = NOT_ABOVE_ZERO;
  }
  if (ledgerEvent.reversedOn && ledgerEvent.reversedOn < ledgerEvent.date)
    problems.reversedOn = 'This cannot be before the transaction.';
  if (takesPurchaseDate(ledgerEvent) && ledgerEvent.boughtOn && ledgerEvent.boughtOn > ledgerEvent.date)
    problems.boughtOn = 'This cannot be after the units arrived.';
  if (ledgerEvent.otherDate && hasOtherFund(ledgerEvent)) {
    const leaves = EVENTS[ledgerEvent.event].row.kind === 'sell';
    if (leaves ? ledgerEvent.otherDate < ledgerEvent.date : ledgerEvent.otherDate > ledgerEvent.date)
      problems.otherDate = 'Units cannot arrive in one fund before they leave the other.';
  }
  return problems;
}

export const checkedLedgerEvent = ledgerEventFields.superRefine(reporting(ledgerEventProblems), evenIfFieldsFail);
