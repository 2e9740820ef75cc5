import type { PreviewPage } from '../PreviewPage';
import { LONG_NOTE, LONG_PRODUCT_NAME, type Scenes } from './scene';

async function enterLongText(app: PreviewPage) {
  await app.skipOnboarding();
  await app.pressButtons('Log with details', 'New product');
  await app.enterText('Name', LONG_PRODUCT_NAME);
  await app.pressButtons('Save');
  await app.enterText('Note', LONG_NOTE);
}

export const formScenes: Scenes = {
  'form-add': async app => {
    await app.skipOnboarding();
    await app.pressButtons('Log with details');
  },
  'form-edit': async app => {
    await app.loadSampleData();
    await app.pressButtons(/^10:30/);
  },
  'form-choices-open': async app => {
    await app.loadSampleData();
    await app.pressButtons(/^10:30/, /^Sport Mist/);
    await app.pressControl('radio', 'SPF Other');
  },
  'form-future-time': async app => {
    await app.skipOnboarding();
    await app.pressButtons('Log with details', /^Time/);
    await app.phone.getByLabel('Day', { exact: true }).selectOption('Tomorrow');
  },
  'form-long-text': enterLongText,
  'form-long-text-saved': async app => {
    await enterLongText(app);
    await app.pressButtons('Save');
  },
  'product-invalid': async app => {
    await app.skipOnboarding();
    await app.pressButtons('Log with details', 'New product', 'Save');
  },
  'product-edit': async app => {
    await app.loadSampleData();
    await app.openTab('Settings');
    await app.pressButtons(/^Saved products/, /^Sport Mist/);
  },
};
