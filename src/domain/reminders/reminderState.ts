import type { Application } from '../application';
import type { ReminderSettings } from '../settings';
import type { ReminderOverrides } from './overrides';

/** Every input, other than the time, of the reapply status and the reminder plan. */
export interface ReminderState {
  settings: ReminderSettings;
  overrides: ReminderOverrides;
  /** Today's application with the latest `appliedAt`. */
  latestApplication: Application | null;
  /** An entry may be dated up to 5 minutes ahead, which can be after midnight. */
  isTomorrowLogged: boolean;
}
