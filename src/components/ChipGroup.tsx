import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING } from '../theme';

/** Lays out chips inside a card, on as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    rowGap: 8,
    paddingHorizontal: CARD_PADDING,
    paddingBottom: CARD_PADDING,
  },
});
