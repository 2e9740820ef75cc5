import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { planReminders } from '../../../src/domain/reminders/planReminders';
import type { Settings } from '../../../src/domain/settings';
import { createZoneFormatter, TIME_ZONE_CASES } from '../../domain/timeZoneCases';
import { launchStore } from '../../harness/store';
import { runAction } from '../storeDriver';
import {
  BASIC_COMMANDS,
  type Command,
  OPTIONAL_FEATURE_COMMANDS,
  SNOOZE_COMMANDS,
  type StoreContext,
} from './reminderCommands';

const PROPERTY_TEST_PARAMETERS = { seed: 20270615, numRuns: 15 };
const ALL_COMMANDS = [...BASIC_COMMANDS, ...SNOOZE_COMMANDS, ...OPTIONAL_FEATURE_COMMANDS];

function listReapplyAndSnoozeReminders({ services: { reminderScheduler } }: StoreContext) {
  return [...reminderScheduler.listPending('reapply'), ...reminderScheduler.listPending('snooze')];
}

function expectAtMostOneUnlessRepeating(context: StoreContext) {
  const reminders = context.store.settings.state.getState().reapplyRepeatEnabled
    ? context.services.reminderScheduler.listPending('snooze')
    : listReapplyAndSnoozeReminders(context);
  expect(reminders.length).toBeLessThanOrEqual(1);
}

/** Reads the plan, because the scheduler lists a request in the past as delivered. */
function expectNoneInPast({ store, services }: StoreContext) {
  const now = services.clock.getNow();
  const plan = planReminders(store.reminders.getReminderState(now), now);
  expect(plan.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  expect(store.reminders.state.getState().hasSchedulingFailed).toBe(false);
}

function expectWithinRequestLimit({ store, services: { reminderScheduler } }: StoreContext) {
  const reservedCount = store.settings.state.getState().dailyEnabled ? 14 : 0;
  expect(reminderScheduler.listPending().length).toBeLessThanOrEqual(60);
  expect(reminderScheduler.listPending('daily').length).toBeGreaterThanOrEqual(reservedCount);
}

describe.each(TIME_ZONE_CASES)('in $timeZone around $date', ({ timeZone, date }) => {
  const { formatDate, formatTime } = createZoneFormatter(timeZone);

  /** Runs random sequences of `commands`, and calls `checkState` after each command. */
  async function assertAfterEachCommand(
    commands: fc.Arbitrary<Command>[],
    checkState: (context: StoreContext) => unknown,
    settings?: Partial<Settings>,
  ) {
    setTimeZone(timeZone);
    const property = fc.asyncProperty(
      fc.integer({ min: -12 * 60, max: 12 * 60 }),
      fc.array(fc.oneof(...commands), { maxLength: 30, size: 'max' }),
      async (startOffsetMinutes, sequence) => {
        const now = addMinutes(`${date}T00:00`, startOffsetMinutes).toISOString();
        const context = await launchStore({ now, settings });
        for (const command of sequence) {
          await runAction(() => command.run(context));
          await checkState(context);
        }
      },
    );
    await fc.assert(property, PROPERTY_TEST_PARAMETERS);
  }

  function expectNoneAfterWindowEnd(context: StoreContext) {
    const { windowEnd } = context.store.settings.state.getState();
    const today = formatDate(context.services.clock.getNow());
    const lateReminders = listReapplyAndSnoozeReminders(context).filter(
      ({ fireAt }) => formatDate(fireAt) !== today || formatTime(fireAt) > windowEnd,
    );
    expect(lateReminders).toEqual([]);
  }

  function expectInvariants(context: StoreContext) {
    expectAtMostOneUnlessRepeating(context);
    expectNoneInPast(context);
    expectNoneAfterWindowEnd(context);
  }

  function getReferenceReapplyTimes({ store, services }: StoreContext) {
    const { reapplyEnabled, reapplyIntervalMin, windowStart, windowEnd } =
      store.settings.state.getState();
    const now = services.clock.getNow();
    const todayTimestamps = store.records.history
      .getRecords()
      .filter(record => !record.deleted)
      .map(record => Date.parse(record.appliedAt))
      .filter(timestamp => formatDate(timestamp) === formatDate(now));
    if (!reapplyEnabled || todayTimestamps.length === 0) {
      return [];
    }
    const latestMinute = Math.floor(Math.max(...todayTimestamps) / millisecondsInMinute);
    const time = new Date((latestMinute + reapplyIntervalMin) * millisecondsInMinute);
    const isInWindow =
      formatDate(time) === formatDate(now) &&
      formatTime(time) >= windowStart &&
      formatTime(time) <= windowEnd;
    return isInWindow && time > now ? [time] : [];
  }

  it('keeps at most one reapply or snooze reminder, between now and windowEnd', async () => {
    await assertAfterEachCommand([...BASIC_COMMANDS, ...SNOOZE_COMMANDS], expectInvariants);
  });

  it('keeps those invariants with the optional reminder features in use', async () => {
    await assertAfterEachCommand(ALL_COMMANDS, expectInvariants);
  });

  it('schedules the same reapply reminder as a naive reference', async () => {
    await assertAfterEachCommand(BASIC_COMMANDS, context => {
      const reminders = context.services.reminderScheduler.listPending('reapply');

      expect(reminders.map(({ fireAt }) => fireAt)).toEqual(getReferenceReapplyTimes(context));
    });
  });

  it('has at most 60 requests, 14 of them daily, after a refresh at a 30-minute interval', async () => {
    await assertAfterEachCommand(
      ALL_COMMANDS,
      async context => {
        await context.store.reminders.refreshReminders();
        expectWithinRequestLimit(context);
      },
      {
        reapplyRepeatEnabled: true,
        reapplyIntervalMin: 30,
        windowStart: '00:00',
        windowEnd: '23:59',
      },
    );
  });
});
