import { getWindowExpiry } from '../domain/reminders/reapplyTimes';
import type { Services } from '../services/Services';
import type { AppStore } from './appStore';
import type { RecordState } from './records/recordStore';

/** Defines what runs after each change of state and each system event, then runs the first refresh. */
export function connectStores(store: AppStore, services: Services): void {
  const { device, overrides, preferences, products, records, reminders } = store;
  const { responses, settings, surfaces, sync, weather } = store;
  const { clock, lifecycle, refreshRequests, reminderScheduler } = services;

  /** Updates everything outside the app that is derived from the state. */
  async function refreshOutputs(): Promise<void> {
    await Promise.all([reminders.refreshReminders(), surfaces.refreshSurfaces()]);
  }

  /** The time and the system settings may have changed while the app was suspended. */
  function refreshAfterResume(): Promise<void> {
    device.refreshClock();
    device.refreshLocale();
    return refreshOutputs();
  }

  /** A background launch must not use the location or fetch the weather. */
  function refreshWeatherInForeground(shouldRetryFailure = true): void {
    if (lifecycle.isForeground()) {
      void weather.refreshWeather({ shouldRetryFailure });
    }
  }

  function refreshRemoteData(): void {
    refreshWeatherInForeground();
    void sync.requestSync();
  }

  function handleRecordChange(current: RecordState, previous: RecordState): void {
    void refreshOutputs();
    if (current.localRevision !== previous.localRevision) {
      void sync.requestSync();
    }
    if (current.todayApplications.length > previous.todayApplications.length) {
      void reminders.removeDeliveredReminders();
    }
    products.clearDeletedDefaultProduct();
  }

  records.state.subscribe(handleRecordChange);
  reminders.overrides.state.subscribe(refreshOutputs);
  weather.cache.state.subscribe(refreshOutputs);
  weather.locations.state.subscribe(() => {
    void refreshOutputs();
    if (preferences.state.getState().locationMode === 'city') {
      refreshWeatherInForeground();
    }
  });
  settings.state.subscribe(() => {
    void refreshOutputs();
    overrides.clearDisabledSnooze();
    products.clearDeletedDefaultProduct();
  });
  preferences.state.subscribe((current, previous) => {
    const isLocationChanged = current.locationMode !== previous.locationMode;
    if (isLocationChanged || current.onboarded !== previous.onboarded) {
      void refreshOutputs();
    }
    if (isLocationChanged || current.forecastEnabled !== previous.forecastEnabled) {
      refreshWeatherInForeground();
    }
  });
  device.state.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) {
      refreshRemoteData();
    }
  });

  clock.addChangeListener(() => {
    const previousNow = device.state.getState().now;
    const now = device.refreshClock();
    const windowExpiry = getWindowExpiry(settings.state.getState(), now);
    const hasWindowEnded = previousNow < windowExpiry && now >= windowExpiry;
    const isClockSetBack = now < previousNow;
    if (hasWindowEnded || isClockSetBack) {
      void refreshOutputs();
    }
    refreshWeatherInForeground(false);
  });
  lifecycle.addForegroundListener(() => {
    void refreshAfterResume();
    refreshRemoteData();
  });
  refreshRequests.addRequestListener(refreshAfterResume);
  reminderScheduler.setResponseHandler(response => {
    responses.handleResponse(response);
    return refreshAfterResume();
  });

  void refreshOutputs();
  refreshRemoteData();
}
