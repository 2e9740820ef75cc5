import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { LargeTitle } from '../../components/layout/LargeTitle';
import { useHistory } from '../../hooks/useHistory';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { useDevice } from '../../hooks/useStoreState';
import { CARD_GAP } from '../../theme';
import { MonthCalendar } from './MonthCalendar';
import { StreakTiles } from './StreakTiles';

/** At the accessibility text sizes, which start above this, a day does not fit its cell. */
const MAX_CALENDAR_FONT_SCALE = 1.4;

export function HistoryHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { fontScale } = useWindowDimensions();
  const today = useDevice('today');
  const count = useHistory().getApplicationCount();

  const insightsLink = (
    <Chip
      icon="chart-simple"
      iconColor="primary"
      label={t('insights.title')}
      onPress={() => navigation.navigate('Insights')}
    />
  );
  const addButton = (
    <Button
      variant="secondary"
      icon="plus"
      label={t('history.addEarlier')}
      onPress={() => navigation.navigate('ApplicationForm', { day: today - 1 })}
    />
  );

  return (
    <View style={styles.header}>
      <LargeTitle
        title={t('history.title')}
        overline={t('common.applicationCount', { count })}
        accessory={!isLargeText && insightsLink}
      />
      <StreakTiles />
      {isLargeText && insightsLink}
      {count === 0 ? (
        <Card>
          <EmptyState
            icon="calendar-check"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            {addButton}
            <Button
              variant="plain"
              size="small"
              label={t('data.restore.link')}
              onPress={() => navigation.navigate('Restore')}
            />
          </EmptyState>
        </Card>
      ) : (
        <>
          {fontScale <= MAX_CALENDAR_FONT_SCALE && <MonthCalendar />}
          {addButton}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
});
