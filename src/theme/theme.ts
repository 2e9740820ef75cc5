import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Colors, colorsByScheme, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each color scheme, and returns a hook that selects the current one. */
export function createStyleHook<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Colors) => T,
): () => T {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(colorsByScheme.light)),
    dark: StyleSheet.create(createStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
