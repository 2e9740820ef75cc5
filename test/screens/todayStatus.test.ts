import { screen } from '@testing-library/react-native';
import { buildApplication } from '../builders/records';
import {
  getApplicationRowLabels,
  getStatusText,
  launchApp,
  pressButton,
  pressControl,
  setWheelValue,
  simulateEvent,
} from '../harness/app';
import { buildApplications, buildJuneApplications } from './applications';
import { getButton, getHeading } from './queries';

const NOT_LOGGED_STATUS = 'No sunscreen logged yet today, Put it on, then tap to log.';

/** Launches at `clockTime` on 2027-06-15, with one application at 10:00. */
function launchAfterLog(clockTime: string) {
  return launchApp({
    now: `2027-06-15T${clockTime}`,
    applications: buildApplications('2027-06-15T10:00'),
  });
}

describe('status card', () => {
  it('says that nothing is logged yet', async () => {
    await launchApp();

    expect(getStatusText()).toBe(NOT_LOGGED_STATUS);
  });

  it("tells the user to follow the product's label", async () => {
    await launchApp();

    expect(screen.getByText("Follow your product's label.")).toBeOnTheScreen();
  });

  it('counts down from the latest application as the clock moves', async () => {
    const { services } = await launchApp({
      now: '2027-06-15T11:15',
      applications: [
        buildApplication({ appliedAt: '2027-06-15T10:00' }),
        buildApplication({ appliedAt: '2027-06-15T11:15', spf: 50 }),
      ],
    });

    await simulateEvent(() => services.clock.advanceMinutes(40));

    expect(getStatusText()).toBe(
      'Reapply by 13:15, 1 hour 20 minutes left, Last applied 11:15 · SPF 50',
    );
  });

  it('changes to "Due now" at the reapply time', async () => {
    const { services } = await launchAfterLog('11:59');

    await simulateEvent(() => services.clock.advanceMinutes(1));

    expect(getStatusText()).toBe('Time to reapply Due now, Last applied 10:00');
  });

  it('replaces "Due now" with the summary of the day when the window ends', async () => {
    const { services } = await launchAfterLog('18:00');

    await simulateEvent(() => services.clock.advanceMinutes(1));

    expect(getStatusText()).toBe("Today's summary 1 application, Last applied 10:00");
  });

  it('shows "Due now" and "Snoozed until 12:55" after a snooze at 12:40', async () => {
    const { clock, reminderScheduler } = (await launchAfterLog('10:00')).services;
    const notification = await simulateEvent(() => reminderScheduler.fireNextReminder('reapply'));
    clock.setNowSilently('2027-06-15T12:40');

    await simulateEvent(() => reminderScheduler.pressAction(notification, 'snooze'));

    expect(getStatusText()).toBe(
      'Time to reapply Due now, Last applied 10:00, Snoozed until 12:55',
    );
  });

  it.each([
    ['17:00', '17:25'],
    ['06:30', '06:55'],
  ])('says that the time after a log at %s is outside the reminder hours', async (time, now) => {
    await launchApp({
      now: `2027-06-15T${now}`,
      applications: buildApplications(`2027-06-15T${time}`),
    });

    expect(getStatusText()).toBe(
      `Applied at ${time} 25m ago, Your next reapply time falls outside your reminder hours.`,
    );
  });

  it('links to the reminder hours, and counts down after they are extended', async () => {
    await launchApp({ now: '2027-06-15T17:00' });
    await pressButton('Log sunscreen');

    await pressButton('Reminder hours');
    await pressButton('Reminder hours end, 18:00');
    await setWheelValue('Reminder hours end', new Date('2027-06-15T20:00'));
    await pressButton('Close');

    expect(getStatusText()).toBe('Reapply by 19:00, 2 hours left, Last applied 17:00');
  });

  it('says that reapply reminders are off', async () => {
    await launchApp({ now: '2027-06-15T10:00', settings: { reapplyEnabled: false } });

    await pressButton('Log sunscreen');

    expect(getStatusText()).toBe('Applied at 10:00 Just now, Reapply reminders are off.');
  });

  it('links to the switch that turns reapply reminders on', async () => {
    await launchApp({ now: '2027-06-15T10:00', settings: { reapplyEnabled: false } });
    await pressButton('Log sunscreen');

    await pressButton('Reminders');
    await pressControl('switch', 'Reapply reminder');
    await pressButton('Close');

    expect(getStatusText()).toMatch(/^Reapply by 12:00/);
  });
});

