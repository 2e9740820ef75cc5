import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, MIN_TOUCH_SIZE, radii, SCREEN_PADDING } from '../../theme';
import { Touchable } from '../Touchable';
import { Typography } from '../Typography';

/** As in the system's bars, text barely grows, and the Large Content Viewer enlarges a button. */
const MAX_BAR_FONT_SCALE = 1.25;

interface BarButtonProps {
  label: string;
  isProminent?: boolean;
  onPress(): void;
}

export function BarButton({ label, isProminent = false, onPress }: BarButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[styles.button, isProminent && styles.prominentButton]}
      onPress={() => onPress()}
    >
      <Typography
        weight={isProminent ? 'semibold' : 'medium'}
        color={isProminent ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

interface NavigationBarProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function NavigationBar({ title, leading, trailing }: NavigationBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>{leading}</View>
      <Typography
        role="heading"
        variant="cardTitle"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  leading: { alignItems: 'flex-start', minWidth: 70 },
  trailing: { alignItems: 'flex-end', minWidth: 70 },
  title: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 4,
  },
  prominentButton: {
    paddingHorizontal: 16,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
