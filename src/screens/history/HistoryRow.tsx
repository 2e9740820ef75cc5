import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApplicationRow } from '../../components/ApplicationRow';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Typography } from '../../components/Typography';
import type { HistoryItem } from '../../domain/historyList';
import { useDevice } from '../../hooks/useStoreState';
import { formatRelativeDay } from '../../i18n/formatDates';
import { CARD_GAP, CARD_PADDING } from '../../theme';

/** One slice of a day's card. Each slice is a list item, so a long day is recycled row by row. */
export function HistoryRow({ item }: { item: HistoryItem }): ReactNode {
  const { t } = useTranslation();
  const today = useDevice('today');
  const locale = useDevice('locale');

  if (item.kind === 'application') {
    return (
      <Card style={[styles.openTop, !item.isLastOfDay && styles.openBottom]}>
        <ApplicationRow application={item.application} />
      </Card>
    );
  }
  return (
    <Card
      style={[styles.dayHeader, styles.openBottom]}
      title={formatRelativeDay(item.day, today, locale)}
      accessory={
        <View style={styles.count}>
          <Typography variant="caption" color="mutedForeground">
            {t('common.applicationCount', { count: item.applicationCount })}
          </Typography>
          <Icon name="circle-check" color="primary" />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { marginTop: CARD_GAP },
  openTop: { paddingTop: 0, borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  // The overlap hides the seam that a fractional row height would leave.
  openBottom: {
    marginBottom: -1,
    paddingBottom: CARD_PADDING + 1,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  count: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
});
