import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from './FieldFrame';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './momentInputProps';
import { type FieldProps, useField } from './useContractForm';

type MomentFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<MomentInputProps, 'min' | 'max' | 'clearable'> & { onPick?: (value: string) => void };

function MomentField<Values extends FieldValues>(
  props: MomentFieldProps<Values> & { mode: 'date' | 'time' },
): ReactElement {
  const { form, name, hint, onPick, ...input } = props;
  const { value, onChange, error, submit } = useField<string, Values>(props);
  const pick = (picked: string): void => {
    onChange(picked);
    onPick?.(picked);
  };
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <MomentInput {...input} value={value ?? ''} onChange={pick} invalid={error !== undefined} onEnter={submit} />
    </FieldFrame>
  );
}

/** A calendar day, as `YYYY-MM-DD`. */
export function DateField<Values extends FieldValues>(props: MomentFieldProps<Values>): ReactElement {
  return <MomentField {...props} mode="date" />;
}

/** A time of day, as `HH:MM`. */
export function TimeField<Values extends FieldValues>(props: MomentFieldProps<Values>): ReactElement {
  return <MomentField {...props} mode="time" />;
}
