/** Converts between an event, as staff type it, and the one or two rows that store it. */
import {
  type LedgerEventFields,
  type NumberField,
  listFieldNeeds,
  hasOtherFund,
  OTHER_LEG,
  takesPurchaseDate,
  takesWithheldTax,
} from '@shared/contracts/ledger-events';
import type { LedgerEvent } from '@shared/contracts/ledger';
import { amountOf, fromPaise, tidyPrice, tidyUnits, toPrice, toUnits } from '@shared/decimal';
import { eventKindOf, EVENTS } from '@shared/ledger';
import type { StoredTransaction } from './queries';
import type { NewTransaction } from './tables';

/** The row that the event is named after, then its other leg. */
export type Legs<Row> = [main: Row, other?: Row];

export function toLegs(holdingId: string, ledgerEvent: LedgerEventFields): Legs<NewTransaction> {
  const needs = listFieldNeeds(ledgerEvent);
  const valueOf = (name: NumberField): string => (needs[name] && ledgerEvent[name]) || '0';
  // Where the cost travels with the units, the amount only notes their value on the day.
  const figures = (
    units: NumberField,
    nav: NumberField,
    amount: NumberField,
  ): Pick<NewTransaction, 'units' | 'nav' | 'amountInr'> => ({
    units: valueOf(units),
    nav: valueOf(nav),
    amountInr: needs[amount] ? valueOf(amount) : fromPaise(amountOf(toUnits(valueOf(units)), toPrice(valueOf(nav)))),
  });

  const { event, date, reversedOn = null } = ledgerEvent;
  const boughtOn = (takesPurchaseDate(ledgerEvent) && ledgerEvent.boughtOn) || null;
  const common = { holdingId, date, reversedOn, boughtOn, ...EVENTS[event].row };
  const withheldInr = takesWithheldTax(event) ? (ledgerEvent.withheldInr ?? '0') : undefined;
  const main = { ...common, withheldInr, ...figures('units', 'nav', 'amountInr') };
  const other = { ...common, ...figures('otherUnits', 'otherNav', 'otherAmountInr') };
  if (event === 'dividend_reinvest') return [main, { ...main, kind: 'dividend', units: '0', nav: '0' }];
  if (event === 'face_value') return [main, { ...other, kind: 'buy' }];
  if (!hasOtherFund(ledgerEvent)) return [main];
  return [
    main,
    {
      ...other,
      ...EVENTS[OTHER_LEG[event]!].row,
      holdingId: ledgerEvent.otherHoldingId!,
      date: ledgerEvent.otherDate ?? date,
    },
  ];
}

export function toLedgerEvent([main, other]: Legs<StoredTransaction>): LedgerEvent {
  const inSameFund = other?.holdingId === main.holdingId;
  const shown = main.origin === 'reinvest' ? undefined : other;
  return {
    ...main,
    event: inSameFund && main.origin === 'transfer' ? 'face_value' : eventKindOf(main),
    units: tidyUnits(main.units),
    nav: tidyPrice(main.nav),
    otherHoldingId: other && !inSameFund ? other.holdingId : null,
    otherDate: other && !inSameFund ? other.date : null,
    otherUnits: shown ? tidyUnits(shown.units) : null,
    otherNav: shown ? tidyPrice(shown.nav) : null,
    otherAmountInr: shown?.amountInr ?? null,
  };
}
