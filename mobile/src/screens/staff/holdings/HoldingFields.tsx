import { LONGEST_NAME } from '@shared/contracts/fields';
import { type DetailKey, DETAILS, HOLDING_TYPE_INFO, type HoldingType } from '@shared/contracts/holding-details';
import type { NewHolding, newHolding } from '@shared/contracts/holdings';
import type { Scheme } from '@shared/contracts/navs';
import { firstCharacters } from '@shared/format';
import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { skip } from '../../../api/core';
import { useScheme } from '../../../api/navs';
import { HOLDING_LOOKS } from '../../../components/holdings/looks';
import { DateField, type Form, TextField } from '../../../components/forms';
import { SectionHeader } from '../../../components/ui';
import { SchemeField } from '../navs/SchemeField';

type HoldingForm = Form<z.input<typeof newHolding>, NewHolding>;

const INPUT_KINDS = { line: 'text', paragraph: 'multiline', rupees: 'amount', percent: 'decimal' } as const;

export function HoldingFields({ form, type }: { form: HoldingForm; type: HoldingType }): ReactElement {
  const { valueLabel, investedLabel } = HOLDING_LOOKS[type];
  const isFund = type === 'mutual_fund';
  const valueHint = type === 'insurance' ? 'Leave it empty for a term or health policy.' : undefined;
  return (
    <>
      {isFund && <FundScheme form={form} />}
      <TextField form={form} name="name" label="Name" />
      {type === 'forex' ? (
        <>
          <TextField form={form} name="currency" label="Currency" hint="Such as USD." autoCapitalize="characters" />
          <TextField form={form} name="foreignAmount" label="Foreign amount" kind="decimal" />
        </>
      ) : (
        !isFund && <TextField form={form} name="currentValueInr" label={valueLabel} kind="amount" hint={valueHint} />
      )}
      <SectionHeader title="Optional details" />
      {!isFund && <TextField form={form} name="investedInr" label={investedLabel} kind="amount" />}
      {HOLDING_TYPE_INFO[type].details.map((key) => (
        <DetailField key={key} form={form} detail={key} />
      ))}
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
