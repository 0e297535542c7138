import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET, useColors } from '../../theme';
import { useInputStyles } from '../ui/Input';
import { DayInput } from './DayInput';
import type { MomentInputProps } from './momentInputProps';

export const MomentInput = (props: MomentInputProps): ReactElement =>
  props.mode === 'date' ? <DayInput {...props} /> : <TimeInput {...props} />;

/** The browser's own time input. */
function TimeInput({ label, value, onChange, invalid, onEnter }: MomentInputProps): ReactElement {
  const styles = useInputStyles();
  const colors = useColors();
  return (
    <View style={[styles.box, invalid && styles.invalid, { paddingLeft: 0 }]}>
      <input
        type="time"
        aria-label={label}
        aria-invalid={invalid}
        value={value}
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
    </View>
  );
}
