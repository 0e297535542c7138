import { type ReactElement, useState } from 'react';
import { Chip } from '../ui';
import type { Option } from './ChoiceFields';
import { type PickerOptions, PickerSheet } from './PickerSheet';

interface FilterChipProps<T extends string> extends PickerOptions<Option<T>> {
  /** What it filters by, such as `Kind`. */
  label: string;
  /** The choice that filters nothing, such as `Any kind`. */
  anyLabel?: string;
  value: T | undefined;
  /** For a value that may not be among the options. */
  valueLabel?: string;
  /** For options that are loaded only when they are wanted. */
  onOpen?: () => void;
  onChange: (value: T | undefined) => void;
}

/** A chip that names a filter and its choice, and opens the list of choices. */
export function FilterChip<T extends string>(props: FilterChipProps<T>): ReactElement {
  const { label, anyLabel, value, valueLabel, onOpen, onChange, options, ...picker } = props;
  const [isOpen, setIsOpen] = useState(false);
  const chosen = valueLabel ?? options.find((option) => option.value === value)?.label ?? '…';
  function open(): void {
    onOpen?.();
    setIsOpen(true);
  }
  return (
    <>
      <Chip opensMenu label={value ? `${label}: ${chosen}` : label} onPress={open} />
      {isOpen && (
        <PickerSheet<Option<T | ''>>
          {...picker}
          title={label}
          options={anyLabel ? [{ value: '', label: anyLabel }, ...options] : options}
          value={value ?? ''}
          onPick={(option) => onChange(option.value || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
