import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorName;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  isUnderlined?: boolean;
}

/** An inline action with no background, in a full-size touch target. */
export function TextButton({
  label,
  color = 'primary',
  leadingIcon,
  trailingIcon,
  isUnderlined = false,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      {leadingIcon && <Icon name={leadingIcon} color={color} size={12} />}
      <Typography
        variant="caption"
        weight="semibold"
        color={color}
        style={isUnderlined && styles.underlined}
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={10} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
  },
  underlined: { textDecorationLine: 'underline' },
});
