import { isNested, type RecordFields, type StaleEditBody } from '@shared/contracts/route';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Failure } from '../../lib/errors';
import type { Form } from './useContractForm';

/** What a form sends to change a record. */
export interface Edit<Parsed> {
  /** Only the fields that the user changed. */
  body: Partial<Parsed>;
  /** The record as they saw it, for the server to refuse an edit of what someone else has changed since. */
  was: object | undefined;
}

interface Editor<Parsed> {
  editOf(parsed: Parsed): Edit<Parsed>;
  /** Takes the values in a conflict as seen, so that saving again replaces them. */
  acknowledge(failure: Failure): void;
}

const listChanged = (typed: RecordFields, shown: RecordFields): string[] =>
  Object.keys({ ...shown, ...typed }).filter((key) => JSON.stringify(typed[key]) !== JSON.stringify(shown[key]));

function pickChanged(parsed: RecordFields, typed: RecordFields, shown: RecordFields): RecordFields {
  const changes = listChanged(typed, shown).map((key) => {
    const [value, typedValue, shownValue] = [parsed[key], typed[key], shown[key]];
    // The server merges a holding's details one by one. Any other nested value is replaced whole.
    const isMerged = key === 'meta' && isNested(value) && isNested(typedValue) && isNested(shownValue);
    return [key, isMerged ? pickChanged(value, typedValue, shownValue) : value];
  });
  return Object.fromEntries(changes);
}

export function useEdit<Values extends FieldValues, Parsed>(
  form: Form<Values, Parsed>,
  record: object | undefined,
): Editor<Parsed> {
  const seen = useRef(record);
  const getShown = (): RecordFields => form.formState.defaultValues ?? {};

  // A reload that arrives behind typed text has not been seen.
  const isUntouched = useEffectEvent(() => listChanged(form.getValues(), getShown()).length === 0);
  useEffect(() => {
    if (isUntouched()) seen.current = record;
  }, [record]);

  return {
    editOf: (parsed) => ({
      body: pickChanged(parsed as RecordFields, form.getValues(), getShown()) as Partial<Parsed>,
      was: seen.current,
    }),
    acknowledge({ status, body }) {
      if (status === 412) seen.current = { ...seen.current, ...(body as StaleEditBody).stored };
    },
  };
}
