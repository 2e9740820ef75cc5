import { format } from 'date-fns/format';
import chunk from 'lodash/chunk';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { CardContent } from '../../components/Card';
import { Typography } from '../../components/Typography';
import { type CalendarWeek, getWeeks } from '../../domain/calendar';
import { getDayStart } from '../../domain/day';
import { INSIGHTS_DAY_COUNT, type UsageCount } from '../../domain/insights';
import { useHistory } from '../../hooks/useHistory';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { useDevice } from '../../hooks/useStoreState';
import { useColors } from '../../theme';
import { ChartLabel } from '../../components/graphics/ChartLabel';

const WEEKS_PER_ROW = 27;
const LABEL_HEIGHT = 18;
const CELL_GAP = 2;
const LEGEND_CELL_SIZE = 14;

/** Indexed by a day's application count; the last value also serves higher counts. */
const CELL_OPACITIES = [1, 0.4, 0.7, 1];

interface CellProps {
  x: number;
  y: number;
  size: number;
  count: number;
}

function Cell({ x, y, size, count }: CellProps): ReactNode {
  const colors = useColors();
  return (
    <Rect
      x={x}
      y={y}
      width={size - CELL_GAP}
      height={size - CELL_GAP}
      rx={3}
      fill={count > 0 ? colors.primary : colors.tertiaryBackground}
      fillOpacity={CELL_OPACITIES[count] ?? 1}
    />
  );
}

function HeatmapRow({ weeks, width }: { weeks: CalendarWeek[]; width: number }): ReactNode {
  const history = useHistory();
  const cellSize = width / WEEKS_PER_ROW;

  return (
    <Svg width={width} height={LABEL_HEIGHT + 7 * cellSize}>
      {weeks.flatMap((week, weekIndex) =>
        week.map(
          (day, dayIndex) =>
            day !== null && (
              <Fragment key={day}>
                {getDayStart(day).getDate() === 1 && (
                  <ChartLabel
                    x={Math.min(weekIndex, WEEKS_PER_ROW - 3) * cellSize}
                    y={LABEL_HEIGHT - 5}
                  >
                    {format(getDayStart(day), 'MMM')}
                  </ChartLabel>
                )}
                <Cell
                  x={weekIndex * cellSize}
                  y={LABEL_HEIGHT + dayIndex * cellSize}
                  size={cellSize}
                  count={history.getApplications(day).length}
                />
              </Fragment>
            ),
        ),
      )}
    </Svg>
  );
}

interface YearHeatmapProps {
  /** The number of logged days in each month, which is spoken in place of the cells. */
  monthCounts: UsageCount<number>[];
}

/** One cell for each of the last 365 days, in two rows of half a year. */
export function YearHeatmap({ monthCounts }: YearHeatmapProps): ReactNode {
  const { t } = useTranslation();
  const today = useDevice('today');
  const { firstWeekday } = useDevice('locale');
  const [width, handleLayout] = useLayoutWidth();
  const weeks = getWeeks(today - INSIGHTS_DAY_COUNT + 1, today, firstWeekday);
  const summary = monthCounts
    .map(({ value, count }) =>
      t('insights.monthSummary', { month: format(value, 'MMMM yyyy'), count }),
    )
    .join('. ');

  return (
    <CardContent>
      <View accessible role="img" aria-label={summary} style={styles.rows} onLayout={handleLayout}>
        {width > 0 &&
          chunk(weeks, WEEKS_PER_ROW).map((rowWeeks, index) => (
            <HeatmapRow key={index} weeks={rowWeeks} width={width} />
          ))}
      </View>
      <View aria-hidden style={styles.legend}>
        <Typography variant="small" color="mutedForeground">
          {t('insights.fewer')}
        </Typography>
        <Svg width={CELL_OPACITIES.length * LEGEND_CELL_SIZE} height={LEGEND_CELL_SIZE}>
          {CELL_OPACITIES.map((_, count) => (
            <Cell
              key={count}
              x={count * LEGEND_CELL_SIZE}
              y={1}
              size={LEGEND_CELL_SIZE}
              count={count}
            />
          ))}
        </Svg>
        <Typography variant="small" color="mutedForeground">
          {t('insights.more')}
        </Typography>
      </View>
    </CardContent>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 10 },
  legend: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6 },
});
