import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsLargeText } from '../hooks/useTextLayout';
import { type ColorName, MIN_TOUCH_SIZE, radii, useColors } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { background: 'primary', content: 'onPrimary' },
  secondary: { background: 'primaryContainer', content: 'primary' },
  accent: { background: 'accent', content: 'onAccent' },
  overlay: { background: 'gradientOverlay', content: 'onGradient' },
  plain: { background: null, content: 'primary' },
  destructive: { background: null, content: 'error' },
} satisfies Record<string, { background: ColorName | null; content: ColorName }>;

const TEXT_VARIANTS = { small: 'caption', medium: 'body', large: 'cardTitle' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof TEXT_VARIANTS;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        isLargeText && styles.multiline,
        style,
      ]}
      {...touchableProps}
    >
      {icon && !isLargeText && (
        <Icon name={icon} color={content} size={size === 'large' ? 16 : 14} />
      )}
      <Typography variant={TEXT_VARIANTS[size]} weight="semibold" color={content} align="center">
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: radii.pill,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 12 },
  medium: { minHeight: 52, paddingHorizontal: 16 },
  large: { minHeight: 58, paddingHorizontal: 16 },
  multiline: { borderRadius: radii.statusCard },
});
