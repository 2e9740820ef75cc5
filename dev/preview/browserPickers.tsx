import { set } from 'date-fns/set';
import range from 'lodash/range';
import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { getDayNumber, getDayStart } from '../../src/domain/day';
import { useDevice } from '../../src/hooks/useStoreState';
import { formatHour, formatRelativeDay } from '../../src/i18n/formatDates';
import type { DateTimePickerProps, NumberPickerProps, Pickers } from '../../src/services/Pickers';

const OPTION_HEIGHT = 40;

function formatTwoDigits(value: number): string {
  return `${value}`.padStart(2, '0');
}

function Wheel({
  accessibilityLabel,
  options,
  value,
  onChange,
}: Omit<NumberPickerProps, 'textColor'>): ReactNode {
  const ref = useRef<HTMLSelectElement>(null);
  const selectedIndex = options.findIndex(option => option.value === value);
  useLayoutEffect(() => {
    ref.current?.scrollTo({ top: selectedIndex * OPTION_HEIGHT });
  }, [selectedIndex]);

  return (
    <select
      ref={ref}
      aria-label={accessibilityLabel}
      size={5}
      value={value}
      onChange={event => onChange(Number(event.target.value))}
    >
      {options.map(option => (
        <option key={option.value} value={option.value}>
          {option.label}
        </option>
      ))}
    </select>
  );
}

function NumberPicker(props: NumberPickerProps): ReactNode {
  return (
    <div className="wheels">
      <Wheel {...props} />
    </div>
  );
}

function DateTimePicker({
  accessibilityLabel,
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const today = useDevice('today');
  const locale = useDevice('locale');
  const selectedDay = getDayNumber(value);
  const time = { hours: value.getHours(), minutes: value.getMinutes() };

  return (
    <div className="wheels" role="group" aria-label={accessibilityLabel}>
      {mode === 'datetime' && (
        <Wheel
          accessibilityLabel="Day"
          options={range(Math.min(selectedDay, today - 400), Math.max(selectedDay, today) + 8).map(
            day => ({
              value: day,
              label: formatRelativeDay(day, today, locale),
            }),
          )}
          value={selectedDay}
          onChange={day => onChange(set(getDayStart(day), time))}
        />
      )}
      <Wheel
        accessibilityLabel="Hour"
        options={range(24).map(hours => ({
          value: hours,
          label: locale.uses24HourClock
            ? formatTwoDigits(hours)
            : formatHour(set(value, { hours }), locale),
        }))}
        value={time.hours}
        onChange={hours => onChange(set(value, { hours }))}
      />
      <Wheel
        accessibilityLabel="Minute"
        options={range(60).map(minutes => ({ value: minutes, label: formatTwoDigits(minutes) }))}
        value={time.minutes}
        onChange={minutes => onChange(set(value, { minutes }))}
      />
    </div>
  );
}

export const browserPickers: Pickers = { DateTimePicker, NumberPicker };
