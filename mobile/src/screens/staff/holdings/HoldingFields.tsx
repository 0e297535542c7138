import { LONGEST_NAME } from '@shared/contracts/fields';
import type { Holder } from '@shared/contracts/holders';
import {
  ASSET_KINDS,
  type DetailKey,
  DETAILS,
  HOLDING_TYPE_INFO,
  type HoldingType,
} from '@shared/contracts/holding-details';
import type { NewHolding, newHolding } from '@shared/contracts/holdings';
import type { Scheme } from '@shared/contracts/navs';
import { today } from '@shared/dates';
import { firstCharacters } from '@shared/format';
import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { skip } from '../../../api/core';
import { useScheme } from '../../../api/navs';
import { HolderField } from '../../../components/holders/HolderField';
import { HOLDING_LOOKS } from '../../../components/holdings/looks';
import { ChipsField, DateField, type Form, optionsOf, TextField } from '../../../components/forms';
import { SectionHeader } from '../../../components/ui';
import { SchemeField } from '../navs/SchemeField';

type HoldingForm = Form<z.input<typeof newHolding>, NewHolding>;

const KIND_OPTIONS = optionsOf(ASSET_KINDS);
const TIED_FUNDS = 'Funds that are joined to this one by a switch or a merger change hands with it.';
/** Every other asset has these, so they stand beside its value. */
const MAIN_DETAILS: DetailKey[] = ['kind', 'valuedOn'];
const INPUT_KINDS = {
  assetKind: 'text',
  line: 'text',
  paragraph: 'multiline',
  rupees: 'amount',
  percent: 'decimal',
} as const;

interface HoldingFieldsProps {
  form: HoldingForm;
  type: HoldingType;
  holders: readonly Holder[];
  isNew: boolean;
}

export function HoldingFields({ form, type, holders, isNew }: HoldingFieldsProps): ReactElement {
  const { valueLabel, investedLabel } = HOLDING_LOOKS[type];
  const isFund = type === 'mutual_fund';
  const valueHint = type === 'insurance' ? 'Leave it empty for a term or health policy.' : undefined;
  return (
    <>
      {isFund && <FundScheme form={form} />}
      {type === 'other' && <ChipsField form={form} name="meta.kind" label="Kind" options={KIND_OPTIONS} />}
      <TextField form={form} name="name" label="Name" />
      <HolderField form={form} name="holderId" holders={holders} hint={isFund && !isNew ? TIED_FUNDS : undefined} />
      {type === 'other' ? (
        <DatedValue form={form} />
      ) : type === 'forex' ? (
        <>
          <TextField form={form} name="currency" label="Currency" hint="Such as USD." autoCapitalize="characters" />
          <TextField form={form} name="foreignAmount" label="Foreign amount" kind="decimal" />
        </>
      ) : (
        !isFund && <TextField form={form} name="currentValueInr" label={valueLabel} kind="amount" hint={valueHint} />
      )}
      <SectionHeader title="Optional details" />
      {!isFund && <TextField form={form} name="investedInr" label={investedLabel} kind="amount" />}
      {HOLDING_TYPE_INFO[type].details
        .filter((key) => !MAIN_DETAILS.includes(key))
        .map((key) => (
          <DetailField key={key} form={form} detail={key} />
        ))}
    </>
  );
}

function DatedValue({ form }: { form: HoldingForm }): ReactElement {
  const hasPickedDay = useRef(false);
  // A new value is today's, unless the advisor has said otherwise.
  const moveDay = (): void => {
    if (!hasPickedDay.current) form.setValue('meta.valuedOn', today(), { shouldDirty: true });
  };
  return (
    <>
      <TextField form={form} name="currentValueInr" label="Value" kind="amount" onChangeText={moveDay} />
      <DateField
        form={form}
        name="meta.valuedOn"
        label={DETAILS.valuedOn.label}
        max={today()}
        onPick={() => void (hasPickedDay.current = true)}
      />
    </>
  );
}

function FundScheme({ form }: { form: HoldingForm }): ReactElement {
  const schemeCode = useWatch({ control: form.control, name: 'schemeCode' });
  const scheme = useScheme(schemeCode ? { params: { schemeCode } } : skip).data;
  const offeredName = useRef('');

  /** Picking a scheme fills in the fund's name, unless the advisor has typed one. */
  function offerName(picked: Scheme | null): void {
    if (!picked || ![offeredName.current, scheme?.name, ''].includes(form.getValues('name'))) return;
    offeredName.current = firstCharacters(picked.name, LONGEST_NAME);
    form.setValue('name', offeredName.current, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SchemeField
      form={form}
      name="schemeCode"
      label="Scheme"
      hint={
        schemeCode
          ? 'It is valued at the NAVs that the firm uploads.'
          : 'Without a scheme, you enter its NAVs yourself.'
      }
      valueLabel={scheme?.name ?? schemeCode}
      noneLabel={schemeCode ? 'No scheme code' : undefined}
      onPick={offerName}
    />
  );
}

function DetailField({ form, detail }: { form: HoldingForm; detail: DetailKey }): ReactElement {
  const { label, format } = DETAILS[detail];
  const field = { form, name: `meta.${detail}`, label: format === 'percent' ? `${label}, % a year` : label } as const;
  const hint = detail === 'notes' ? 'The client can read these notes.' : undefined;
  return format === 'date' ? (
    <DateField {...field} clearable />
  ) : (
    <TextField {...field} kind={INPUT_KINDS[format]} hint={hint} />
  );
}
