import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { PermissionBanner } from '../../components/PermissionBanner';
import { getReapplyStatus } from '../../domain/reminders/reapplyStatus';
import { useAppStore } from '../../hooks/useAppContext';
import { useReminderState } from '../../hooks/useReminderState';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';
import { SyncProblemBanner } from './SyncProblemBanner';

/** Reports what failed in the background, and reminders that cannot notify. */
export function ProblemBanners(): ReactNode {
  const { t } = useTranslation();
  const { quarantine, reminders, responses, surfaces } = useAppStore();
  const { hasSchedulingFailed } = useStore(reminders.state);
  const { hasActionFailed } = useStore(responses.state);
  const { hasRefreshFailed } = useStore(surfaces.state);
  const { unreportedCount } = useStore(quarantine.state);
  const locale = useDevice('locale');
  const reminderState = useReminderState();
  const status = getReapplyStatus(reminderState, useDevice('now'));
  const { dailyEnabled, reapplyEnabled } = reminderState.settings;
  const time = status.kind === 'counting' ? formatTime(status.reapplyTime, locale) : undefined;

  return (
    <>
      {(dailyEnabled || reapplyEnabled) && (
        <PermissionBanner message={time && t('reminders.permission.missedReapply', { time })} />
      )}
      {hasSchedulingFailed && (
        <Banner
          title={t('today.problems.scheduling')}
          action={{ label: t('common.retry'), onPress: reminders.refreshReminders }}
        />
      )}
      {hasRefreshFailed && (
        <Banner
          title={t('today.problems.surfaces')}
          action={{ label: t('common.retry'), onPress: surfaces.refreshSurfaces }}
        />
      )}
      {hasActionFailed && (
        <Banner
          title={t('today.problems.action')}
          action={{ label: t('common.dismiss'), onPress: responses.dismissFailure }}
        />
      )}
      <SyncProblemBanner />
      {unreportedCount > 0 && (
        <Banner
          title={t('today.problems.corrupt', { count: unreportedCount })}
          action={{ label: t('common.dismiss'), onPress: quarantine.dismissReport }}
        />
      )}
    </>
  );
}
