import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { GradientCard } from '../../components/graphics/GradientCard';
import { Logo } from '../../components/graphics/Logo';
import { BarButton, NavigationBar } from '../../components/layout/NavigationBar';
import { Screen } from '../../components/layout/Screen';
import { RoundButton } from '../../components/RoundButton';
import { Typography } from '../../components/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsLargeText } from '../../hooks/useTextLayout';
import { SCREEN_PADDING } from '../../theme';
import { PageIndicator } from './PageIndicator';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';

const MIN_SWIPE_DISTANCE = 40;

interface OnboardingPageProps {
  step: OnboardingStep;
  /** Decorative. The logo replaces it at large text sizes. */
  illustration: ReactNode;
  action: { label: string; onPress(): void };
  onBack(): void;
  onSwipeForward?: () => void;
  onSkip(): void;
  /** Controls below the text. */
  children?: ReactNode;
}

export function OnboardingPage({
  step,
  illustration,
  action,
  onBack,
  onSwipeForward,
  onSkip,
  children,
}: OnboardingPageProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const title = t(`onboarding.${step}.title`);
  useAnnouncement(title);

  const swipeGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE],
    onDeactivate: ({ translationX }) => (translationX > 0 ? onBack() : onSwipeForward?.()),
  });

  return (
    <Screen>
      <NavigationBar
        title={t('common.appName')}
        leading={
          step !== ONBOARDING_STEPS[0] && (
            <RoundButton hasBorder icon="chevron-left" label={t('common.back')} onPress={onBack} />
          )
        }
        trailing={<BarButton label={t('onboarding.skip')} onPress={onSkip} />}
      />
      <ScrollView key={step} alwaysBounceVertical={false} contentContainerStyle={styles.fill}>
        <Entrance startOffset={12} style={styles.content}>
          <GestureDetector gesture={swipeGesture}>
            <View aria-hidden style={styles.fill}>
              <GradientCard gradient="active" style={styles.fill}>
                <View style={styles.illustration}>
                  {isLargeText ? <Logo size={64} /> : illustration}
                </View>
              </GradientCard>
            </View>
          </GestureDetector>
          <View style={styles.text}>
            <Typography role="heading" variant="title">
              {title}
            </Typography>
            <Typography color="mutedForeground">{t(`onboarding.${step}.message`)}</Typography>
          </View>
          {children}
        </Entrance>
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <PageIndicator currentStep={step} />
        <Button size="large" {...action} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: SCREEN_PADDING, paddingBottom: 4 },
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: 12,
    padding: 16,
  },
  text: { gap: 6, paddingHorizontal: 8 },
  footer: { gap: 16, padding: SCREEN_PADDING },
});
