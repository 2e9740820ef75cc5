import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { runWrite } from '../../components/toast/showToast';
import { useAppStore } from '../../hooks/useAppContext';

/** Reports the sync problems that only the user can resolve. */
export function SyncProblemBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useAppStore();
  const pauseReason = useStore(sync.state, state => state.pauseReason);
  const stopReason = useStore(sync.metadataState, state => state.stopReason);

  if (stopReason) {
    return (
      <Banner
        title={t('data.sync.stopped')}
        message={t(`data.sync.stopReasons.${stopReason}`)}
        action={{ label: t('common.dismiss'), onPress: () => runWrite(sync.dismissStopReason) }}
      />
    );
  }
  return (
    (pauseReason === 'noAccount' || pauseReason === 'quotaExceeded') && (
      <Banner
        icon="circle-pause"
        title={t('data.sync.paused')}
        message={t(`data.sync.pauseReasons.${pauseReason}`)}
        action={{
          label: t('settings.title'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }),
        }}
      />
    )
  );
}
