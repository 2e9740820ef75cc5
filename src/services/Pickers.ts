import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  accessibilityLabel: string;
  mode: 'time' | 'datetime';
  value: Date;
  colorScheme: 'light' | 'dark';
  onChange(value: Date): void;
}

export interface NumberPickerProps {
  accessibilityLabel: string;
  options: readonly { value: number; label: string }[];
  value: number;
  textColor: string;
  onChange(value: number): void;
}

/** The system's inline wheels. */
export interface Pickers {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  NumberPicker: ComponentType<NumberPickerProps>;
}
