import memoize from 'lodash/memoize';
import type { Application } from '../../domain/application';
import { getDayNumber } from '../../domain/day';
import type { PlannedReminder } from '../../domain/reminders/planReminders';
import { getPeaksByDay } from '../../domain/uv/uvDay';
import { getUvReading, type UvReading } from '../../domain/uv/uvLevel';
import { getSourceMark, type UvHour, type UvSnapshot } from '../../domain/uv/uvSnapshot';
import { i18n } from '../../i18n';
import { formatTime } from '../../i18n/formatDates';
import type { DeviceLocale } from '../../services/LocaleProvider';
import type { PendingReminder } from '../../services/ReminderScheduler';

interface TextContext {
  locale: DeviceLocale;
  latestApplication: Application | null;
  uvSnapshot: UvSnapshot | null;
  /** Absent when `uvSnapshot` is for the current location. */
  cityName?: string;
}

/** Memoized, because every log plans the same week of daily reminders again. */
const translateUvPeak = memoize(
  (values: UvReading & { time: string; location: string; source: string }): string =>
    i18n.t('reminders.daily.bodyWithUv', {
      ...values,
      level: i18n.t(`uv.levels.${values.level}`).toLowerCase(),
    }),
  values => JSON.stringify(values),
);

function formatUvPeak(peak: UvHour, snapshot: UvSnapshot, context: TextContext): string {
  return translateUvPeak({
    ...getUvReading(peak.uv),
    time: formatTime(new Date(peak.time), context.locale),
    location: context.cityName ?? i18n.t('reminders.daily.lastLocation'),
    source: getSourceMark(snapshot),
  });
}

/** Returns `reminders` with the title and the body of their notifications. */
export function addReminderText(
  reminders: PlannedReminder[],
  context: TextContext,
): (PlannedReminder & PendingReminder)[] {
  const { locale, latestApplication, uvSnapshot } = context;
  const peaksByDay = uvSnapshot && getPeaksByDay(uvSnapshot);
  const time = latestApplication ? formatTime(new Date(latestApplication.appliedAt), locale) : '';
  const textByCategory = {
    daily: { title: i18n.t('reminders.daily.title'), body: i18n.t('reminders.daily.body') },
    reapply: {
      title: i18n.t('reminders.reapply.title'),
      body: i18n.t('reminders.reapply.body', { time }),
    },
    waterResistance: {
      title: i18n.t('reminders.waterResistance.title'),
      body: i18n.t('reminders.waterResistance.body'),
    },
    test: { title: i18n.t('reminders.test.title'), body: i18n.t('reminders.test.body') },
  };

  return reminders.map(reminder => {
    const text = textByCategory[reminder.category];
    const peak = reminder.category === 'daily' && peaksByDay?.get(getDayNumber(reminder.fireAt));
    const hasUv = uvSnapshot && peak && getUvReading(peak.uv).index > 0;
    const body = hasUv ? formatUvPeak(peak, uvSnapshot, context) : text.body;
    return { ...reminder, title: text.title, body };
  });
}
