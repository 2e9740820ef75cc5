import type { ActivityContent } from '../domain/surfaces/liveActivity';

export interface LiveActivityController {
  /** Returns the content of the running Live Activity, or null when none runs. */
  getActivityContent(): Promise<ActivityContent | null>;
  /** Replaces any running activity. Resolves to false, with no change, when the system refuses. */
  startActivity(content: ActivityContent): Promise<boolean>;
  updateActivity(content: ActivityContent): Promise<void>;
  endActivity(): Promise<void>;
}
