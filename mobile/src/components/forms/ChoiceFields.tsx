import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, Row, SwitchRow } from '../ui';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useContractForm';

export interface Option<T = string> {
  value: T;
  label: string;
  /** A second line, in a picker. */
  detail?: string;
}

/** `{ video: 'Video' }` → `[{ value: 'video', label: 'Video' }]` */
export const optionsOf = <T extends string>(labels: Record<T, string>): Option<T>[] =>
  (Object.entries(labels) as [T, string][]).map(([value, label]) => ({ value, label }));

interface ChipsFieldProps<Values extends FieldValues, T> extends FieldProps<Values> {
  options: readonly Option<T>[];
  onPick?: (value: T) => void;
}

/** One of a few short choices. */
export function ChipsField<Values extends FieldValues, T extends string | number>(
  props: ChipsFieldProps<Values, T>,
): ReactElement {
  const { label, hint, options, onPick } = props;
  const { value, onChange, error } = useField<T, Values>(props);
  const pick = (picked: T): void => {
    onChange(picked);
    onPick?.(picked);
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0, marginVertical: -4 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={option.value === value}
            onPress={() => pick(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField<boolean, Values>(props);
  return <SwitchRow label={props.label} hint={error ?? props.hint} value={Boolean(value)} onChange={onChange} />;
}
