import { type Holder, holderFields } from '@shared/contracts/holders';
import type { ReactElement } from 'react';
import { useAddHolder, useDeleteHolder, useRenameHolder } from '../../../api/holders';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';
import { Text } from '../../../components/ui';

const NAME_FIELD = {
  name: 'name',
  label: 'Name',
  hint: 'As their statements give it. They have no sign-in: the client sees their holdings.',
  autoCapitalize: 'words',
} as const;

interface NewHolderSheetProps {
  clientId: string;
  name?: string;
  onAdded?: (holderId: string) => void;
  onClose: () => void;
}

export function NewHolderSheet({ clientId, name = '', onAdded, onClose }: NewHolderSheetProps): ReactElement {
  const add = useAddHolder();
  const form = useContractForm(holderFields, { name });
  async function save(fields: { name: string }): Promise<void> {
    const { id } = await add({ body: { clientId, ...fields } });
    onAdded?.(id);
  }
  return (
    <FormSheet title="New family member" form={form} submitLabel="Add" onSubmit={save} onClose={onClose}>
      <TextField form={form} {...NAME_FIELD} autoFocus />
    </FormSheet>
  );
}

interface EditHolderSheetProps {
  holder: Holder;
  canDelete: boolean;
  onClose: () => void;
}

export function EditHolderSheet({ holder, canDelete, onClose }: EditHolderSheetProps): ReactElement {
  const [rename, remove] = [useRenameHolder(), useDeleteHolder()];
  const form = useContractForm(holderFields, { name: holder.name });
  const params = { id: holder.id };
  const removal = { label: 'Delete family member', question: `Delete ${holder.name}?`, run: () => remove({ params }) };
  return (
    <FormSheet
      title="Family member"
      form={form}
      record={holder}
      onSubmit={(_fields, edit) => rename({ params, ...edit })}
      onClose={onClose}
      remove={canDelete ? removal : undefined}
    >
      <TextField form={form} {...NAME_FIELD} />
      {!canDelete && <Text color="muted">To delete them, first give their holdings to another holder.</Text>}
    </FormSheet>
  );
}
