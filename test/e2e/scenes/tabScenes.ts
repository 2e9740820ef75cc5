import type { PreviewPage } from '../PreviewPage';
import type { Scenes } from './scene';

/** Returns a scene that opens `tab` and presses the buttons named `buttonNames`. */
function createTabScene(
  data: 'empty' | 'sample',
  tab: string,
  ...buttonNames: (string | RegExp)[]
) {
  return async (app: PreviewPage) => {
    await (data === 'sample' ? app.loadSampleData() : app.skipOnboarding());
    await app.openTab(tab);
    await app.pressButtons(...buttonNames);
  };
}

export const tabScenes: Scenes = {
  history: createTabScene('sample', 'History'),
  'history-empty': createTabScene('empty', 'History'),
  'history-day': createTabScene('sample', 'History', /^Thursday.*4 applications/),
  insights: createTabScene('sample', 'History', 'Insights'),
  'insights-insufficient-data': createTabScene('empty', 'History', 'Insights'),
  settings: createTabScene('sample', 'Settings'),
  'settings-problems': async app => {
    await app.skipOnboarding();
    await app.run(() => {
      const { services } = window.preview;
      services.reminderScheduler.permission = 'denied';
      services.syncStore.accountId = null;
      services.lifecycle.enterForeground();
    });
    await app.openTab('Settings');
    await app.pressControl('switch', /^iCloud sync/);
    await app.pressControl('switch', 'Different on weekends');
    await app.pressButtons(/^Reminder hours start/);
    await app.phone.getByLabel('Hour', { exact: true }).selectOption({ value: '22' });
  },
  'settings-synced': async app => {
    await createTabScene('sample', 'Settings', /^Every/)(app);
    await app.pressControl('switch', /^iCloud sync/);
    await app.expectText('Last synced');
  },
  'settings-quick-log': createTabScene('sample', 'Settings', /^Quick log defaults/),
  'settings-surfaces': createTabScene('empty', 'Settings', /^Widgets/),
  products: createTabScene('sample', 'Settings', /^Saved products/),
  'products-empty': createTabScene('empty', 'Settings', /^Saved products/),
  about: createTabScene('empty', 'Settings', /^About/),
  'about-licenses': createTabScene('empty', 'Settings', /^About/, /^Licences/),
  'about-license': createTabScene('empty', 'Settings', /^About/, /^Licences/, /^GeoNames/),
};
