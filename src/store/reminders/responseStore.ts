import { isSameDay } from 'date-fns/isSameDay';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ReminderResponse } from '../../services/ReminderScheduler';
import type { CoreStores } from '../coreStores';
import type { ApplicationActions } from '../records/applicationActions';
import type { OverrideActions } from './overrideActions';

interface ResponseState {
  /** Increases with each tap on a notification. The navigator opens Today when it does. */
  openCount: number;
  /** True when storage failed during a notification action, until the user dismisses the report. */
  hasActionFailed: boolean;
}

/** Applies the user's responses to notifications. It needs no mounted component. */
export interface ResponseStore {
  state: StoreApi<ResponseState>;
  handleResponse(response: ReminderResponse): void;
  dismissFailure(): void;
}

export function createResponseStore(
  { device }: CoreStores,
  applications: ApplicationActions,
  overrides: OverrideActions,
): ResponseStore {
  const state = createStore<ResponseState>(() => ({ openCount: 0, hasActionFailed: false }));

  function applyResponse({ action, category, fireAt, applicationId }: ReminderResponse): void {
    const now = device.refreshClock();
    switch (action) {
      case 'open':
        state.setState(({ openCount }) => ({ openCount: openCount + 1 }));
        break;
      case 'log':
        applications.saveQuickLogs([{ id: applicationId, appliedAt: now, source: 'notification' }]);
        break;
      case 'snooze':
        overrides.snoozeReminder({ kind: category === 'daily' ? 'daily' : 'reapply', fireAt });
        break;
      case 'suppress':
        if (isSameDay(fireAt, now)) {
          overrides.suppressReapplyToday();
        }
        break;
    }
  }

  return {
    state,
    handleResponse(response) {
      try {
        applyResponse(response);
      } catch {
        state.setState({ hasActionFailed: true });
      }
    },
    dismissFailure: () => state.setState({ hasActionFailed: false }),
  };
}
