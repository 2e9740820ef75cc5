import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { eraseAllData } from '../../src/store/eraseAllData';
import { buildApplication, buildProduct, createTestId } from '../builders/records';
import type { FakeServices } from '../fakes/createFakeServices';
import { flushAsyncWork, launchStore } from '../harness/store';
import { holdResponses, launchSyncedStore, listServerRecords } from '../harness/sync';

const LONDON = {
  name: 'London',
  region: 'England',
  country: 'United Kingdom',
  lat: 51.51,
  lon: -0.13,
  timeZone: 'Europe/London',
};
const RESPONSE_DELAY_MS = 1_000;

function resolveAfterDelay<T>(value: T) {
  return new Promise<T>(resolve => setTimeout(() => resolve(value), RESPONSE_DELAY_MS));
}

function enqueueWidgetLog({ pendingLogQueue }: FakeServices) {
  pendingLogQueue.enqueueLog({
    id: createTestId(),
    appliedAt: '2027-06-15T09:00:00Z',
    source: 'widget',
  });
}

async function launchPopulatedStore() {
  const device = await launchSyncedStore({
    applications: [buildApplication()],
    products: [buildProduct()],
    settings: { snoozeMin: 30 },
  });
  device.store.weather.locations.selectCity(LONDON);
  device.store.overrides.startWaterTimer(40);
  device.store.quarantine.quarantineValue('settings', '{');
  await flushAsyncWork();
  return device;
}

it('leaves only the schema version in storage', async () => {
  const { store, services } = await launchPopulatedStore();

  await eraseAllData(store, services);

  expect(services.storage.getAllKeys()).toEqual(['schemaVersion']);
});

it('returns the state to that of a fresh install, with sync off', async () => {
  const { store, services } = await launchPopulatedStore();
  store.responses.state.setState({ hasActionFailed: true });

  await eraseAllData(store, services);

  expect(store.records.getAllRecords()).toEqual({ applications: [], products: [] });
  expect(store.preferences.state.getState()).toEqual(DEFAULT_PREFERENCES);
  expect(store.settings.state.getState()).toEqual(DEFAULT_SETTINGS);
  expect(store.weather.locations.state.getState().cities).toEqual([]);
  expect(store.quarantine.state.getState().unreportedCount).toBe(0);
  expect(store.responses.state.getState().hasActionFailed).toBe(false);
});

it('removes pending and delivered reminders', async () => {
  const { store, services } = await launchPopulatedStore();
  services.reminderScheduler.fireNextReminder();

  await eraseAllData(store, services);

  expect(services.reminderScheduler.listPending()).toEqual([]);
  expect(services.reminderScheduler.listDelivered()).toEqual([]);
});

it('clears the widgets, the Live Activity and the queue', async () => {
  const { store, services } = await launchPopulatedStore();
  enqueueWidgetLog(services);

  await eraseAllData(store, services);

  expect(services.widgetPublisher.snapshot).toMatchObject({ applications: [], uvSource: null });
  expect(services.liveActivity.content).toBeNull();
  expect(services.pendingLogQueue.contentsByFileName.size).toBe(0);
});

it('keeps the iCloud copy, which turning sync on restores', async () => {
  const { store, services } = await launchPopulatedStore();
  const records = store.records.getAllRecords();

  await eraseAllData(store, services);
  store.sync.enableSync();
  await flushAsyncWork();

  expect(listServerRecords(services)).toHaveLength(2);
  expect(store.records.getAllRecords()).toEqual(records);
});

it('requests no weather for a saved city when the current location was selected', async () => {
  const { store, services } = await launchPopulatedStore();
  store.weather.locations.selectCurrentLocation();
  await flushAsyncWork();
  services.clock.setNowSilently('2027-06-15T12:00');
  const getUv = jest.spyOn(services.uvProvider, 'getUv');

  await eraseAllData(store, services);

  expect(getUv).not.toHaveBeenCalled();
});

describe('with work in flight', () => {
  it.each(['getAccountId', 'pullChanges', 'pushRecords'] as const)(
    'stores nothing from a late %s response',
    async method => {
      const { store, services, cloud } = await launchPopulatedStore();
      await launchSyncedStore({ cloud, applications: [buildApplication()] });
      const releaseResponses = holdResponses(services, method);
      store.applications.logNow();
      await flushAsyncWork();

      await eraseAllData(store, services);
      await releaseResponses();

      expect(services.storage.getAllKeys()).toEqual(['schemaVersion']);
    },
  );

  it('stores nothing from a late weather response', async () => {
    const { store, services } = await launchStore();
    const snapshot = await services.uvProvider.getUv(51.51, -0.13, 'Europe/London');
    jest.spyOn(services.uvProvider, 'getUv').mockReturnValueOnce(resolveAfterDelay(snapshot));
    store.weather.locations.selectCurrentLocation();
    await flushAsyncWork();

    await eraseAllData(store, services);
    await flushAsyncWork(RESPONSE_DELAY_MS);

    expect(services.storage.getAllKeys()).toEqual(['schemaVersion']);
  });

  it('stores nothing from a queue drain that has already read its files', async () => {
    const { store, services } = await launchStore();
    const { pendingLogQueue } = services;
    enqueueWidgetLog(services);
    const files = await pendingLogQueue.readPendingLogFiles();
    jest
      .spyOn(pendingLogQueue, 'readPendingLogFiles')
      .mockReturnValueOnce(resolveAfterDelay(files));
    services.refreshRequests.sendRequest();
    await flushAsyncWork();

    await Promise.all([eraseAllData(store, services), flushAsyncWork(RESPONSE_DELAY_MS)]);

    expect(services.storage.getAllKeys()).toEqual(['schemaVersion']);
  });
});
