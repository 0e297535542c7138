import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useWayBack } from '../../navigation/useWayBack';
import { Button, confirm, Screen, toast } from '../ui';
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
  remove?: {
    label: string;
    question: string;
    message?: string;
    run: () => Promise<unknown>;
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

  async function askAndRemove({
    question,
    message = 'This can’t be undone.',
    run,
    onRemoved,
  }: NonNullable<typeof remove>): Promise<void> {
    if (!(await confirm({ title: question, message, action: 'Delete', destructive: true }))) return;
    await run();
    leave(() => (onRemoved ?? back?.go)?.());
  }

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
          <Button
            needsNetwork
            variant="danger"
            icon={Trash}
            label={remove.label}
            onPress={() => askAndRemove(remove)}
          />
        )}
      </Fields>
    </Screen>
  );
}
