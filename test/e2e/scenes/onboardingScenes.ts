import type { Scenes } from './scene';

export const onboardingScenes: Scenes = {
  'onboarding-1-logging': app => app.expectText('One tap, logged'),
  'onboarding-2-reminders': app => app.pressButtons('Continue'),
  'onboarding-3-privacy': app => app.pressButtons('Continue', 'Continue'),
  'onboarding-4-permission': app => app.pressButtons('Skip'),
  'onboarding-5-daily-time': app => app.pressButtons('Skip', 'Skip'),
  'onboarding-restore': app => app.pressButtons('Continue', 'Continue', /^Restore/),
};
