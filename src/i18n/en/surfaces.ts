export const surfaces = {
  title: 'Widgets, watch and Siri',
  summary: 'Log without opening the app',
  widget: {
    title: 'Home Screen widget',
    steps: 'Touch and hold your Home Screen, tap Edit or +, then search for Daycoat.',
  },
  lockScreen: {
    title: 'Lock Screen and Control Center',
    steps:
      'Touch and hold your Lock Screen, tap Customize and add Daycoat. On iOS 18 and later, Control Center has a Log sunscreen button too.',
  },
  watch: {
    title: 'Apple Watch',
    steps:
      'Install Daycoat from the Watch app on your iPhone. Away from your iPhone, the watch keeps the time of your tap and sends it later.',
  },
  shortcuts: {
    title: 'Siri and Shortcuts',
    steps:
      'Say "Log sunscreen in Daycoat". In the Shortcuts app, search for Daycoat to use Log sunscreen and Next reapply time.',
  },
} as const;
