import { shallow } from 'zustand/vanilla/shallow';
import type { ActivityContent } from '../../domain/surfaces/liveActivity';
import type { LiveActivityController } from '../../services/LiveActivityController';

/**
 * Starts, updates or ends the Live Activity so that it shows `expected`. `canStart` is true in the
 * foreground and during a log intent, the only times at which iOS starts an activity.
 */
export async function reconcileActivity(
  controller: LiveActivityController,
  expected: ActivityContent | null,
  canStart: boolean,
): Promise<void> {
  if (!expected) {
    await controller.endActivity();
    return;
  }
  const running = await controller.getActivityContent();
  // A new log replaces the activity, because an update does not restart its 8-hour limit.
  const isNewLog = running?.appliedTimestamp !== expected.appliedTimestamp;
  const hasStarted = canStart && isNewLog && (await controller.startActivity(expected));
  if (!hasStarted && running && !shallow(running, expected)) {
    await controller.updateActivity(expected);
  }
}
