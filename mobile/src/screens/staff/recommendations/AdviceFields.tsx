import { ORDER_LABELS } from '@shared/orders';
import { SESSION_STATUS_LABELS } from '@shared/sessions';
import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { skip } from '../../../api/core';
import { useScheme } from '../../../api/navs';
import { useHeldFunds } from '../../../api/orders';
import { useSessions } from '../../../api/sessions';
import { ChipsField, optionsOf, PickerField, TextField } from '../../../components/forms';
import type { FieldProps } from '../../../components/forms/useContractForm';
import { sessionLabel } from '../../../components/recommendations/wording';
import { Notice } from '../../../components/ui';
import { SchemeField } from '../navs/SchemeField';
import { type AdviceForm, type AdviceStart, findFundLeavingHouse } from './adviceForm';
import { OrderFields } from './OrderFields';

const KINDS = optionsOf({ ...ORDER_LABELS, other: 'Other advice' });

function PlainAdviceFields({ form }: { form: AdviceForm }): ReactElement {
  const schemeCode = useWatch({ control: form.control, name: 'schemeCode' });
  const scheme = useScheme(schemeCode ? { params: { schemeCode } } : skip).data;
  return (
    <>
      <TextField form={form} name="title" label="Title" placeholder="Raise your term cover" />
      <SchemeField
        form={form}
        name="schemeCode"
        label="Scheme (optional)"
        valueLabel={scheme?.name}
        noneLabel="Not a mutual fund"
        hint="For advice about a fund that moves no money, such as adding a nominee."
        onPick={(picked) =>
          picked && form.setValue('instrument', picked.name, { shouldDirty: true, shouldValidate: true })
        }
      />
      <TextField form={form} name="instrument" label="Instrument" />
      <TextField form={form} name="amountInr" label="Amount (optional)" kind="amount" />
    </>
  );
}

interface AdviceFieldsProps {
  form: AdviceForm;
  clientId: string;
  start: AdviceStart;
  /** Whether the form can send a switch between fund houses as a redemption and a purchase. */
  canSplit?: boolean;
}

/** What is advised: the kind, and the fields that it needs. */
export function AdviceFields({ form, clientId, start, canSplit }: AdviceFieldsProps): ReactElement {
  const funds = useHeldFunds({ query: { clientId } }).data?.items ?? [];
  const [kind, fromHoldingId, toFundHouse] = useWatch({
    control: form.control,
    name: ['kind', 'fromHoldingId', 'toFundHouse'],
  });
  const leaving = canSplit && findFundLeavingHouse({ kind, fromHoldingId, toFundHouse }, funds);
  return (
    <>
      <ChipsField form={form} name="kind" label="Kind" options={KINDS} onPick={() => form.clearErrors()} />
      {kind === 'other' && <PlainAdviceFields form={form} />}
      {kind && kind !== 'other' && (
        <>
          <OrderFields form={form} clientId={clientId} kind={kind} toName={start.order?.to?.name} />
          {leaving && (
            <Notice role="status">
              {`Money cannot be switched from ${leaving.fundHouse} to ${toFundHouse}, so this goes as two steps: a redemption and a purchase.`}
            </Notice>
          )}
          <TextField form={form} name="title" label="Title (optional)" placeholder="Written from the order" />
        </>
      )}
    </>
  );
}

export function SessionField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'> & { clientId: string },
): ReactElement {
  const { clientId, ...field } = props;
  const sessions = useSessions({ query: { clientId, limit: 200 } });
  const options = (sessions.data?.items ?? []).map((session) => ({
    value: session.id,
    label: sessionLabel(session),
    detail: SESSION_STATUS_LABELS[session.status],
  }));
  return (
    <PickerField
      {...field}
      label="Review session"
      options={[...options, { value: '', label: 'Between sessions' }]}
      isLoading={sessions.isFetching}
    />
  );
}

/** Advice usually follows the latest review. */
export const useLatestReviewId = (clientId: string): string | undefined =>
  useSessions({ query: { clientId, status: 'completed', limit: 1 } }).data?.items[0]?.id;
