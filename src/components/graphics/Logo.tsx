import range from 'lodash/range';
import type { ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { fixedColors, gradients } from '../../theme';
import { getRayCoordinates } from './rayGeometry';

const RAY_COUNT = 12;
const DROP_PATH = 'M0-17C4-10.5 12-3 12 5A12 12 0 0 1-12 5C-12-3-4-10.5 0-17Z';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {range(RAY_COUNT).map(index => (
        <Line
          key={index}
          {...getRayCoordinates(index / RAY_COUNT, 36, index % 3 === 0 ? 46 : 44)}
          stroke={fixedColors.accent}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
      ))}
      <Circle r={27} fill={fixedColors.accent} />
      <Path d={DROP_PATH} fill={gradients.active[1]} />
    </Svg>
  );
}
