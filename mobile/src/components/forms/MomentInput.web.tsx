import { formatDate } from '@shared/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { Text } from '../ui';
import { useInputStyles } from '../ui/Input';
import type { MomentInputProps } from './MomentInput';

/** While a year is being typed, the input gives years like 0020. */
const FIRST_WHOLE_DATE = '1000-01-01';

/** The browser's own date or time input. */
export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  onEnter,
}: MomentInputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, invalid && styles.invalid, { paddingLeft: 0 }]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        // Without a last day, the year takes six digits.
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onChange={(event) => onChange(event.target.value)}
        onKeyDown={(event) => event.key === 'Enter' && onEnter?.()}
        style={{
          flex: 1,
          minWidth: 0,
          height: TOUCH_TARGET,
          padding: `0 ${space.md}px`,
          border: 0,
          borderRadius: radius.control + 1,
          outlineOffset: 0,
          background: 'none',
          color: value ? colors.text : colors.muted,
          fontFamily: fonts.regular,
          fontSize: 16,
        }}
      />
      {/* A browser set to American English writes the month first, and 01/07 must not be read as July. */}
      {mode === 'date' && value >= FIRST_WHOLE_DATE && (
        <Text aria-hidden variant="label" color="muted" style={{ flexShrink: 0, paddingRight: space.md }}>
          {formatDate(value)}
        </Text>
      )}
    </View>
  );
}
