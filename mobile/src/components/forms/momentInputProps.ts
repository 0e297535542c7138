export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD`, `HH:MM` or blank. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last day on offer. */
  min?: string;
  max?: string;
  /** For a field that may be left blank. */
  clearable?: boolean;
  invalid?: boolean;
  onEnter?: () => void;
}
