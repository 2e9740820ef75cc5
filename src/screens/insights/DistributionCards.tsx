import { addHours } from 'date-fns/addHours';
import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { getOrderedWeekdays } from '../../domain/calendar';
import { getClockTimeDate } from '../../domain/clockTime';
import { INSIGHTS_DAY_COUNT } from '../../domain/insights';
import { useDevice } from '../../hooks/useStoreState';
import { formatHour, formatWeekday } from '../../i18n/formatDates';
import { ColumnChart } from './ColumnChart';

/** The first hour of each column. A column ends where the next one starts. */
const START_HOURS = [0, 8, 10, 12, 14, 16, 18];

export function WeekdayCard({ countsByWeekday }: { countsByWeekday: number[] }): ReactNode {
  const { t } = useTranslation();
  const { firstWeekday } = useDevice('locale');
  const columns = getOrderedWeekdays(firstWeekday).map(weekday => ({
    label: formatWeekday(weekday, 'long'),
    axisLabel: formatWeekday(weekday, 'short'),
    count: countsByWeekday[weekday] ?? 0,
  }));
  return (
    <Card
      title={t('insights.byWeekday')}
      accessory={t('insights.period', { count: INSIGHTS_DAY_COUNT })}
    >
      <ColumnChart columns={columns} />
    </Card>
  );
}

export function TimeOfDayCard({ countsByHour }: { countsByHour: number[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useDevice('locale');
  const midnight = getClockTimeDate('00:00');
  const columns = START_HOURS.map((startHour, index) => {
    const endHour = START_HOURS[index + 1] ?? 24;
    const start = formatHour(addHours(midnight, startHour), locale);
    const end = formatHour(addHours(midnight, endHour), locale);
    return {
      label: t('common.timeRange', { start, end }),
      axisLabel: index === 0 ? t('insights.early') : start,
      count: sum(countsByHour.slice(startHour, endHour)),
    };
  });
  return (
    <Card
      title={t('insights.byTimeOfDay')}
      accessory={t('insights.period', { count: INSIGHTS_DAY_COUNT })}
    >
      <ColumnChart columns={columns} />
    </Card>
  );
}
