import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { fonts, makeStyles, radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
}

export function Input({ leading, trailing, invalid, onFocus, onBlur, style, ...rest }: InputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  return (
    <View style={[styles.box, hasFocus && styles.focused, invalid && styles.invalid]}>
      {leading}
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setHasFocus(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        {...rest}
        style={[styles.text, style]}
      />
      {trailing}
    </View>
  );
}

interface SearchFieldProps {
  /** The placeholder, and what a screen reader says. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      maxLength={120}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={16} />}
      trailing={value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
    />
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: TOUCH_TARGET + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control + 2,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.chartLine, boxShadow: `0 0 0 1px ${colors.chartLine}` },
  invalid: { borderColor: colors.loss, boxShadow: `0 0 0 0.5px ${colors.loss}` },
  // Below 16 px, Safari on an iPhone zooms in on a focused field.
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
    paddingRight: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
  },
}));
