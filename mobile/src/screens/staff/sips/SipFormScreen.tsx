import { date, oneOf } from '@shared/contracts/fields';
import { newSip, type Sip, SIP_FREQUENCY_LABELS, SIP_STATUS_LABELS } from '@shared/contracts/sips';
import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useHolderChoice } from '../../../api/holders';
import { useHoldings } from '../../../api/holdings';
import { useAddSip, useDeleteSip, useSip, useUpdateSip } from '../../../api/sips';
import {
  ChipsField,
  DateField,
  FormScreen,
  optionsOf,
  PickerField,
  TextField,
  useContractForm,
} from '../../../components/forms';
import { Loaded, Text } from '../../../components/ui';
import { fundOptions } from '../holdings/fundOptions';

const FREQUENCIES = optionsOf(SIP_FREQUENCY_LABELS);
const STATUSES = optionsOf(SIP_STATUS_LABELS);
const NEXT_DATE_HINT = 'Later instalments keep this day of the month. From a past date, unrecorded ones show as due.';

export function NewSipScreen({ clientId }: { clientId: string }): ReactElement {
  const holdings = useHoldings({ query: { clientId } });
  const { nameOf } = useHolderChoice(clientId);
  const add = useAddSip();
  const form = useContractForm(newSip, {
    holdingId: '',
    amountInr: '',
    frequency: 'monthly',
    nextDate: '',
    status: 'active',
  });

  return (
    <FormScreen
      title="New SIP"
      form={form}
      submitLabel="Save SIP"
      savedMessage="SIP added"
      onSubmit={(body) => add({ body })}
    >
      <PickerField
        form={form}
        name="holdingId"
        label="Fund"
        options={fundOptions(holdings.data?.items, nameOf)}
        isLoading={holdings.isFetching}
      />
      <TextField form={form} name="amountInr" label="Amount" kind="amount" />
      <ChipsField form={form} name="frequency" label="Frequency" options={FREQUENCIES} />
      <DateField form={form} name="nextDate" label="Next date" hint={NEXT_DATE_HINT} />
      <ChipsField form={form} name="status" label="Status" options={STATUSES} />
    </FormScreen>
  );
}

const EDIT_KINDS = optionsOf({ change: 'A change from today', correction: 'A correction' });
const EDIT_EFFECTS = {
  change: 'What has fallen due so far stays as it is.',
  correction: 'The SIP was entered wrongly. What is due is worked out again from its start.',
};
const editedSip = newSip
  .omit({ holdingId: true })
  .extend({ editKind: oneOf(['change', 'correction']), startDate: date });

export function EditSipScreen({ id }: { clientId: string; id: string }): ReactElement {
  return (
    <Loaded title="Edit SIP" query={useSip({ params: { id } })}>
      {(sip) => <EditSipForm sip={sip} />}
    </Loaded>
  );
}

function EditSipForm({ sip }: { sip: Sip }): ReactElement {
  const [update, remove] = [useUpdateSip(), useDeleteSip()];
  const { id, amountInr, frequency, nextDate, startDate, status } = sip;
  const form = useContractForm(editedSip, {
    editKind: 'change',
    amountInr: groupDigits(amountInr),
    frequency,
    nextDate,
    startDate,
    status,
  });
  const kind = useWatch({ control: form.control, name: 'editKind' });
  const params = { id };

  return (
    <FormScreen
      title="Edit SIP"
      form={form}
      record={sip}
      submitLabel="Save SIP"
      savedMessage="SIP saved"
      onSubmit={(_, { body: { editKind, nextDate, startDate, ...terms }, was }) =>
        update({
          params,
          was,
          body: editKind === 'correction' ? { ...terms, startDate, isCorrection: true } : { ...terms, nextDate },
        })
      }
      remove={{
        label: 'Delete SIP',
        question: 'Delete this SIP?',
        message: 'Its recorded instalments stay in the fund. To keep it on the client’s list, stop it instead.',
        run: () => remove({ params }),
      }}
    >
      <Text variant="subheading">{sip.fundName}</Text>
      <ChipsField form={form} name="editKind" label="This edit is" hint={EDIT_EFFECTS[kind]} options={EDIT_KINDS} />
      <TextField form={form} name="amountInr" label="Amount" kind="amount" />
      <ChipsField form={form} name="frequency" label="Frequency" options={FREQUENCIES} />
      {kind === 'correction' ? (
        <DateField
          key="start"
          form={form}
          name="startDate"
          label="Start date"
          hint="The first instalment on these terms."
        />
      ) : (
        <DateField key="next" form={form} name="nextDate" label="Next date" hint={NEXT_DATE_HINT} />
      )}
      <ChipsField form={form} name="status" label="Status" options={STATUSES} />
    </FormScreen>
  );
}
