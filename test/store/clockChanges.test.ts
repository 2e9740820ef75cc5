import { getCurrentStreak } from '../../src/domain/streak';
import { buildApplication } from '../builders/records';
import { formatDay } from '../domain/days';
import type { FakeServices } from '../fakes/createFakeServices';
import { launchStore } from '../harness/store';
import {
  getPendingDateTimes,
  getTodayApplications,
  launchAndLog,
  moveClock,
  runAction,
} from './storeDriver';

async function changeTimeZone(services: FakeServices, timeZone: string) {
  setTimeZone(timeZone);
  await runAction(() => services.clock.emitChange());
}

describe('a new day', () => {
  it('empties today and keeps a streak of 5 on return from the background', async () => {
    const { store, services } = await launchStore({
      now: '2027-06-15T23:50',
      applications: [11, 12, 13, 14, 15].map(date =>
        buildApplication({ appliedAt: `2027-06-${date}T09:00` }),
      ),
    });
    services.lifecycle.enterBackground();
    services.clock.setNowSilently('2027-06-16T07:00');

    await runAction(() => services.lifecycle.enterForeground());

    expect(getTodayApplications(store)).toEqual([]);
    expect(getCurrentStreak(store.records.history, store.device.state.getState().today)).toBe(5);
  });

  it('refills the daily reminders at midnight', async () => {
    const { services } = await launchStore({ now: '2027-06-15T23:59' });

    await moveClock(services, '2027-06-16T00:00');

    expect(getPendingDateTimes(services, 'daily').at(-1)).toBe('2027-07-30 08:00');
  });
});

describe('a time zone change', () => {
  it('regroups the days in the new zone', async () => {
    const { store, services } = await launchStore({
      applications: [
        buildApplication({ appliedAt: '2027-06-14T09:00' }),
        buildApplication({ appliedAt: '2027-06-14T17:00' }),
      ],
    });

    await changeTimeZone(services, 'Asia/Tokyo');

    expect(store.records.history.getLoggedDays().map(formatDay)).toEqual([
      '2027-06-14',
      '2027-06-15',
    ]);
  });

  it('keeps the daily reminder at 08:00 local time', async () => {
    const { services, scheduler } = await launchAndLog();

    await changeTimeZone(services, 'Europe/Athens');

    expect(scheduler.listPending('daily')[0].fireAt).toEqual(new Date('2027-06-16T08:00+03:00'));
  });

  it('keeps the instant of the reapply reminder', async () => {
    const { services, scheduler } = await launchAndLog({ now: '2027-06-15T10:00+01:00' });

    await changeTimeZone(services, 'Europe/Athens');

    expect(scheduler.listPending('reapply')).toMatchObject([
      { fireAt: new Date('2027-06-15T12:00+01:00') },
    ]);
  });

  it('reschedules a reminder whose instant and text are unchanged', async () => {
    const { store, services, scheduler } = await launchAndLog();
    await runAction(() => store.overrides.startWaterTimer(40));
    const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');

    await changeTimeZone(services, 'Europe/Athens');

    expect(scheduleReminder).toHaveBeenCalledWith(
      expect.objectContaining({ kind: 'waterResistance' }),
    );
  });

  it('deletes an entry correctly before the change event arrives', async () => {
    const { store, application } = await launchAndLog({ now: '2027-06-15T17:00' });
    setTimeZone('Asia/Tokyo');

    store.applications.deleteApplication(application.id);

    expect(store.records.history.getLoggedDays()).toEqual([]);
  });
});

it('schedules a reminder again when the clock is set back before it', async () => {
  const { services } = await launchStore({ now: '2027-06-15T10:00' });

  await moveClock(services, '2027-06-15T07:00');

  expect(getPendingDateTimes(services, 'daily')[0]).toBe('2027-06-15 08:00');
});
