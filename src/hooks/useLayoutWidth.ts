import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the width of the view that receives the handler as `onLayout`; 0 until it is measured. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
}
