export const SCREEN_PADDING = 16;
export const CARD_GAP = 12;
export const CARD_PADDING = 8;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 60;

export const radii = { row: 16, card: 20, statusCard: 28, pill: 999 };

/** PostScript names. */
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
};
export type FontWeight = keyof typeof fontFamilies;

/** As in iOS, larger styles scale less. `maxScale` keeps long words on one line at 375 pt. */
export const textVariants = {
  display: { fontSize: 40, lineHeight: 48, weight: 'semibold', maxScale: 1.5 },
  title: { fontSize: 28, lineHeight: 36, weight: 'semibold', maxScale: 1.6 },
  heading: { fontSize: 20, lineHeight: 28, weight: 'semibold', maxScale: 2 },
  cardTitle: { fontSize: 16, lineHeight: 24, weight: 'semibold', maxScale: 2.4 },
  body: { fontSize: 15, lineHeight: 22, weight: 'regular', maxScale: 2.4 },
  label: { fontSize: 14, lineHeight: 20, weight: 'medium', maxScale: 2.4 },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular', maxScale: 2.4 },
  small: { fontSize: 11, lineHeight: 16, weight: 'regular', maxScale: 2.4 },
} as const;
export type TextVariant = keyof typeof textVariants;
