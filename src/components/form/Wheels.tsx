import { type ReactNode, useContext } from 'react';
import { type ClockTime, getClockTime, getClockTimeDate } from '../../domain/clockTime';
import { useServices } from '../../hooks/useAppContext';
import type { DateTimePickerProps, NumberPickerProps } from '../../services/Pickers';
import { ColorSchemeContext, useColors } from '../../theme';

export function DateTimeWheel(props: Omit<DateTimePickerProps, 'colorScheme'>): ReactNode {
  const { DateTimePicker } = useServices().pickers;
  return <DateTimePicker colorScheme={useContext(ColorSchemeContext)} {...props} />;
}

interface ClockTimeWheelProps {
  accessibilityLabel: string;
  value: ClockTime;
  onChange(value: ClockTime): void;
}

export function ClockTimeWheel({
  accessibilityLabel,
  value,
  onChange,
}: ClockTimeWheelProps): ReactNode {
  return (
    <DateTimeWheel
      mode="time"
      accessibilityLabel={accessibilityLabel}
      value={getClockTimeDate(value)}
      onChange={date => onChange(getClockTime(date))}
    />
  );
}

export function NumberWheel(props: Omit<NumberPickerProps, 'textColor'>): ReactNode {
  const { NumberPicker } = useServices().pickers;
  return <NumberPicker textColor={useColors().foreground} {...props} />;
}
