import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from './ChoiceFields';
import { ChoiceBox, FieldFrame } from './FieldFrame';
import { type PickerOptions, PickerSheet } from './PickerSheet';
import { type FieldProps, useField } from './useContractForm';

interface PickerFieldProps<Values extends FieldValues, O extends Option> extends FieldProps<Values>, PickerOptions<O> {
  placeholder?: string;
  /** What to call the starting value, where it may not be among the options. */
  valueLabel?: string | null;
  onPick?: (option: O) => void;
}

/** One of many choices. To allow none, offer an option whose value is `''`. */
export function PickerField<Values extends FieldValues, O extends Option>(
  props: PickerFieldProps<Values, O>,
): ReactElement {
  const { form, name, label, hint, placeholder = 'Choose', valueLabel, onPick, ...picker } = props;
  const { value, onChange, error } = useField<string, Values>(props);
  const [isOpen, setIsOpen] = useState(false);
  const [picked, setPicked] = useState<O>();
  const chosen = [picked, ...picker.options].find((option) => option?.value === (value ?? ''));
  const text = chosen?.label ?? (value ? (valueLabel ?? undefined) : undefined);

  const pick = (option: O): void => {
    setPicked(option);
    onChange(option.value);
    onPick?.(option);
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceBox
        label={label}
        text={text}
        placeholder={placeholder}
        icon={ChevronDown}
        invalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...picker} title={label} value={value} onPick={pick} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}
