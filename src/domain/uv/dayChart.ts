import { addHours } from 'date-fns/addHours';
import { clamp } from 'date-fns/clamp';
import { millisecondsInHour } from 'date-fns/constants';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { findUvHour, type UvHour } from './uvSnapshot';
import type { TimeRange } from './zonedDay';

const DEFAULT_START_HOUR = 5;
const DEFAULT_END_HOUR = 20;

/** Returns the part of `day` to draw: daytime, widened by whole hours to include `dates`. */
export function getChartRange(day: TimeRange, dates: Date[]): TimeRange {
  const hourStarts = dates.map(date =>
    addHours(day.start, Math.floor((date.getTime() - day.start.getTime()) / millisecondsInHour)),
  );
  const starts = hourStarts.map(date => addHours(date, -1));
  const ends = hourStarts.map(date => addHours(date, 1));
  return {
    start: clamp(min([addHours(day.start, DEFAULT_START_HOUR), ...starts]), day),
    end: clamp(max([addHours(day.start, DEFAULT_END_HOUR), ...ends]), day),
  };
}

/** Returns the value of the curve through `hours` at `date`, or null where it has no data. */
export function interpolateUv(hours: readonly UvHour[], date: Date): number | null {
  const hour = findUvHour(hours, date);
  if (!hour) {
    return null;
  }
  const nextUv = findUvHour(hours, addHours(date, 1))?.uv ?? hour.uv;
  const hourFraction = (date.getTime() - Date.parse(hour.time)) / millisecondsInHour;
  return hour.uv + (nextUv - hour.uv) * hourFraction;
}
