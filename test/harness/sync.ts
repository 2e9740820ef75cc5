import type { SyncError, SyncStore } from '../../src/services/SyncStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { FakeCloud } from '../fakes/FakeCloudZone';
import { flushAsyncWork, type LaunchOptions, launchStore } from './store';

/** Launches a store, turns sync on and completes the first run. */
export async function launchSyncedStore({
  cloud = new FakeCloud(),
  ...options
}: LaunchOptions & { cloud?: FakeCloud } = {}) {
  const device = await launchStore({ services: createFakeServices({ cloud }), ...options });
  device.store.sync.enableSync();
  await flushAsyncWork();
  return { ...device, cloud: device.services.syncStore.cloud };
}

export function listServerRecords({ syncStore }: FakeServices, accountId?: string) {
  const syncRecords = syncStore.getZone(accountId).listRecords();
  return syncRecords.map(({ payload }) => JSON.parse(payload));
}

/** Rejects every request with `error`, and returns the function that ends the failure. */
export function failRequests({ syncStore }: FakeServices, error: SyncError) {
  syncStore.beforeRequest = () => Promise.reject(error);
  return () => {
    syncStore.beforeRequest = () => {};
  };
}

/** Holds the responses of `heldMethod`, and returns the function that delivers them. */
export function holdResponses({ syncStore }: FakeServices, heldMethod: keyof SyncStore) {
  let resolveDelivery: () => void;
  const delivery = new Promise<void>(resolve => {
    resolveDelivery = resolve;
  });
  syncStore.beforeResponse = method => (method === heldMethod ? delivery : undefined);
  return async () => {
    resolveDelivery();
    await flushAsyncWork();
  };
}
