import { View } from 'react-native';
import type { Pickers } from '../../src/services/Pickers';

/** A test finds it by its label, and fires `change` with the new value. */
function FakePicker({ accessibilityLabel }: { accessibilityLabel: string }) {
  return <View accessible accessibilityRole="adjustable" aria-label={accessibilityLabel} />;
}

export const fakePickers: Pickers = { DateTimePicker: FakePicker, NumberPicker: FakePicker };
