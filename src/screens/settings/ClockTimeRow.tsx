import type { ReactNode } from 'react';
import { PickerRow } from '../../components/form/PickerRow';
import { ClockTimeWheel } from '../../components/form/Wheels';
import { type ClockTime, getClockTimeDate } from '../../domain/clockTime';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';

interface ClockTimeRowProps {
  title: string;
  value: ClockTime;
  onChange(value: ClockTime): void;
}

export function ClockTimeRow({ title, value, onChange }: ClockTimeRowProps): ReactNode {
  const locale = useDevice('locale');
  return (
    <PickerRow title={title} valueText={formatTime(getClockTimeDate(value), locale)}>
      <ClockTimeWheel accessibilityLabel={title} value={value} onChange={onChange} />
    </PickerRow>
  );
}
