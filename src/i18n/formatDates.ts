import { format } from 'date-fns/format';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { type DayNumber, getDayNumber, getDayStart } from '../domain/day';
import type { DeviceLocale } from '../services/LocaleProvider';
import { i18n } from '.';

/** 1970-01-04. */
const FIRST_SUNDAY: DayNumber = 3;

/** "14:30" or "2:30 PM", with a no-break space. */
export function formatTime(date: Date, locale: DeviceLocale): string {
  return format(date, locale.uses24HourClock ? 'HH:mm' : 'h:mm\u00A0a');
}

export function formatZonedTime(
  date: Date | string,
  timeZone: string,
  locale: DeviceLocale,
): string {
  return formatTime(toZonedTime(date, timeZone), locale);
}

/** "14:00" or "2 PM". */
export function formatHour(date: Date, locale: DeviceLocale): string {
  return format(date, locale.uses24HourClock ? 'HH:mm' : 'h a');
}

/** "15 June" or "June 15", with the year when it differs from that of `today`. */
export function formatDate(day: DayNumber, today: DayNumber, locale: DeviceLocale): string {
  const date = getDayStart(day);
  if (date.getFullYear() === getDayStart(today).getFullYear()) {
    return format(date, locale.isMonthFirst ? 'MMMM d' : 'd MMMM');
  }
  return format(date, locale.isMonthFirst ? 'MMM d, yyyy' : 'd MMM yyyy');
}

/** "Tuesday 15 June" or "Tuesday, June 15". */
export function formatFullDate(day: DayNumber, today: DayNumber, locale: DeviceLocale): string {
  const weekday = format(getDayStart(day), locale.isMonthFirst ? 'EEEE,' : 'EEEE');
  return `${weekday} ${formatDate(day, today, locale)}`;
}

/** "Today", "Yesterday", "Tomorrow" or "Sun 13 June". */
export function formatRelativeDay(day: DayNumber, today: DayNumber, locale: DeviceLocale): string {
  const key = (['yesterday', 'today', 'tomorrow'] as const)[day - today + 1];
  if (key) {
    return i18n.t(`common.${key}`);
  }
  const weekday = format(getDayStart(day), locale.isMonthFirst ? 'EEE,' : 'EEE');
  return `${weekday} ${formatDate(day, today, locale)}`;
}

/** "Today, 14:30". */
export function formatDayAndTime(date: Date, today: DayNumber, locale: DeviceLocale): string {
  const day = formatRelativeDay(getDayNumber(date), today, locale);
  return i18n.t('common.dayAndTime', { day, time: formatTime(date, locale) });
}

/** Returns the name of `weekday`, where 0 is Sunday. */
export function formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string {
  const patterns = { narrow: 'EEEEE', short: 'EEE', long: 'EEEE' };
  return format(getDayStart(FIRST_SUNDAY + weekday), patterns[width]);
}
