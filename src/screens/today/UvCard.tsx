import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardContent } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { UvNotes } from '../../components/weather/UvNotes';
import { UvPlaceholder } from '../../components/weather/UvPlaceholder';
import { UvSummary } from '../../components/weather/UvSummary';
import { WeatherSource } from '../../components/weather/WeatherSource';
import { useWeather } from '../../hooks/useWeather';
import { CompactChart } from './CompactChart';

export function UvCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weather = useWeather();

  return (
    <Card
      title={t(weather?.snapshot && !weather.uvDay ? 'uv.lastKnownTitle' : 'uv.cardTitle')}
      accessory={
        weather && (
          <TextButton
            color="mutedForeground"
            leadingIcon="location-dot"
            label={weather.locationName}
            onPress={() => navigation.navigate('Tabs', { screen: 'Uv' })}
          />
        )
      }
    >
      {weather?.snapshot ? (
        <>
          <CardContent>
            <UvSummary uv={(weather.uvDay ?? weather.snapshot).currentUv} weather={weather} />
          </CardContent>
          {weather.uvDay && <CompactChart weather={weather} />}
          <UvNotes weather={weather} />
          <WeatherSource snapshot={weather.snapshot} isOffline={weather.isOffline} />
        </>
      ) : (
        <UvPlaceholder size="compact" weather={weather} />
      )}
    </Card>
  );
}
