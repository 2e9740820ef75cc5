import { toZonedTime } from 'date-fns-tz/toZonedTime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ForecastDay, getUpcomingDays, type WeatherCondition } from '../../domain/uv/forecast';
import { useDevice } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';
import { formatWeekday } from '../../i18n/formatDates';
import { formatTemperature, formatUvReading } from '../../i18n/formatValues';
import { Icon, type IconName } from '../Icon';
import { Note } from '../Note';
import { Skeleton } from '../Skeleton';
import { Typography } from '../Typography';
import { UvRow } from './UvRow';
import { WeatherSource } from './WeatherSource';

const CONDITION_ICONS: Record<WeatherCondition, IconName> = {
  clear: 'sun',
  partlyCloudy: 'cloud-sun',
  cloudy: 'cloud',
  fog: 'smog',
  wind: 'wind',
  rain: 'cloud-rain',
  snow: 'snowflake',
  storm: 'cloud-bolt',
  unknown: 'temperature-half',
};

function ForecastRow({ day, timeZone }: { day: ForecastDay; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const locale = useDevice('locale');
  const hasStarted = new Date(day.time) <= useDevice('now');
  const weekday = toZonedTime(day.time, timeZone).getDay();
  const high = formatTemperature(day.highCelsius, locale);
  const low = formatTemperature(day.lowCelsius, locale);

  return (
    <UvRow
      title={hasStarted ? t('common.today') : formatWeekday(weekday, 'short')}
      uv={day.uv}
      accessibilityLabel={t('uv.forecast.dayLabel', {
        day: hasStarted ? t('common.today') : formatWeekday(weekday, 'long'),
        condition: t(`uv.forecast.conditions.${day.condition}`),
        high,
        low,
        reading: formatUvReading(day.uv),
      })}
    >
      <View style={styles.icon}>
        <Icon
          name={CONDITION_ICONS[day.condition]}
          size={15}
          color={day.condition === 'clear' ? 'highlight' : 'mutedForeground'}
        />
      </View>
      <Typography variant="caption" color="mutedForeground">
        {t('uv.forecast.temperatures', { high, low })}
      </Typography>
    </UvRow>
  );
}

interface ForecastListProps {
  weather: Weather;
  maxDayCount?: number;
}

export function ForecastList({ weather, maxDayCount }: ForecastListProps): ReactNode {
  const { t } = useTranslation();
  const now = useDevice('now');
  const { forecast, snapshot, timeZone, isLoading, isOffline, failure } = weather;
  const days = forecast ? getUpcomingDays(forecast, now, timeZone).slice(0, maxDayCount) : [];

  if (!forecast || !snapshot || days.length === 0) {
    return isLoading ? (
      <Skeleton label={t('uv.forecast.loading')} blocks={Array(3).fill({ height: 50 })} />
    ) : (
      <Note icon="cloud" text={t('uv.forecast.unavailable')} />
    );
  }
  return (
    <>
      {days.map(day => (
        <ForecastRow key={day.time} day={day} timeZone={timeZone} />
      ))}
      <WeatherSource
        snapshot={snapshot}
        fetchedAt={forecast.fetchedAt}
        isOffline={isOffline || failure === 'forecastFailed'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', minWidth: 22 },
});
