import type { ReactNode } from 'react';
import { Chip } from './Chip';
import type { IconName } from './Icon';

interface ToggleButtonProps {
  label: string;
  /** Spoken in place of `label`, which it must contain. */
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  /** Shown while not selected. */
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a choice. A check mark, and not only the color, marks the selection. */
export function ToggleButton({
  label,
  accessibilityLabel = label,
  role = 'radio',
  icon,
  isSelected,
  onPress,
}: ToggleButtonProps): ReactNode {
  return (
    <Chip
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      label={label}
      icon={isSelected ? 'check' : icon}
      isFilled={isSelected}
      onPress={onPress}
    />
  );
}
