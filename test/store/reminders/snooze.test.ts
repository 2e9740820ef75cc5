import { buildApplication, buildProduct } from '../../builders/records';
import {
  getPendingTimes,
  type LaunchOptions,
  launchStore,
  restartStore,
} from '../../harness/store';
import { buildInput, getStatusKind, launchAndLog, moveClock, runAction } from '../storeDriver';

/** Logs on 2027-06-15 at 10:00, then snoozes the 12:00 reminder at `snoozedAt`. */
async function snoozeReapplyReminder(snoozedAt = '2027-06-15T12:00', options?: LaunchOptions) {
  const context = await launchAndLog(options);
  const notification = context.scheduler.fireNextReminder('reapply');
  await moveClock(context.services, snoozedAt);
  await context.scheduler.pressAction(notification, 'snooze');
  return context;
}

async function snoozeDailyReminder() {
  const context = await launchStore({ now: '2027-06-15T07:00' });
  const scheduler = context.services.reminderScheduler;
  await scheduler.pressAction(scheduler.fireNextReminder('daily'), 'snooze');
  return context;
}

describe('snoozing the 12:00 reminder', () => {
  it.each([
    ['2027-06-15T12:40', ['12:55']],
    ['2027-06-15T17:45:30', ['18:00']],
    ['2027-06-15T17:46', []],
    ['2027-06-15T17:50', []],
    ['2027-06-16T00:30', []],
  ])('at %s schedules %j', async (snoozedAt, expectedTimes) => {
    const { services } = await snoozeReapplyReminder(snoozedAt);

    expect(getPendingTimes(services, 'snooze')).toEqual(expectedTimes);
  });

  it('leaves the status due', async () => {
    const { store } = await snoozeReapplyReminder('2027-06-15T12:40');

    expect(getStatusKind(store)).toBe('due');
  });

  it('schedules nothing after midnight when the window ends at 23:59', async () => {
    const { services } = await snoozeReapplyReminder('2027-06-15T23:50', {
      settings: { windowEnd: '23:59' },
    });

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
  });

  it('replaces the repeats up to the snooze time', async () => {
    const { services } = await snoozeReapplyReminder('2027-06-15T13:30', {
      settings: { reapplyRepeatEnabled: true, snoozeMin: 30 },
    });

    expect(getPendingTimes(services, 'snooze')).toEqual(['14:00']);
    expect(getPendingTimes(services, 'reapply')).toEqual(['16:00', '18:00']);
  });
});

describe('a snooze until 12:15', () => {
  it('can be snoozed again', async () => {
    const { services, scheduler } = await snoozeReapplyReminder();

    await scheduler.pressAction(scheduler.fireNextReminder('snooze'), 'snooze');

    expect(getPendingTimes(services, 'snooze')).toEqual(['12:30']);
  });

  it('stays pending after a restart at 12:05', async () => {
    const { services } = await snoozeReapplyReminder();
    services.clock.setNowSilently('2027-06-15T12:05');

    await restartStore(services);

    expect(getPendingTimes(services, 'snooze')).toEqual(['12:15']);
  });

  it('stays pending after a product is renamed at 12:05', async () => {
    const product = buildProduct();
    const { store, services } = await snoozeReapplyReminder('2027-06-15T12:00', {
      products: [product],
    });
    await moveClock(services, '2027-06-15T12:05');

    await runAction(() =>
      store.products.saveProduct(product.id, { ...product, name: 'Beach Mist' }),
    );

    expect(getPendingTimes(services, 'snooze')).toEqual(['12:15']);
  });

  it("stays pending after the latest entry's note is edited", async () => {
    const { store, services, application } = await snoozeReapplyReminder();
    const input = buildInput('2027-06-15T10:00', { note: 'Beach' });

    await runAction(() => store.applications.updateApplication(application.id, input));

    expect(getPendingTimes(services, 'snooze')).toEqual(['12:15']);
  });

  it('is replaced by the reapply reminder of a new log', async () => {
    const { store, services } = await snoozeReapplyReminder();

    await runAction(store.applications.logNow);

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
    expect(getPendingTimes(services, 'reapply')).toEqual(['14:00']);
  });

  it("is dropped when the latest entry's time changes", async () => {
    const { store, services, application } = await snoozeReapplyReminder();

    await runAction(() =>
      store.applications.updateApplication(application.id, buildInput('2027-06-15T09:30')),
    );

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
  });

  it('is dropped when the latest entry is deleted', async () => {
    const { store, services, application } = await snoozeReapplyReminder('2027-06-15T12:00', {
      applications: [buildApplication({ appliedAt: '2027-06-15T09:00' })],
    });

    await runAction(() => store.applications.deleteApplication(application.id));

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
  });

  it.each([{ reapplyEnabled: false }, { windowEnd: '12:10' }])(
    'is dropped by the settings change %j',
    async changes => {
      const { store, services } = await snoozeReapplyReminder();

      await runAction(() => store.settings.update(changes));

      expect(getPendingTimes(services, 'snooze')).toEqual([]);
    },
  );

  it('does not return when the reminder is turned off and on again', async () => {
    const { store, services } = await snoozeReapplyReminder();

    await runAction(() => store.settings.update({ reapplyEnabled: false }));
    await runAction(() => store.settings.update({ reapplyEnabled: true }));

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
  });
});

describe('a snooze of the 08:00 daily reminder', () => {
  it('fires at 08:15, before the window starts', async () => {
    const { services } = await snoozeDailyReminder();

    expect(getPendingTimes(services, 'snooze')).toEqual(['08:15']);
  });

  it.each([
    [{ dailyEnabled: false }, []],
    [{ reapplyEnabled: false }, ['08:15']],
  ])('after the settings change %j is %j', async (changes, expectedTimes) => {
    const { store, services } = await snoozeDailyReminder();

    await runAction(() => store.settings.update(changes));

    expect(getPendingTimes(services, 'snooze')).toEqual(expectedTimes);
  });

  it('is dropped by a log', async () => {
    const { store, services } = await snoozeDailyReminder();

    await runAction(store.applications.logNow);

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
  });

  it('is not scheduled at 00:30 on the next day', async () => {
    const { services } = await launchStore({ now: '2027-06-15T07:00' });
    const notification = services.reminderScheduler.fireNextReminder('daily');
    await moveClock(services, '2027-06-16T00:30');

    await services.reminderScheduler.pressAction(notification, 'snooze');

    expect(getPendingTimes(services, 'snooze')).toEqual([]);
  });
});
