import { getUvReading } from '../../../domain/uv/uvLevel';
import type { UvHour } from '../../../domain/uv/uvSnapshot';
import { i18n } from '../../../i18n';
import { formatZonedTime } from '../../../i18n/formatDates';
import type { DeviceLocale } from '../../../services/LocaleProvider';
import type { ChartModel } from './useChartModel';

/** Returns the spoken equivalent of `DayChart`. */
export function formatChartSummary(
  { intervals, timeZone }: ChartModel,
  peak: UvHour | undefined,
  locale: DeviceLocale,
): string {
  const times = intervals.map(({ start }) => formatZonedTime(start, timeZone, locale)).join(', ');
  const sentences = [
    i18n.t('uv.chart.label'),
    peak &&
      i18n.t('uv.chart.uvSummary', {
        index: getUvReading(peak.uv).index,
        time: formatZonedTime(peak.time, timeZone, locale),
      }),
    times ? i18n.t('uv.chart.applications', { times }) : i18n.t('uv.chart.noApplications'),
  ];
  return sentences.filter(Boolean).join(' ');
}
