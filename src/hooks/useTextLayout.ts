import { useWindowDimensions } from 'react-native';

const MAX_ROW_LAYOUT_FONT_SCALE = 1.25;

/** Returns whether the text size is one at which rows must stack their content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_LAYOUT_FONT_SCALE;
}
