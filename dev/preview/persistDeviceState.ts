import type { FakeServices } from '../../test/fakes/createFakeServices';
import { DEFAULT_ACCOUNT_ID } from '../../test/fakes/FakeSyncStore';

const STORAGE_KEY = 'preview/device';

/** Restores the state of the simulated device and its iCloud account, and saves it before a reload. */
export function persistDeviceState(services: FakeServices): void {
  const { locationProvider, network, reminderScheduler, syncStore, uvProvider } = services;
  const storedJson = localStorage.getItem(STORAGE_KEY);
  if (storedJson) {
    const stored = JSON.parse(storedJson);
    reminderScheduler.permission = stored.permission;
    locationProvider.result = stored.location;
    network.isOnline = stored.isOnline;
    uvProvider.mode = stored.uvMode;
    syncStore.accountId = stored.accountId;
    if (stored.changeLog) {
      syncStore.cloud.createZone(DEFAULT_ACCOUNT_ID, stored.changeLog);
    }
  }

  window.addEventListener('pagehide', () => {
    const state = {
      permission: reminderScheduler.permission,
      location: locationProvider.result,
      isOnline: network.isOnline,
      uvMode: uvProvider.mode,
      accountId: syncStore.accountId,
      changeLog: syncStore.cloud.zonesByAccountId.get(DEFAULT_ACCOUNT_ID)?.changeLog,
    };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  });
}
