import { expect, type Page, test as baseTest } from '@playwright/test';

type Name = string | RegExp;
type Role = Parameters<Page['getByRole']>[0];

/** Drives the app in the preview. `run` reaches the simulated device through `window.preview`. */
export class PreviewPage {
  readonly phone;
  readonly run;

  constructor(readonly page: Page) {
    this.phone = page.locator('#phone');
    this.run = page.evaluate.bind(page);
  }

  async open({ fontScale = 1, now = '2027-06-15T11:10' } = {}) {
    await this.page.goto(`/?fontScale=${fontScale}`);
    await this.phone.getByRole('heading').first().waitFor();
    await this.setNow(now);
  }

  async setNow(now: string) {
    await this.run(value => window.preview.services.clock.setNow(value), now);
  }

  async skipOnboarding() {
    await this.run(async () => {
      await window.preview.store.reminders.requestPermission();
      window.preview.store.preferences.update({ onboarded: true });
    });
  }

  async loadSampleData() {
    await this.skipOnboarding();
    await this.run(() => window.preview.loadSampleData());
  }

  async pressControl(role: Role, name: Name) {
    await this.phone.getByRole(role, { name, exact: true }).first().click();
  }

  async pressButtons(...names: Name[]) {
    for (const name of names) {
      await this.pressControl('button', name);
    }
  }

  async openTab(title: string) {
    await this.pressControl('tab', title);
  }

  async enterText(label: string, text: string) {
    await this.phone.getByLabel(label, { exact: true }).fill(text);
  }

  async chooseCity(name: string) {
    await this.pressButtons('Choose a city');
    await this.enterText('Search for a city', name);
    await this.pressButtons(new RegExp(`^${name},`));
  }

  async chooseFile(contents: string | Buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButtons('Choose a file');
    const file = {
      name: 'backup.json',
      mimeType: 'application/json',
      buffer: Buffer.from(contents),
    };
    await (await fileChooser).setFiles(file);
  }

  async expectText(text: Name) {
    await expect(this.phone.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
}

/** Provides `app`, and fails a test during which the page logs an error or calls another host. */
export const test = baseTest.extend<{ app: PreviewPage }>({
  app: async ({ page, baseURL }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.message));
    page.on('console', message => message.type() === 'error' && problems.push(message.text()));
    page.on('request', request => request.url().includes(baseURL!) || problems.push(request.url()));

    await runTest(new PreviewPage(page));

    expect(problems.filter(problem => !problem.includes('Simulated'))).toEqual([]);
  },
});
