export const onboarding = {
  skip: 'Skip',
  continue: 'Continue',
  progress: 'Step {{number}} of {{count}}',
  logging: {
    title: 'One tap, logged',
    message:
      'Tap once after you put sunscreen on: here, on a widget or on your watch. Add details only when you want to.',
  },
  reminders: {
    title: "A nudge when it's time",
    message:
      'Choose a morning reminder and your own reapply interval. Touch and hold a notification to log or snooze.',
  },
  privacy: {
    title: 'Yours alone',
    message:
      'No account, no ads and no analytics. Your history stays on this iPhone unless you turn on iCloud sync.',
    noAccount: 'No account',
    noAds: 'No ads',
    noAnalytics: 'No analytics',
  },
  permission: {
    title: 'Turn on reminders',
    message: 'Daycoat only sends the reminders you choose.',
    allow: 'Allow notifications',
  },
  dailyTime: {
    title: 'Pick a daily time',
    message: "You're reminded only if you haven't logged.",
    picker: 'Daily reminder time',
    confirm: 'Remind me at {{time}}',
  },
} as const;
