import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  type TextVariant,
  textVariants,
  useColors,
} from '../theme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color = 'foreground',
  weight = textVariants[variant].weight,
  align,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const { fontSize, lineHeight, maxScale } = textVariants[variant];
  const variantStyle = {
    color: useColors()[color],
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    textAlign: align,
  };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, variantStyle, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
