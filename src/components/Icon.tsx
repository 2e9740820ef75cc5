import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { type ColorName, useColors } from '../theme';

const MAX_ICON_SCALE = 1.6;

export type IconName = FontAwesome6SolidIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon that grows with the text size. Screen readers skip it. */
export function Icon({ name, size = 14, color = 'mutedForeground' }: IconProps): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_ICON_SCALE);
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size * scale}
      color={useColors()[color]}
    />
  );
}
