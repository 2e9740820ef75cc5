import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { SwitchRow } from '../../components/SwitchRow';
import { runWrite } from '../../components/toast/showToast';
import { ForecastList } from '../../components/weather/ForecastList';
import { useAppStore } from '../../hooks/useAppContext';
import { usePreference } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';

export function WeekForecastCard({ weather }: { weather: Weather | null }): ReactNode {
  const { t } = useTranslation();
  const { preferences } = useAppStore();
  const isEnabled = usePreference('forecastEnabled');

  return (
    <Card>
      <SwitchRow
        icon="cloud-sun"
        title={t('uv.forecast.toggle')}
        subtitle={t('uv.forecast.toggleDetail')}
        value={isEnabled}
        onChange={forecastEnabled => runWrite(() => preferences.update({ forecastEnabled }))}
      />
      {isEnabled && weather && <ForecastList weather={weather} />}
      {isEnabled && !weather && <Note text={t('uv.forecast.needsLocation')} />}
    </Card>
  );
}
