export const ONBOARDING_STEPS = [
  'logging',
  'reminders',
  'privacy',
  'permission',
  'dailyTime',
] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** Returns the step before or after `step`, or `step` itself at either end. */
export function getAdjacentStep(step: OnboardingStep, offset: -1 | 1): OnboardingStep {
  return ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) + offset] ?? step;
}
