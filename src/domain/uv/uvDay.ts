import { addHours } from 'date-fns/addHours';
import { type DayNumber, getDayNumber } from '../day';
import { getAdviceTier } from './uvLevel';
import { findUvHour, type UvHour, type UvSnapshot } from './uvSnapshot';
import { getZonedDayRange, isInRange, type TimeRange } from './zonedDay';

/** The length of the shortest day, on which daylight saving time starts. */
const MIN_HOURS_PER_DAY = 23;

/** The part of a snapshot that describes the current day. */
export interface UvDay {
  hours: UvHour[];
  currentUv: number;
  peak: UvHour;
  /** From the first hour with UV 3 or more to the end of the last one. */
  protectionRange: TimeRange | null;
}

/** Returns the hour with the highest UV; when several share it, the middle one. */
export function findPeakHour(hours: readonly UvHour[]): UvHour | undefined {
  const peakUv = Math.max(...hours.map(hour => hour.uv));
  const peakHours = hours.filter(hour => hour.uv === peakUv);
  return peakHours[Math.floor(peakHours.length / 2)];
}

export function getHoursInRange(hours: readonly UvHour[], range: TimeRange): UvHour[] {
  return hours.filter(hour => isInRange(new Date(hour.time), range));
}

function getProtectionRange(hours: readonly UvHour[]): TimeRange | null {
  const advisedHours = hours.filter(hour => getAdviceTier(hour.uv) !== 'minimal');
  const firstHour = advisedHours.at(0);
  const lastHour = advisedHours.at(-1);
  return firstHour && lastHour
    ? { start: new Date(firstHour.time), end: addHours(lastHour.time, 1) }
    : null;
}

/** `currentUv` holds only for the hour of the fetch; later hours take their forecast value. */
function getCurrentUv(snapshot: UvSnapshot, now: Date): number {
  const currentHour = findUvHour(snapshot.hourly, now);
  const fetchHour = findUvHour(snapshot.hourly, new Date(snapshot.fetchedAt));
  return currentHour && currentHour !== fetchHour ? currentHour.uv : snapshot.currentUv;
}

/** Returns the current day in `timeZone`, or null when `snapshot` has no hours for it. */
export function getUvDay(snapshot: UvSnapshot, now: Date, timeZone: string): UvDay | null {
  const range = getZonedDayRange(now, timeZone);
  const hours = getHoursInRange(snapshot.hourly, range);
  const peakHour = findPeakHour(hours);
  if (!peakHour) {
    return null;
  }
  const isPeakMissingFromHours =
    isInRange(new Date(snapshot.peakTime), range) && snapshot.peakUv > peakHour.uv;
  return {
    hours,
    currentUv: getCurrentUv(snapshot, now),
    peak: isPeakMissingFromHours ? { time: snapshot.peakTime, uv: snapshot.peakUv } : peakHour,
    protectionRange: getProtectionRange(hours),
  };
}

/** Returns the peak of each day, in the device's time zone, that `snapshot` covers completely. */
export function getPeaksByDay(snapshot: UvSnapshot): Map<DayNumber, UvHour | undefined> {
  const hoursByDay = new Map<DayNumber, UvHour[]>();
  for (const hour of snapshot.hourly) {
    const day = getDayNumber(new Date(hour.time));
    hoursByDay.set(day, [...(hoursByDay.get(day) ?? []), hour]);
  }
  const completeDays = [...hoursByDay].filter(([, hours]) => hours.length >= MIN_HOURS_PER_DAY);
  return new Map(completeDays.map(([day, hours]) => [day, findPeakHour(hours)]));
}
