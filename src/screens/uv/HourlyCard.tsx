import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { useChartModel } from '../../components/weather/chart/useChartModel';
import { UvRow } from '../../components/weather/UvRow';
import { findUvHour } from '../../domain/uv/uvSnapshot';
import { useDevice } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';
import { formatUvReading } from '../../i18n/formatValues';

/** The hours of the chart as a list. */
export function HourlyCard({ weather }: { weather: Weather }): ReactNode {
  const { t } = useTranslation();
  const { hours } = useChartModel(weather);
  const currentHour = findUvHour(hours, useDevice('now'));
  const [isExpanded, setIsExpanded] = useState(false);
  const action = t(isExpanded ? 'uv.hourly.hide' : 'uv.hourly.show');

  return (
    <Card
      title={t('uv.hourly.title')}
      accessory={
        <TextButton
          label={action}
          aria-label={t('uv.hourly.toggleLabel', { action })}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {isExpanded &&
        hours.map(hour => {
          const title =
            hour === currentHour ? t('uv.hourly.now') : weather.formatLocalTime(hour.time);
          return (
            <UvRow
              key={hour.time}
              title={title}
              uv={hour.uv}
              isCurrent={hour === currentHour}
              accessibilityLabel={`${title}, ${formatUvReading(hour.uv)}`}
            />
          );
        })}
    </Card>
  );
}
