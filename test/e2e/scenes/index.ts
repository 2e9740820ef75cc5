import { type PreviewPage, test } from '../PreviewPage';
import { formScenes } from './formScenes';
import { importScenes } from './importScenes';
import { onboardingScenes } from './onboardingScenes';
import { tabScenes } from './tabScenes';
import { todayScenes } from './todayScenes';
import { uvScenes } from './uvScenes';

const SCENES = {
  ...onboardingScenes,
  ...todayScenes,
  ...formScenes,
  ...tabScenes,
  ...uvScenes,
  ...importScenes,
};

const SMALL_PHONE = { viewport: { width: 375, height: 667 }, insets: { top: 20, bottom: 0 } };
const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };

/** The en-US locale has a 12-hour clock, weeks that start on Sunday, and Fahrenheit. */
const VARIANTS = {
  light: { ...LARGE_PHONE, colorScheme: 'light', locale: 'en-GB', fontScale: 1 },
  dark: { ...LARGE_PHONE, colorScheme: 'dark', locale: 'en-GB', fontScale: 1 },
  small: { ...SMALL_PHONE, colorScheme: 'light', locale: 'en-US', fontScale: 1 },
  'small-larger-text': { ...SMALL_PHONE, colorScheme: 'dark', locale: 'en-US', fontScale: 1.235 },
  'small-largest-text': { ...SMALL_PHONE, colorScheme: 'light', locale: 'en-US', fontScale: 3.1 },
  'dark-largest-text': { ...LARGE_PHONE, colorScheme: 'dark', locale: 'en-GB', fontScale: 3.1 },
} as const;

type VariantName = keyof typeof VARIANTS;
export const VARIANT_NAMES = Object.keys(VARIANTS) as VariantName[];

/** Declares a test that runs `checkScene` for every scene in each of `variantNames`. */
export function declareSceneTests(
  variantNames: VariantName[],
  checkScene: (app: PreviewPage, name: string) => Promise<void>,
) {
  for (const variantName of variantNames) {
    const { insets, fontScale, ...contextOptions } = VARIANTS[variantName];
    // The calendar, which opens a day, is not shown at the largest text size.
    const scenes = Object.entries(SCENES).filter(
      ([name]) => fontScale < 3 || name !== 'history-day',
    );

    test.describe(variantName, () => {
      test.use({ ...contextOptions, deviceScaleFactor: 2 });
      for (const [sceneName, showScene] of scenes) {
        test(sceneName, async ({ app, context, page }) => {
          const devTools = await context.newCDPSession(page);
          await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
          await app.open({ fontScale });
          await showScene(app);
          await page.evaluate(() => document.fonts.ready);
          await checkScene(app, `${variantName}/${sceneName}`);
        });
      }
    });
  }
}
