import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppStore } from '../hooks/useAppContext';
import { useDevice, usePreference } from '../hooks/useStoreState';
import { formatDayAndTime } from '../i18n/formatDates';
import { Banner } from './Banner';
import { SwitchRow } from './SwitchRow';
import { runWrite } from './toast/showToast';

const EXPLAINED_PAUSE_REASONS = ['noAccount', 'quotaExceeded', 'network'] as const;

/** The iCloud sync switch, its status, and the reason when sync is paused or turned itself off. */
export function SyncControls(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAppStore();
  const { isSyncing, pauseReason } = useStore(sync.state);
  const stopReason = useStore(sync.metadataState, state => state.stopReason);
  const isEnabled = usePreference('syncEnabled');
  const lastSyncAt = usePreference('lastSyncAt');
  const today = useDevice('today');
  const locale = useDevice('locale');
  const reasonKey = EXPLAINED_PAUSE_REASONS.find(reason => reason === pauseReason) ?? 'other';

  function getStatusText(): string | undefined {
    if (!isEnabled) {
      return t('data.sync.off');
    }
    if (isSyncing) {
      return t('data.sync.syncing');
    }
    const dayAndTime = lastSyncAt && formatDayAndTime(new Date(lastSyncAt), today, locale);
    return dayAndTime ? t('data.sync.lastSynced', { dayAndTime }) : undefined;
  }

  return (
    <>
      <SwitchRow
        icon="cloud"
        title={t('data.sync.title')}
        subtitle={getStatusText()}
        value={isEnabled}
        onChange={shouldEnable => runWrite(shouldEnable ? sync.enableSync : sync.disableSync)}
      />
      {pauseReason && (
        <Banner
          icon="circle-pause"
          title={t('data.sync.paused')}
          message={t(`data.sync.pauseReasons.${reasonKey}`)}
          action={{
            label: t('data.sync.retry'),
            accessibilityLabel: t('data.sync.retryLabel'),
            onPress: sync.syncNow,
          }}
        />
      )}
      {stopReason && (
        <Banner title={t('data.sync.stopped')} message={t(`data.sync.stopReasons.${stopReason}`)} />
      )}
    </>
  );
}
