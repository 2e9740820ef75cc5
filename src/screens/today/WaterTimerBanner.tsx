import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { runWrite } from '../../components/toast/showToast';
import type { WaterTimer } from '../../domain/reminders/waterTimer';
import { useAppStore } from '../../hooks/useAppContext';
import { useDevice } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';

export function WaterTimerBanner({ timer }: { timer: WaterTimer }): ReactNode {
  const { t } = useTranslation();
  const { overrides } = useAppStore();
  const time = formatTime(timer.expiresAt, useDevice('locale'));
  const { isExpired } = timer;

  return (
    <Banner
      tone="overlay"
      icon={isExpired ? 'water' : 'person-swimming'}
      title={isExpired ? t('waterTimer.expired') : t('waterTimer.running', { time })}
      action={{
        label: t(isExpired ? 'common.dismiss' : 'common.cancel'),
        accessibilityLabel: t(isExpired ? 'waterTimer.dismissLabel' : 'waterTimer.cancelLabel'),
        onPress: () => runWrite(overrides.cancelWaterTimer),
      }}
    />
  );
}
