import type { PreviewPage } from '../PreviewPage';
import type { Scenes } from './scene';

async function showSampleDay(app: PreviewPage, time: string) {
  await app.setNow(`2027-06-15T${time}`);
  await app.loadSampleData();
  await app.chooseCity('London');
}

export const todayScenes: Scenes = {
  'today-first-launch': app => app.pressButtons('Skip', 'Skip', 'Skip'),
  'today-first-log': app => app.pressButtons('Skip', 'Skip', 'Skip', 'Log sunscreen'),
  'today-logged-again': async app => {
    await app.skipOnboarding();
    await app.pressButtons('Log sunscreen', 'Log sunscreen');
  },
  'today-not-logged': app => showSampleDay(app, '07:40'),
  'today-counting': app => showSampleDay(app, '11:10'),
  'today-due': app => showSampleDay(app, '12:45'),
  'today-snoozed': async app => {
    await showSampleDay(app, '12:00');
    await app.run(() => {
      const scheduler = window.preview.services.reminderScheduler;
      return scheduler.pressAction(scheduler.fireNextReminder('reapply'), 'snooze');
    });
  },
  'today-outside-hours': async app => {
    await showSampleDay(app, '17:00');
    await app.run(() => window.preview.queueLog('liveActivity'));
    await app.setNow('2027-06-15T17:25');
  },
  'today-summary-with-forecast': async app => {
    await showSampleDay(app, '21:30');
    await app.run(() => window.preview.store.preferences.update({ forecastEnabled: true }));
  },
  'today-reminders-off': async app => {
    await showSampleDay(app, '13:55');
    await app.run(() => window.preview.store.settings.update({ reapplyEnabled: false }));
  },
  'today-reminder-hours': async app => {
    await showSampleDay(app, '17:00');
    await app.pressButtons('Log sunscreen', 'Reminder hours');
  },
  'today-done': async app => {
    await showSampleDay(app, '14:00');
    await app.pressButtons('Done for today');
  },
  'today-problems': async app => {
    await app.skipOnboarding();
    await app.run(() => {
      const { services } = window.preview;
      services.pendingLogQueue.contentsByFileName.set('damaged.json', '{');
      services.widgetPublisher.publishSnapshot = () => Promise.reject(new Error('Simulated'));
      services.reminderScheduler.getPendingReminders = () => Promise.reject(new Error('Simulated'));
      services.lifecycle.enterForeground();
    });
  },
  'today-save-failed': async app => {
    await app.skipOnboarding();
    await app.run(() => {
      window.preview.services.storage.set = () => {
        throw new Error('Simulated full disk');
      };
    });
    await app.pressButtons('Log sunscreen');
  },
  'water-sheet': async app => {
    await showSampleDay(app, '11:10');
    await app.pressButtons('Swimming or sweating');
  },
  'water-timer-running': async app => {
    await showSampleDay(app, '11:00');
    await app.pressButtons('Swimming or sweating', 'Going in');
  },
  'water-timer-expired': async app => {
    await showSampleDay(app, '11:10');
    await app.pressButtons('Swimming or sweating', 'Just got out');
  },
  error: async app => {
    await app.skipOnboarding();
    await app.run(() => {
      window.preview.store.records.history.getLoggedDays = () => {
        throw new Error('Simulated render error');
      };
    });
    await app.openTab('History');
    await app.expectText('Something went wrong');
  },
};
