import { launchStore, restartStore } from '../../harness/store';
import {
  deliverPendingLog,
  launchAndLog,
  moveClock,
  runAction,
  sendRefreshRequest,
} from '../storeDriver';

/** Starts an activity with a log at 10:00, then stays in the background until `now`. */
async function launchWithRunningActivity(now: string) {
  const context = await launchAndLog({ now: '2027-06-15T10:00' });
  context.services.lifecycle.enterBackground();
  context.services.clock.setNowSilently(now);
  return context;
}

describe('a log in the app', () => {
  it('starts an activity with the application time, the reapply time and the window end', async () => {
    const { services } = await launchAndLog({ now: '2027-06-15T10:00' });

    expect(services.liveActivity.content).toEqual({
      appliedTimestamp: Date.parse('2027-06-15T10:00'),
      reapplyTimestamp: Date.parse('2027-06-15T12:00'),
      endTimestamp: Date.parse('2027-06-15T18:01'),
    });
  });

  it('replaces a running activity', async () => {
    const { store, services } = await launchAndLog();
    await moveClock(services, '2027-06-15T11:00');

    await runAction(store.applications.logNow);

    expect(services.liveActivity.startCount).toBe(2);
  });

  it('reports no failure when the system does not allow activities', async () => {
    const { store, services } = await launchStore();
    services.liveActivity.isStartAllowed = false;

    await runAction(store.applications.logNow);

    expect(store.surfaces.state.getState().hasRefreshFailed).toBe(false);
  });
});

describe.each(['widget', 'shortcut', 'liveActivity'] as const)(
  'a background log with source %s',
  source => {
    it('starts an activity', async () => {
      const { services } = await launchStore({ now: '2027-06-15T10:00' });
      services.lifecycle.enterBackground();

      await deliverPendingLog(services, { source });

      expect(services.liveActivity.content?.reapplyTimestamp).toBe(Date.parse('2027-06-15T12:00'));
    });

    it('replaces a running activity, which restarts its 8-hour limit', async () => {
      const { services } = await launchWithRunningActivity('2027-06-15T11:00');

      await deliverPendingLog(services, { source });

      expect(services.liveActivity.startCount).toBe(2);
    });
  },
);

describe('a background log from the watch', () => {
  it('updates a running activity', async () => {
    const { services } = await launchWithRunningActivity('2027-06-15T11:00');

    await deliverPendingLog(services, { source: 'watch' });

    expect(services.liveActivity.content?.reapplyTimestamp).toBe(Date.parse('2027-06-15T13:00'));
    expect(services.liveActivity.startCount).toBe(1);
  });

  it('starts an activity only at the next foreground', async () => {
    const { services } = await launchStore();
    services.lifecycle.enterBackground();
    await deliverPendingLog(services, { source: 'watch' });
    expect(services.liveActivity.startCount).toBe(0);

    await runAction(() => services.lifecycle.enterForeground());

    expect(services.liveActivity.startCount).toBe(1);
  });
});

describe('a background log from a notification', () => {
  it('updates a running activity', async () => {
    const { services, scheduler } = await launchWithRunningActivity('2027-06-15T11:00');

    await scheduler.pressAction(scheduler.fireNextReminder('reapply'), 'log');

    expect(services.liveActivity.content?.reapplyTimestamp).toBe(Date.parse('2027-06-15T14:00'));
    expect(services.liveActivity.startCount).toBe(1);
  });

  it('starts an activity only at the next foreground', async () => {
    const { services } = await launchStore({ now: '2027-06-15T07:00' });
    const scheduler = services.reminderScheduler;
    services.lifecycle.enterBackground();
    await scheduler.pressAction(scheduler.fireNextReminder('daily'), 'log');
    expect(services.liveActivity.startCount).toBe(0);

    await runAction(() => services.lifecycle.enterForeground());

    expect(services.liveActivity.startCount).toBe(1);
  });
});

describe('a running activity', () => {
  it('keeps 12:00 as its reapply time after that has passed', async () => {
    const { services } = await launchWithRunningActivity('2027-06-15T15:00');

    await sendRefreshRequest(services);

    expect(services.liveActivity.content?.reapplyTimestamp).toBe(Date.parse('2027-06-15T12:00'));
  });

  it('follows a change of the interval', async () => {
    const { store, services } = await launchAndLog();

    await runAction(() => store.settings.update({ reapplyIntervalMin: 90 }));

    expect(services.liveActivity.content?.reapplyTimestamp).toBe(Date.parse('2027-06-15T11:30'));
  });

  it('is not replaced by a restart', async () => {
    const { services } = await launchAndLog();

    await restartStore(services);

    expect(services.liveActivity.startCount).toBe(1);
  });

  it('ends after a log at 17:00', async () => {
    const { services } = await launchWithRunningActivity('2027-06-15T17:00');

    await deliverPendingLog(services);

    expect(services.liveActivity.content).toBeNull();
  });

  it.each([{ liveActivityEnabled: false }, { reapplyEnabled: false }])(
    'ends after the settings change %j',
    async changes => {
      const { store, services } = await launchAndLog();

      await runAction(() => store.settings.update(changes));

      expect(services.liveActivity.content).toBeNull();
    },
  );

  it.each(['2027-06-15T18:01', '2027-06-16T00:00'])(
    'ends in a background refresh at %s',
    async now => {
      const { services } = await launchWithRunningActivity(now);

      await sendRefreshRequest(services);

      expect(services.liveActivity.content).toBeNull();
    },
  );

  it('ends when the window ends with the app open', async () => {
    const { services } = await launchAndLog();

    await moveClock(services, '2027-06-15T18:01');

    expect(services.liveActivity.content).toBeNull();
  });
});
