import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { IconButton, Input, Text } from '../ui';
import type { InputProps } from '../ui/Input';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useContractForm';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top', style: { minHeight: 112 } },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  password: VERBATIM,
  /** Rupees. */
  amount: {
    inputMode: 'decimal',
    leading: (
      <Text variant="subheading" weight="regular" color="muted" aria-hidden>
        ₹
      </Text>
    ),
  },
  /** Units, a NAV, a rate. */
  decimal: { inputMode: 'decimal' },
  integer: { inputMode: 'numeric' },
} satisfies Record<string, InputProps>;

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'ref'> & { kind?: keyof typeof KINDS };

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactElement {
  const { form, name, label, hint, kind = 'text', onChangeText, ...input } = props;
  const { value, onChange, onBlur, attach, error, submit } = useField<string, Values>(props);
  const noteId = useId();
  const [isRevealed, setIsRevealed] = useState(false);
  // A phone's return key only puts the keyboard away, since there are usually more fields to fill.
  const submitsOnEnter = kind !== 'multiline' && (Platform.OS === 'web' || input.enterKeyHint === 'go');
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <Input
        ref={attach}
        aria-label={label}
        accessibilityHint={error ?? hint}
        aria-describedby={(error ?? hint) ? noteId : undefined}
        invalid={error !== undefined}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        onBlur={onBlur}
        {...(submitsOnEnter && { onSubmitEditing: submit, blurOnSubmit: Platform.OS !== 'web' })}
        {...(kind === 'password' && {
          secureTextEntry: !isRevealed,
          trailing: (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ),
        })}
        {...KINDS[kind]}
        {...input}
      />
    </FieldFrame>
  );
}
