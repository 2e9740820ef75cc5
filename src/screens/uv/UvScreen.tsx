import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { RoundButton } from '../../components/RoundButton';
import { UvPlaceholder } from '../../components/weather/UvPlaceholder';
import { useWeatherRefreshControl } from '../../components/weather/useWeatherRefreshControl';
import { useDevice } from '../../hooks/useStoreState';
import { useWeather } from '../../hooks/useWeather';
import { formatFullDate } from '../../i18n/formatDates';
import { isLocationFailure } from '../../services/LocationProvider';
import { HourlyCard } from './HourlyCard';
import { LocationFailureCard } from './LocationFailureCard';
import { LocationPicker } from './LocationPicker';
import { UvDetailCard } from './UvDetailCard';
import { WeekForecastCard } from './WeekForecastCard';

export function UvScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useDevice('today');
  const locale = useDevice('locale');
  const weather = useWeather();
  const refreshControl = useWeatherRefreshControl();
  const locationFailure = isLocationFailure(weather?.failure) ? weather.failure : null;

  return (
    <Screen>
      <ScreenScrollView refreshControl={refreshControl}>
        <LargeTitle
          title={t('uv.title')}
          overline={formatFullDate(today, today, locale)}
          accessory={
            <RoundButton
              hasBorder
              icon="magnifying-glass"
              label={t('uv.cities.manage')}
              onPress={() => navigation.navigate('Cities')}
            />
          }
        />
        {weather && <LocationPicker location={weather.location} />}
        {locationFailure && <LocationFailureCard failure={locationFailure} />}
        {weather?.snapshot && (
          <UvDetailCard key={weather.location.key} weather={weather} snapshot={weather.snapshot} />
        )}
        {!weather?.snapshot && !locationFailure && (
          <Card title={t('uv.todayTitle')}>
            <UvPlaceholder size="detailed" weather={weather} />
          </Card>
        )}
        {weather?.uvDay && <HourlyCard weather={weather} />}
        <WeekForecastCard weather={weather} />
      </ScreenScrollView>
    </Screen>
  );
}
