import type { Application } from '../../src/domain/application';
import { getClockTime } from '../../src/domain/clockTime';
import type { Product } from '../../src/domain/product';
import type { ReminderKind } from '../../src/domain/reminders/planReminders';
import type { Settings } from '../../src/domain/settings';
import { createAppStore } from '../../src/store/appStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

export interface LaunchOptions {
  /** A local time. The default is Tuesday 2027-06-15 at 10:00. */
  now?: string;
  services?: FakeServices;
  applications?: Application[];
  products?: Product[];
  settings?: Partial<Settings>;
  /** By default the user is onboarded and has allowed notifications. */
  isFreshInstall?: boolean;
}

/** Runs the pending promises, and the timers that are due within `durationMs`. */
export async function flushAsyncWork(durationMs = 0) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts a new store on the data that `services` already hold. */
export async function restartStore(services: FakeServices) {
  const store = createAppStore(services);
  await flushAsyncWork();
  return store;
}

export async function launchStore(options: LaunchOptions = {}) {
  const { now, services = createFakeServices(), applications, products, settings = {} } = options;
  if (now) {
    services.clock.setNowSilently(now);
  }
  if (!options.isFreshInstall) {
    await services.reminderScheduler.requestPermission();
  }
  const store = createAppStore(services);
  store.preferences.update({ onboarded: !options.isFreshInstall });
  store.records.saveRecords({ applications, products });
  store.settings.update(settings);
  await flushAsyncWork();
  return { store, services };
}

/** Returns the local "HH:MM" of each pending reminder of `kind`. */
export function getPendingTimes(services: FakeServices, kind: ReminderKind) {
  return services.reminderScheduler.listPending(kind).map(({ fireAt }) => getClockTime(fireAt));
}
