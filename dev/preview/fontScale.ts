import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

/** Returns the value of `?fontScale=` in the page's URL, or 1. */
export function getFontScale(): number {
  return Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || fontSize === undefined) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Imitates Dynamic Type, which react-native-web does not implement. */
export function applyFontScale(fontScale: number): void {
  const { get: getDimensions, addEventListener } = Dimensions;
  Dimensions.get = name => ({ ...getDimensions(name), fontScale });
  Dimensions.addEventListener = (type, listener) =>
    addEventListener(type, () =>
      listener({ window: Dimensions.get('window'), screen: Dimensions.get('screen') }),
    );

  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
