import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ForecastList } from '../../components/weather/ForecastList';
import { usePreference } from '../../hooks/useStoreState';
import { useWeather } from '../../hooks/useWeather';

export function ForecastCard(): ReactNode {
  const { t } = useTranslation();
  const weather = useWeather();
  const isEnabled = usePreference('forecastEnabled');
  if (!isEnabled || !weather) {
    return null;
  }
  return (
    <Card title={t('uv.forecast.title')} accessory={weather.locationName}>
      <ForecastList weather={weather} maxDayCount={3} />
    </Card>
  );
}
