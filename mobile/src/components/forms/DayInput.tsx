import { formatDate } from '@shared/format';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { readTypedDate } from '../../lib/typedDate';
import { space, TOUCH_TARGET } from '../../theme';
import { Icon, Input, Text } from '../ui';
import type { MomentInputProps } from './momentInputProps';

/** A narrower field has no room to say how it reads what is typed. */
const ECHO_FROM = 240;

/**
 * A date on the web, typed day first or picked from the browser's calendar. The browser's own field follows its
 * language, and in American English would store 03/04 as the fourth of March.
 */
export function DayInput(props: MomentInputProps): ReactElement {
  const { label, value, onChange, onType, min, max, clearable, invalid, onEnter } = props;
  const [width, onLayout] = useWidth();
  const [draft, setDraft] = useState<{ text: string; value: string }>();
  // A value from elsewhere, such as the calendar, takes the place of what was typed.
  const typed = draft?.value === value ? draft.text : undefined;
  const date = readTypedDate(value);
  const inWords = date && formatDate(date);

  function type(text: string): void {
    // Where blank is allowed, text that is no date must be refused and not taken for blank.
    const read = readTypedDate(text) ?? (clearable ? text : '');
    setDraft({ text, value: read });
    onType?.(text);
    if (read !== value) onChange(read);
  }

  return (
    <View onLayout={onLayout}>
      <Input
        aria-label={label}
        placeholder="DD/MM/YYYY"
        autoComplete="off"
        selectTextOnFocus
        invalid={invalid}
        value={typed ?? inWords ?? value}
        onChangeText={type}
        onBlur={() => date && setDraft(undefined)}
        onSubmitEditing={onEnter}
        blurOnSubmit={false}
        trailing={
          <>
            {width >= ECHO_FROM && Boolean(typed) && typed !== inWords && (
              <Text variant="caption" color="muted">
                {inWords ?? 'Day/month/year'}
              </Text>
            )}
            <View aria-hidden style={styles.calendar}>
              <Icon icon={Calendar} />
              <input
                type="date"
                tabIndex={-1}
                {...{ min, max }}
                value={date ?? ''}
                onClick={(event) => event.currentTarget.showPicker()}
                onChange={(event) => {
                  onType?.('');
                  onChange(event.target.value);
                }}
                style={{ position: 'absolute', inset: 0, width: '100%', opacity: 0, cursor: 'pointer' }}
              />
            </View>
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    marginLeft: -space.md,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
