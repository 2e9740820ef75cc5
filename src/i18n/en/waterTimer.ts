export const waterTimer = {
  title: 'Swimming or sweating',
  timerTitle: 'Start a timer',
  timerMessage:
    'Pick the water resistance time on your label. It counts the time you spend swimming or sweating.',
  productDuration: 'The product you logged is labelled {{minutes}} minutes.',
  productNotResistant:
    "The product you logged isn't saved as water resistant. Reapply as soon as you're out.",
  start: 'Going in',
  finishedTitle: 'Already been in?',
  finishedMessage: 'Water, sweat and towels take sunscreen off. Dry off and reapply now.',
  expire: 'Just got out',
  intervalNote: 'This timer is separate. Your reapply interval still sets the reapply time.',
  running: 'Water timer ends at {{time}}',
  expired: 'Dry off, then reapply',
  reapplyFirst: 'Reapply and log it before you go in again.',
  sheetTitle: 'Water timer',
  cancelLabel: 'Cancel water timer',
  dismissLabel: 'Dismiss water advice',
} as const;
