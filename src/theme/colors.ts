import type { UvLevel } from '../domain/uv/uvLevel';

export type ColorScheme = 'light' | 'dark';

/** Colors that are the same in both schemes. */
export const fixedColors = {
  accent: '#FFC93F',
  onAccent: '#211700',
  onGradient: '#FFFFFF',
  onGradientMuted: '#F1F5F0',
  /** Translucent, over a gradient. */
  gradientOverlay: '#FFFFFF1A',
  onUvLevel: '#1A1200',
  shadow: '#00000040',
};

const lightColors = {
  ...fixedColors,
  background: '#F5F6F4',
  secondaryBackground: '#FFFFFF',
  tertiaryBackground: '#F1F3F0',
  divider: '#E0E4DE',
  controlBorder: '#CDD3CC',
  outline: '#7C867F',
  foreground: '#101512',
  mutedForeground: '#556058',
  primary: '#0A733A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF1E4',
  warning: '#8A4500',
  warningContainer: '#FFF0D2',
  error: '#B3261E',
  streak: '#D95F00',
  highlight: '#A87900',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...fixedColors,
  background: '#090A09',
  secondaryBackground: '#171918',
  tertiaryBackground: '#222523',
  divider: '#2F3330',
  controlBorder: '#494F4B',
  outline: '#7C867F',
  foreground: '#F5F7F5',
  mutedForeground: '#A3ADA6',
  primary: '#45D67F',
  onPrimary: '#04210F',
  primaryContainer: '#14321F',
  warning: '#FFC966',
  warningContainer: '#35270B',
  error: '#FF8F85',
  streak: '#FB9536',
  highlight: '#FFC93F',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** From the top left to the bottom right. */
export const gradients = {
  active: ['#0A6E3E', '#053D27'],
  due: ['#A63A0A', '#651D06'],
  idle: ['#34433C', '#161E1A'],
} as const;
export type GradientName = keyof typeof gradients;

/** The opacity of `accent` in the top right corner of a gradient. */
export const GRADIENT_GLOW_OPACITY = 0.14;

export const uvLevelColors: Record<UvLevel, string> = {
  low: '#5CC45A',
  moderate: '#F7D038',
  high: '#FB9536',
  veryHigh: '#F7665A',
  extreme: '#BD8CF7',
};
