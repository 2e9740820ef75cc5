import { isWithinInterval } from 'date-fns/isWithinInterval';
import { min } from 'date-fns/min';
import { getIntervalEnd } from '../../../domain/reminders/reapplyTimes';
import { getChartRange } from '../../../domain/uv/dayChart';
import { getUvReading } from '../../../domain/uv/uvLevel';
import type { UvHour } from '../../../domain/uv/uvSnapshot';
import { getZonedDayRange, isInRange, type TimeRange } from '../../../domain/uv/zonedDay';
import { useDevice, useRecords, useSettings } from '../../../hooks/useStoreState';
import type { Weather } from '../../../hooks/useWeather';

export interface ChartModel {
  timeZone: string;
  range: TimeRange;
  /** The UV hours inside `range`. Empty when there is no UV for today. */
  hours: UvHour[];
  /** From each of today's applications to the end of its interval, oldest first. */
  intervals: TimeRange[];
}

/** Returns what `DayChart` draws. Without UV for today, it uses the device's time zone. */
export function useChartModel(weather: Weather | null): ChartModel {
  const now = useDevice('now');
  const deviceTimeZone = useDevice('timeZone');
  const applications = useRecords('todayApplications');
  const settings = useSettings();

  const timeZone = weather?.uvDay ? weather.timeZone : deviceTimeZone;
  const day = getZonedDayRange(now, timeZone);
  const dayHours = weather?.uvDay?.hours ?? [];
  const intervals = applications
    .map(application => new Date(application.appliedAt))
    .filter(appliedAt => isInRange(appliedAt, day))
    .map(start => ({
      start,
      end: settings.reapplyEnabled ? min([getIntervalEnd(start, settings), day.end]) : start,
    }))
    .reverse();
  const range = getChartRange(day, [
    ...dayHours.filter(hour => getUvReading(hour.uv).index > 0).map(hour => new Date(hour.time)),
    ...intervals.flatMap(({ start, end }) => [start, end]),
  ]);
  const hours = dayHours.filter(({ time }) => isWithinInterval(time, range));
  return { timeZone, range, hours, intervals };
}
