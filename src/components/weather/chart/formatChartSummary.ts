import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { getUvReading } from '../../../domain/uv/uvLevel';
import type { UvHour } from '../../../domain/uv/uvSnapshot';
import { i18n } from '../../../i18n';
import { formatTime } from '../../../i18n/formatDates';
import type { DeviceLocale } from '../../../services/LocaleProvider';
import type { ChartModel } from './useChartModel';

/** Returns the spoken equivalent of `DayChart`. */
export function formatChartSummary(
  { intervals, timeZone }: ChartModel,
  peak: UvHour | undefined,
  locale: DeviceLocale,
): string {
  const formatLocalTime = (date: Date | string): string =>
    formatTime(toZonedTime(date, timeZone), locale);
  const times = intervals.map(({ start }) => formatLocalTime(start)).join(', ');
  const sentences = [
    i18n.t('uv.chart.label'),
    peak &&
      i18n.t('uv.chart.uvSummary', {
        index: getUvReading(peak.uv).index,
        time: formatLocalTime(peak.time),
      }),
    times ? i18n.t('uv.chart.applications', { times }) : i18n.t('uv.chart.noApplications'),
  ];
  return sentences.filter(Boolean).join(' ');
}
