import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { IconName } from '../../components/Icon';
import { floorToMinute } from '../../domain/clockTime';
import {
  type CountdownStatus,
  getRemainingFraction,
  hasReapplyTime,
  type IdleStatus,
  type ReapplyStatus,
} from '../../domain/reminders/reapplyStatus';
import { i18n } from '../../i18n';
import { formatTime } from '../../i18n/formatDates';
import { formatDuration, formatSpf, joinDetails } from '../../i18n/formatValues';
import type { DeviceLocale } from '../../services/LocaleProvider';
import type { GradientName } from '../../theme';

export type StatusGraphic =
  | { kind: 'logo' }
  | { kind: 'icon'; icon: IconName; fraction: number }
  | { kind: 'countdown'; remainingMinutes: number; fraction: number };

/** What the status card shows. */
export interface StatusContent {
  gradient: GradientName;
  graphic: StatusGraphic;
  overline?: string;
  headline: string;
  headlineVariant: 'display' | 'title' | 'heading';
  details: string[];
}

interface StatusContext {
  now: Date;
  locale: DeviceLocale;
  applicationCount: number;
  reapplyIntervalMin: number;
  snoozeTime: Date | null;
  isWaterTimerExpired: boolean;
  /** Today's hours with UV 3 or more, already formatted. */
  protectionHours: { start: string; end: string } | null;
}

function getSnoozeDetails({ snoozeTime, locale }: StatusContext): string[] {
  const time = snoozeTime && formatTime(snoozeTime, locale);
  return time ? [i18n.t('today.status.snoozedUntil', { time })] : [];
}

function formatLastApplied(status: CountdownStatus | IdleStatus, locale: DeviceLocale): string {
  const { appliedAt, spf } = status.application;
  const time = formatTime(new Date(appliedAt), locale);
  return joinDetails([i18n.t('today.status.lastApplied', { time }), formatSpf(spf)]);
}

function getNotLoggedContent(context: StatusContext): StatusContent {
  const hint = context.protectionHours
    ? i18n.t('today.status.protectionHours', context.protectionHours)
    : i18n.t('today.status.notLoggedHint');
  return {
    gradient: 'idle',
    graphic: { kind: 'logo' },
    headline: i18n.t('today.status.notLogged'),
    headlineVariant: 'heading',
    details: [hint, ...getSnoozeDetails(context)],
  };
}

function getCountdownContent(status: CountdownStatus, context: StatusContext): StatusContent {
  const { now, locale } = context;
  const details = [formatLastApplied(status, locale), ...getSnoozeDetails(context)];
  if (status.kind === 'due') {
    return {
      gradient: 'due',
      graphic: { kind: 'icon', icon: 'bell', fraction: 0 },
      overline: i18n.t('today.status.timeToReapply'),
      headline: i18n.t('today.status.dueNow'),
      headlineVariant: 'display',
      details,
    };
  }
  return {
    gradient: 'active',
    graphic: {
      kind: 'countdown',
      remainingMinutes: differenceInMinutes(status.reapplyTime, floorToMinute(now)),
      fraction: getRemainingFraction(status, now),
    },
    overline: i18n.t('today.status.reapplyBy'),
    headline: formatTime(status.reapplyTime, locale),
    headlineVariant: 'display',
    details,
  };
}

function getIdleContent(status: IdleStatus, context: StatusContext): StatusContent {
  const { now, locale, applicationCount } = context;
  if (status.kind === 'windowEnded' || status.kind === 'suppressed') {
    const isSuppressed = status.kind === 'suppressed';
    return {
      gradient: 'idle',
      graphic: { kind: 'icon', icon: isSuppressed ? 'check' : 'moon', fraction: 0 },
      overline: i18n.t(isSuppressed ? 'today.status.suppressed' : 'today.status.summary'),
      headline: i18n.t('common.applicationCount', { count: applicationCount }),
      headlineVariant: 'heading',
      details: [formatLastApplied(status, locale)],
    };
  }
  const appliedAt = new Date(status.application.appliedAt);
  const elapsedMinutes = Math.max(0, differenceInMinutes(now, floorToMinute(appliedAt)));
  const fraction = Math.max(0, 1 - elapsedMinutes / context.reapplyIntervalMin);
  return {
    gradient: 'idle',
    graphic: { kind: 'icon', icon: 'droplet', fraction },
    overline: i18n.t('today.status.appliedAt', { time: formatTime(appliedAt, locale) }),
    headline:
      elapsedMinutes === 0
        ? i18n.t('today.status.justNow')
        : i18n.t('today.status.timeAgo', { duration: formatDuration(elapsedMinutes, 'narrow') }),
    headlineVariant: 'title',
    details: [i18n.t(`today.status.${status.kind}`)],
  };
}

function getAfterWaterContent(
  status: CountdownStatus | IdleStatus,
  { locale }: StatusContext,
): StatusContent {
  const time = status.kind === 'counting' && formatTime(status.reapplyTime, locale);
  return {
    gradient: 'due',
    graphic: { kind: 'icon', icon: 'person-swimming', fraction: 0 },
    headline: i18n.t('today.status.reapplyNow'),
    headlineVariant: 'title',
    details: [
      time
        ? i18n.t('today.status.unchangedReapplyTime', { time })
        : formatLastApplied(status, locale),
    ],
  };
}

export function getStatusContent(status: ReapplyStatus, context: StatusContext): StatusContent {
  if (status.kind === 'notLogged') {
    return getNotLoggedContent(context);
  }
  if (context.isWaterTimerExpired) {
    return getAfterWaterContent(status, context);
  }
  return hasReapplyTime(status)
    ? getCountdownContent(status, context)
    : getIdleContent(status, context);
}
