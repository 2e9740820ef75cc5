import { times } from 'lodash';
import { encodeSyncRecord } from '../../../src/store/sync/syncRecords';
import { buildApplication, buildProduct } from '../../builders/records';
import { createFakeServices } from '../../fakes/createFakeServices';
import { FakeCloud } from '../../fakes/FakeCloudZone';
import { DEFAULT_ACCOUNT_ID } from '../../fakes/FakeSyncStore';
import { flushAsyncWork, getPendingTimes, restartStore } from '../../harness/store';
import { holdResponses, launchSyncedStore, listServerRecords } from '../../harness/sync';

function createCloudWithApplications(count: number) {
  const cloud = new FakeCloud();
  const syncRecords = times(count, () => encodeSyncRecord(buildApplication()));
  cloud.createZone(DEFAULT_ACCOUNT_ID, syncRecords);
  return cloud;
}

describe('two devices', () => {
  it('shares applications and products', async () => {
    const records = { applications: [buildApplication()], products: [buildProduct()] };
    const { cloud } = await launchSyncedStore(records);

    const { store } = await launchSyncedStore({ cloud });

    expect(store.records.getAllRecords()).toEqual(records);
  });

  it('keeps reminder settings on their device', async () => {
    const { cloud } = await launchSyncedStore({ settings: { reapplyIntervalMin: 60 } });

    const { store, services } = await launchSyncedStore({ cloud });

    expect(store.settings.state.getState().reapplyIntervalMin).toBe(120);
    expect(listServerRecords(services)).toEqual([]);
  });

  it('reschedules reminders for a pulled record', async () => {
    const applications = [buildApplication({ appliedAt: '2027-06-15T09:30' })];
    const { cloud } = await launchSyncedStore({ applications });

    const { services } = await launchSyncedStore({ cloud });

    expect(getPendingTimes(services, 'reapply')).toEqual(['11:30']);
  });

  it('delivers a log from 09:00, uploaded at 11:00 after a restart, to a device that synced at 10:00', async () => {
    const first = await launchSyncedStore({ now: '2027-06-15T09:00' });
    first.services.network.setOnline(false);
    const { application } = first.store.applications.logNow();
    const second = await launchSyncedStore({ cloud: first.cloud, now: '2027-06-15T10:00' });

    first.services.clock.setNowSilently('2027-06-15T11:00');
    first.services.network.isOnline = true;
    await restartStore(first.services);
    await second.store.sync.syncNow();

    expect(second.store.records.history.getRecords()).toEqual([application]);
  });

  it('syncs the tombstone of a deleted entry without its note', async () => {
    const application = buildApplication({ note: 'Private' });
    const first = await launchSyncedStore({ applications: [application] });
    const second = await launchSyncedStore({ cloud: first.cloud });

    first.store.applications.deleteApplication(application.id);
    await flushAsyncWork();
    await second.store.sync.syncNow();

    expect(listServerRecords(first.services)).toMatchObject([{ deleted: true, note: '' }]);
    expect(second.store.records.history.getApplicationCount()).toBe(0);
  });

  it('lets an edit win over a record whose updatedAt is ahead of the clock', async () => {
    const product = buildProduct({ updatedAt: '2027-06-16T10:00:00.000Z' });
    const first = await launchSyncedStore({ now: '2027-06-16T11:00', products: [product] });
    const second = await launchSyncedStore({ now: '2027-06-15T10:00', cloud: first.cloud });

    second.store.products.saveProduct(product.id, { ...product, name: 'Renamed' });
    await flushAsyncWork();
    await first.store.sync.syncNow();

    expect(first.store.records.getAllRecords().products).toMatchObject([
      { name: 'Renamed', updatedAt: '2027-06-16T10:00:00.001Z' },
    ]);
  });
});

describe('pulling', () => {
  it('follows every page', async () => {
    const { store, services } = await launchSyncedStore({
      cloud: createCloudWithApplications(450),
    });

    expect(store.records.history.getApplicationCount()).toBe(450);
    expect(services.syncStore.calls.filter(method => method === 'pullChanges')).toHaveLength(3);
  });

  it('does not push the records that it pulled', async () => {
    const { services } = await launchSyncedStore({ cloud: createCloudWithApplications(2) });

    expect(services.syncStore.calls).not.toContain('pushRecords');
  });

  it('continues from the stored cursor after a restart', async () => {
    const { services } = await launchSyncedStore({ cloud: createCloudWithApplications(2) });
    const pullChanges = jest.spyOn(services.syncStore, 'pullChanges');

    await restartStore(services);

    expect(pullChanges.mock.calls).toEqual([['1:2']]);
  });

  it('repeats a page when storage rejected one of its records', async () => {
    const services = createFakeServices({ cloud: createCloudWithApplications(3) });
    const releaseResponses = holdResponses(services, 'pullChanges');
    const { store } = await launchSyncedStore({ services });
    jest.spyOn(services.storage, 'set').mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });
    await releaseResponses();

    await store.sync.syncNow();

    expect(store.records.history.getApplicationCount()).toBe(3);
  });

  it('pulls everything again when the cursor has expired', async () => {
    const { store, cloud } = await launchSyncedStore();
    await launchSyncedStore({ cloud, applications: [buildApplication()] });
    cloud.expireCursors();

    await store.sync.syncNow();

    expect(store.records.history.getApplicationCount()).toBe(1);
    expect(store.sync.state.getState().pauseReason).toBeNull();
  });

  it('uploads its records to a zone that another device has recreated', async () => {
    const applications = [buildApplication()];
    const { store, services, cloud } = await launchSyncedStore({ applications });
    cloud.zonesByAccountId.clear();
    await launchSyncedStore({ cloud });

    await store.sync.syncNow();

    expect(listServerRecords(services)).toEqual(applications);
  });

  it('pushes its version again when an older one has replaced it on the server', async () => {
    const application = buildApplication({ updatedAt: '2027-06-15T09:00:00.000Z' });
    const { store, services } = await launchSyncedStore({ applications: [application] });
    const olderVersion = { ...application, updatedAt: '2027-06-15T08:00:00.000Z' };
    services.syncStore.getZone().saveRecord(encodeSyncRecord(olderVersion, '0'));

    await store.sync.syncNow();

    expect(listServerRecords(services)).toEqual([application]);
  });

  it('quarantines an invalid record and merges the rest of its page', async () => {
    const services = createFakeServices({ cloud: createCloudWithApplications(2) });
    services.syncStore.getZone().saveRecord({ recordType: 'Application', id: 'x', payload: '{' });

    const { store } = await launchSyncedStore({ services });

    expect(store.records.history.getApplicationCount()).toBe(2);
    expect(services.storage.getString('corrupt:sync/x')).toBe('{');
  });
});
