import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { createContext, useContext, useEffect } from 'react';
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useController,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

/** A form whose typed values are `Values`, and which submits them parsed as `Parsed`. */
export type Form<Values extends FieldValues, Parsed = Values> = UseFormReturn<Values, unknown, Parsed>;

/** A form checked by a contract's schema. If `values` changes later, untouched fields follow it. */
export function useContractForm<Values extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Values>,
  values: NoInfer<DefaultValues<Values>>,
): Form<Values, Parsed> {
  return useForm<Values, unknown, Parsed>({
    resolver: standardSchemaResolver(schema),
    defaultValues: values,
    values: values as Values,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}

/** What a form gives the fields inside it. */
export const FormScope = createContext<{ submit: () => void; shownFields: Set<string> } | null>(null);

export interface FieldProps<Values extends FieldValues> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- a field does not care what its form submits
  form: { control: Control<Values, unknown, any> };
  name: NoInfer<FieldPath<Values>>;
  label: string;
  hint?: string;
}

interface Field<T> {
  value: T | null | undefined;
  onChange: (value: T) => void;
  onBlur: () => void;
  /** Lets the form move the focus here when the field is wrong. */
  attach: (input: unknown) => void;
  error: string | undefined;
  submit: (() => void) | undefined;
}

/** Every message in an error tree, by dotted path. */
export function messagesIn(errors: unknown, path = ''): [path: string, message: string][] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [[path, errors.message]];
  return Object.entries(errors).flatMap(([key, inner]) => messagesIn(inner, path ? `${path}.${key}` : key));
}

export function useField<T, Values extends FieldValues>({ form, name }: FieldProps<Values>): Field<T> {
  const { field, fieldState } = useController({ control: form.control, name });
  const scope = useContext(FormScope);
  const shownFields = scope?.shownFields;
  useEffect(() => {
    shownFields?.add(name);
    return () => void shownFields?.delete(name);
  }, [name, shownFields]);

  const { value, onChange, onBlur, ref: attach } = field;
  return { value, onChange, onBlur, attach, error: messagesIn(fieldState.error)[0]?.[1], submit: scope?.submit };
}
