import { expect, type Page } from '@playwright/test';
import { getContrastRatio } from '../harness/contrast';
import { auditControls, auditTextOverflow, collectTextColors } from './audits';
import { test } from './PreviewPage';
import { declareSceneTests } from './scenes';

async function findViolations(page: Page) {
  const lowContrastTexts = (await page.evaluate(collectTextColors)).filter(
    ({ color, backgrounds }) => getContrastRatio(color, backgrounds) < 4.5,
  );
  return [
    ...(await page.evaluate(auditControls)),
    ...(await page.evaluate(auditTextOverflow)),
    ...lowContrastTexts.map(({ text }) => `"${text}" has low contrast`),
  ];
}

declareSceneTests(['small', 'small-larger-text', 'small-largest-text'], async ({ page }) => {
  expect(await findViolations(page)).toEqual([]);
});

test('the audits report each kind of violation', async ({ page }) => {
  await page.setContent(`
    <main id="phone" style="background: white">
      <div tabindex="0" dir="auto" aria-label="Close" style="width: 20px; height: 20px; color: silver; background: white">Dismiss</div>
      <p style="width: 20px; overflow-wrap: anywhere">Sunscreen</p>
    </main>`);

  expect(await findViolations(page)).toEqual([
    '"Close" has no role',
    '"Close" lacks its visible words dismiss',
    '"Close" is 20 by 20',
    '"Dismiss" overflows',
    '"Sunscreen" is split between lines',
    '"Dismiss" has low contrast',
  ]);
});
