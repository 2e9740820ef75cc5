import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

export const durationsMs = { press: 110, entrance: 280, ringFill: 450, skeletonPulse: 900 };

/**
 * Reanimated would skip every animation under reduced motion, and reads that setting only at
 * launch. Components read `isReduceMotionEnabled` and choose a fade themselves.
 */
export function createTimingConfig(duration: number): WithTimingConfig {
  return { duration, easing: Easing.out(Easing.quad), reduceMotion: ReduceMotion.Never };
}
