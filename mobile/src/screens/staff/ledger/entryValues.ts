import { type checkedEntry, type Figure, figureNeeds, OTHER_SIDE } from '@shared/contracts/entries';
import type { Entry } from '@shared/contracts/ledger';
import type { DueInstalment } from '@shared/contracts/sips';
import { today } from '@shared/dates';
import { groupDigits } from '@shared/format';
import type { z } from 'zod';
import type { Form } from '../../../components/forms';

type EntryValues = z.input<typeof checkedEntry>;
export type EntryForm = Form<EntryValues, z.output<typeof checkedEntry>>;

const FIGURES: Figure[] = ['units', 'nav', 'amountInr', 'otherUnits', 'otherNav', 'otherAmountInr'];

export const blankEntry = (): EntryValues => ({
  ...Object.fromEntries(FIGURES.map((figure) => [figure, ''])),
  event: 'purchase',
  date: today(),
  reversedOn: '',
  otherHoldingId: '',
  otherDate: '',
});

export const dueEntry = ({ date, amountInr, allotment }: DueInstalment): EntryValues => ({
  ...blankEntry(),
  event: 'sip',
  date,
  amountInr,
  ...allotment,
});

export function storedEntry(entry: Entry): EntryValues {
  const needs = figureNeeds(entry);
  const shown = FIGURES.filter((figure) => needs[figure] === 'cost' || (needs[figure] && Number(entry[figure]) > 0));
  return {
    ...blankEntry(),
    ...Object.fromEntries(shown.map((figure) => [figure, groupDigits(entry[figure] ?? '')])),
    event: entry.event,
    date: entry.date,
    reversedOn: entry.reversedOn ?? '',
    otherHoldingId: entry.otherHoldingId ?? '',
    otherDate: entry.otherDate === entry.date ? '' : (entry.otherDate ?? ''),
  };
}

/** Empties the fields that are no longer on screen, where a slip could not be corrected. */
export function dropUnused(form: EntryForm): void {
  const { event } = form.getValues();
  if (!OTHER_SIDE[event]) form.setValue('otherHoldingId', '', { shouldDirty: true });
  const otherHoldingId = form.getValues('otherHoldingId');
  if (!otherHoldingId) form.setValue('otherDate', '', { shouldDirty: true });
  const needs = figureNeeds({ event, otherHoldingId });
  for (const figure of FIGURES) if (!needs[figure]) form.setValue(figure, '', { shouldDirty: true });
  form.clearErrors();
}
