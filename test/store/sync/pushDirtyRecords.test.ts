import { times } from 'lodash';
import { SyncError } from '../../../src/services/SyncStore';
import { encodeSyncRecord } from '../../../src/store/sync/syncRecords';
import { buildApplication, buildProduct } from '../../builders/records';
import { flushAsyncWork, restartStore } from '../../harness/store';
import { holdResponses, launchSyncedStore, listServerRecords } from '../../harness/sync';

async function launchWithPushSpy() {
  const { store, services } = await launchSyncedStore();
  const pushRecords = jest.spyOn(services.syncStore, 'pushRecords');
  const getBatchSizes = () => pushRecords.mock.calls.map(([records]) => records.length);
  return { store, services, pushRecords, getBatchSizes };
}

describe('batches', () => {
  it('sends at most 400 records in a request', async () => {
    const { store, getBatchSizes } = await launchWithPushSpy();

    store.records.saveRecords({ applications: times(801, () => buildApplication()) });
    await flushAsyncWork();

    expect(getBatchSizes()).toEqual([400, 400, 1]);
  });

  it('halves the batch after limitExceeded', async () => {
    const { store, services, getBatchSizes } = await launchWithPushSpy();
    services.syncStore.maxBatchSize = 3;

    store.records.saveRecords({ applications: times(10, () => buildApplication()) });
    await flushAsyncWork();

    expect(getBatchSizes()).toEqual([10, 5, 3, 3, 3, 1]);
    expect(listServerRecords(services)).toHaveLength(10);
  });

  it('pauses when a single record exceeds the limit', async () => {
    const { store, services } = await launchSyncedStore();
    services.syncStore.maxBatchSize = 0;

    store.applications.logNow();
    await flushAsyncWork();

    expect(store.sync.state.getState().pauseReason).toBe('limitExceeded');
  });
});

describe('partial failures', () => {
  it('keeps only the failed record dirty, and sends the later batches', async () => {
    const { store, services } = await launchSyncedStore();
    const applications = times(401, () => buildApplication());
    services.syncStore.getRecordError = ({ id }) =>
      id === applications[0].id ? new SyncError('unknown', 'Rejected') : null;

    store.records.saveRecords({ applications });
    await flushAsyncWork();

    expect(store.records.dirtyRecordIds.toArray()).toEqual([applications[0].id]);
    expect(store.sync.state.getState().pauseReason).toBe('unknown');
  });

  it('sends no further batch when the quota is full', async () => {
    const { store, services, getBatchSizes } = await launchWithPushSpy();
    services.syncStore.getRecordError = () => new SyncError('quotaExceeded', 'Quota exceeded');

    store.records.saveRecords({ applications: times(401, () => buildApplication()) });
    await flushAsyncWork();

    expect(getBatchSizes()).toEqual([400]);
  });

  it('does not resend a conflict when another record of its batch has a retry-after', async () => {
    const { store, services, getBatchSizes } = await launchWithPushSpy();
    const { application } = store.applications.logNow();
    await flushAsyncWork();
    services.syncStore.getRecordError = ({ id }) =>
      id === application.id ? null : new SyncError('serviceUnavailable', 'Zone busy', 30);

    store.applications.deleteApplication(application.id);
    store.applications.logNow();
    await flushAsyncWork();

    expect(getBatchSizes()).toEqual([1, 2]);
  });

  it('does not push again after a lost response', async () => {
    const { store, services, getBatchSizes } = await launchWithPushSpy();
    services.syncStore.beforeResponse = method =>
      method === 'pushRecords' ? Promise.reject(new SyncError('network', 'Lost')) : undefined;

    store.applications.logNow();
    await flushAsyncWork(5_000);

    expect(getBatchSizes()).toEqual([1]);
    expect(store.records.dirtyRecordIds.toArray()).toEqual([]);
  });
});

describe('conflicts', () => {
  it.each([
    ['local', '2027-06-15T08:00:00.000Z', 'Local'],
    ['server', '2027-06-15T10:00:00.000Z', 'Server'],
  ])('keeps the newer %s version on both sides', async (_side, updatedAt, expectedName) => {
    const product = buildProduct();
    const { store, services } = await launchSyncedStore({
      now: '2027-06-15T09:00Z',
      products: [product],
    });
    const releaseResponses = holdResponses(services, 'pullChanges');
    store.products.saveProduct(product.id, { ...product, name: 'Local' });
    await flushAsyncWork();

    const serverVersion = { ...product, name: 'Server', updatedAt };
    services.syncStore.getZone().saveRecord(encodeSyncRecord(serverVersion, '0'));
    await releaseResponses();

    expect(listServerRecords(services)).toMatchObject([{ name: expectedName }]);
    expect(store.records.getAllRecords().products).toMatchObject([{ name: expectedName }]);
  });

  it('pauses when a record still conflicts after three retries', async () => {
    const { store, pushRecords } = await launchWithPushSpy();
    const product = buildProduct();
    const error = new SyncError('conflict', 'Changed');
    pushRecords.mockResolvedValue([
      { id: product.id, error, serverRecord: encodeSyncRecord(product, '0') },
    ]);

    store.products.deleteProduct(product);
    await flushAsyncWork();

    expect(pushRecords).toHaveBeenCalledTimes(4);
    expect(store.sync.state.getState().pauseReason).toBe('conflict');
  });
});

describe('dirty marks', () => {
  it('pushes next an edit that was made while a push was in flight', async () => {
    const { store, services } = await launchSyncedStore();
    const product = buildProduct();
    const releasePush = holdResponses(services, 'pushRecords');
    store.products.saveProduct(product.id, product);
    await flushAsyncWork();

    store.products.saveProduct(product.id, { ...product, name: 'Renamed' });
    const releasePull = holdResponses(services, 'pullChanges');
    await releasePush();
    expect(store.records.dirtyRecordIds.toArray()).toEqual([product.id]);

    await releasePull();
    expect(listServerRecords(services)).toMatchObject([{ name: 'Renamed' }]);
  });

  it('drops a mark whose record was never written', async () => {
    const { services } = await launchSyncedStore();
    services.storage.set('dirty:orphan', '1');

    await restartStore(services);

    expect(services.storage.getString('dirty:orphan')).toBeUndefined();
  });
});
