import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDayNumber } from '../../domain/day';
import {
  getEffectiveOverrides,
  NO_OVERRIDES,
  type ReminderOverrides,
} from '../../domain/reminders/overrides';
import { planReminders } from '../../domain/reminders/planReminders';
import type { ReminderState } from '../../domain/reminders/reminderState';
import type { NotificationPermission } from '../../services/ReminderScheduler';
import type { Services } from '../../services/Services';
import type { CoreStores } from '../coreStores';
import { createSerialRunner } from '../createSerialRunner';
import { createPersistedStore, type PersistedStore } from '../persistence/persistedStore';
import { STORAGE_KEYS } from '../persistence/storageKeys';
import type { WeatherStore } from '../weather/weatherStore';
import { reconcileReminders } from './reconcileReminders';
import { addReminderText } from './reminderText';

interface SchedulerState {
  /** Null until the first refresh has read it. */
  permission: NotificationPermission | null;
  hasSchedulingFailed: boolean;
}

export interface ReminderStore {
  state: StoreApi<SchedulerState>;
  overrides: PersistedStore<ReminderOverrides>;
  getReminderState(now: Date): ReminderState;
  /** Brings the pending reminders in line with the plan. A failure is reported in the state. */
  refreshReminders(): Promise<void>;
  /** Resolves when every refresh requested so far has ended. It starts no refresh. */
  waitForRefresh(): Promise<void>;
  requestPermission(): Promise<void>;
  removeDeliveredReminders(): Promise<void>;
}

export function createReminderStore(
  services: Services,
  { device, preferences, quarantine, records, settings }: CoreStores,
  weather: WeatherStore,
): ReminderStore {
  const { clock, reminderScheduler, storage } = services;
  const state = createStore<SchedulerState>(() => ({
    permission: null,
    hasSchedulingFailed: false,
  }));
  const overrides = createPersistedStore(
    { storage, quarantine },
    STORAGE_KEYS.reminderOverrides,
    NO_OVERRIDES,
  );

  function getReminderState(now: Date): ReminderState {
    const today = getDayNumber(now);
    return {
      settings: settings.state.getState(),
      overrides: getEffectiveOverrides(
        overrides.state.getState(),
        records.history.getRecentApplication(today),
      ),
      latestApplication: records.history.getApplications(today)[0] ?? null,
      isTomorrowLogged: records.history.isDayLogged(today + 1),
    };
  }

  async function applyPlan(): Promise<void> {
    const permission = await reminderScheduler.getPermission();
    state.setState({ permission });
    const now = clock.getNow();
    const reminderState = getReminderState(now);
    const canRemind = permission === 'granted' && preferences.state.getState().onboarded;
    const reminders = addReminderText(canRemind ? planReminders(reminderState, now) : [], {
      locale: device.state.getState().locale,
      latestApplication: reminderState.latestApplication,
      uvSnapshot: weather.getLocalSnapshot(),
      cityName: weather.locations.getSelectedLocation()?.city?.name,
    });
    await reconcileReminders(services, reminders);
    state.setState({ hasSchedulingFailed: false });
  }

  function reportFailure(): void {
    state.setState({ hasSchedulingFailed: true });
  }

  const runRefresh = createSerialRunner(() => applyPlan().catch(reportFailure));
  let latestRefresh = Promise.resolve();

  function refreshReminders(): Promise<void> {
    latestRefresh = runRefresh();
    return latestRefresh;
  }

  return {
    state,
    overrides,
    getReminderState,
    refreshReminders,
    waitForRefresh: () => latestRefresh,
    requestPermission: () =>
      reminderScheduler.requestPermission().then(refreshReminders, reportFailure),
    removeDeliveredReminders: () =>
      reminderScheduler.removeDeliveredReminders().catch(reportFailure),
  };
}
