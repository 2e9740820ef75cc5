import { useWindowDimensions } from 'react-native';

const MAX_ROW_LAYOUT_FONT_SCALE = 1.25;
const SMALL_SCREEN_WIDTH = 375;

/** Returns whether the text size is one at which rows must stack their content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_ROW_LAYOUT_FONT_SCALE;
}

/** Like `useIsLargeText`, for a row that needs the whole of a small screen at the default size. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return useIsLargeText() || width / fontScale < SMALL_SCREEN_WIDTH;
}
