import { SyncError } from '../../../src/services/SyncStore';
import { encodeSyncRecord } from '../../../src/store/sync/syncRecords';
import { buildApplication, buildProduct } from '../../builders/records';
import type { FakeServices } from '../../fakes/createFakeServices';
import { flushAsyncWork, launchStore, restartStore } from '../../harness/store';
import {
  failRequests,
  holdResponses,
  launchSyncedStore,
  listServerRecords,
} from '../../harness/sync';

const HOUR_MS = 3_600_000;

function switchAccount({ syncStore }: FakeServices) {
  syncStore.accountId = 'account-2';
}

function deleteCloudData({ syncStore }: FakeServices) {
  syncStore.cloud.zonesByAccountId.clear();
}

function reconnectNetwork({ network }: FakeServices) {
  network.setOnline(false);
  network.setOnline(true);
}

/** Fails every request, and returns the list that receives their times in seconds from now. */
function recordFailureTimes({ syncStore }: FakeServices, retryAfterSeconds?: number) {
  const startTime = jest.now();
  const failureTimes: number[] = [];
  syncStore.beforeRequest = () => {
    failureTimes.push((jest.now() - startTime) / 1000);
    throw new SyncError('serviceUnavailable', 'Unavailable', retryAfterSeconds);
  };
  return failureTimes;
}

describe('turning sync on and off', () => {
  it('never calls SyncStore while sync is off', async () => {
    const { store, services } = await launchStore();

    store.applications.logNow();
    services.lifecycle.enterForeground();
    reconnectNetwork(services);
    await store.sync.syncNow();
    await flushAsyncWork(HOUR_MS);

    expect(services.syncStore.calls).toEqual([]);
  });

  it('marks every record dirty and resets the cursor when sync is turned on', async () => {
    const product = buildProduct();
    const tombstone = buildApplication({ deleted: true });
    const { store } = await launchSyncedStore({ applications: [tombstone], products: [product] });
    store.sync.disableSync();

    store.sync.enableSync();

    expect(store.records.dirtyRecordIds.toArray()).toEqual([product.id, tombstone.id]);
    expect(store.sync.metadataState.getState().cursor).toBeNull();
  });

  it('uploads nothing after sync is turned off during a run', async () => {
    const { store, services } = await launchSyncedStore();
    const releaseResponses = holdResponses(services, 'getAccountId');
    store.applications.logNow();
    await flushAsyncWork();
    const callCount = services.syncStore.calls.length;

    store.sync.disableSync();
    await releaseResponses();
    await flushAsyncWork(HOUR_MS);

    expect(services.syncStore.calls).toHaveLength(callCount);
  });
});

describe('triggers', () => {
  it('runs after a change', async () => {
    const { store, services } = await launchSyncedStore();

    const { application } = store.applications.logNow();
    await flushAsyncWork();

    expect(listServerRecords(services)).toEqual([application]);
  });

  it.each([
    ['foreground', (services: FakeServices) => services.lifecycle.enterForeground()],
    ['reconnect', reconnectNetwork],
  ])('runs on %s', async (_name, emitEvent) => {
    const { store, services, cloud } = await launchSyncedStore();
    await launchSyncedStore({ cloud, applications: [buildApplication()] });

    emitEvent(services);
    await flushAsyncWork();

    expect(store.records.history.getApplicationCount()).toBe(1);
  });
});

