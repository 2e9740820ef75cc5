import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextLayout';
import { createStyleHook, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The color of a thin bar at the leading edge. */
  accentColor?: string;
  /** Shown after the text, or below it at large text sizes. */
  children?: ReactNode;
  trailingIcon?: IconName;
  isSelected?: boolean;
}

/** The layout of an inset row. `LinkRow` and `SwitchRow` make it a control. */
export function ListRow({
  title,
  subtitle,
  icon,
  accentColor,
  children,
  trailingIcon,
  isSelected = false,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.row}>
      {accentColor !== undefined && (
        <View style={[styles.accentBar, { backgroundColor: accentColor }]} />
      )}
      {icon && !isLargeText && (
        <View style={styles.iconTile}>
          <Icon name={icon} color="primary" size={15} />
        </View>
      )}
      <View style={isLargeText ? styles.stackedContent : styles.content}>
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <Typography weight={accentColor ? 'semibold' : 'medium'}>{title}</Typography>
          {!!subtitle && (
            <Typography variant="caption" color="mutedForeground">
              {subtitle}
            </Typography>
          )}
        </View>
        {children}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={12} />}
      {isSelected && <Icon name="circle-check" color="primary" size={22} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.row,
    backgroundColor: colors.tertiaryBackground,
  },
  accentBar: { alignSelf: 'stretch', width: 3, marginVertical: 7, borderRadius: radii.pill },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: 11,
    backgroundColor: colors.primaryContainer,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedContent: { flex: 1, alignItems: 'flex-start', gap: 8, paddingVertical: 4 },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
}));
