import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ClockTimeWheel } from '../../components/form/Wheels';
import { runWrite } from '../../components/toast/showToast';
import { getClockTimeDate } from '../../domain/clockTime';
import type { Settings } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppContext';
import { useDevice, useSettings } from '../../hooks/useStoreState';
import { formatTime } from '../../i18n/formatDates';
import { IconIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';

export function DailyTimeStep({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const { preferences, settings } = useAppStore();
  const [dailyTime, setDailyTime] = useState(useSettings().dailyTime);
  const time = formatTime(getClockTimeDate(dailyTime), useDevice('locale'));

  function completeOnboarding(changes: Partial<Settings>): void {
    runWrite(() => {
      settings.update(changes);
      preferences.update({ onboarded: true });
    });
  }

  return (
    <OnboardingPage
      step="dailyTime"
      illustration={<IconIllustration icon="mug-saucer" compactSize={64} />}
      action={{
        label: t('onboarding.dailyTime.confirm', { time }),
        onPress: () => completeOnboarding({ dailyEnabled: true, dailyTime }),
      }}
      onBack={onBack}
      onSkip={() => completeOnboarding({ dailyEnabled: false })}
    >
      <Card>
        <ClockTimeWheel
          accessibilityLabel={t('onboarding.dailyTime.picker')}
          value={dailyTime}
          onChange={setDailyTime}
        />
      </Card>
    </OnboardingPage>
  );
}
