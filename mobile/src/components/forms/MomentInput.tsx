import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { today } from '@shared/dates';
import { formatClock, formatDate } from '@shared/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useContext, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SchemeContext, useColors } from '../../theme';
import { Button, IconButton, Row, Sheet } from '../ui';
import { ChoiceBox } from './FieldFrame';
import type { MomentInputProps } from './momentInputProps';

// The pickers work in the phone's own time zone, so values go in and come out as its wall clock shows them.
const twoDigits = (value: number): string => String(value).padStart(2, '0');
const MODES = {
  date: {
    icon: Calendar,
    format: formatDate,
    toPicker: (day: string) => new Date(`${day}T12:00:00`),
    fromPicker: (at: Date) => `${at.getFullYear()}-${twoDigits(at.getMonth() + 1)}-${twoDigits(at.getDate())}`,
  },
  time: {
    icon: Clock,
    format: formatClock,
    toPicker: (time: string) => new Date(`2000-01-15T${time || '10:00'}:00`),
    fromPicker: (at: Date) => `${twoDigits(at.getHours())}:${twoDigits(at.getMinutes())}`,
  },
};

const within = (day: string, min = day, max = day): string => (day < min ? min : day > max ? max : day);

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  clearable,
  invalid = false,
}: MomentInputProps): ReactElement {
  const { icon, format, toPicker, fromPicker } = MODES[mode];
  const scheme = useContext(SchemeContext);
  const { accent } = useColors();
  const [draft, setDraft] = useState<Date>();
  const limits = { minimumDate: min ? toPicker(min) : undefined, maximumDate: max ? toPicker(max) : undefined };

  function open(): void {
    Keyboard.dismiss();
    // Clamped here because the picker clamps silently, and Done would then return a day that it never showed.
    const start = toPicker(mode === 'date' ? within(value || today(), min, max) : value);
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({ mode, value: start, ...limits, onValueChange: (_, at) => onChange(fromPicker(at)) });
  }

  function accept(at: Date): void {
    setDraft(undefined);
    onChange(fromPicker(at));
  }

  return (
    <Row gap="none">
      <ChoiceBox
        label={label}
        text={value ? format(value) : undefined}
        placeholder={`Choose a ${mode}`}
        icon={icon}
        invalid={invalid}
        onPress={open}
      />
      {clearable && value !== '' && <IconButton icon={X} label={`Clear ${label}`} onPress={() => onChange('')} />}
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label="Done" onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            {...limits}
            themeVariant={scheme}
            accentColor={accent}
            onValueChange={(_, at) => setDraft(at)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </Row>
  );
}
