import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useDevice } from '../../../hooks/useStoreState';
import { formatHour } from '../../../i18n/formatDates';
import { ChartLabel } from '../../graphics/ChartLabel';
import type { ChartModel } from './useChartModel';

interface TimeAxisProps {
  model: ChartModel;
  y: number;
  getX(date: Date): number;
}

/** The SVG elements of the hour labels. The first and last hour have none, as it would be cut. */
export function TimeAxis({ model, y, getX }: TimeAxisProps): ReactNode {
  const locale = useDevice('locale');
  const hourCount = differenceInHours(model.range.end, model.range.start);
  const labelStepHours = hourCount > 18 ? 4 : 3;

  return range(1, hourCount)
    .map(offset => addHours(model.range.start, offset))
    .map(date => ({ x: getX(date), localDate: toZonedTime(date, model.timeZone) }))
    .filter(({ localDate }) => localDate.getHours() % labelStepHours === 0)
    .map(({ x, localDate }, index) => (
      <ChartLabel key={index} x={x} y={y} textAnchor="middle">
        {formatHour(localDate, locale)}
      </ChartLabel>
    ));
}
