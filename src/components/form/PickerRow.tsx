import { type ReactNode, useState } from 'react';
import { Chip } from '../Chip';
import { Entrance } from '../Entrance';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface ValueButtonProps {
  /** Spoken before the value. */
  name: string;
  valueText: string;
  isExpanded: boolean;
  isInvalid?: boolean;
  onPress(): void;
}

/** Shows a value, and opens or closes the wheel that changes it. */
export function ValueButton({
  name,
  valueText,
  isExpanded,
  isInvalid,
  onPress,
}: ValueButtonProps): ReactNode {
  return (
    <Chip
      aria-label={`${name}, ${valueText}`}
      aria-expanded={isExpanded}
      label={valueText}
      isFilled={isExpanded}
      isInvalid={isInvalid}
      onPress={onPress}
    />
  );
}

interface PickerRowProps {
  title: string;
  icon?: IconName;
  valueText: string;
  isInvalid?: boolean;
  /** The wheel, shown below the row while it is expanded. */
  children: ReactNode;
}

export function PickerRow({
  title,
  icon,
  valueText,
  isInvalid,
  children,
}: PickerRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow title={title} icon={icon}>
        <ValueButton
          name={title}
          valueText={valueText}
          isExpanded={isExpanded}
          isInvalid={isInvalid}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListRow>
      {isExpanded && <Entrance>{children}</Entrance>}
    </>
  );
}
