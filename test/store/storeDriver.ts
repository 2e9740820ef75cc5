import { format } from 'date-fns/format';
import type { ApplicationInput } from '../../src/domain/application';
import type { ReminderKind } from '../../src/domain/reminders/planReminders';
import { getReapplyStatus } from '../../src/domain/reminders/reapplyStatus';
import type { PendingLog } from '../../src/domain/surfaces/pendingLog';
import type { AppStore } from '../../src/store/appStore';
import { createTestId } from '../builders/records';
import type { FakeServices } from '../fakes/createFakeServices';
import { flushAsyncWork, type LaunchOptions, launchStore } from '../harness/store';

/** Runs `action`, and waits until the reminders and the surfaces have been refreshed. */
export async function runAction<T>(action: () => T) {
  const result = await action();
  await flushAsyncWork();
  return result;
}

/** Launches the store and logs once at `options.now`, by default 2027-06-15 at 10:00. */
export async function launchAndLog(options?: LaunchOptions) {
  const { store, services } = await launchStore(options);
  const { application } = await runAction(store.applications.logNow);
  return { store, services, application, scheduler: services.reminderScheduler };
}

export function buildInput(
  appliedAt: string,
  fields: Partial<ApplicationInput> = {},
): ApplicationInput {
  return {
    appliedAt: new Date(appliedAt),
    spf: null,
    areas: [],
    productId: null,
    note: '',
    ...fields,
  };
}

export function buildPendingLog(
  services: FakeServices,
  fields: Partial<PendingLog> = {},
): PendingLog {
  const appliedAt = services.clock.getNow().toISOString();
  return { version: 1, id: createTestId(), appliedAt, source: 'widget', ...fields };
}

export async function sendRefreshRequest(services: FakeServices) {
  await runAction(() => services.refreshRequests.sendRequest());
}

/** Does what Swift does after a tap: writes a queue file, then requests a refresh. */
export async function deliverPendingLog(services: FakeServices, fields?: Partial<PendingLog>) {
  const log = buildPendingLog(services, fields);
  services.pendingLogQueue.enqueueLog(log);
  await sendRefreshRequest(services);
  return log;
}

export async function moveClock(services: FakeServices, now: string) {
  await runAction(() => services.clock.setNow(now));
}

export function getTodayApplications(store: AppStore) {
  return store.records.state.getState().todayApplications;
}

export function getStatusKind(store: AppStore) {
  const { now } = store.device.state.getState();
  return getReapplyStatus(store.reminders.getReminderState(now), now).kind;
}

/** Returns the local "YYYY-MM-DD HH:MM" of each pending reminder of `kind`. */
export function getPendingDateTimes(services: FakeServices, kind: ReminderKind) {
  return services.reminderScheduler
    .listPending(kind)
    .map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'));
}

/** Returns a promise that stays pending until `resolve` is called. */
export function createDeferred() {
  let resolve!: () => void;
  const promise = new Promise<void>(resolvePromise => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
