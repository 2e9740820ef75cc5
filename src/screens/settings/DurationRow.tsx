import range from 'lodash/range';
import type { ReactNode } from 'react';
import { PickerRow } from '../../components/form/PickerRow';
import { NumberWheel } from '../../components/form/Wheels';
import type { IconName } from '../../components/Icon';
import { formatDuration } from '../../i18n/formatValues';

const STEP_MINUTES = 5;

interface DurationRowProps {
  title: string;
  icon?: IconName;
  limits: { min: number; max: number };
  minutes: number;
  onChange(minutes: number): void;
}

export function DurationRow({
  title,
  icon,
  limits,
  minutes,
  onChange,
}: DurationRowProps): ReactNode {
  // A backup may restore a value between two steps.
  const options = range(limits.min, limits.max + 1)
    .filter(value => value % STEP_MINUTES === 0 || value === minutes)
    .map(value => ({ value, label: formatDuration(value, 'short') }));
  return (
    <PickerRow title={title} icon={icon} valueText={formatDuration(minutes, 'short')}>
      <NumberWheel
        accessibilityLabel={title}
        options={options}
        value={minutes}
        onChange={onChange}
      />
    </PickerRow>
  );
}
