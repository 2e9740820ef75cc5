import { getPendingTimes, restartStore } from '../../harness/store';
import {
  buildInput,
  deliverPendingLog,
  getTodayApplications,
  launchAndLog,
  runAction,
} from '../storeDriver';

/** Logs at 10:00, and moves the clock to the 12:00 reminder. */
async function deliverReapplyReminder() {
  const context = await launchAndLog();
  return { ...context, notification: context.scheduler.fireNextReminder('reapply') };
}

it('requests Today and logs nothing when the notification itself is tapped', async () => {
  const { store, scheduler, notification, application } = await deliverReapplyReminder();

  await scheduler.pressAction(notification, 'open');

  expect(store.responses.state.getState().openCount).toBe(1);
  expect(getTodayApplications(store)).toEqual([application]);
});

describe('"Log now"', () => {
  it('schedules the next reminder before its handler returns', async () => {
    const { services, scheduler, notification } = await deliverReapplyReminder();

    await scheduler.pressAction(notification, 'log');

    expect(getPendingTimes(services, 'reapply')).toEqual(['14:00']);
  });

  it('creates one entry when it is delivered again after a restart', async () => {
    const { services, scheduler, notification } = await deliverReapplyReminder();
    await runAction(() => scheduler.pressAction(notification, 'log'));
    services.clock.setNowSilently('2027-06-15T12:30');
    const store = await restartStore(services);

    await scheduler.pressAction(notification, 'log');

    expect(getTodayApplications(store)).toMatchObject([
      { source: 'notification', appliedAt: '2027-06-15T12:00:00+01:00' },
      { source: 'app' },
    ]);
  });

  it('reports a failed write', async () => {
    const { store, services, scheduler, notification } = await deliverReapplyReminder();
    services.storage.remainingWriteCount = 0;

    await scheduler.pressAction(notification, 'log');

    expect(store.responses.state.getState().hasActionFailed).toBe(true);
  });
});

describe('a delivered reminder', () => {
  it('is removed by a log in the app', async () => {
    const { store, scheduler } = await deliverReapplyReminder();

    await runAction(store.applications.logNow);

    expect(scheduler.listDelivered()).toEqual([]);
  });

  it('is removed by a watch log on the next morning', async () => {
    const { services, scheduler } = await deliverReapplyReminder();
    services.clock.setNowSilently('2027-06-16T08:30');

    await deliverPendingLog(services, { source: 'watch' });

    expect(scheduler.listDelivered()).toEqual([]);
  });

  it('is removed by an entry for earlier today', async () => {
    const { store, scheduler } = await deliverReapplyReminder();

    await runAction(() => store.applications.addApplication(buildInput('2027-06-15T08:00')));

    expect(scheduler.listDelivered()).toEqual([]);
  });

  it('remains after an entry for yesterday', async () => {
    const { store, scheduler, notification } = await deliverReapplyReminder();

    await runAction(() => store.applications.addApplication(buildInput('2027-06-14T08:00')));

    expect(scheduler.listDelivered()).toEqual([notification]);
  });
});
