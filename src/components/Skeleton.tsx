import { type ReactNode, useEffect } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { CARD_PADDING, createStyleHook, createTimingConfig, durationsMs, radii } from '../theme';

interface SkeletonProps {
  /** Spoken in place of the blocks. */
  label: string;
  blocks: { height: number; width?: DimensionValue }[];
}

/** Blocks that fade in and out where content is loading. */
export function Skeleton({ label, blocks }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0.5, createTimingConfig(durationsMs.skeletonPulse));
    opacity.set(withRepeat(fade, -1, true, undefined, ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.container, pulseStyle]}
    >
      {blocks.map((size, index) => (
        <View key={index} style={[styles.block, size]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  container: { gap: CARD_PADDING },
  block: { borderRadius: radii.row, backgroundColor: colors.divider },
}));
