import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_PADDING, createStyleHook, radii } from '../theme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message?: string;
  isWarning?: boolean;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  isWarning = false,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, isWarning && styles.warningCircle]}>
        <Icon name={icon} color={isWarning ? 'warning' : 'primary'} size={20} />
      </View>
      {!!title && (
        <Typography role="heading" variant="cardTitle" align="center">
          {title}
        </Typography>
      )}
      {!!message && (
        <Typography variant="caption" color="mutedForeground" align="center">
          {message}
        </Typography>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 56,
    marginBottom: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  warningCircle: { backgroundColor: colors.warningContainer },
  actions: { gap: 8, marginTop: 12 },
}));
