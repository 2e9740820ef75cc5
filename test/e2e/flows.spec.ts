import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { test } from './PreviewPage';

test.describe('beside the dev panel', () => {
  test.use({ viewport: { width: 1200, height: 900 } });

  test('a new user logs, answers the reminder, and finds both entries after a reload', async ({
    app,
    page,
  }) => {
    const panel = page.getByLabel('Dev panel');
    await app.open({ now: '2027-06-15T10:00' });
    await app.pressButtons('Continue', 'Continue', 'Continue', 'Allow notifications', /^Remind me/);

    await app.pressButtons('Log sunscreen');
    await app.expectText('Reapply by');
    await panel.getByRole('button', { name: 'Fire next reminder' }).click();
    await panel.getByRole('button', { name: 'Log now' }).click();
    await page.reload();
    await app.openTab('History');

    await expect(app.phone.getByRole('button', { name: /Quick log/ })).toHaveText([
      /12:00.*Reminder/,
      /10:00/,
    ]);
  });
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('a downloaded backup restores the history after all data is erased', async ({
    app,
    page,
  }) => {
    await app.open();
    await app.skipOnboarding();
    await app.run(() => window.preview.queueLog('watch'));
    await app.openTab('Settings');
    const download = page.waitForEvent('download');
    await app.pressButtons(/^Export backup/, /^Erase all data/);
    await page.getByRole('dialog').getByRole('button', { name: 'Erase' }).click();

    await app.pressButtons('Continue', 'Continue', /^Restore/, /^Import backup/);
    await app.chooseFile(readFileSync(await (await download).path()));
    await app.expectText('1 added');
    await app.pressButtons('Import', 'Done');

    await app.expectText('1 application is on this iPhone.');
  });

  test('the UV chart reads out the hour under the pointer', async ({ app, page }) => {
    await app.open();
    await app.skipOnboarding();
    await app.chooseCity('London');
    await app.openTab('UV & Weather');
    const chart = (await app.phone.getByRole('slider').boundingBox())!;

    await page.mouse.move(chart.x + 20, chart.y + 50);
    await page.mouse.down();
    await page.mouse.move(chart.x + chart.width / 2, chart.y + 50, { steps: 10 });

    await app.expectText('UV at 13:00');
  });

  test('the Log button is on the first screen at the largest text size', async ({ app }) => {
    await app.open({ fontScale: 3.1 });

    await app.skipOnboarding();

    await expect(app.phone.getByRole('button', { name: 'Log sunscreen' })).toBeInViewport({
      ratio: 1,
    });
  });
});

test.describe('on a large phone', () => {
  test.use({ viewport: { width: 430, height: 932 } });

  test('History keeps under 60 rows mounted wherever a scroll through 14,600 records ends', async ({
    app,
    page,
  }) => {
    test.slow();
    await app.open();
    await app.skipOnboarding();
    await app.run(() => {
      // Ten years of records exceed the quota of localStorage.
      window.preview.services.storage.set = () => {};
      const quickLogs = Array.from({ length: 14_600 }, (_, index) => ({
        id: crypto.randomUUID(),
        appliedAt: new Date(2027, 5, 14 - Math.floor(index / 4), 8 + (index % 4) * 2),
        source: 'app' as const,
      }));
      window.preview.store.applications.saveQuickLogs(quickLogs);
    });
    await app.openTab('History');
    await page.mouse.move(200, 400);
    const rows = app.phone.getByText(/^(Quick log|4 applications)$/);
    const oldestDay = app.phone.getByText('17 Jun 2017');

    do {
      await page.mouse.wheel(0, 20_000);
      await expect.poll(() => rows.count()).toBeLessThan(60);
    } while (!(await oldestDay.isVisible()));
  });
});
