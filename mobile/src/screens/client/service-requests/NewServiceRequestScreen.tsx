import { serviceRequestFields } from '@shared/contracts/service-requests';
import { REQUEST_CATEGORY_LABELS } from '@shared/service-requests';
import type { ReactElement } from 'react';
import { useRaiseServiceRequest } from '../../../api/service-requests';
import { ChipsField, FormScreen, optionsOf, TextField, useContractForm } from '../../../components/forms';

export function NewServiceRequestScreen(): ReactElement {
  const raise = useRaiseServiceRequest();
  const form = useContractForm(serviceRequestFields, { category: 'transaction', subject: '', description: '' });
  return (
    <FormScreen
      title="New request"
      form={form}
      submitLabel="Send request"
      savedMessage="Request sent"
      onSubmit={(body) => raise({ body })}
    >
      <ChipsField form={form} name="category" label="Category" options={optionsOf(REQUEST_CATEGORY_LABELS)} />
      <TextField form={form} name="subject" label="Subject" />
      <TextField form={form} name="description" label="Description" kind="multiline" />
    </FormScreen>
  );
}
