import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Sheet } from '../ui';
import { DeleteButton, type Removal } from './DeleteButton';
import { confirmDiscard, Fields, SubmitButton } from './FormParts';
import type { Form } from './useContractForm';
import type { Edit } from './useEdit';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

interface FormSheetProps<Values extends FieldValues, Parsed> {
  title: string;
  form: Form<Values, Parsed>;
  /** The record that the form edits, as it was loaded. `onSubmit` then sends its `edit`. */
  record?: object;
  submitLabel?: string;
  destructive?: boolean;
  onSubmit: (values: Parsed, edit: Edit<Parsed>) => Promise<unknown>;
  /** Called after a save, and when the user backs out. */
  onClose: () => void;
  /** Adds a Delete button, which asks first. */
  remove?: Removal;
  children: ReactNode;
}

/** A short form over the current screen. Mount it, with its form, only while it is open. */
export function FormSheet<Values extends FieldValues, Parsed>(props: FormSheetProps<Values, Parsed>): ReactElement {
  const { title, form, record, submitLabel = 'Save', destructive, onSubmit, onClose, remove, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  async function save(values: Parsed, edit: Edit<Parsed>): Promise<void> {
    await onSubmit(values, edit);
    onClose();
  }
  const submission = useSubmit(form, save, record);
  // A save may itself lead away from the screen.
  useLeaveGuard(isDirty && !submission.isBusy);
  const dismiss = async (): Promise<void> => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={dismiss}
      footer={<SubmitButton submission={submission} label={submitLabel} destructive={destructive} />}
    >
      <Fields submission={submission}>
        {children}
        {remove && <DeleteButton {...remove} onRemoved={onClose} />}
      </Fields>
    </Sheet>
  );
}
