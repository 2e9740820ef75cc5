import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientCard } from '../../components/graphics/GradientCard';
import { TextButton } from '../../components/TextButton';
import { Typography } from '../../components/Typography';
import { getReapplyStatus } from '../../domain/reminders/reapplyStatus';
import { getActiveSnooze } from '../../domain/reminders/snooze';
import { getWaterTimer } from '../../domain/reminders/waterTimer';
import { useIsNarrowLayout } from '../../hooks/useTextLayout';
import { useReminderState } from '../../hooks/useReminderState';
import { useDevice, useRecords } from '../../hooks/useStoreState';
import { useWeather } from '../../hooks/useWeather';
import { formatTime } from '../../i18n/formatDates';
import { LogButton } from './LogButton';
import { StatusActions } from './StatusActions';
import { getStatusContent } from './statusContent';
import { StatusSummary } from './StatusSummary';
import { WaterTimerBanner } from './WaterTimerBanner';

export function StatusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useDevice('now');
  const locale = useDevice('locale');
  const applications = useRecords('todayApplications');
  const reminderState = useReminderState();
  const weather = useWeather();
  const isStacked = useIsNarrowLayout();

  const status = getReapplyStatus(reminderState, now);
  const snooze = getActiveSnooze(reminderState, now);
  const waterTimer = getWaterTimer(reminderState.overrides, now);
  const protectionRange = weather?.isOtherTimeZone ? null : weather?.uvDay?.protectionRange;
  const content = getStatusContent(status, {
    now,
    locale,
    applicationCount: applications.length,
    reapplyIntervalMin: reminderState.settings.reapplyIntervalMin,
    snoozeTime: snooze && new Date(snooze.fireAt),
    isWaterTimerExpired: waterTimer?.isExpired ?? false,
    protectionHours: protectionRange
      ? {
          start: formatTime(protectionRange.start, locale),
          end: formatTime(protectionRange.end, locale),
        }
      : null,
  });

  return (
    <GradientCard gradient={content.gradient} style={styles.card}>
      <StatusSummary
        content={content}
        applicationId={applications[0]?.id}
        logButton={<LogButton />}
      />
      {waterTimer && <WaterTimerBanner timer={waterTimer} />}
      <StatusActions statusKind={status.kind} />
      <View style={isStacked ? styles.stackedFooter : styles.footer}>
        <Typography variant="caption" color="onGradientMuted">
          {t('today.followLabel')}
        </Typography>
        <TextButton
          color="onGradient"
          trailingIcon="chevron-right"
          label={t('today.logWithDetails')}
          onPress={() => navigation.navigate('ApplicationForm', {})}
        />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 16, paddingTop: 18, paddingBottom: 4 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -6,
    paddingHorizontal: 4,
  },
  stackedFooter: { alignItems: 'flex-start', paddingVertical: 6 },
});
