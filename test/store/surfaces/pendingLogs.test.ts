import { addSeconds } from 'date-fns/addSeconds';
import type { FakeServices } from '../../fakes/createFakeServices';
import { getPendingTimes, launchStore, restartStore } from '../../harness/store';
import {
  buildPendingLog,
  createDeferred,
  deliverPendingLog,
  getTodayApplications,
  launchAndLog,
  moveClock,
  runAction,
  sendRefreshRequest,
} from '../storeDriver';

/** Blocks the calls of a service method until `release` is called. */
function blockCalls(services: FakeServices, serviceName: string, methodName: string) {
  const service = services[serviceName];
  const callOriginal = service[methodName].bind(service);
  const { promise, resolve } = createDeferred();
  const spy = jest
    .spyOn(service, methodName)
    .mockImplementation((...parameters) => promise.then(() => callOriginal(...parameters)));
  return { spy, release: resolve };
}

/** Queues `logCount` logs one second apart, and returns their ids, newest first. */
function enqueueLogs(services: FakeServices, logCount: number) {
  const logs = Array.from({ length: logCount }, (_, index) =>
    buildPendingLog(services, {
      appliedAt: addSeconds(services.clock.getNow(), -index).toISOString(),
    }),
  );
  logs.forEach(log => services.pendingLogQueue.enqueueLog(log));
  return logs.map(({ id }) => id);
}

describe('draining the queue', () => {
  it('creates one entry for each of 1,000 logs at launch', async () => {
    const { services } = await launchStore();
    const expectedIds = enqueueLogs(services, 1000);

    const store = await restartStore(services);

    expect(getTodayApplications(store).map(({ id }) => id)).toEqual(expectedIds);
    expect(services.pendingLogQueue.contentsByFileName.size).toBe(0);
  });

  it('keeps the tap time of a log that arrives on a later day', async () => {
    const { store, services } = await launchStore({ now: '2027-06-15T10:00' });

    await deliverPendingLog(services, { source: 'watch', appliedAt: '2027-06-14T15:30:00.000Z' });

    expect(store.records.history.getRecords()).toMatchObject([
      { appliedAt: '2027-06-14T16:30:00+01:00' },
    ]);
  });

  it('creates one entry for a watch message that is delivered twice', async () => {
    const { store, services } = await launchStore();
    const log = await deliverPendingLog(services, { source: 'watch' });

    await deliverPendingLog(services, log);

    expect(getTodayApplications(store)).toMatchObject([{ id: log.id }]);
  });

  it('treats an upper-case id as the same log', async () => {
    const { store, services } = await launchStore();
    await deliverPendingLog(services, { id: '5d1c7a90-3b6e-4f28-9c41-0e8a2b7d6f01' });

    await deliverPendingLog(services, { id: '5D1C7A90-3B6E-4F28-9C41-0E8A2B7D6F01' });

    expect(getTodayApplications(store)).toHaveLength(1);
  });

  it('does not restore a deleted entry', async () => {
    const { store, services } = await launchStore();
    const log = await deliverPendingLog(services);
    await runAction(() => store.applications.deleteApplication(log.id));

    await deliverPendingLog(services, log);

    expect(getTodayApplications(store)).toEqual([]);
    expect(services.pendingLogQueue.contentsByFileName.size).toBe(0);
  });

  it('saves a log that is queued during another drain', async () => {
    const { store, services } = await launchStore();
    const { release } = blockCalls(services, 'pendingLogQueue', 'removePendingLogFiles');
    await deliverPendingLog(services);
    await deliverPendingLog(services);

    await runAction(release);

    expect(getTodayApplications(store)).toHaveLength(2);
  });
});

describe.each([
  ['is empty', ''],
  ['is truncated', '{"appliedAt":"2027-06-15T09:0'],
  [
    'has an SPF of 101',
    '{"appliedAt":"2027-06-15T09:00:00Z","id":"5d1c7a90-3b6e-4f28-9c41-0e8a2b7d6f01","source":"shortcut","spf":101,"version":1}',
  ],
])('a file that %s, among valid ones', (_, contents) => {
  async function drainWithMalformedFile() {
    const { store, services } = await launchStore();
    enqueueLogs(services, 1);
    services.pendingLogQueue.contentsByFileName.set('malformed.json', contents);
    await deliverPendingLog(services);
    return { store, services };
  }

  it('does not block the valid ones', async () => {
    const { store } = await drainWithMalformedFile();

    expect(getTodayApplications(store)).toHaveLength(2);
  });

  it('moves to the quarantine and is reported', async () => {
    const { store, services } = await drainWithMalformedFile();

    expect(services.pendingLogQueue.contentsByFileName.size).toBe(0);
    expect(services.storage.getString('corrupt:pending-logs/malformed.json')).toBe(contents);
    expect(store.quarantine.state.getState().unreportedCount).toBe(1);
  });
});

