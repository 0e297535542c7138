import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';
import { useWayBack } from '../../navigation/useWayBack';
import { Button, confirm, Screen, toast } from '../ui';
import { confirmDiscard, Fields, SubmitButton } from './FormParts';
import type { Form } from './useContractForm';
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
  const back = useWayBack();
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

/** Asks before typed text is lost. Returns how to leave without being asked, once the work is saved. */
function useLeaveGuard(hasChanges: boolean): (go: () => void) => void {
  const navigation = useNavigation();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isFinished.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasChanges) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasChanges]);

  return (go) => {
    isFinished.current = true;
    go();
  };
}
