import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import { useColors } from '../../../theme';
import type { ChartModel } from './useChartModel';

interface ApplicationTrackProps {
  model: ChartModel;
  y: number;
  getX(date: Date): number;
}

/** The SVG elements of the track: a dot for each application and a bar for its interval. */
export function ApplicationTrack({ model, y, getX }: ApplicationTrackProps): ReactNode {
  const colors = useColors();
  const { range, intervals } = model;
  return (
    <>
      <G strokeWidth={8} strokeLinecap="round">
        <Line
          x1={getX(range.start)}
          x2={getX(range.end)}
          y1={y}
          y2={y}
          stroke={colors.tertiaryBackground}
        />
        <G opacity={0.55} stroke={colors.primary}>
          {intervals.map(({ start, end }, index) => (
            <Line key={index} x1={getX(start)} x2={getX(end)} y1={y} y2={y} />
          ))}
        </G>
      </G>
      <G fill={colors.primary} stroke={colors.secondaryBackground} strokeWidth={2}>
        {intervals.map(({ start }, index) => (
          <Circle key={index} cx={getX(start)} cy={y} r={7} />
        ))}
      </G>
    </>
  );
}
