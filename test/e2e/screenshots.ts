import { basename } from 'node:path';
import { declareSceneTests, VARIANT_NAMES } from './scenes';

const MAX_HEIGHT = 4000;
const ANIMATION_DURATION_MS = 700;
const README_SCENES = [
  'light/today-counting',
  'light/history',
  'dark/uv-forecast',
  'dark/insights',
];

function measureScrollDistance() {
  const scrollViews = [...document.querySelectorAll('#phone div')].filter(
    element =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollViews.map(view => view.scrollHeight - view.clientHeight));
}

declareSceneTests(VARIANT_NAMES, async ({ page }, name) => {
  if (README_SCENES.includes(name)) {
    await page.evaluate(() =>
      document.querySelectorAll('div').forEach(view => (view.scrollTop = 0)),
    );
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `docs/images/${basename(name)}.png` });
  }

  // A screen that scrolls is captured at its full height.
  const { width, height } = page.viewportSize()!;
  const fullHeight = height + (await page.evaluate(measureScrollDistance));
  await page.setViewportSize({ width, height: Math.min(fullHeight, MAX_HEIGHT) });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `build/screenshots/${name}.png` });
});
