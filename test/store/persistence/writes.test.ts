import { subHours } from 'date-fns/subHours';
import attempt from 'lodash/attempt';
import type { AppStore } from '../../../src/store/appStore';
import { buildApplication, buildProduct } from '../../builders/records';
import { getPendingTimes, launchStore, restartStore } from '../../harness/store';
import {
  buildInput,
  deliverPendingLog,
  getTodayApplications,
  launchAndLog,
  moveClock,
  runAction,
} from '../storeDriver';

describe('a log', () => {
  it.each([0, 5000])('writes only its own key in a history of %i entries', async entryCount => {
    const applications = Array.from({ length: entryCount }, (_, index) =>
      buildApplication({ appliedAt: subHours('2027-06-15T09:00', index * 8).toISOString() }),
    );
    const { store, services } = await launchStore({ applications });
    const writeValue = jest.spyOn(services.storage, 'set');

    const { application } = await runAction(store.applications.logNow);

    expect(writeValue.mock.calls).toEqual([
      [`application:${application.id}`, JSON.stringify(application)],
    ]);
  });

  it('writes its dirty mark before its record when sync is on', async () => {
    const { store, services } = await launchStore();
    store.preferences.update({ syncEnabled: true });
    const writeValue = jest.spyOn(services.storage, 'set');

    const { id } = store.applications.logNow().application;

    expect(writeValue.mock.calls.map(([key]) => key)).toEqual([`dirty:${id}`, `application:${id}`]);
  });

  it('throws only when its record was not saved', async () => {
    const { store, services } = await launchAndLog();
    await runAction(() => store.overrides.startWaterTimer(40));
    await moveClock(services, '2027-06-15T10:30');
    services.storage.remainingWriteCount = 1;

    const hasThrown = attempt(store.applications.logNow) instanceof Error;

    expect(getTodayApplications(store)).toHaveLength(hasThrown ? 1 : 2);
  });
});

describe('a failed write', () => {
  const product = buildProduct();
  const input = buildInput('2027-06-15T09:00+01:00');

  function readState({ records, reminders, settings }: AppStore) {
    return {
      records: records.getAllRecords(),
      settings: settings.state.getState(),
      overrides: reminders.overrides.state.getState(),
    };
  }

  it.each<[string, (store: AppStore, applicationId: string) => unknown]>([
    ['a log', store => store.applications.logNow()],
    ['an added entry', store => store.applications.addApplication(input)],
    ['an edit', (store, id) => store.applications.updateApplication(id, input)],
    ['a deletion', (store, id) => store.applications.deleteApplication(id)],
    ['a product deletion', store => store.products.deleteProduct(product)],
    ['a setting', store => store.settings.update({ reapplyIntervalMin: 60 })],
    ['"Done for today"', store => store.overrides.suppressReapplyToday()],
  ])('of %s throws and changes nothing', async (_, writeChange) => {
    const { store, services, application } = await launchAndLog({ products: [product] });
    await moveClock(services, '2027-06-15T10:30');
    const expectedState = readState(store);
    services.storage.remainingWriteCount = 0;

    await runAction(() =>
      expect(() => writeChange(store, application.id)).toThrow('rejected the write'),
    );

    expect(readState(store)).toEqual(expectedState);
    expect(getPendingTimes(services, 'reapply')).toEqual(['12:00']);
  });
});

describe.each([
  ['reminderScheduler', 'getPermission'],
  ['reminderScheduler', 'scheduleReminder'],
  ['widgetPublisher', 'publishSnapshot'],
  ['liveActivity', 'startActivity'],
])('a failure of %s.%s', (serviceName, methodName) => {
  async function logTwiceDuringFailure() {
    const { store, services } = await launchStore();
    const spy = jest
      .spyOn(services[serviceName], methodName)
      .mockRejectedValue(new Error(`${methodName} failed`));
    await runAction(store.applications.logNow);
    await moveClock(services, '2027-06-15T11:00');
    await deliverPendingLog(services, { source: 'widget' });
    return { store, services, spy };
  }

  function isFailureReported({ reminders, surfaces }: AppStore) {
    return serviceName === 'reminderScheduler'
      ? reminders.state.getState().hasSchedulingFailed
      : surfaces.state.getState().hasRefreshFailed;
  }

  it('loses no log', async () => {
    const { services } = await logTwiceDuringFailure();

    const store = await restartStore(services);

    expect(getTodayApplications(store)).toMatchObject([{ source: 'widget' }, { source: 'app' }]);
  });

  it('is reported', async () => {
    const { store } = await logTwiceDuringFailure();

    expect(isFailureReported(store)).toBe(true);
  });

  it('is repaired at the next foreground', async () => {
    const { store, services, spy } = await logTwiceDuringFailure();
    spy.mockRestore();

    await runAction(() => services.lifecycle.enterForeground());

    expect(isFailureReported(store)).toBe(false);
    expect(getPendingTimes(services, 'reapply')).toEqual(['13:00']);
    expect(services.widgetPublisher.snapshot?.applications).toHaveLength(2);
    expect(services.liveActivity.content?.reapplyTimestamp).toBe(Date.parse('2027-06-15T13:00'));
  });
});
