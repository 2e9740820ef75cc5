export const history = {
  title: 'History',
  currentStreak: 'Current streak',
  longestStreak: 'Longest streak',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  nothingLogged: 'Nothing logged',
  addEarlier: 'Add earlier application',
  addToDay: 'Add application',
  emptyTitle: 'Your history will appear here.',
  emptyMessage: 'Log sunscreen today, or add a day you remember.',
  emptyDay: 'Nothing is logged on this day.',
  dayTimeline: 'Timeline',
} as const;
