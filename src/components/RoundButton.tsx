import type { ReactNode } from 'react';
import { createStyleHook, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** Spoken, not shown. */
  label: string;
  hasBorder?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function RoundButton({
  icon,
  label,
  hasBorder = false,
  disabled = false,
  onPress,
}: RoundButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, hasBorder && styles.bordered]}
    >
      <Icon name={icon} color={disabled ? 'controlBorder' : 'foreground'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.pill,
  },
  bordered: {
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.secondaryBackground,
  },
}));
