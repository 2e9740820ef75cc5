import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';
import {
  fixedColors,
  GRADIENT_GLOW_OPACITY,
  type GradientName,
  gradients,
  radii,
} from '../../theme';

interface GradientCardProps {
  gradient: GradientName;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function GradientCard({ gradient, style, children }: GradientCardProps): ReactNode {
  const [startColor, endColor] = gradients[gradient];
  const fillId = useId();
  const glowId = useId();

  return (
    <View style={[styles.card, { backgroundColor: startColor }, style]}>
      <View aria-hidden style={styles.background}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={fillId} x1="0" y1="0" x2="0.6" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
            <RadialGradient id={glowId} cx="100" cy="0" r="75" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={fixedColors.accent} stopOpacity={GRADIENT_GLOW_OPACITY} />
              <Stop offset="1" stopColor={fixedColors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${fillId})`} />
          <Rect width="100" height="100" fill={`url(#${glowId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.statusCard },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
