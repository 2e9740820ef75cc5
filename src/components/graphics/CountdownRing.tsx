import range from 'lodash/range';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Line } from 'react-native-svg';
import { useDevice } from '../../hooks/useStoreState';
import { createTimingConfig, durationsMs, fixedColors } from '../../theme';
import { getRayCoordinates } from './rayGeometry';

const SEGMENT_COUNT = 36;
const SEGMENT_LINES = range(SEGMENT_COUNT).map(index =>
  getRayCoordinates(index / SEGMENT_COUNT, index % 3 === 0 ? 39.5 : 42, 48),
);

const AnimatedLine = Animated.createAnimatedComponent(Line);

interface ActiveSegmentProps {
  index: number;
  fillProgress: SharedValue<number>;
  shouldFade: boolean;
}

function ActiveSegment({ index, fillProgress, shouldFade }: ActiveSegmentProps): ReactNode {
  const animatedProps = useAnimatedProps(() => {
    const segmentProgress = Math.min(1, Math.max(0, fillProgress.get() * SEGMENT_COUNT - index));
    return { strokeOpacity: shouldFade ? fillProgress.get() : segmentProgress };
  });
  return (
    <AnimatedLine
      {...SEGMENT_LINES[index]}
      stroke={fixedColors.accent}
      animatedProps={animatedProps}
    />
  );
}

interface CountdownRingProps {
  size: number;
  /** The part of the segments that is lit, from 0 to 1. */
  fraction: number;
  children: ReactNode;
}

/** Fills segment by segment when it mounts, or fades in when motion is reduced. */
export function CountdownRing({ size, fraction, children }: CountdownRingProps): ReactNode {
  const isReduceMotionEnabled = useDevice('isReduceMotionEnabled');
  const fillProgress = useSharedValue(0);

  useEffect(() => {
    fillProgress.set(withTiming(1, createTimingConfig(durationsMs.ringFill)));
  }, [fillProgress]);

  return (
    <View>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G strokeWidth={3.4} strokeLinecap="round">
          {SEGMENT_LINES.map((line, index) => (
            <Line key={index} {...line} stroke={fixedColors.onGradient} strokeOpacity={0.25} />
          ))}
          {range(Math.ceil(fraction * SEGMENT_COUNT)).map(index => (
            <ActiveSegment
              key={index}
              index={index}
              fillProgress={fillProgress}
              shouldFade={isReduceMotionEnabled}
            />
          ))}
        </G>
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
