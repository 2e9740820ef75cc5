import { format } from 'date-fns/format';
import { planReminders, type ReminderKind } from '../../../src/domain/reminders/planReminders';
import type { ReminderState } from '../../../src/domain/reminders/reminderState';
import { buildReminderState } from './buildReminderState';

function planTimes(kind: ReminderKind, state: ReminderState, now: string, pattern = 'HH:mm') {
  return planReminders(state, new Date(now))
    .filter(reminder => reminder.kind === kind)
    .map(({ fireAt }) => format(fireAt, pattern));
}

describe('daily reminders', () => {
  it('cover 45 days', () => {
    const times = planTimes('daily', buildReminderState(), '2027-06-15T07:00');

    expect(times).toEqual(Array(45).fill('08:00'));
  });

  it('are absent when dailyEnabled is false', () => {
    const state = buildReminderState({ settings: { dailyEnabled: false } });

    expect(planTimes('daily', state, '2027-06-15T07:00')).toEqual([]);
  });

  it('fire once, at 03:30, on the day that skips 02:30 in Berlin', () => {
    setTimeZone('Europe/Berlin');
    const state = buildReminderState({ settings: { dailyTime: '02:30' } });

    const times = planTimes('daily', state, '2027-03-27T01:00', 'MM-dd HH:mm');

    expect(times.slice(0, 3)).toEqual(['03-27 02:30', '03-28 03:30', '03-29 02:30']);
  });

  it('do not fire again on the day that repeats 02:30 in Berlin', () => {
    setTimeZone('Europe/Berlin');
    const state = buildReminderState({ settings: { dailyTime: '02:30' } });

    const times = planTimes('daily', state, '2027-10-31T02:10+01:00', 'MM-dd HH:mm');

    expect(times[0]).toBe('11-01 02:30');
  });

  it('use weekendDailyTime on Saturday and Sunday', () => {
    const state = buildReminderState({ settings: { weekendDailyTime: '09:30' } });

    const times = planTimes('daily', state, '2027-06-18T07:00', 'EEE HH:mm');

    expect(times.slice(0, 4)).toEqual(['Fri 08:00', 'Sat 09:30', 'Sun 09:30', 'Mon 08:00']);
  });
});

describe('reapply reminders', () => {
  it.each([
    ['10:00', ['12:00:00']],
    ['16:00:20', ['18:00:00']],
    ['07:00', ['09:00:00']],
    ['16:01', []],
    ['17:00', []],
    ['06:59:59', []],
    ['06:30', []],
  ])('after a log at %s are %j', (time, expectedTimes) => {
    const appliedAt = `2027-06-15T${time}`;

    const times = planTimes('reapply', buildReminderState({ appliedAt }), appliedAt, 'HH:mm:ss');

    expect(times).toEqual(expectedTimes);
  });

  it.each([
    ['10:00', ['12:00', '14:00', '16:00', '18:00']],
    ['06:30', ['10:30', '12:30', '14:30', '16:30']],
    ['17:00', []],
  ])('with repeat on, after a log at %s are %j', (time, expectedTimes) => {
    const appliedAt = `2027-06-15T${time}`;
    const state = buildReminderState({ appliedAt, settings: { reapplyRepeatEnabled: true } });

    expect(planTimes('reapply', state, appliedAt)).toEqual(expectedTimes);
  });

  it('count elapsed time over a daylight saving transition', () => {
    setTimeZone('Europe/Berlin');
    const state = buildReminderState({
      appliedAt: '2027-03-28T01:30',
      settings: { windowStart: '00:00' },
    });

    expect(planTimes('reapply', state, '2027-03-28T01:30')).toEqual(['04:30']);
  });
});

describe('at a repeating 30-minute interval over a 24-hour window', () => {
  const settings = {
    reapplyRepeatEnabled: true,
    reapplyIntervalMin: 30,
    windowStart: '00:00',
    windowEnd: '23:59',
  };
  const midnight = '2027-06-15T00:00';

  it('plans 60 requests', () => {
    const state = buildReminderState({ appliedAt: midnight, settings });

    expect(planReminders(state, new Date(midnight))).toHaveLength(60);
  });

  it('reserves 14 requests for the next daily reminders', () => {
    const state = buildReminderState({ appliedAt: midnight, settings });

    const dates = planTimes('daily', state, midnight, 'MM-dd');

    expect(dates).toHaveLength(14);
    expect([dates[0], dates.at(-1)]).toEqual(['06-16', '06-29']);
  });

  it('fills the other 46 requests nearest first', () => {
    const state = buildReminderState({ appliedAt: midnight, settings });

    const times = planTimes('reapply', state, midnight);

    expect(times).toHaveLength(46);
    expect([times[0], times.at(-1)]).toEqual(['00:30', '23:00']);
  });

  it('drops the latest repeats for a nearer water timer and test reminder', () => {
    const overrides = {
      waterResistanceExpiresAt: '2027-06-15T00:40:00+01:00',
      testReminderAt: '2027-06-15T00:00:05+01:00',
    };
    const state = buildReminderState({ appliedAt: midnight, settings, overrides });

    expect(planTimes('waterResistance', state, midnight)).toEqual(['00:40']);
    expect(planTimes('test', state, midnight)).toEqual(['00:00']);
    expect(planTimes('reapply', state, midnight).at(-1)).toBe('22:00');
  });

  it('uses the requests of past repeats for more daily reminders', () => {
    const state = buildReminderState({ appliedAt: midnight, settings });

    expect(planTimes('reapply', state, '2027-06-15T12:00')).toHaveLength(23);
    expect(planTimes('daily', state, '2027-06-15T12:00')).toHaveLength(37);
  });
});
