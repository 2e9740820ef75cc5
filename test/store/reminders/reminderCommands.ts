import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';
import { getClockTime } from '../../../src/domain/clockTime';
import {
  REMINDER_ACTIONS,
  type ReminderAction,
} from '../../../src/domain/reminders/reminderActions';
import type { Settings } from '../../../src/domain/settings';
import type { AppStore } from '../../../src/store/appStore';
import type { FakeServices } from '../../fakes/createFakeServices';
import { restartStore } from '../../harness/store';
import { buildInput, deliverPendingLog, getTodayApplications } from '../storeDriver';

export interface StoreContext {
  store: AppStore;
  services: FakeServices;
}

export interface Command {
  run(context: StoreContext): unknown;
  /** fast-check prints this in a counterexample. */
  toString(): string;
}

function defineCommand<T>(
  name: string,
  argumentArbitrary: fc.Arbitrary<T>,
  run: (context: StoreContext, argument: T) => unknown,
) {
  return argumentArbitrary.map((argument): Command => ({
    run: context => run(context, argument),
    toString: () => `${name}(${JSON.stringify(argument)})`,
  }));
}

function buildRelativeInput({ clock }: FakeServices, offsetMinutes: number) {
  return buildInput(addMinutes(clock.getNow(), offsetMinutes).toISOString());
}

function updateSettings({ store }: StoreContext, changes: Partial<Settings>) {
  store.settings.update(changes);
}

async function respondToNextReminder({ services }: StoreContext, action: ReminderAction) {
  const scheduler = services.reminderScheduler;
  const [request] = scheduler.listPending();
  if (request && REMINDER_ACTIONS[request.category].includes(action)) {
    await scheduler.pressAction(scheduler.fireNextReminder(), action);
  }
}

/** Random settings rarely put `windowEnd` within a minute of a pending reminder. */
function endWindowNearNextReminder({ store, services }: StoreContext, offsetMinutes: number) {
  const [request] = services.reminderScheduler.listPending();
  const windowEnd = request && getClockTime(addMinutes(request.fireAt, offsetMinutes));
  // Every daylight saving transition in `TIME_ZONE_CASES` is outside this range.
  if (windowEnd && windowEnd >= '04:00' && windowEnd <= '22:59') {
    store.settings.update({ windowStart: '00:00', windowEnd });
  }
}

const noArgument = fc.constant(null);
const offsetMinutesArbitrary = fc.integer({ min: -300, max: 5 });
const settingsArbitrary = fc.record(
  {
    dailyEnabled: fc.boolean(),
    dailyTime: fc.constantFrom('00:00', '02:15', '08:00', '23:30'),
    reapplyEnabled: fc.constantFrom(true, true, false),
    reapplyIntervalMin: fc.integer({ min: 30, max: 480 }),
    // No bound is in a repeated hour, where a local time would name two instants.
    windowStart: fc.constantFrom('00:00', '04:00', '09:00'),
    windowEnd: fc.constantFrom('09:01', '12:00', '18:00', '22:59'),
    snoozeMin: fc.integer({ min: 5, max: 60 }),
  },
  { requiredKeys: [] },
);

export const BASIC_COMMANDS = [
  defineCommand('logInApp', noArgument, ({ store }) => store.applications.logNow()),
  defineCommand('logFromWidget', noArgument, ({ services }) => deliverPendingLog(services)),
  defineCommand('addEntry', offsetMinutesArbitrary, ({ store, services }, offsetMinutes) =>
    store.applications.addApplication(buildRelativeInput(services, offsetMinutes)),
  ),
  defineCommand('editLatestEntry', offsetMinutesArbitrary, ({ store, services }, offsetMinutes) => {
    const [application] = getTodayApplications(store);
    if (application) {
      store.applications.updateApplication(
        application.id,
        buildRelativeInput(services, offsetMinutes),
      );
    }
  }),
  defineCommand('deleteEntry', fc.nat(1), ({ store }, index) => {
    const application = getTodayApplications(store)[index];
    if (application) {
      store.applications.deleteApplication(application.id);
    }
  }),
  defineCommand('updateSettings', settingsArbitrary, updateSettings),
  defineCommand('endWindowNearNextReminder', fc.constantFrom(-1, 0, 1), endWindowNearNextReminder),
  defineCommand('moveClock', fc.integer({ min: -3600, max: 6 * 3600 }), ({ services }, seconds) =>
    services.clock.setNow(addSeconds(services.clock.getNow(), seconds)),
  ),
  defineCommand('restartAfterMinutes', fc.nat(120), async (context, minutes) => {
    const { clock } = context.services;
    clock.setNowSilently(addMinutes(clock.getNow(), minutes));
    context.store = await restartStore(context.services);
  }),
];

export const SNOOZE_COMMANDS = [
  defineCommand('respondToNextReminder', fc.constant('snooze'), respondToNextReminder),
  defineCommand('snoozeAndEndWindow', fc.constantFrom(-1, 0, 1), async (context, offsetMinutes) => {
    await respondToNextReminder(context, 'snooze');
    endWindowNearNextReminder(context, offsetMinutes);
  }),
];

/** Repeats, the weekend time, "Done for today", the water timer and the test reminder. */
export const OPTIONAL_FEATURE_COMMANDS = [
  defineCommand(
    'updateSettings',
    fc.record({
      reapplyRepeatEnabled: fc.boolean(),
      weekendDailyTime: fc.constantFrom(null, '00:30', '10:00'),
    }),
    updateSettings,
  ),
  defineCommand('respondToNextReminder', fc.constantFrom('log', 'suppress'), respondToNextReminder),
  defineCommand('startWaterTimer', fc.constantFrom(40, 80), ({ store }, minutes) =>
    store.overrides.startWaterTimer(minutes),
  ),
  defineCommand(
    'callOverrideAction',
    fc.constantFrom(
      'suppressReapplyToday',
      'resumeReapply',
      'expireWaterTimer',
      'requestTestReminder',
    ),
    ({ store }, actionName) => store.overrides[actionName](),
  ),
];
