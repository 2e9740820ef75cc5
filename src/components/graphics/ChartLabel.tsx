import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text, type TextProps } from 'react-native-svg';
import { fontFamilies, textVariants, useColors } from '../../theme';

/** Adjacent labels would overlap at a larger scale. */
const MAX_LABEL_SCALE = 1.4;

/** Text inside an SVG chart, which the system does not scale by itself. */
export function ChartLabel(props: TextProps): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  return (
    <Text
      fill={useColors().mutedForeground}
      fontFamily={fontFamilies.regular}
      fontSize={textVariants.small.fontSize * scale}
      {...props}
    />
  );
}
