export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD`, `HH:MM` or blank. */
  value: string;
  onChange: (value: string) => void;
  /** Where a date can be typed, the text in the field. It is blank again after a pick from the calendar. */
  onType?: (text: string) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  /** For a field that may be left blank. */
  clearable?: boolean;
  invalid?: boolean;
  onEnter?: () => void;
}
