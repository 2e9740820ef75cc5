import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import type { DateTimePickerProps, NumberPickerProps, Pickers } from '../services/Pickers';

/** It has no maximum date: the form explains why a future time cannot be saved. */
function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return (
    <DatePicker
      accessibilityLabel={props.accessibilityLabel}
      mode={props.mode}
      theme={props.colorScheme}
      date={props.value}
      onDateChange={props.onChange}
      style={styles.datePicker}
    />
  );
}

function NumberPicker(props: NumberPickerProps): ReactNode {
  return (
    <Picker
      accessibilityLabel={props.accessibilityLabel}
      itemStyle={{ color: props.textColor }}
      selectedValue={`${props.value}`}
      onValueChange={value => props.onChange(Number(value))}
    >
      {props.options.map(({ value, label }) => (
        <Picker.Item key={value} value={`${value}`} label={label} />
      ))}
    </Picker>
  );
}

export const pickers: Pickers = { DateTimePicker, NumberPicker };

const styles = StyleSheet.create({
  datePicker: { alignSelf: 'center', maxWidth: '100%' },
});
