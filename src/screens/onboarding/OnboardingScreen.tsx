import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { RootScreenProps } from '../../navigation/routes';
import { DailyTimeStep } from './DailyTimeStep';
import { LoggingIllustration, PrivacyIllustration, RemindersIllustration } from './Illustrations';
import { OnboardingPage } from './OnboardingPage';
import { PermissionStep } from './PermissionStep';
import { getAdjacentStep, type OnboardingStep } from './steps';

const CARD_ILLUSTRATIONS = {
  logging: <LoggingIllustration />,
  reminders: <RemindersIllustration />,
  privacy: <PrivacyIllustration />,
};

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<OnboardingStep>('logging');
  const showPreviousStep = (): void => setStep(getAdjacentStep(step, -1));
  const showNextStep = (): void => setStep(getAdjacentStep(step, 1));

  if (step === 'permission') {
    return <PermissionStep onBack={showPreviousStep} onContinue={showNextStep} />;
  }
  if (step === 'dailyTime') {
    return <DailyTimeStep onBack={showPreviousStep} />;
  }
  return (
    <OnboardingPage
      step={step}
      illustration={CARD_ILLUSTRATIONS[step]}
      action={{ label: t('onboarding.continue'), onPress: showNextStep }}
      onBack={showPreviousStep}
      onSwipeForward={showNextStep}
      onSkip={() => setStep('permission')}
    >
      {step === 'privacy' && (
        <Button
          variant="secondary"
          size="small"
          icon="cloud-arrow-down"
          label={t('data.restore.link')}
          onPress={() => navigation.navigate('Restore')}
        />
      )}
    </OnboardingPage>
  );
}
