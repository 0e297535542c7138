import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useWayBack } from '../../routing/useWayBack';
import { Screen, toast } from '../ui';
import { DeleteButton, type Removal } from './DeleteButton';
import { Fields, SubmitButton } from './FormParts';
import type { Form } from './useContractForm';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Parsed, Saved> {
  title: string;
  form: Form<Values, Parsed>;
  submitLabel?: string;
  onSubmit: (values: Parsed) => Promise<Saved>;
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
  const { title, form, submitLabel = 'Save', onSubmit, savedMessage, onSaved, remove, footer, children } = props;
  const back = useWayBack({ isForm: true });
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const submission = useSubmit(form, async (values) => {
    const saved = await onSubmit(values);
    if (savedMessage) toast(savedMessage);
    leave(() => (onSaved ? onSaved(saved) : back?.go()));
  });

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
