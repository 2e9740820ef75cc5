import { useScrollToTop } from '@react-navigation/native';
import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { CARD_GAP, SCREEN_PADDING } from '../../theme';

interface ScreenScrollViewProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  bottomInset?: number;
  scrollRef?: RefObject<ScrollView | null>;
}

/** The scrolling column of cards on a screen. It keeps a focused field above the keyboard. */
export function ScreenScrollView({
  bottomInset = 0,
  scrollRef,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactNode {
  const defaultRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultRef;
  useScrollToTop(ref);
  return (
    <ScrollView
      ref={ref}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: SCREEN_PADDING + bottomInset }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING },
});