describe('retries', () => {
  it.each(['noAccount', 'quotaExceeded', 'network'] as const)(
    'pauses on %s, keeps the local log and uploads it on the retry',
    async code => {
      const { store, services } = await launchSyncedStore();
      const endFailure = failRequests(services, new SyncError(code, 'Failed'));

      const { application } = store.applications.logNow();
      await flushAsyncWork();
      expect(store.sync.state.getState()).toEqual({ isSyncing: false, pauseReason: code });

      endFailure();
      await flushAsyncWork(5_000);
      expect(listServerRecords(services)).toEqual([application]);
    },
  );

  it('doubles the backoff from 5 seconds up to 15 minutes', async () => {
    const { store, services } = await launchSyncedStore();
    const failureTimes = recordFailureTimes(services);

    await store.sync.syncNow();
    await flushAsyncWork(HOUR_MS);

    expect(failureTimes).toEqual([0, 5, 15, 35, 75, 155, 315, 635, 1275, 2175, 3075]);
  });

  it('resets the backoff after a successful run', async () => {
    const { store, services } = await launchSyncedStore();
    const endFailure = failRequests(services, new SyncError('network', 'Offline'));
    await store.sync.syncNow();
    endFailure();
    await store.sync.syncNow();
    const failureTimes = recordFailureTimes(services);

    await store.sync.syncNow();
    await flushAsyncWork(10_000);

    expect(failureTimes).toEqual([0, 5]);
  });

  it('waits for the retry-after value, also after a change', async () => {
    const { store, services } = await launchSyncedStore();
    const failureTimes = recordFailureTimes(services, 60);
    await store.sync.syncNow();

    store.applications.logNow();
    await flushAsyncWork(60_000);

    expect(failureTimes).toEqual([0, 60]);
  });

  it('waits for the retry-after value with a run that was requested before it arrived', async () => {
    const { store, services } = await launchSyncedStore();
    const pullChanges = jest.spyOn(services.syncStore, 'pullChanges');
    pullChanges.mockImplementationOnce(async () => {
      store.applications.logNow();
      throw new SyncError('serviceUnavailable', 'Rate limited', 60);
    });

    await store.sync.syncNow();
    await flushAsyncWork(59_000);

    expect(pullChanges).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['another account signs in', switchAccount, 'accountChanged'],
  ['the user has deleted the cloud data', deleteCloudData, 'zoneDeleted'],
])('when %s', (_name, changeCloud, expectedReason) => {
  const applications = [buildApplication()];

  async function syncAfterChange() {
    const { store, services } = await launchSyncedStore({ applications });
    changeCloud(services);
    services.syncStore.calls.length = 0;
    await store.sync.syncNow();
    return { store: await restartStore(services), services };
  }

  it('turns sync off, stores the reason and keeps the local data', async () => {
    const { store } = await syncAfterChange();

    expect(store.preferences.state.getState().syncEnabled).toBe(false);
    expect(store.sync.metadataState.getState().stopReason).toBe(expectedReason);
    expect(store.records.history.getRecords()).toEqual(applications);
  });

  it('uploads nothing', async () => {
    const { store, services } = await syncAfterChange();

    store.applications.logNow();
    await flushAsyncWork(HOUR_MS);

    expect(services.syncStore.calls).not.toContain('pushRecords');
    expect(services.syncStore.calls).not.toContain('createZone');
  });

  it('uploads everything once the user turns sync on', async () => {
    const { store, services } = await syncAfterChange();

    store.sync.enableSync();
    await flushAsyncWork();

    expect(listServerRecords(services, services.syncStore.accountId!)).toEqual(applications);
  });

  it('pauses when storage rejects turning sync off', async () => {
    const { store, services } = await launchSyncedStore();
    changeCloud(services);
    services.storage.remainingWriteCount = 0;

    await store.sync.syncNow();

    expect(store.sync.state.getState()).toEqual({ isSyncing: false, pauseReason: 'unknown' });
  });
});

describe('when another account signs in during a run', () => {
  const otherApplication = buildApplication();

  async function switchAccountDuringPull(pageSize: number) {
    const { store, services, cloud } = await launchSyncedStore({
      applications: [buildApplication(), buildApplication()],
    });
    cloud.createZone('account-2', [encodeSyncRecord(otherApplication)]);
    services.syncStore.pageSize = pageSize;
    const releaseResponses = holdResponses(services, 'pullChanges');
    store.applications.logNow();
    await flushAsyncWork();
    switchAccount(services);
    await releaseResponses();
    return { store, services };
  }

  it('uploads nothing to that account', async () => {
    const { services } = await switchAccountDuringPull(200);

    expect(listServerRecords(services, 'account-2')).toEqual([otherApplication]);
  });

  it('pulls no further page from that account', async () => {
    const { store } = await switchAccountDuringPull(1);

    expect(store.records.history.getRecord(otherApplication.id)).toBeUndefined();
  });
});
