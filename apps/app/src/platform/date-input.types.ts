import type { TextStyle } from 'react-native';

export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, or null for none. A half-typed date is reported as other text, so that it fails its check. */
  value: string | null;
  onChange(value: string | null): void;
  isInvalid: boolean;
  describedBy: string;
  boxStyle: TextStyle;
}
