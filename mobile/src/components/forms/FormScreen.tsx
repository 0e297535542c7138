import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useWayBack } from '../../routing/useWayBack';
import { Screen, toast } from '../ui';
import { DeleteButton, type Removal } from './DeleteButton';
import { Fields, SubmitButton } from './FormParts';
import type { Form } from './useContractForm';
import type { Edit } from './useEdit';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Parsed, Saved> {
  title: string;
  form: Form<Values, Parsed>;
  /** The record that the form edits, as it was loaded. `onSubmit` then sends its `edit`. */
  record?: object;
  submitLabel?: string;
  onSubmit: (values: Parsed, edit: Edit<Parsed>) => Promise<Saved>;
  /** A toast for when it is saved. */
  savedMessage?: string;
  /** Where to go once it is saved, if not back. */
  onSaved?: (saved: Saved) => void;
  /** Adds a Delete button, which asks first. */
  remove?: Removal & {
    /** Where to go afterwards, if not back. */
    onRemoved?: () => void;
  };
  /** Above the button: an upload's progress, a total. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Parsed, Saved>(
  props: FormScreenProps<Values, Parsed, Saved>,
): ReactElement {
  const {
    title,
    form,
    record,
    submitLabel = 'Save',
    onSubmit,
    savedMessage,
    onSaved,
    remove,
    footer,
    children,
  } = props;
  const back = useWayBack({ isForm: true });
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  async function save(values: Parsed, edit: Edit<Parsed>): Promise<void> {
    const saved = await onSubmit(values, edit);
    if (savedMessage) toast(savedMessage);
    leave(() => (onSaved ? onSaved(saved) : back?.go()));
  }
  const submission = useSubmit(form, save, record);

  return (
    <Screen
      isForm
      title={title}
      footer={
        <>
          {footer}
          <SubmitButton submission={submission} label={submitLabel} />
        </>
      }
    >
      <Fields submission={submission}>
        {children}
        {remove && (
          <DeleteButton
            {...remove}
            message={remove.message ?? 'This can’t be undone.'}
            onRemoved={() => leave(() => (remove.onRemoved ?? back?.go)?.())}
          />
        )}
      </Fields>
    </Screen>
  );
}
