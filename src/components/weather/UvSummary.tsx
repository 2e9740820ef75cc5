import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getUvReading } from '../../domain/uv/uvLevel';
import { useIsLargeText } from '../../hooks/useTextLayout';
import type { Weather } from '../../hooks/useWeather';
import { formatUvReading } from '../../i18n/formatValues';
import { Typography } from '../Typography';
import { UvLevelBadge } from './UvLevelBadge';

interface UvSummaryProps {
  uv: number;
  weather: Weather;
}

/** The UV index with its level, and the day's peak when the day is known. */
export function UvSummary({ uv, weather }: UvSummaryProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { index, level } = getUvReading(uv);
  const peak = weather.uvDay?.peak;
  const peakIndex = getUvReading(peak?.uv ?? 0).index;

  return (
    <View style={!isLargeText && styles.row}>
      <View accessible aria-label={formatUvReading(uv)} style={styles.reading}>
        <Typography variant="display" color={weather.uvDay ? 'foreground' : 'mutedForeground'}>
          {index}
        </Typography>
        <UvLevelBadge level={level} />
      </View>
      {peak && peakIndex > 0 && (
        <View accessible style={!isLargeText && styles.peak}>
          <Typography variant="caption" color="mutedForeground">
            {t('uv.peak')}
          </Typography>
          <Typography weight="semibold">
            {t('uv.peakValue', { index: peakIndex, time: weather.formatLocalTime(peak.time) })}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  reading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  peak: { alignItems: 'flex-end' },
});
