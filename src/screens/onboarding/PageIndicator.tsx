import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook, radii } from '../../theme';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';

export function PageIndicator({ currentStep }: { currentStep: OnboardingStep }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.progress', {
    number: ONBOARDING_STEPS.indexOf(currentStep) + 1,
    count: ONBOARDING_STEPS.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {ONBOARDING_STEPS.map(step => (
        <View key={step} style={[styles.dot, step === currentStep && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
