import type { ReactNode } from 'react';
import { type ColorName, createStyleHook, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
  isFilled?: boolean;
  isInvalid?: boolean;
}

/** A pill-shaped control that is as wide as its label. */
export function Chip({
  label,
  icon,
  iconColor,
  isFilled = false,
  isInvalid = false,
  style,
  ...touchableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isFilled || isInvalid ? 'onPrimary' : 'foreground';
  return (
    <Touchable
      aria-label={label}
      style={[styles.chip, isFilled && styles.filled, isInvalid && styles.invalid, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} color={iconColor ?? color} size={13} />}
      <Typography variant="label" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: radii.statusCard,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.secondaryBackground,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.error, backgroundColor: colors.error },
}));
