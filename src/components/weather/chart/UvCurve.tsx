import { area, curveMonotoneX } from 'd3-shape';
import { Fragment, type ReactNode, useId } from 'react';
import { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { UV_LEVEL_MINIMUMS, type UvLevel } from '../../../domain/uv/uvLevel';
import type { UvHour } from '../../../domain/uv/uvSnapshot';
import { useColors, uvLevelColors } from '../../../theme';
import { ChartLabel } from '../../graphics/ChartLabel';

const GRADIENT_MAX_UV = 12;

/** The UV value at which each level's color is pure. */
const COLOR_STOPS: [UvLevel, number][] = [
  ['low', 1],
  ['moderate', 4],
  ['high', 6.3],
  ['veryHigh', 8.3],
  ['extreme', 11.5],
];

interface UvCurveProps {
  hours: UvHour[];
  /** The UV value at the top of the chart. */
  maxUv: number;
  /** Where the grid lines end and their labels start. Null draws no grid. */
  gridWidth: number | null;
  getX(date: Date): number;
  getY(uv: number): number;
}

/** The SVG elements of the UV curve, colored by level. */
export function UvCurve({ hours, maxUv, gridWidth, getX, getY }: UvCurveProps): ReactNode {
  const colors = useColors();
  const gradientId = useId();
  const paint = `url(#${gradientId})`;
  const buildArea = area<UvHour>()
    .x(hour => getX(new Date(hour.time)))
    .y0(getY(0))
    .y1(hour => getY(hour.uv))
    .curve(curveMonotoneX);
  const gridValues = Object.values(UV_LEVEL_MINIMUMS).filter(uv => uv > 0 && uv <= maxUv);

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={getY(0)}
          y2={getY(GRADIENT_MAX_UV)}
        >
          {COLOR_STOPS.map(([level, uv]) => (
            <Stop key={level} offset={uv / GRADIENT_MAX_UV} stopColor={uvLevelColors[level]} />
          ))}
        </LinearGradient>
      </Defs>
      {gridWidth !== null &&
        gridValues.map(uv => (
          <Fragment key={uv}>
            <Line x1={0} x2={gridWidth} y1={getY(uv)} y2={getY(uv)} stroke={colors.divider} />
            <ChartLabel x={gridWidth + 6} y={getY(uv) + 4}>
              {uv}
            </ChartLabel>
          </Fragment>
        ))}
      <Path d={buildArea(hours) ?? ''} fill={paint} fillOpacity={0.28} />
      <Path
        d={buildArea.lineY1()(hours) ?? ''}
        fill="none"
        stroke={paint}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </>
  );
}
