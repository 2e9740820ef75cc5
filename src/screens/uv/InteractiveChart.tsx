import { closestIndexTo } from 'date-fns/closestIndexTo';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { DayChart, getChartX } from '../../components/weather/chart/DayChart';
import { formatChartSummary } from '../../components/weather/chart/formatChartSummary';
import { useChartModel } from '../../components/weather/chart/useChartModel';
import { findUvHour, type UvHour } from '../../domain/uv/uvSnapshot';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useDevice } from '../../hooks/useStoreState';
import type { Weather } from '../../hooks/useWeather';
import { formatUvReading } from '../../i18n/formatValues';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface InteractiveChartProps {
  weather: Weather;
  selectedHour: UvHour | undefined;
  /** Receives the `time` of the hour under the finger, and undefined when the finger lifts. */
  onSelect(time: string | undefined): void;
}

/** The day chart, with a readout for any hour. With VoiceOver, swiping up or down selects one. */
export function InteractiveChart({
  weather,
  selectedHour,
  onSelect,
}: InteractiveChartProps): ReactNode {
  const now = useDevice('now');
  const locale = useDevice('locale');
  const model = useChartModel(weather);
  const [width, handleLayout] = useLayoutWidth();
  const chartProps = { model, width, size: 'detailed' } as const;
  const hourDates = model.hours.map(hour => new Date(hour.time));
  const markerDate = selectedHour ? new Date(selectedHour.time) : now;
  const markerIndex =
    closestIndexTo(findUvHour(model.hours, markerDate)?.time ?? markerDate, hourDates) ?? 0;
  const markerHour = model.hours[markerIndex];

  function selectNearestHour({ x }: { x: number }): void {
    const distances = hourDates.map(date => Math.abs(getChartX(chartProps, date) - x));
    onSelect(model.hours[distances.indexOf(Math.min(...distances))]?.time);
  }

  function selectAdjacentHour({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect((model.hours[markerIndex + step] ?? markerHour)?.time);
  }

  const gesture = usePanGesture({
    runOnJS: true,
    // A vertical drag scrolls the screen.
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: selectNearestHour,
    onUpdate: selectNearestHour,
    onFinalize: () => onSelect(undefined),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={formatChartSummary(model, weather.uvDay?.peak, locale)}
        aria-valuetext={
          markerHour &&
          `${weather.formatLocalTime(markerHour.time)}, ${formatUvReading(markerHour.uv)}`
        }
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={selectAdjacentHour}
        onLayout={handleLayout}
      >
        <DayChart {...chartProps} markerDate={markerDate} />
      </View>
    </GestureDetector>
  );
}
