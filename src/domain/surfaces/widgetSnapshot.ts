import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Application } from '../application';
import { setClockTime } from '../clockTime';
import { getDayNumber, getDayStart } from '../day';
import {
  getReapplyStatus,
  getRemainingFraction,
  hasReapplyTime,
  type ReapplyStatus,
} from '../reminders/reapplyStatus';
import { getWindowExpiry } from '../reminders/reapplyTimes';
import type { ReminderState } from '../reminders/reminderState';
import { getUvReading, type UvReading } from '../uv/uvLevel';
import { CURRENT_LOCATION_KEY } from '../uv/uvLocation';
import { findUvHour, getSourceMark, type UvHour, type UvSnapshot } from '../uv/uvSnapshot';

const COUNTDOWN_STEP_MS = 5 * millisecondsInMinute;

/** What the widgets and the watch show from `date` until the next entry. Times are ISO 8601 UTC. */
interface WidgetSnapshotEntry {
  date: string;
  status: ReapplyStatus['kind'];
  lastAppliedAt: string | null;
  reapplyAt: string | null;
  remainingFraction: number;
  uv: UvReading | null;
}

/** The JSON that DaycoatKit's `WidgetSnapshot` decodes. */
export interface WidgetSnapshot {
  version: 1;
  /** Swift counts the union of these and the queued logs, for the day that it shows. */
  applications: { id: string; appliedAt: string }[];
  /** The credit to show beside an entry's `uv`. */
  uvSource: string | null;
  /** Oldest first. The first one is dated at the time of publication; the last one never expires. */
  entries: WidgetSnapshotEntry[];
}

interface WidgetSnapshotInput {
  reminderState: ReminderState;
  todayApplications: readonly Application[];
  uvSnapshot: UvSnapshot | null;
}

/** Returns the timestamps at which the reapply status or the countdown ring changes. */
function getStatusTimestamps(state: ReminderState, now: Date): number[] {
  const status = getReapplyStatus(state, now);
  const timestamps = [
    getWindowExpiry(state.settings, now).getTime(),
    getDayStart(getDayNumber(now) + 1).getTime(),
  ];
  if (status.kind === 'outsideWindow') {
    timestamps.push(setClockTime(now, state.settings.windowStart).getTime());
  }
  if (hasReapplyTime(status)) {
    let timestamp = status.reapplyTime.getTime();
    for (; timestamp > now.getTime(); timestamp -= COUNTDOWN_STEP_MS) {
      timestamps.push(timestamp);
    }
  }
  return timestamps;
}

/** Returns the cached hours from the current one to the end of tomorrow. */
function getUpcomingUvHours(uvSnapshot: UvSnapshot | null, now: Date): UvHour[] {
  // The user may have travelled since the fetch, so the current location's hours count from then.
  const isCurrentLocation = uvSnapshot?.locationKey === CURRENT_LOCATION_KEY;
  const firstDay = getDayNumber(isCurrentLocation ? new Date(uvSnapshot.fetchedAt) : now);
  const endTimestamp = getDayStart(firstDay + 2).getTime();
  return (uvSnapshot?.hourly ?? []).filter(hour => {
    const timestamp = Date.parse(hour.time);
    return timestamp + millisecondsInHour > now.getTime() && timestamp < endTimestamp;
  });
}

function buildEntry(state: ReminderState, uvHours: UvHour[], date: Date): WidgetSnapshotEntry {
  const status = getReapplyStatus(state, date);
  const uvHour = findUvHour(uvHours, date);
  return {
    date: date.toISOString(),
    status: status.kind,
    lastAppliedAt:
      status.kind === 'notLogged' ? null : new Date(status.application.appliedAt).toISOString(),
    reapplyAt: hasReapplyTime(status) ? status.reapplyTime.toISOString() : null,
    remainingFraction: hasReapplyTime(status) ? getRemainingFraction(status, date) : 0,
    uv: uvHour ? getUvReading(uvHour.uv) : null,
  };
}

/** Precomputes every state that the widgets and the watch will show while the app is closed. */
export function buildWidgetSnapshot(input: WidgetSnapshotInput, now: Date): WidgetSnapshot {
  const { reminderState, todayApplications, uvSnapshot } = input;
  const uvHours = getUpcomingUvHours(uvSnapshot, now);
  const timestamps = new Set([
    now.getTime(),
    ...getStatusTimestamps(reminderState, now),
    ...uvHours.flatMap(({ time }) => [Date.parse(time), Date.parse(time) + millisecondsInHour]),
  ]);
  return {
    version: 1,
    applications: todayApplications.map(({ id, appliedAt }) => ({
      id,
      appliedAt: new Date(appliedAt).toISOString(),
    })),
    uvSource: uvSnapshot && getSourceMark(uvSnapshot),
    entries: [...timestamps]
      .filter(timestamp => timestamp >= now.getTime())
      .sort((first, second) => first - second)
      .map(timestamp => buildEntry(reminderState, uvHours, new Date(timestamp))),
  };
}
