import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { canAddToDay } from '../../domain/application';
import { type DayNumber, getDayStart } from '../../domain/day';
import { useDevice } from '../../hooks/useStoreState';
import { formatFullDate } from '../../i18n/formatDates';
import { joinSpokenParts } from '../../i18n/formatValues';
import { type ColorName, createStyleHook, MIN_TOUCH_SIZE } from '../../theme';

const RADIUS = MIN_TOUCH_SIZE / 2;

interface CalendarDayProps {
  day: DayNumber;
  applicationCount: number;
  /** Whether the adjacent cell is logged. Consecutive logged days are drawn as one band. */
  joinsPrevious: boolean;
  joinsNext: boolean;
}

/** Opens the day's applications, or the form to add the first one. */
export function CalendarDay({
  day,
  applicationCount: count,
  joinsPrevious,
  joinsNext,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useDevice('today');
  const locale = useDevice('locale');
  const isToday = day === today;
  const isLogged = count > 0;
  const isDisabled = !isLogged && !canAddToDay(day, today);

  function getColor(): ColorName {
    if (isLogged) {
      return isToday ? 'onPrimary' : 'primary';
    }
    return isDisabled ? 'mutedForeground' : 'foreground';
  }

  return (
    <View
      style={
        isLogged && [styles.band, !joinsPrevious && styles.bandStart, !joinsNext && styles.bandEnd]
      }
    >
      <Touchable
        aria-label={joinSpokenParts([
          isToday && t('common.today'),
          formatFullDate(day, today, locale),
          isLogged ? t('common.applicationCount', { count }) : t('history.nothingLogged'),
        ])}
        disabled={isDisabled}
        style={[styles.day, isToday && styles.today, isToday && isLogged && styles.loggedToday]}
        onPress={() => navigation.navigate(isLogged ? 'Day' : 'ApplicationForm', { day })}
      >
        <Typography variant="label" weight={isLogged ? 'semibold' : 'regular'} color={getColor()}>
          {getDayStart(day).getDate()}
        </Typography>
        {isLogged && <Icon name="check" size={9} color={getColor()} />}
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  band: { backgroundColor: colors.primaryContainer },
  bandStart: { borderTopLeftRadius: RADIUS, borderBottomLeftRadius: RADIUS },
  bandEnd: { borderTopRightRadius: RADIUS, borderBottomRightRadius: RADIUS },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  loggedToday: { backgroundColor: colors.primary },
}));
