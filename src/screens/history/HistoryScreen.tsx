import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import {
  getHistoryItems,
  HISTORY_PAGE_DAY_COUNT,
  type HistoryItem,
} from '../../domain/historyList';
import { useHistory } from '../../hooks/useHistory';
import { SCREEN_PADDING } from '../../theme';
import { HistoryHeader } from './HistoryHeader';
import { HistoryRow } from './HistoryRow';

/** Anchoring the scroll position would push a newly logged day out of view. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** FlashList mounts rows ahead of a fast scroll. Without a limit they would stay mounted. */
const MAX_RECYCLED_ROW_COUNT = 15;

function renderItem({ item }: { item: HistoryItem }): ReactElement {
  return <HistoryRow item={item} />;
}

function getItemKey(item: HistoryItem): string {
  return item.kind === 'day' ? `${item.day}` : item.application.id;
}

export function HistoryScreen(): ReactNode {
  const history = useHistory();
  const [dayCount, setDayCount] = useState(HISTORY_PAGE_DAY_COUNT);
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (dayCount < history.getLoggedDays().length) {
      // Each page rebuilds the items, so doubling keeps a scroll through all of them linear.
      setDayCount(dayCount * 2);
    }
  }

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={getHistoryItems(history, dayCount)}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={item => item.kind}
        ListHeaderComponent={HistoryHeader}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        maxItemsInRecyclePool={MAX_RECYCLED_ROW_COUNT}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING },
});
