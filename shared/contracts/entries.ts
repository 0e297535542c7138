/** An entry is one event as staff type it. The server stores it as one row, or as two that stay together. */
import { z } from 'zod';
import { EVENTS, LEDGER_EVENTS, type LedgerEvent } from '../ledger';
import { amount, dateUpToToday, id, NOT_ABOVE_ZERO, oneOf, optional, price, REQUIRED, units } from './fields';
import { evenIfFieldsFail, type Problems, reporting } from './problems';

export const entryFields = z.object({
  event: oneOf(LEDGER_EVENTS),
  date: dateUpToToday,
  units: optional(units),
  nav: optional(price),
  amountInr: optional(amount),
  reversedOn: optional(dateUpToToday),
  otherHoldingId: optional(id).describe("The other fund of a switch or a transfer, where it is one of the client's"),
  otherDate: optional(dateUpToToday).describe('The same day, unless given'),
  otherUnits: optional(units).describe('In the other fund, or after a change of face value'),
  otherNav: optional(price),
  otherAmountInr: optional(amount),
});
export type EntryFields = z.infer<typeof entryFields>;

export type Figure = 'units' | 'nav' | 'amountInr' | 'otherUnits' | 'otherNav' | 'otherAmountInr';

/** The event in the other fund, for those that can have one. */
export const OTHER_SIDE: Partial<Record<LedgerEvent, LedgerEvent>> = {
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
export type FigureNeeds = Partial<Record<Figure, 'needed' | 'optional' | 'cost'>>;

const TRADE: FigureNeeds = { units: 'needed', nav: 'needed', amountInr: 'needed' };
const OTHER_TRADE: FigureNeeds = { otherUnits: 'needed', otherNav: 'needed', otherAmountInr: 'needed' };
const MOVE: FigureNeeds = { units: 'needed', nav: 'optional' };
const OTHER_MOVE: FigureNeeds = { otherUnits: 'needed', otherNav: 'optional' };

type Shape = Pick<EntryFields, 'event' | 'otherHoldingId'>;

export const hasOtherFund = ({ event, otherHoldingId }: Shape): boolean => Boolean(otherHoldingId && OTHER_SIDE[event]);

export function figureNeeds(entry: Shape): FigureNeeds {
  const { kind, origin, cause } = EVENTS[entry.event].row;
  if (kind === 'dividend') return { amountInr: 'needed' };
  if (cause === 'bonus' || cause === 'segregation') return { units: 'needed' };
  if (origin !== 'transfer') return hasOtherFund(entry) ? { ...TRADE, ...OTHER_TRADE } : TRADE;
  if (cause === 'face_value' || hasOtherFund(entry)) return { ...MOVE, ...OTHER_MOVE };
  return kind === 'buy' ? { ...MOVE, amountInr: 'cost' } : MOVE;
}

export function entryProblems(entry: EntryFields): Problems {
  const problems: Problems = {};
  if (!LEDGER_EVENTS.includes(entry.event)) return problems;
  for (const [figure, need] of Object.entries(figureNeeds(entry))) {
    const value = entry[figure as Figure];
    if (value == null && need !== 'optional') problems[figure] = REQUIRED;
    else if (need === 'needed' && typeof value === 'string' && Number(value) === 0) problems[figure] = NOT_ABOVE_ZERO;
  }
  if (entry.reversedOn && entry.reversedOn < entry.date) problems.reversedOn = 'This cannot be before the transaction.';
  if (entry.otherDate && hasOtherFund(entry)) {
    const leaves = EVENTS[entry.event].row.kind === 'sell';
    if (leaves ? entry.otherDate < entry.date : entry.otherDate > entry.date)
      problems.otherDate = 'Units cannot arrive in one fund before they leave the other.';
  }
  return problems;
}

export const checkedEntry = entryFields.superRefine(reporting(entryProblems), evenIfFieldsFail);
