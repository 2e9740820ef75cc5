import { buildApplication } from '../../builders/records';
import { createFakeServices } from '../../fakes/createFakeServices';
import { getPendingTimes, launchStore, restartStore } from '../../harness/store';
import {
  buildInput,
  deliverPendingLog,
  getPendingDateTimes,
  getStatusKind,
  getTodayApplications,
  launchAndLog,
  moveClock,
  runAction,
  sendRefreshRequest,
} from '../storeDriver';

describe('the daily reminder', () => {
  it('fires 14 times while the app stays closed for 14 days', async () => {
    const { services } = await launchStore({ now: '2027-06-15T10:00' });

    services.clock.setNowSilently('2027-06-29T10:00');

    const deliveredKinds = services.reminderScheduler.listDelivered().map(({ kind }) => kind);
    expect(deliveredKinds).toEqual(Array(14).fill('daily'));
  });

  it('is refilled to 45 days by a background refresh', async () => {
    const { services } = await launchStore({ now: '2027-06-15T10:00' });
    services.lifecycle.enterBackground();
    services.clock.setNowSilently('2027-06-29T07:00');

    await sendRefreshRequest(services);

    expect(getPendingTimes(services, 'daily')).toHaveLength(45);
  });

  it('moves to tomorrow after a widget log at 07:30', async () => {
    const { services } = await launchStore({ now: '2027-06-15T07:30' });
    services.lifecycle.enterBackground();

    await deliverPendingLog(services, { source: 'widget' });

    expect(getPendingDateTimes(services, 'daily')[0]).toBe('2027-06-16 08:00');
  });

  it("returns when today's only log is deleted before 08:00", async () => {
    const { store, services, application } = await launchAndLog({ now: '2027-06-15T07:30' });

    await runAction(() => store.applications.deleteApplication(application.id));

    expect(getPendingDateTimes(services, 'daily')[0]).toBe('2027-06-15 08:00');
  });

  it('skips tomorrow when an entry is dated just after midnight', async () => {
    const { store, services } = await launchStore({ now: '2027-06-15T23:58' });

    await runAction(() => store.applications.addApplication(buildInput('2027-06-16T00:02')));

    expect(getPendingDateTimes(services, 'daily')[0]).toBe('2027-06-17 08:00');
  });
});

describe('the reapply reminder for a log at 10:00', () => {
  it('is replaced by 13:15 after a log at 11:15', async () => {
    const { store, services } = await launchAndLog();
    await moveClock(services, '2027-06-15T11:15');

    await runAction(store.applications.logNow);

    expect(getPendingTimes(services, 'reapply')).toEqual(['13:15']);
  });

  it('is replaced by 12:30 when the log is edited to 10:30', async () => {
    const { store, services, application } = await launchAndLog();
    await moveClock(services, '2027-06-15T11:00');

    await runAction(() =>
      store.applications.updateApplication(application.id, buildInput('2027-06-15T10:30')),
    );

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:30']);
  });

  it('stays at 12:00 when an entry is added for yesterday', async () => {
    const { store, services } = await launchAndLog();

    await runAction(() => store.applications.addApplication(buildInput('2027-06-14T11:00')));

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  });

  it('follows the previous entry when the log is deleted', async () => {
    const { store, services, application } = await launchAndLog({
      applications: [buildApplication({ appliedAt: '2027-06-15T09:00' })],
    });

    await runAction(() => store.applications.deleteApplication(application.id));

    expect(getPendingTimes(services, 'reapply')).toEqual(['11:00']);
  });

  it.each([
    [{ reapplyIntervalMin: 90 }, ['11:30']],
    [{ reapplyRepeatEnabled: true }, ['12:00', '14:00', '16:00', '18:00']],
    [{ windowEnd: '11:59' }, []],
    [{ reapplyEnabled: false }, []],
  ])('after the settings change %j is %j', async (changes, expectedTimes) => {
    const { store, services } = await launchAndLog();

    await runAction(() => store.settings.update(changes));

    expect(getPendingTimes(services, 'reapply')).toEqual(expectedTimes);
  });

  it('is due, and is not scheduled in the past, when the log is added at 13:00', async () => {
    const { store, services } = await launchStore({ now: '2027-06-15T13:00' });
    const scheduleReminder = jest.spyOn(services.reminderScheduler, 'scheduleReminder');

    await runAction(() => store.applications.addApplication(buildInput('2027-06-15T10:00')));

    expect(getStatusKind(store)).toBe('due');
    expect(scheduleReminder).not.toHaveBeenCalled();
  });
});

it('leaves the pending requests untouched by a restart', async () => {
  const { services, scheduler } = await launchAndLog();
  const expectedRequests = scheduler.listPending();

  await restartStore(services);

  expect(scheduler.listPending()).toEqual(expectedRequests);
});

describe('the notification permission', () => {
  async function launchAndLogWithPermissionDenied() {
    const services = createFakeServices();
    services.reminderScheduler.permission = 'denied';
    return launchAndLog({ services });
  }

  async function restoreToNewDevice() {
    const { services: previousServices } = await launchAndLog();
    const services = { ...createFakeServices(), storage: previousServices.storage };
    return { services, store: await restartStore(services) };
  }

  it('does not prevent logging when it is denied', async () => {
    const { store } = await launchAndLogWithPermissionDenied();

    expect(getTodayApplications(store)).toHaveLength(1);
    expect(store.reminders.state.getState()).toEqual({
      permission: 'denied',
      hasSchedulingFailed: false,
    });
  });

  it('takes effect on return from granting it in system settings', async () => {
    const { services, scheduler } = await launchAndLogWithPermissionDenied();
    scheduler.permission = 'granted';

    await runAction(() => services.lifecycle.enterForeground());

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  });

  it('is reported as undetermined after a restore to a new phone', async () => {
    const { store } = await restoreToNewDevice();

    expect(store.reminders.state.getState().permission).toBe('undetermined');
  });

  it('takes effect as soon as a later prompt is accepted', async () => {
    const { store, services } = await restoreToNewDevice();

    await store.reminders.requestPermission();

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  });

  it('schedules nothing until onboarding is complete', async () => {
    const { store, services } = await launchStore({ isFreshInstall: true });

    await store.reminders.requestPermission();

    expect(services.reminderScheduler.listPending()).toEqual([]);
  });
});
