import type { ReactNode } from 'react';
import { joinSpokenParts } from '../i18n/formatValues';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface LinkRowProps extends ListRowProps {
  value?: string;
  /** Spoken after the visible text. */
  spokenDetail?: string;
  onPress(): void;
}

/** A row that opens a screen or runs an action. */
export function LinkRow({
  value,
  spokenDetail,
  onPress,
  children,
  ...rowProps
}: LinkRowProps): ReactNode {
  const label = joinSpokenParts([rowProps.title, rowProps.subtitle, value, spokenDetail]);
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <ListRow trailingIcon="chevron-right" {...rowProps}>
        {children}
        {!!value && (
          <Typography variant="caption" color="mutedForeground">
            {value}
          </Typography>
        )}
      </ListRow>
    </Touchable>
  );
}