describe('the launch after a crash', () => {
  // A call that never returns stops the first store at that step, as the end of the process would.
  it.each([
    ['refreshRequests', 'getRequestIds'],
    ['pendingLogQueue', 'readPendingLogFiles'],
    ['reminderScheduler', 'getPendingReminders'],
    ['reminderScheduler', 'scheduleReminder'],
    ['widgetPublisher', 'publishSnapshot'],
    ['liveActivity', 'startActivity'],
    ['pendingLogQueue', 'removePendingLogFiles'],
    ['refreshRequests', 'acknowledgeRequests'],
  ])('before %s.%s completes the drain with one entry per tap', async (serviceName, methodName) => {
    const { services } = await launchStore({ now: '2027-06-15T10:00' });
    services.lifecycle.enterBackground();
    const expectedIds = enqueueLogs(services, 3);
    const { spy } = blockCalls(services, serviceName, methodName);
    await sendRefreshRequest(services);
    expect(spy).toHaveBeenCalled();
    spy.mockRestore();

    const store = await restartStore(services);

    expect(getTodayApplications(store).map(({ id }) => id)).toEqual(expectedIds);
    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
    expect(services.widgetPublisher.snapshot?.applications).toHaveLength(3);
    expect(services.liveActivity.startCount).toBe(1);
    expect(services.pendingLogQueue.contentsByFileName.size).toBe(0);
  });

  it.each([0, 1, 2])('with %i of 3 records written has one entry per tap', async writeCount => {
    const { services } = await launchStore();
    const expectedIds = enqueueLogs(services, 3);
    services.storage.remainingWriteCount = writeCount;
    // Only one drain of the first store starts.
    const getRequestIds = jest
      .spyOn(services.refreshRequests, 'getRequestIds')
      .mockResolvedValueOnce([])
      .mockReturnValue(createDeferred().promise);
    await sendRefreshRequest(services);
    getRequestIds.mockRestore();
    services.storage.remainingWriteCount = Infinity;

    const store = await restartStore(services);

    expect(getTodayApplications(store).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('directly after the record is written still clears "Done for today"', async () => {
    const { store, services } = await launchAndLog();
    await runAction(store.overrides.suppressReapplyToday);
    await moveClock(services, '2027-06-15T11:00');
    services.storage.remainingWriteCount = 1;
    await deliverPendingLog(services);
    services.storage.remainingWriteCount = Infinity;

    await restartStore(services);

    expect(getPendingTimes(services, 'reapply')).toEqual(['13:00']);
  });
});

it('does not retry the drain in a loop while storage rejects writes', async () => {
  const { services } = await launchStore();
  const writeValue = jest.spyOn(services.storage, 'set');
  // Storage recovers after 100 failures, so that a loop fails this test and does not hang it.
  for (let failureCount = 0; failureCount < 100; failureCount += 1) {
    writeValue.mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });
  }

  await deliverPendingLog(services);

  expect(writeValue.mock.calls.length).toBeLessThan(100);
});

describe('the acknowledgement', () => {
  it.each([
    ['reminderScheduler', 'scheduleReminder'],
    ['widgetPublisher', 'publishSnapshot'],
    ['liveActivity', 'startActivity'],
  ])('is sent only after %s.%s has finished', async (serviceName, methodName) => {
    const { services } = await launchStore();
    services.lifecycle.enterBackground();
    const { release } = blockCalls(services, serviceName, methodName);
    await deliverPendingLog(services);
    expect(services.refreshRequests.waitingIds.size).toBe(1);

    await runAction(release);

    expect(services.refreshRequests.waitingIds.size).toBe(0);
  });

  it('excludes a request that arrived after the queue was read', async () => {
    const { services } = await launchStore();
    const acknowledgeRequests = jest.spyOn(services.refreshRequests, 'acknowledgeRequests');
    const { release } = blockCalls(services, 'widgetPublisher', 'publishSnapshot');
    await deliverPendingLog(services);
    await deliverPendingLog(services);

    await runAction(release);

    expect(acknowledgeRequests).toHaveBeenNthCalledWith(1, ['request-1']);
    expect(acknowledgeRequests).toHaveBeenNthCalledWith(2, ['request-2']);
  });
});
