import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownRing } from '../../components/graphics/CountdownRing';
import { GradientCard } from '../../components/graphics/GradientCard';
import { Typography } from '../../components/Typography';
import type { LoggingRate } from '../../domain/insights';
import { useIsLargeText } from '../../hooks/useTextLayout';

export function SummaryCard({ rate }: { rate: LoggingRate }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const fraction = rate.loggedDayCount / rate.eligibleDayCount;

  return (
    <GradientCard gradient="active">
      <View accessible style={styles.content}>
        {!isLargeText && (
          <CountdownRing size={96} fraction={fraction}>
            <Typography variant="cardTitle" color="onGradient" allowFontScaling={false}>
              {t('common.percent', { percent: Math.round(fraction * 100) })}
            </Typography>
          </CountdownRing>
        )}
        <View style={styles.text}>
          <Typography weight="medium" color="onGradient">
            {t('insights.summaryOverline')}
          </Typography>
          <Typography variant="title" color="onGradient">
            {t('common.dayCount', { count: rate.loggedDayCount })}
          </Typography>
          <Typography variant="caption" color="onGradientMuted">
            {t('insights.summaryPeriod', { count: rate.eligibleDayCount })}
          </Typography>
        </View>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: 18 },
  text: { flex: 1 },
});
