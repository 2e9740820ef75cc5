import { createCloudKitSyncStore } from '../../src/native/cloudKitSyncStore';
import type { Spec } from '../../src/native/specs/NativeDaycoatCloud';

const record = { recordType: 'Product', id: 'a', payload: '{}' };

function createSyncStore(methods: Partial<Spec> = {}) {
  return createCloudKitSyncStore({
    getAccount: async () => ({ status: 'available', accountId: '_1' }),
    createZone: async () => null,
    fetchChanges: async () => ({}),
    saveRecords: async () => ({ recordFailures: [] }),
    ...methods,
  });
}

describe('getAccountId', () => {
  it('returns the id of an available account', async () => {
    expect(await createSyncStore().getAccountId()).toBe('_1');
  });

  it.each([
    ['noAccount', 'noAccount'],
    ['restricted', 'noAccount'],
    ['couldNotDetermine', 'serviceUnavailable'],
    ['temporarilyUnavailable', 'serviceUnavailable'],
  ])('rejects the status %s as %s', async (status, code) => {
    const syncStore = createSyncStore({ getAccount: async () => ({ status }) });

    await expect(syncStore.getAccountId()).rejects.toMatchObject({ code });
  });

  it('rejects with the failure of the request', async () => {
    const failure = { code: 'networkFailure', message: 'Timed out' };
    const syncStore = createSyncStore({ getAccount: async () => ({ failure }) });

    await expect(syncStore.getAccountId()).rejects.toMatchObject({ code: 'network' });
  });
});

describe('createZone', () => {
  it('resolves when there is no failure', async () => {
    await expect(createSyncStore().createZone()).resolves.toBeUndefined();
  });

  it('rejects with the failure of the request', async () => {
    const failure = { code: 'quotaExceeded', message: 'Full' };
    const syncStore = createSyncStore({ createZone: async () => failure });

    await expect(syncStore.createZone()).rejects.toMatchObject({ code: 'quotaExceeded' });
  });
});

describe('pullChanges', () => {
  it('passes the cursor and returns the page', async () => {
    const changes = { records: [record], cursor: 'next', hasMore: true };
    const fetchChanges = jest.fn().mockResolvedValue({ changes });

    expect(await createSyncStore({ fetchChanges }).pullChanges('previous')).toEqual(changes);
    expect(fetchChanges).toHaveBeenCalledWith('previous');
  });

  it('rejects a result with neither changes nor a failure', async () => {
    const syncStore = createSyncStore({ fetchChanges: async () => ({}) });

    await expect(syncStore.pullChanges(null)).rejects.toMatchObject({ code: 'unknown' });
  });

  it.each([
    ['notAuthenticated', 'noAccount'],
    ['networkUnavailable', 'network'],
    ['serverResponseLost', 'network'],
    ['serviceUnavailable', 'serviceUnavailable'],
    ['zoneBusy', 'serviceUnavailable'],
    ['accountTemporarilyUnavailable', 'serviceUnavailable'],
    ['changeTokenExpired', 'cursorExpired'],
    ['limitExceeded', 'limitExceeded'],
    ['zoneNotFound', 'zoneDeleted'],
    ['userDeletedZone', 'zoneDeleted'],
    ['internalError', 'unknown'],
  ])('rejects the CloudKit error %s as %s', async (code, expectedCode) => {
    const failure = { code, message: 'Failed' };
    const syncStore = createSyncStore({ fetchChanges: async () => ({ failure }) });

    await expect(syncStore.pullChanges(null)).rejects.toMatchObject({ code: expectedCode });
  });
});

describe('pushRecords', () => {
  it('passes the records and returns no failure when all are saved', async () => {
    const saveRecords = jest.fn().mockResolvedValue({ recordFailures: [] });

    expect(await createSyncStore({ saveRecords }).pushRecords([record])).toEqual([]);
    expect(saveRecords).toHaveBeenCalledWith([record]);
  });

  it("returns a conflict with the server's record", async () => {
    const serverRecord = { ...record, systemFields: 'AAAA' };
    const failure = { code: 'serverRecordChanged', message: 'Changed' };
    const syncStore = createSyncStore({
      saveRecords: async () => ({ recordFailures: [{ id: 'a', failure, serverRecord }] }),
    });

    expect(await syncStore.pushRecords([record])).toMatchObject([
      { id: 'a', error: { code: 'conflict' }, serverRecord },
    ]);
  });

  it('rejects with the retry-after value of a failed request', async () => {
    const failure = { code: 'requestRateLimited', message: 'Limited', retryAfterSeconds: 12.5 };
    const syncStore = createSyncStore({
      saveRecords: async () => ({ recordFailures: [], failure }),
    });

    await expect(syncStore.pushRecords([record])).rejects.toMatchObject({
      code: 'serviceUnavailable',
      retryAfterSeconds: 12.5,
    });
  });
});
