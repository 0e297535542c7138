import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { refusalOf } from '../../lib/errors';
import { useIsOnline } from '../../store/hooks';
import { type Form, messagesIn } from './useContractForm';
import { type Edit, useEdit } from './useEdit';

export interface Submission {
  submit: () => void;
  isBusy: boolean;
  /** A server error that belongs to no field on screen. */
  problem: string | undefined;
  shownFields: Set<string>;
}

/** The field on screen that an error is about: `transactions.0.units` is about `units`, and `tags.2` about `tags`. */
function fieldFor(path: string, shownFields: Set<string>): string | undefined {
  if (shownFields.has(path)) return path;
  return [...shownFields].find((name) => `.${path}.`.includes(`.${name}.`));
}

/** Validates the form, ignores repeated taps while it is sent, and shows each server error by its field. */
export function useSubmit<Values extends FieldValues, Parsed>(
  form: Form<Values, Parsed>,
  onSubmit: (values: Parsed, edit: Edit<Parsed>) => Promise<unknown>,
  record?: object,
): Submission {
  const [shownFields] = useState(() => new Set<string>());
  const [problem, setProblem] = useState<string>();
  const isOnline = useIsOnline();
  const editor = useEdit(form, record);

  function showErrors(errors: [path: string, message: string][]): void {
    errors.forEach(([path, message], index) => {
      const field = fieldFor(path, shownFields);
      if (field) form.setError(field as FieldPath<Values>, { message }, { shouldFocus: index === 0 });
      else setProblem(message);
    });
  }

  async function send(values: Parsed): Promise<void> {
    try {
      await onSubmit(values, editor.editOf(values));
    } catch (error) {
      const failure = refusalOf(error);
      editor.acknowledge(failure);
      const fieldErrors = Object.entries(failure.fields ?? {});
      showErrors(fieldErrors.length > 0 ? fieldErrors : [['', failure.message]]);
    }
  }

  const [run, isBusy] = useAsyncPress(() => {
    setProblem(undefined);
    return form.handleSubmit(send, (errors) =>
      setProblem(messagesIn(errors).find(([path]) => !fieldFor(path, shownFields))?.[1]),
    )();
  });

  return { submit: () => void (isOnline && run()), isBusy, problem, shownFields };
}
