import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextLayout';
import { createStyleHook, radii } from '../theme';
import { Typography } from './Typography';

interface ProgressBarProps {
  label: string;
  valueText: string;
  /** From 0 to 1. */
  fraction: number;
}

/** A labelled horizontal bar. It is spoken as its label and `valueText`. */
export function ProgressBar({ label, valueText, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View accessible aria-label={`${label}, ${valueText}`} style={styles.container}>
      <View style={!isLargeText && styles.labels}>
        <Typography variant="label">{label}</Typography>
        <Typography variant="caption" color="mutedForeground">
          {valueText}
        </Typography>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { gap: 6, paddingBottom: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  track: { borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
