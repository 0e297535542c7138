import {
  type checkedLedgerEvent,
  type NumberField,
  listFieldNeeds,
  OTHER_LEG,
  takesPurchaseDate,
  takesWithheldTax,
} from '@shared/contracts/ledger-events';
import type { LedgerEvent } from '@shared/contracts/ledger';
import type { DueInstalment } from '@shared/contracts/sips';
import { today } from '@shared/dates';
import { groupDigits } from '@shared/format';
import type { z } from 'zod';
import type { Form } from '../../../components/forms';
import { deriveTradePart } from '../../../components/ledger/trade';

type LedgerEventValues = z.input<typeof checkedLedgerEvent>;
export type LedgerEventForm = Form<LedgerEventValues, z.output<typeof checkedLedgerEvent>>;

const NUMBER_FIELDS: NumberField[] = ['units', 'nav', 'amountInr', 'otherUnits', 'otherNav', 'otherAmountInr'];

export const LEG_FIELDS = {
  own: { units: 'units', nav: 'nav', amount: 'amountInr' },
  other: { units: 'otherUnits', nav: 'otherNav', amount: 'otherAmountInr' },
} as const;

export const blankEventValues = (): LedgerEventValues => ({
  ...Object.fromEntries(NUMBER_FIELDS.map((field) => [field, ''])),
  event: 'purchase',
  date: today(),
  reversedOn: '',
  boughtOn: '',
  withheldInr: '',
  otherHoldingId: '',
  otherDate: '',
});

export const instalmentToEventValues = ({ date, amountInr, allotment }: DueInstalment): LedgerEventValues => ({
  ...blankEventValues(),
  event: 'sip',
  date,
  amountInr,
  ...allotment,
});

export function toEventValues(ledgerEvent: LedgerEvent): LedgerEventValues {
  const needs = listFieldNeeds(ledgerEvent);
  const shown = NUMBER_FIELDS.filter(
    (field) => needs[field] === 'cost' || (needs[field] && Number(ledgerEvent[field]) > 0),
  );
  return {
    ...blankEventValues(),
    ...Object.fromEntries(shown.map((field) => [field, groupDigits(ledgerEvent[field] ?? '')])),
    event: ledgerEvent.event,
    date: ledgerEvent.date,
    reversedOn: ledgerEvent.reversedOn ?? '',
    boughtOn: ledgerEvent.boughtOn ?? '',
    withheldInr: ledgerEvent.withheldInr ? groupDigits(ledgerEvent.withheldInr) : '',
    otherHoldingId: ledgerEvent.otherHoldingId ?? '',
    otherDate: ledgerEvent.otherDate === ledgerEvent.date ? '' : (ledgerEvent.otherDate ?? ''),
  };
}

/** Gives a switch's way in the amount that left, and the units that it buys there. */
export function followSwitchAmount(form: LedgerEventForm, leg: keyof typeof LEG_FIELDS, amount: string): void {
  const names = LEG_FIELDS[leg];
  const nav = form.getValues(names.nav);
  form.setValue(names.amount, groupDigits(amount), { shouldDirty: true });
  if (nav)
    form.setValue(names.units, groupDigits(deriveTradePart('units', { units: '', nav, amount })), {
      shouldDirty: true,
    });
  form.clearErrors([names.amount, names.units]);
}

/** Empties the fields that are no longer on screen, where a validation error could not be fixed. */
export function clearUnusedFields(form: LedgerEventForm): void {
  const { event } = form.getValues();
  if (!OTHER_LEG[event]) form.setValue('otherHoldingId', '', { shouldDirty: true });
  if (!takesWithheldTax(event)) form.setValue('withheldInr', '', { shouldDirty: true });
  const otherHoldingId = form.getValues('otherHoldingId');
  if (!takesPurchaseDate({ event, otherHoldingId })) form.setValue('boughtOn', '', { shouldDirty: true });
  if (!otherHoldingId) form.setValue('otherDate', '', { shouldDirty: true });
  const needs = listFieldNeeds({ event, otherHoldingId });
  for (const field of NUMBER_FIELDS) if (!needs[field]) form.setValue(field, '', { shouldDirty: true });
  form.clearErrors();
}
