import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useDevice } from '../hooks/useStoreState';
import { createTimingConfig, durationsMs } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = createTimingConfig(durationsMs.press);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It dims while pressed and, unless motion is reduced, shrinks. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactNode {
  const scaleReduction = useDevice('isReduceMotionEnabled') ? 0 : 0.03;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
