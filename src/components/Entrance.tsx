import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDevice } from '../hooks/useStoreState';
import { createTimingConfig, durationsMs } from '../theme';

interface EntranceProps {
  /** The vertical offset at which the content starts. */
  startOffset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its content in on mount and, unless motion is reduced, slides it into position. */
export function Entrance({ startOffset = -16, style, children }: EntranceProps): ReactNode {
  const offset = useDevice('isReduceMotionEnabled') ? 0 : startOffset;
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offset * (1 - progress.get()) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, createTimingConfig(durationsMs.entrance)));
  }, [progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
