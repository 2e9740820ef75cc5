import { launchStore, restartStore } from '../../harness/store';
import { getTodayApplications, launchAndLog } from '../storeDriver';

async function restartWithValue(key: string, value: string) {
  const { services, application } = await launchAndLog();
  services.storage.set(key, value);
  return { services, application, store: await restartStore(services) };
}

describe.each([
  ['application:1', '{"id":"1","appliedAt":"2027-'],
  ['application:1', '{"id":"1","appliedAt":"yesterday","areas":[]}'],
  ['application:1', 'null'],
  ['product:1', '{"id":"1"}'],
  ['settings', '{"dailyTime":'],
  ['reminderOverrides', '42'],
])('the key %s with the corrupt value %s', (key, value) => {
  it('moves to the quarantine and is reported', async () => {
    const { store, services } = await restartWithValue(key, value);

    expect(services.storage.getString(key)).toBeUndefined();
    expect(services.storage.getString(`corrupt:${key}`)).toBe(value);
    expect(store.quarantine.state.getState().unreportedCount).toBe(1);
  });

  it('does not affect the other records', async () => {
    const { store, application } = await restartWithValue(key, value);

    expect(getTodayApplications(store)).toEqual([application]);
  });
});

describe('the report of a corrupt value', () => {
  it('persists over a restart', async () => {
    const { services } = await restartWithValue('application:1', '{');

    const store = await restartStore(services);

    expect(store.quarantine.state.getState().unreportedCount).toBe(1);
  });

  it('does not return after it is dismissed', async () => {
    const { store, services } = await restartWithValue('application:1', '{');
    store.quarantine.dismissReport();

    const { quarantine } = await restartStore(services);

    expect(quarantine.state.getState().unreportedCount).toBe(0);
  });
});

it('launches with a corrupt value while storage rejects writes', async () => {
  const { services, application } = await launchAndLog();
  services.storage.set('application:1', '{');
  services.storage.remainingWriteCount = 0;

  const store = await restartStore(services);

  expect(getTodayApplications(store)).toEqual([application]);
});

it('gives the fields that stored settings lack their defaults', async () => {
  const { services } = await launchStore();
  services.storage.set('settings', '{"snoozeMin":30}');

  const store = await restartStore(services);

  expect(store.settings.state.getState()).toEqual({
    dailyEnabled: true,
    dailyTime: '08:00',
    weekendDailyTime: null,
    reapplyEnabled: true,
    reapplyIntervalMin: 120,
    reapplyRepeatEnabled: false,
    windowStart: '09:00',
    windowEnd: '18:00',
    snoozeMin: 30,
    liveActivityEnabled: true,
    quickLogDefaults: { spf: null, areas: [], productId: null },
  });
});
