import { type Newcomer, newcomerFields } from '@shared/contracts/moving-in';
import type { ReactElement } from 'react';
import { FormSheet, type Option, PickerField, TextField, useContractForm } from '../forms';
import { Notice } from '../ui';

interface NewcomerSheetProps {
  newcomer: Newcomer;
  advisors: readonly Option[];
  onSave: (edited: Newcomer) => void;
  onClose: () => void;
}

export function NewcomerSheet({ newcomer, advisors, onSave, onClose }: NewcomerSheetProps): ReactElement {
  const { name, email, phone, advisorId, problem } = newcomer;
  const form = useContractForm(newcomerFields, {
    name,
    email: email ?? '',
    phone: phone ?? '',
    advisorId: advisorId ?? '',
  });
  return (
    <FormSheet
      title={name || 'New client'}
      form={form}
      submitLabel="Use these details"
      onSubmit={async (fields) => onSave({ ...newcomer, ...fields, problem: null })}
      onClose={onClose}
    >
      {problem && <Notice tone="loss">{problem}</Notice>}
      <TextField form={form} name="name" label="Name" autoComplete="off" autoCapitalize="words" />
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        autoComplete="off"
        hint="To put them in a family, give the family’s email."
      />
      <TextField form={form} name="phone" label="Phone (optional)" kind="phone" autoComplete="off" />
      {advisors.length > 1 && (
        <PickerField
          form={form}
          name="advisorId"
          label="Their advisor"
          options={[{ value: '', label: 'The same as the others' }, ...advisors]}
        />
      )}
    </FormSheet>
  );
}
