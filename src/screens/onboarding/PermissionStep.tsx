import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { runWrite } from '../../components/toast/showToast';
import { useAppStore } from '../../hooks/useAppContext';
import { useSettings } from '../../hooks/useStoreState';
import { IconIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';

interface PermissionStepProps {
  onBack(): void;
  onContinue(): void;
}

export function PermissionStep({ onBack, onContinue }: PermissionStepProps): ReactNode {
  const { t } = useTranslation();
  const { reminders, settings } = useAppStore();
  const isRepeatEnabled = useSettings().reapplyRepeatEnabled;

  return (
    <OnboardingPage
      step="permission"
      illustration={<IconIllustration icon="bell" />}
      action={{
        label: t('onboarding.permission.allow'),
        onPress: () => reminders.requestPermission().then(onContinue),
      }}
      onBack={onBack}
      onSkip={onContinue}
    >
      <Card>
        <SwitchRow
          icon="repeat"
          title={t('settings.reapply.repeat')}
          subtitle={t('settings.reapply.repeatDetail')}
          value={isRepeatEnabled}
          onChange={reapplyRepeatEnabled =>
            runWrite(() => settings.update({ reapplyRepeatEnabled }))
          }
        />
      </Card>
    </OnboardingPage>
  );
}
