import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { explainTypedDate, readTypedDate } from '../../lib/typedDate';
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
  // The form takes text that is no date for a missing date, so the reason comes from the text.
  const [typed, setTyped] = useState('');
  const fault = readTypedDate(value ?? '') ? undefined : explainTypedDate(typed);
  const pick = (picked: string): void => {
    onChange(picked);
    onPick?.(picked);
  };
  return (
    <FieldFrame label={input.label} hint={hint} error={error && (fault ?? error)}>
      <MomentInput
        {...input}
        value={value ?? ''}
        onChange={pick}
        onType={setTyped}
        invalid={error !== undefined}
        onEnter={submit}
      />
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
