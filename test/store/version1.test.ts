import { mapValues, omit } from 'lodash';
import { KEY_PREFIXES, STORAGE_KEYS } from '../../src/store/persistence/storageKeys';
import { createFakeServices } from '../fakes/createFakeServices';
import backup from '../fixtures/version1/backup.json';
import storedValues from '../fixtures/version1/store.json';
import { importBackupText } from '../harness/backup';
import { flushAsyncWork, launchStore, restartStore } from '../harness/store';
import { listServerRecords } from '../harness/sync';

// Every release must open these fixtures. Add files for a new version, and never edit these.

const OPTIONAL_SETTING_DEFAULTS = {
  weekendDailyTime: null,
  reapplyRepeatEnabled: false,
  quickLogDefaults: { spf: null, areas: [], productId: null },
};
const requiredSettings = omit(backup.settings, Object.keys(OPTIONAL_SETTING_DEFAULTS));

/** Launches offline on a storage that holds the JSON of each of `values`. */
async function openStore(values: object = storedValues) {
  const services = createFakeServices();
  services.network.setOnline(false);
  for (const [key, value] of Object.entries(values)) {
    services.storage.set(key, JSON.stringify(value));
  }
  return { store: await restartStore(services), services };
}

describe('a version 1 store', () => {
  it('has every kind of key in its fixture', () => {
    const keyKinds = Object.keys(storedValues).map(key => key.replace(/:.*/, ':'));

    expect(new Set(keyKinds)).toEqual(new Set(Object.values({ ...STORAGE_KEYS, ...KEY_PREFIXES })));
  });

  it('opens with every record', async () => {
    const { store } = await openStore();

    const { applications, products } = backup;
    expect(store.records.getAllRecords()).toEqual({ applications, products });
  });

  it('opens with every other value', async () => {
    const { store } = await openStore();

    expect(store.settings.state.getState()).toEqual(storedValues.settings);
    expect(store.preferences.state.getState()).toEqual(storedValues.preferences);
    expect(store.reminders.overrides.state.getState()).toEqual(storedValues.reminderOverrides);
    expect(store.weather.locations.state.getState()).toEqual(storedValues.savedCities);
    expect(store.weather.cache.state.getState()).toEqual(storedValues.weatherCache);
    expect(store.sync.metadataState.getState()).toEqual(storedValues.syncMetadata);
    expect(store.quarantine.state.getState()).toEqual({ unreportedCount: 1 });
  });

  it('is unchanged by the launch', async () => {
    const { services } = await openStore();

    const values = mapValues(Object.fromEntries(services.storage.values), json => JSON.parse(json));
    expect(values).toEqual(storedValues);
  });

  it('pushes its dirty record', async () => {
    const { services } = await openStore();
    services.syncStore.cloud.createZone('account-1');

    services.network.setOnline(true);
    await flushAsyncWork();

    expect(listServerRecords(services)).toEqual([backup.applications[0]]);
  });

  it('opens without the optional settings, which take their defaults', async () => {
    const { store } = await openStore({ ...storedValues, settings: requiredSettings });

    expect(store.settings.state.getState()).toEqual({
      ...requiredSettings,
      ...OPTIONAL_SETTING_DEFAULTS,
    });
  });

  it('opens with a snooze as its only reminder override', async () => {
    const { snooze } = storedValues.reminderOverrides;

    const { store } = await openStore({ ...storedValues, reminderOverrides: { snooze } });

    expect(store.reminders.overrides.state.getState()).toEqual({
      snooze,
      reapplySuppressedDay: null,
      suppressionOrigin: null,
      waterResistanceExpiresAt: null,
      waterTimerOrigin: null,
      testReminderAt: null,
    });
  });
});

describe('a version 1 backup', () => {
  it('restores every record and setting', async () => {
    const device = await launchStore();

    await importBackupText(device, JSON.stringify(backup));

    const { applications, products, settings } = backup;
    expect(device.store.records.getAllRecords()).toEqual({ applications, products });
    expect(device.store.settings.state.getState()).toEqual(settings);
  });

  it('restores without the optional settings, which take their defaults', async () => {
    const device = await launchStore();

    await importBackupText(device, JSON.stringify({ ...backup, settings: requiredSettings }));

    expect(device.store.settings.state.getState()).toEqual({
      ...requiredSettings,
      ...OPTIONAL_SETTING_DEFAULTS,
    });
  });
});
