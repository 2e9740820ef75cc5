import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, CardContent } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import { DayChart } from '../../components/weather/chart/DayChart';
import { formatChartSummary } from '../../components/weather/chart/formatChartSummary';
import { useChartModel } from '../../components/weather/chart/useChartModel';
import { UvNotes } from '../../components/weather/UvNotes';
import { UvPlaceholder } from '../../components/weather/UvPlaceholder';
import { UvSummary } from '../../components/weather/UvSummary';
import { WeatherSource } from '../../components/weather/WeatherSource';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useDevice } from '../../hooks/useStoreState';
import { useWeather, type Weather } from '../../hooks/useWeather';

function CompactChart({ weather }: { weather: Weather | null }): ReactNode {
  const now = useDevice('now');
  const locale = useDevice('locale');
  const model = useChartModel(weather);
  const [width, handleLayout] = useLayoutWidth();
  if (model.hours.length === 0 && model.intervals.length === 0) {
    return null;
  }

  const summary = formatChartSummary(model, weather?.uvDay?.peak, locale);
  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
      <DayChart size="compact" model={model} width={width} markerDate={now} />
    </View>
  );
}

export function UvCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const weather = useWeather();

  return (
    <Card
      title={t('uv.cardTitle')}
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
          <CompactChart weather={weather} />
          <UvNotes weather={weather} />
          <WeatherSource snapshot={weather.snapshot} isOffline={weather.isOffline} />
        </>
      ) : (
        <>
          <UvPlaceholder weather={weather} />
          <CompactChart weather={weather} />
        </>
      )}
    </Card>
  );
}
