import { NO_OVERRIDES, type ReminderOverrides } from '../../../src/domain/reminders/overrides';
import type { ReminderState } from '../../../src/domain/reminders/reminderState';
import { DEFAULT_SETTINGS, type Settings } from '../../../src/domain/settings';
import { buildApplication } from '../../builders/records';

interface StateOptions {
  /** The local time of today's latest application. */
  appliedAt?: string;
  settings?: Partial<Settings>;
  overrides?: Partial<ReminderOverrides>;
}

export function buildReminderState({
  appliedAt,
  settings,
  overrides,
}: StateOptions = {}): ReminderState {
  return {
    settings: { ...DEFAULT_SETTINGS, ...settings },
    overrides: { ...NO_OVERRIDES, ...overrides },
    latestApplication: appliedAt ? buildApplication({ appliedAt }) : null,
    isTomorrowLogged: false,
  };
}
