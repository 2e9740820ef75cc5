import type { HistoryIndex } from '../domain/HistoryIndex';
import { useAppStore } from './useAppContext';
import { useRecords } from './useStoreState';

/**
 * Returns the history and re-renders when it changes. The index is updated in place, so it must
 * not be a dependency of `useMemo` or a prop of a memoized component.
 */
export function useHistory(): HistoryIndex {
  useRecords('revision');
  return useAppStore().records.history;
}
