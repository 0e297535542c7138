import { listFieldNeeds, OTHER_LEG, takesPurchaseDate, takesWithheldTax } from '@shared/contracts/ledger-events';
import type { Holding } from '@shared/contracts/holdings';
import { today } from '@shared/dates';
import { EVENTS } from '@shared/ledger';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useHolderChoice } from '../../../api/holders';
import { useHoldings } from '../../../api/holdings';
import { DateField, PickerField, TextField } from '../../../components/forms';
import { Divider, Text } from '../../../components/ui';
import { fundOptions } from '../holdings/fundOptions';
import { clearUnusedFields, type LedgerEventForm } from './eventValues';
import { EVENT_EFFECTS, EVENT_OPTIONS } from './eventWording';
import { LegFields } from './LegFields';

const NO_OTHER_FUND = { value: '', label: 'None of the client’s funds', detail: 'Only this side is recorded' };

export function LedgerEventFields({
  form,
  fund,
  isNew,
}: {
  form: LedgerEventForm;
  fund: Holding;
  isNew: boolean;
}): ReactElement {
  const holdings = useHoldings({ query: { clientId: fund.clientId } }).data?.items ?? [];
  const { nameOf } = useHolderChoice(fund.clientId);
  const [event, date, otherHoldingId, otherDate] = useWatch({
    control: form.control,
    name: ['event', 'date', 'otherHoldingId', 'otherDate'],
  });
  const needs = listFieldNeeds({ event, otherHoldingId });
  const otherFund = holdings.find(({ id }) => id === otherHoldingId);
  const leaves = EVENTS[event].row.kind === 'sell';
  const isLinkedSwitch = EVENTS[event].row.origin === 'switch' && otherFund !== undefined;
  const isGift = EVENTS[event].row.cause === 'gift';
  const others = holdings.filter(
    ({ id, holderId }) => id !== fund.id && (isGift || holderId === fund.holderId || id === otherHoldingId),
  );
  const own = { form, needs, fund, date };

  function onOtherFund(): void {
    clearUnusedFields(form);
    const { amountInr, otherAmountInr } = form.getValues();
    if (EVENTS[event].row.origin === 'switch' && !otherAmountInr)
      form.setValue('otherAmountInr', amountInr, { shouldDirty: true });
  }

  return (
    <>
      <Text variant="subheading">{fund.name}</Text>
      <PickerField
        form={form}
        name="event"
        label="What happened"
        hint={EVENT_EFFECTS[event]}
        options={EVENT_OPTIONS}
        onPick={() => clearUnusedFields(form)}
      />
      <DateField form={form} name="date" label="Date" max={today()} />
      <LegFields
        {...own}
        leg="own"
        offersUnits={isNew && leaves}
        feedsOtherLeg={isLinkedSwitch && leaves}
        labelEnding={event === 'face_value' ? 'before' : undefined}
      />
      {takesWithheldTax(event) && (
        <TextField
          form={form}
          name="withheldInr"
          kind="amount"
          label="STT and TDS (optional)"
          hint="What was taken before it was paid. Capital gains add it back."
        />
      )}
      {takesPurchaseDate({ event, otherHoldingId }) && (
        <DateField
          form={form}
          name="boughtOn"
          label="Bought on (optional)"
          hint="When these units were bought. A sale counts how long they were held from it."
          max={date || today()}
          clearable
        />
      )}
      {event === 'face_value' && <LegFields {...own} leg="other" labelEnding="after" />}
      {OTHER_LEG[event] && (
        <>
          <Divider />
          <PickerField
            form={form}
            name="otherHoldingId"
            label={leaves ? 'Into' : 'From'}
            hint="The two sides are saved, changed and deleted together."
            options={[...fundOptions(others, nameOf), NO_OTHER_FUND]}
            onPick={onOtherFund}
          />
        </>
      )}
      {otherFund && (
        <>
          <LegFields
            {...own}
            leg="other"
            fund={otherFund}
            date={otherDate || date}
            labelEnding="in that fund"
            offersUnits={isNew && !leaves}
            feedsOtherLeg={isLinkedSwitch && !leaves}
          />
          <DateField
            form={form}
            name="otherDate"
            label="Date in that fund"
            hint="Only if it is a different day."
            max={today()}
            clearable
          />
        </>
      )}
      {!isNew && (
        <>
          <Divider />
          <DateField
            form={form}
            name="reversedOn"
            label="Reversed on"
            hint="For a bounced SIP or a reversed dividend. It stays in the list, and is not counted."
            max={today()}
            clearable
          />
        </>
      )}
    </>
  );
}
