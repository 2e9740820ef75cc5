export const reminders = {
  daily: {
    title: 'Time for sunscreen',
    body: "Put some on, then log it. It's one tap.",
    bodyWithUv: 'UV peaks at {{index}} ({{level}}) around {{time}} in {{location}}. {{source}}',
    lastLocation: 'your last location',
  },
  reapply: { title: 'Time to reapply', body: 'You last applied at {{time}}.' },
  waterResistance: {
    title: 'Water resistance time is up',
    body: 'Dry off and reapply, as your product label says.',
  },
  test: {
    title: 'Reminders are working',
    body: 'On a real one, touch and hold to log or snooze.',
  },
  actions: { log: 'Log now', snooze: 'Snooze', suppress: 'Done for today' },
  permission: {
    denied: 'Notifications are off in system settings',
    undetermined: 'Reminders are off until you allow notifications',
    missedReapply: "You won't be notified at {{time}}.",
    turnOn: 'Turn on',
    turnOnLabel: 'Turn on notifications',
  },
} as const;
