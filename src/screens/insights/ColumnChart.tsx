import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Typography } from '../../components/Typography';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { useColors } from '../../theme';
import { CountBars, type LabelledCount } from './CountBars';

const COLUMN_WIDTH = 26;
const MIN_HEIGHT = 4;
const MAX_HEIGHT = 96;

interface Column extends LabelledCount {
  /** Shown under the column, in place of the spoken `label`. */
  axisLabel: string;
}

/** At large text sizes, where its labels would not fit, it becomes horizontal bars. */
export function ColumnChart({ columns }: { columns: Column[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const maxCount = Math.max(1, ...columns.map(column => column.count));
  if (useIsLargeText()) {
    return <CountBars items={columns} />;
  }

  return (
    <View style={styles.chart}>
      {columns.map(({ label, axisLabel, count }) => {
        const height = Math.max(MIN_HEIGHT, (count / maxCount) * MAX_HEIGHT);
        return (
          <View
            key={label}
            accessible
            role="img"
            aria-label={`${label}, ${t('common.applicationCount', { count })}`}
            style={styles.column}
          >
            <Typography variant="small" weight="semibold">
              {count}
            </Typography>
            <Svg width={COLUMN_WIDTH} height={height}>
              <Rect
                width={COLUMN_WIDTH}
                height={height}
                rx={Math.min(8, height / 2)}
                fill={count > 0 ? colors.primary : colors.divider}
                fillOpacity={count === maxCount || count === 0 ? 1 : 0.55}
              />
            </Svg>
            <Typography variant="small" color="mutedForeground">
              {axisLabel}
            </Typography>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', paddingBottom: 4 },
  column: { flex: 1, alignItems: 'center', gap: 4 },
});
