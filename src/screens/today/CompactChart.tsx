import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayChart } from '../../components/weather/chart/DayChart';
import { formatChartSummary } from '../../components/weather/chart/formatChartSummary';
import { useChartModel } from '../../components/weather/chart/useChartModel';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useDevice } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';

export function CompactChart({ weather }: { weather: Weather | null }): ReactNode {
  const now = useDevice('now');
  const locale = useDevice('locale');
  const model = useChartModel(weather);
  const [width, handleLayout] = useLayoutWidth();
  const summary = formatChartSummary(model, weather?.uvDay?.peak, locale);

  return (
    <View accessible role="img" aria-label={summary} onLayout={handleLayout}>
      <DayChart size="compact" model={model} width={width} markerDate={now} />
    </View>
  );
}
