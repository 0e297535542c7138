import { requestMove } from '@shared/contracts/service-requests';
import type { ReactElement } from 'react';
import { useMoveServiceRequest } from '../../../api/service-requests';
import { FormSheet, TextField, useContractForm } from '../../../components/forms';

const WORDING = {
  resolved: {
    title: 'Resolve this request',
    action: 'Mark resolved',
    label: 'What was done (optional)',
    hint: 'The client sees this.',
  },
  open: {
    title: 'Reopen this request',
    action: 'Reopen request',
    label: 'What is still needed (optional)',
    hint: 'The firm sees this.',
  },
};

interface ReplySheetProps {
  id: string;
  status: keyof typeof WORDING;
  onClose: () => void;
}

/** Moves a request, with a word to the other side. */
export function ReplySheet({ id, status, onClose }: ReplySheetProps): ReactElement {
  const { title, action, label, hint } = WORDING[status];
  const move = useMoveServiceRequest();
  const form = useContractForm(requestMove, { status, note: '' });
  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel={action}
      onSubmit={(body) => move({ params: { id }, body })}
      onClose={onClose}
    >
      <TextField form={form} name="note" kind="multiline" label={label} hint={hint} />
    </FormSheet>
  );
}
