import { isWithinInterval } from 'date-fns/isWithinInterval';
import type { ReactNode } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { interpolateUv } from '../../../domain/uv/dayChart';
import { UV_LEVEL_MINIMUMS } from '../../../domain/uv/uvLevel';
import { useColors } from '../../../theme';
import { ApplicationTrack } from './ApplicationTrack';
import { TimeAxis } from './TimeAxis';
import type { ChartModel } from './useChartModel';
import { UvCurve } from './UvCurve';

/** Leaves room for a marker at the edge. */
const INSET = 8;
const SIZES = {
  compact: { curveHeight: 56, axisWidth: 0 },
  detailed: { curveHeight: 132, axisWidth: 20 },
};

interface DayChartProps {
  model: ChartModel;
  width: number;
  size: keyof typeof SIZES;
  markerDate: Date;
}

/** Returns the horizontal position of `date` in a chart. */
export function getChartX(
  { model, width, size }: Omit<DayChartProps, 'markerDate'>,
  date: Date,
): number {
  const startTimestamp = model.range.start.getTime();
  const fraction = (date.getTime() - startTimestamp) / (model.range.end.getTime() - startTimestamp);
  return INSET + fraction * (width - SIZES[size].axisWidth - 2 * INSET);
}

/** Today's applications under the UV curve. Its parent provides the spoken equivalent. */
export function DayChart(props: DayChartProps): ReactNode {
  const { model, width, size, markerDate } = props;
  const colors = useColors();
  const { curveHeight, axisWidth } = SIZES[size];
  const hasCurve = model.hours.length > 1 && model.hours.some(hour => hour.uv > 0);
  const baselineY = hasCurve ? INSET + curveHeight : 0;
  const trackY = baselineY + 16;
  const maxUv = Math.ceil(Math.max(UV_LEVEL_MINIMUMS.high, ...model.hours.map(hour => hour.uv)));
  const getX = (date: Date): number => getChartX(props, date);
  const getY = (uv: number): number => baselineY - (uv / maxUv) * curveHeight;
  const markerX = getX(markerDate);
  const markerUv = hasCurve ? interpolateUv(model.hours, markerDate) : null;

  return (
    <Svg width={width} height={trackY + 30}>
      {hasCurve && (
        <UvCurve
          hours={model.hours}
          maxUv={maxUv}
          gridWidth={axisWidth > 0 ? width - axisWidth : null}
          getX={getX}
          getY={getY}
        />
      )}
      <ApplicationTrack model={model} y={trackY} getX={getX} />
      <TimeAxis model={model} y={trackY + 25} getX={getX} />
      {isWithinInterval(markerDate, model.range) && (
        <>
          <Line
            x1={markerX}
            x2={markerX}
            y1={getY(markerUv ?? 0)}
            y2={trackY + 8}
            stroke={colors.foreground}
            strokeDasharray="2 3"
          />
          {markerUv !== null && (
            <Circle
              cx={markerX}
              cy={getY(markerUv)}
              r={6}
              fill={colors.foreground}
              stroke={colors.secondaryBackground}
              strokeWidth={2.5}
            />
          )}
        </>
      )}
    </Svg>
  );
}