describe('"Done for today"', () => {
  async function launchAndSuppressReapply() {
    const { services } = await launchAfterLog('11:00');
    await pressButton('Done for today');
    return services;
  }

  it('replaces the countdown', async () => {
    await launchAndSuppressReapply();

    expect(getStatusText()).toBe('Done for today 1 application, Last applied 10:00');
  });

  it('can be undone', async () => {
    await launchAndSuppressReapply();

    await pressButton('Not done yet');

    expect(getStatusText()).toMatch(/^Reapply by 12:00/);
  });

  it('is cleared by the next log', async () => {
    await launchAndSuppressReapply();

    await pressButton('Log sunscreen');

    expect(getStatusText()).toMatch(/^Reapply by 13:00/);
  });

  it('is cleared at midnight', async () => {
    const services = await launchAndSuppressReapply();

    await simulateEvent(() => services.clock.setNow('2027-06-16T00:00'));

    expect(getStatusText()).toBe(NOT_LOGGED_STATUS);
  });
});

describe('days and streaks', () => {
  it('empties the timeline at midnight while the app is open', async () => {
    const { services } = await launchAfterLog('23:59');

    await simulateEvent(() => services.clock.advanceMinutes(1));

    expect(screen.getByText('Wednesday 16 June')).toBeOnTheScreen();
    expect(getApplicationRowLabels()).toEqual([]);
  });

  it('is empty and keeps a streak of 5 after a night in the background', async () => {
    const { services } = await launchApp({
      now: '2027-06-15T23:50',
      applications: buildJuneApplications(11, 12, 13, 14, 15),
    });
    services.lifecycle.enterBackground();
    services.clock.setNowSilently('2027-06-16T07:00');

    await simulateEvent(() => services.lifecycle.enterForeground());

    expect(getStatusText()).toBe(NOT_LOGGED_STATUS);
    expect(getButton('5-day streak')).toBeOnTheScreen();
  });

  it('shows a streak of 3 across a 23-hour day in Berlin', async () => {
    setTimeZone('Europe/Berlin');

    await launchApp({
      now: '2027-03-29T08:00',
      applications: buildApplications('2027-03-27T09:00', '2027-03-28T09:00', '2027-03-29T00:30'),
    });

    expect(getButton('3-day streak')).toBeOnTheScreen();
  });

  it('regroups the days and converts the times after a time zone change', async () => {
    const { services } = await launchApp({
      now: '2027-06-15T15:00',
      applications: buildApplications('2027-06-15T02:00', '2027-06-15T15:00'),
    });

    setTimeZone('America/New_York');
    await simulateEvent(() => services.clock.emitChange());

    expect(getApplicationRowLabels()).toEqual(['10:00, Quick log']);
    expect(getButton('2-day streak')).toBeOnTheScreen();
    expect(getStatusText()).toBe('Reapply by 12:00, 2 hours left, Last applied 10:00');
  });

  it('follows a change to the 12-hour clock on return to the app', async () => {
    const { services } = await launchAfterLog('11:00');
    services.localeProvider.locale.uses24HourClock = false;

    await simulateEvent(() => services.lifecycle.enterForeground());

    expect(getStatusText()).toBe('Reapply by 12:00 PM, 1 hour left, Last applied 10:00 AM');
    expect(getApplicationRowLabels()).toEqual(['10:00 AM, Quick log']);
  });

  it('opens History from the streak', async () => {
    await launchApp();

    await pressButton('Start a streak');

    expect(getHeading('History')).toBeOnTheScreen();
  });
});
