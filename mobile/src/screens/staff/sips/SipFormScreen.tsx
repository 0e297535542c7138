import { newSip, type Sip, SIP_FREQUENCY_LABELS, SIP_STATUS_LABELS } from '@shared/contracts/sips';
import { groupDigits } from '@shared/format';
import type { ReactElement } from 'react';
import { useHoldings } from '../../../api/holdings';
import { useAddSip, useDeleteSip, useSips, useUpdateSip } from '../../../api/sips';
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
import { NOT_FOUND } from '../../../lib/errors';
import { fundOptions } from '../holdings/fundOptions';

export function NewSipScreen({ clientId }: { clientId: string }): ReactElement {
  return <SipForm clientId={clientId} />;
}

export function EditSipScreen({ clientId, id }: { clientId: string; id: string }): ReactElement {
  const sips = useSips({ query: { clientId } });
  const data = sips.data?.items.find((sip) => sip.id === id);
  const error = sips.data && !data && !sips.isFetching ? NOT_FOUND : sips.error;
  return (
    <Loaded title="Edit SIP" query={{ ...sips, data, error }}>
      {(sip) => <SipForm clientId={clientId} sip={sip} />}
    </Loaded>
  );
}

function SipForm({ clientId, sip }: { clientId: string; sip?: Sip }): ReactElement {
  const holdings = useHoldings({ query: { clientId } });
  const [add, update, remove] = [useAddSip(), useUpdateSip(), useDeleteSip()];
  const form = useContractForm(newSip, {
    holdingId: sip?.holdingId ?? '',
    amountInr: groupDigits(sip?.amountInr ?? ''),
    frequency: sip?.frequency ?? 'monthly',
    nextDate: sip?.nextDate ?? '',
    status: sip?.status ?? 'active',
  });

  return (
    <FormScreen
      title={sip ? 'Edit SIP' : 'New SIP'}
      form={form}
      submitLabel="Save SIP"
      savedMessage={sip ? 'SIP saved' : 'SIP added'}
      onSubmit={(body) => (sip ? update({ params: { id: sip.id }, body }) : add({ body }))}
      remove={
        sip && {
          label: 'Delete SIP',
          question: 'Delete this SIP?',
          message: 'Its recorded instalments stay in the fund. To keep it on the client’s list, stop it instead.',
          run: () => remove({ params: { id: sip.id } }),
        }
      }
    >
      {sip ? (
        <Text variant="subheading">{sip.fundName}</Text>
      ) : (
        <PickerField
          form={form}
          name="holdingId"
          label="Fund"
          options={fundOptions(holdings.data?.items)}
          isLoading={holdings.isFetching}
        />
      )}
      <TextField form={form} name="amountInr" label="Amount" kind="amount" />
      <ChipsField form={form} name="frequency" label="Frequency" options={optionsOf(SIP_FREQUENCY_LABELS)} />
      <DateField
        form={form}
        name="nextDate"
        label="Next date"
        hint="Later instalments keep this day of the month. From a past date, unrecorded ones show as due."
      />
      <ChipsField form={form} name="status" label="Status" options={optionsOf(SIP_STATUS_LABELS)} />
    </FormScreen>
  );
}
