import { getWaterTimer } from '../../../src/domain/reminders/waterTimer';
import { getPendingTimes, launchStore, restartStore } from '../../harness/store';
import {
  buildInput,
  deliverPendingLog,
  getPendingDateTimes,
  getStatusKind,
  launchAndLog,
  moveClock,
  runAction,
} from '../storeDriver';

describe('"Done for today" after a log at 10:00', () => {
  async function launchAndSuppress() {
    const context = await launchAndLog({ settings: { reapplyRepeatEnabled: true } });
    await runAction(context.store.overrides.suppressReapplyToday);
    return context;
  }

  it('cancels every reapply reminder', async () => {
    const { services } = await launchAndSuppress();

    expect(getPendingTimes(services, 'reapply')).toEqual([]);
  });

  it("keeps tomorrow's daily reminder", async () => {
    const { services } = await launchAndSuppress();

    expect(getPendingDateTimes(services, 'daily')[0]).toBe('2027-06-16 08:00');
  });

  it('ends the Live Activity', async () => {
    const { services } = await launchAndSuppress();

    expect(services.liveActivity.content).toBeNull();
  });

  it('persists over a restart', async () => {
    const { services } = await launchAndSuppress();

    expect(getStatusKind(await restartStore(services))).toBe('suppressed');
  });

  it('can be undone', async () => {
    const { store, services } = await launchAndSuppress();

    await runAction(store.overrides.resumeReapply);

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00', '14:00', '16:00', '18:00']);
  });

  it('is cleared by the next log', async () => {
    const { services } = await launchAndSuppress();
    await moveClock(services, '2027-06-15T15:00');

    await deliverPendingLog(services);

    expect(getPendingTimes(services, 'reapply')).toEqual(['17:00']);
  });

  it('is not cleared by an entry for yesterday', async () => {
    const { store } = await launchAndSuppress();

    store.applications.addApplication(buildInput('2027-06-14T11:00'));

    expect(getStatusKind(store)).toBe('suppressed');
  });

  it('is cleared at midnight', async () => {
    const { store, services } = await launchAndSuppress();

    await moveClock(services, '2027-06-16T00:00');

    expect(getStatusKind(store)).toBe('notLogged');
  });

  it('works as an action on a reapply notification', async () => {
    const { services, scheduler } = await launchAndLog({
      settings: { reapplyRepeatEnabled: true },
    });

    await scheduler.pressAction(scheduler.fireNextReminder('reapply'), 'suppress');

    expect(getPendingTimes(services, 'reapply')).toEqual([]);
  });

  it("is ignored on yesterday's notification", async () => {
    const { store, services, scheduler } = await launchAndLog();
    const notification = scheduler.fireNextReminder('reapply');
    await moveClock(services, '2027-06-16T09:00');
    await runAction(store.applications.logNow);

    await scheduler.pressAction(notification, 'suppress');

    expect(getPendingTimes(services, 'reapply')).toEqual(['11:00']);
  });
});

describe('a water timer started at 10:10, after a log at 10:00', () => {
  async function launchAndStartTimer(minutes: 40 | 80 = 40) {
    const context = await launchAndLog();
    await moveClock(context.services, '2027-06-15T10:10');
    await runAction(() => context.store.overrides.startWaterTimer(minutes));
    return context;
  }

  it.each([
    [40, '10:50'],
    [80, '11:30'],
  ] as const)('for %i minutes has its own reminder at %s', async (minutes, expectedTime) => {
    const { services } = await launchAndStartTimer(minutes);

    expect(getPendingTimes(services, 'waterResistance')).toEqual([expectedTime]);
  });

  it('does not move the reapply reminder', async () => {
    const { services } = await launchAndStartTimer();

    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  });

  it('persists over a restart', async () => {
    const { services } = await launchAndStartTimer();

    await restartStore(services);

    expect(getPendingTimes(services, 'waterResistance')).toEqual(['10:50']);
  });

  it('is cleared by the next log', async () => {
    const { store, services } = await launchAndStartTimer();

    await runAction(store.applications.logNow);

    expect(getPendingTimes(services, 'waterResistance')).toEqual([]);
  });

  it('can be cancelled', async () => {
    const { store, services } = await launchAndStartTimer();

    await runAction(store.overrides.cancelWaterTimer);

    expect(getPendingTimes(services, 'waterResistance')).toEqual([]);
  });

  it('expires at once, without a reminder, on "Just got out"', async () => {
    const { store, services } = await launchAndStartTimer();

    await runAction(store.overrides.expireWaterTimer);

    const timer = getWaterTimer(
      store.reminders.overrides.state.getState(),
      services.clock.getNow(),
    );
    expect(timer?.isExpired).toBe(true);
    expect(getPendingTimes(services, 'waterResistance')).toEqual([]);
  });

  it('keeps running when a watch log from 10:05 arrives late', async () => {
    const { services } = await launchAndStartTimer();

    await deliverPendingLog(services, { source: 'watch', appliedAt: '2027-06-15T10:05:00+01:00' });

    expect(getPendingTimes(services, 'waterResistance')).toEqual(['10:50']);
  });
});

it('keeps a water timer running over midnight', async () => {
  const { store, services } = await launchAndLog({ now: '2027-06-15T23:30' });
  await runAction(() => store.overrides.startWaterTimer(80));

  await moveClock(services, '2027-06-16T00:00');

  expect(getPendingTimes(services, 'waterResistance')).toEqual(['00:50']);
});

it('keeps a water timer running after "Done for today"', async () => {
  const { store, services } = await launchAndLog();
  await runAction(() => store.overrides.startWaterTimer(40));

  await runAction(store.overrides.suppressReapplyToday);

  expect(getPendingTimes(services, 'waterResistance')).toEqual(['10:40']);
});

describe('a test reminder', () => {
  it('is scheduled 5 seconds ahead, even with both reminders off and outside the window', async () => {
    const { store, services } = await launchStore({
      now: '2027-06-15T22:00',
      settings: { dailyEnabled: false, reapplyEnabled: false },
    });

    await runAction(store.overrides.requestTestReminder);

    expect(services.reminderScheduler.listPending()).toMatchObject([
      { kind: 'test', fireAt: new Date('2027-06-15T22:00:05') },
    ]);
  });

  it('replaces an earlier one that has not fired', async () => {
    const { store, services } = await launchStore({ now: '2027-06-15T10:00:00' });
    await runAction(store.overrides.requestTestReminder);
    await moveClock(services, '2027-06-15T10:00:02');

    await runAction(store.overrides.requestTestReminder);

    expect(services.reminderScheduler.listPending('test')).toMatchObject([
      { fireAt: new Date('2027-06-15T10:00:07') },
    ]);
  });

  it('is not scheduled again after it has fired', async () => {
    const { store, services } = await launchStore();
    await runAction(store.overrides.requestTestReminder);
    services.reminderScheduler.fireNextReminder('test');

    await restartStore(services);

    expect(getPendingTimes(services, 'test')).toEqual([]);
  });
});
