import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { type PickedFile, pickFile } from '../../lib/pickFile';
import { ChoiceBox, FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useContractForm';

/** The rule for a form's `file`, to extend a contract's body with. */
export const pickedFile = z.custom<PickedFile>(Boolean, 'Choose a file.');

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The media types to offer, such as `application/pdf`. */
  types?: string[];
  onPick?: (file: PickedFile) => void;
}

export function FileField<Values extends FieldValues>(props: FileFieldProps<Values>): ReactElement {
  const { label, hint, types, onPick } = props;
  const { value, onChange, error } = useField<PickedFile, Values>(props);
  const choose = async (): Promise<void> => {
    const file = await pickFile(types);
    if (!file) return;
    onChange(file);
    onPick?.(file);
  };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ChoiceBox
        label={label}
        text={value?.name}
        placeholder="Choose a file"
        icon={Paperclip}
        invalid={error !== undefined}
        onPress={choose}
      />
    </FieldFrame>
  );
}
