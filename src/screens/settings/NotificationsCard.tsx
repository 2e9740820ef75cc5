import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { SwitchRow } from '../../components/SwitchRow';
import { runWrite, showErrorToast, showToast } from '../../components/toast/showToast';
import { SNOOZE_RANGE } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useStoreState';
import { TEST_REMINDER_DELAY_SECONDS } from '../../store/reminders/overrideActions';
import { DurationRow } from './DurationRow';
import { useUpdateSettings } from './useUpdateSettings';

export function NotificationsCard(): ReactNode {
  const { t } = useTranslation();
  const { overrides, reminders } = useAppStore();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  async function sendTestReminder(): Promise<void> {
    await reminders.requestPermission();
    if (reminders.state.getState().permission !== 'granted') {
      showErrorToast(t('reminders.permission.denied'));
      return;
    }
    runWrite(() => {
      overrides.requestTestReminder();
      const message = t('settings.testSent', { count: TEST_REMINDER_DELAY_SECONDS });
      showToast({ icon: 'bell', message });
    });
  }

  return (
    <Card title={t('settings.notifications')}>
      <DurationRow
        icon="hourglass-half"
        title={t('settings.snooze')}
        limits={SNOOZE_RANGE}
        minutes={settings.snoozeMin}
        onChange={snoozeMin => updateSettings({ snoozeMin })}
      />
      <SwitchRow
        icon="stopwatch"
        title={t('settings.reapply.liveActivity')}
        subtitle={t('settings.reapply.liveActivityDetail')}
        value={settings.liveActivityEnabled}
        onChange={liveActivityEnabled => updateSettings({ liveActivityEnabled })}
      />
      <LinkRow icon="paper-plane" title={t('settings.sendTest')} onPress={sendTestReminder} />
    </Card>
  );
}
