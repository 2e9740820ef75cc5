import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDayNumber, getWeekday } from '../../domain/day';
import { getSourceMark, type UvSnapshot } from '../../domain/uv/uvSnapshot';
import { useServices } from '../../hooks/useAppContext';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime, formatWeekday } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/formatValues';
import { CARD_PADDING } from '../../theme';
import { TextButton } from '../TextButton';
import { showLinkError } from '../toast/showToast';
import { Typography } from '../Typography';

interface WeatherSourceProps {
  snapshot: UvSnapshot;
  /** The time at which the data beside this line was fetched. */
  fetchedAt?: string;
  isOffline: boolean;
}

/** The provider's mark, the update time and the legal link, which must accompany weather data. */
export function WeatherSource({
  snapshot,
  fetchedAt = snapshot.fetchedAt,
  isOffline,
}: WeatherSourceProps): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const isLargeText = useIsLargeText();
  const today = useDevice('today');
  const time = formatTime(new Date(fetchedAt), useDevice('locale'));
  const fetchDay = getDayNumber(new Date(fetchedAt));
  const weekday = formatWeekday(getWeekday(fetchDay), 'long');
  // An older snapshot has no hours for today, and `UvNotes` gives its full date.
  const isFromPastWeek = fetchDay < today && today - fetchDay < 7;
  const { attribution } = snapshot;

  return (
    <View style={[styles.container, isLargeText ? styles.stacked : styles.row]}>
      <Typography variant="caption" color="mutedForeground" style={styles.text}>
        {joinDetails([
          getSourceMark(snapshot),
          isFromPastWeek && t('uv.earlierForecast', { weekday }),
          t(isOffline ? 'uv.updatedOffline' : 'uv.updated', { time }),
        ])}
      </Typography>
      {attribution && (
        <TextButton
          isUnderlined
          role="link"
          color="mutedForeground"
          label={t('uv.sources')}
          aria-label={t('uv.sourcesLabel')}
          onPress={() => systemUi.openUrl(attribution.legalUrl).catch(showLinkError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: CARD_PADDING },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    marginVertical: -6,
  },
  text: { paddingVertical: 12 },
  stacked: { alignItems: 'flex-start' },
});
