import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Typography } from '../../components/Typography';
import { getMonthWeeks, getOrderedWeekdays } from '../../domain/calendar';
import { type DayNumber, getDayStart } from '../../domain/day';
import { useHistory } from '../../hooks/useHistory';
import { useDevice } from '../../hooks/useStoreState';
import { formatWeekday } from '../../i18n/formatDates';
import { CalendarDay } from './CalendarDay';

export function MonthCalendar(): ReactNode {
  const { t } = useTranslation();
  const history = useHistory();
  const today = useDevice('today');
  const { firstWeekday } = useDevice('locale');
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(getDayStart(today), monthOffset);

  function isLogged(day: DayNumber | null | undefined): boolean {
    return typeof day === 'number' && history.isDayLogged(day);
  }

  return (
    <Card
      title={format(month, 'MMMM yyyy')}
      accessory={
        <View style={styles.arrows}>
          <RoundButton
            icon="chevron-left"
            label={t('history.previousMonth')}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <RoundButton
            icon="chevron-right"
            label={t('history.nextMonth')}
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
      }
    >
      <View style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {getOrderedWeekdays(firstWeekday).map(weekday => (
            <Typography
              key={weekday}
              variant="caption"
              color="mutedForeground"
              align="center"
              style={styles.cell}
            >
              {formatWeekday(weekday, 'narrow')}
            </Typography>
          ))}
        </View>
        {getMonthWeeks(month, firstWeekday).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((day, index) => (
              <View key={index} style={styles.cell}>
                {day !== null && (
                  <CalendarDay
                    day={day}
                    applicationCount={history.getApplications(day).length}
                    joinsPrevious={isLogged(week[index - 1])}
                    joinsNext={isLogged(week[index + 1])}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  arrows: { flexDirection: 'row', marginRight: -8 },
  grid: { gap: 4 },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
