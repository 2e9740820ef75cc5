import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme';

/** The background of a screen, with its content below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
